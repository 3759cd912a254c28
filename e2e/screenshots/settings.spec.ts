import { test } from './camera';

test('settings and exclusions', async ({ camera }) => {
  await camera.openScenario('excluded');
  await camera.pressButtons('Settings');
  await camera.capturePhone('settings--signed-in', 'Update now');
  await camera.captureTablet('settings--signed-in');
  await camera.pressButtons(/^Exclusions/);
  await camera.capturePhone('exclusions--items', 'it is checked again');
});

test('missing permissions and no exclusions', async ({ camera }) => {
  await camera.openScenario('no-permission');
  await camera.pressButtons('Settings');
  await camera.capturePhone('settings--no-permission', 'Turn on');
  await camera.pressButtons(/^Exclusions/);
  await camera.capturePhone('exclusions--empty', 'No exclusions');
});
