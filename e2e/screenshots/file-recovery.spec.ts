import { test } from './camera';

const TILE = /^File recovery/;

test('file recovery setup', async ({ camera }) => {
  await camera.openScenario('recovery-slow-copies');
  await camera.capturePhone('home--recovery-offer', 'Protect your files from ransomware');
  await camera.pressButtons('Set up');
  await camera.capturePhone('file-recovery--off', 'Keep safe copies');
  await camera.pressButtons('Add a folder', 'Internal storage');
  await camera.capturePhone('file-recovery--picker', 'DCIM');
  await camera.pressButtons('DCIM', 'Protect this folder', 'Turn on');
  await camera.capturePhone('file-recovery--copying', /^[1-9]\d* of \d+ files have a copy/);
});

test('file recovery at rest', async ({ camera }) => {
  await camera.openScenario('recovery-on');
  await camera.pressButtons(TILE);
  await camera.capturePhone('file-recovery--covered', 'Your files are covered');
  await camera.captureTablet('file-recovery--covered');
  await camera.pressButtons(/^Restore files/);
  await camera.capturePhone('restore--empty', 'No damaged files');
});

test('file recovery with little space', async ({ camera }) => {
  await camera.openScenario('recovery-low-space');
  await camera.pressButtons(TILE);
  await camera.capturePhone('file-recovery--uncovered', '3 files are not covered');
  await camera.pressButtons('Show files');
  await camera.capturePhone('uncovered-files--list', 'Passport.pdf');
});

test('file recovery after an attack', async ({ camera }) => {
  await camera.openScenario('recovery-attack');
  await camera.capturePhone('home--attack', 'Possible ransomware');
  await camera.pressButtons('Review attack');
  await camera.capturePhone('attack--open', 'HD Video Player');
  await camera.pressButtons('Choose files');
  await camera.capturePhone('restore--damaged', 'Household budget.xlsx');
  await camera.pressButtons('Restore all 62 files');
  await camera.capturePhone('restore--done', '62 files restored');
  await camera.pressButtons('Done', 'Back');
  await camera.capturePhone('attack--restored', 'Files restored');
});

test('a restore on a full disk', async ({ camera }) => {
  await camera.openScenario('recovery-attack-disk-full');
  await camera.pressButtons('Review attack', 'Restore all 62 files');
  await camera.capturePhone('restore--failed', '62 files were not restored');
});

test('a running restore', async ({ camera }) => {
  await camera.openScenario('recovery-slow-restore');
  await camera.pressButtons('Review attack', 'Restore all 126 files');
  await camera.capturePhone('restore--running', /^[1-9]\d* of 126 done/);
});

test('file recovery confirmation sheets', async ({ camera }) => {
  await camera.openScenario('recovery-on');
  await camera.pressButtons(TILE, 'Remove Documents');
  await camera.capturePhone('file-recovery--remove-directory', 'Stop protecting Documents?');
  await camera.pressButtons('Cancel', 'Turn off', 'Delete all copies');
  await camera.capturePhone('file-recovery--delete-all', 'Delete all copies?');
});

test('confirmation sheet for deleting a copy', async ({ camera, page }) => {
  await camera.openScenario('recovery-deleted-files');
  await camera.pressButtons(TILE, /^Restore files/);
  await page.getByRole('radio', { name: 'Deleted' }).click();
  await camera.pressButtons('Delete 1 copy');
  await camera.capturePhone('restore--delete', 'Delete this copy?');
});

test('confirmation sheet for dismissing an attack', async ({ camera }) => {
  await camera.openScenario('recovery-attack');
  await camera.pressButtons('Review attack', 'Dismiss alert');
  await camera.capturePhone('attack--dismiss', 'Dismiss this alert?');
});
