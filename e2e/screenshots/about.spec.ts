import { test } from './camera';

test('about', async ({ camera }) => {
  await camera.openScenario('protected');
  await camera.pressButtons('Settings', /^About Parapet/);
  await camera.capturePhone('about--sources', 'Data sources');
});
