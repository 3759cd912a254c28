import { DOWNLOADS_PATH } from '../dev/stand-ins/paths';
import { expect, test } from './support/fixtures';

const MALWARE_PATH = `${DOWNLOADS_PATH}/eicar.com`;
const QUARANTINE_TILE = /^Quarantine\W*1 item/;

test.beforeEach(async ({ page, screens, email }) => {
  await page.goto('/');
  await screens.setUpDevice(email);
});

test(
  'a quick scan finds the test file, and Quarantine moves it to the list',
  { tag: '@acceptance-02' },
  async ({ screens, panel }) => {
    await panel.pressButton('Add test malware');
    await expect(panel.getFile(MALWARE_PATH)).toBeVisible();

    await screens.startQuickScan();
    await expect(screens.getText('1 threat found')).toBeVisible();
    await expect(screens.getText('EICAR-Test-File')).toHaveCount(1);

    await screens.pressButton('Quarantine');
    await expect(panel.getFile(MALWARE_PATH)).toHaveCount(0);
    await screens.returnToHome();
    await screens.pressButton(QUARANTINE_TILE);
    await expect(screens.getText('eicar.com')).toBeVisible();
  },
);

test(
  'Restore returns the file to its path and lists it under exclusions',
  { tag: '@acceptance-03' },
  async ({ screens, panel }) => {
    await screens.quarantineTestMalware();
    await expect(panel.getFile(MALWARE_PATH)).toHaveCount(0);

    await screens.pressButton(QUARANTINE_TILE);
    await screens.pressButton('Restore');

    await expect(panel.getFile(MALWARE_PATH)).toBeVisible();
    await expect(screens.getText('No quarantined items')).toBeVisible();
    await screens.pressButton('Back');
    await screens.pressButton('Settings');
    await screens.pressButton(/^Exclusions/);
    await expect(screens.getText(/^(?!Restored).*Download\/eicar\.com$/)).toBeVisible();
  },
);

test('the session and a quarantined file survive a restart', async ({ screens, panel }) => {
  await screens.quarantineTestMalware();

  await panel.restartApp();

  await expect(screens.getText('Protected')).toBeVisible();
  await screens.pressButton(QUARANTINE_TILE);
  await expect(screens.getText('eicar.com')).toBeVisible();
});
