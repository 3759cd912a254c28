import { expect, test } from './camera';

test('loading skeleton', async ({ camera, page }) => {
  await camera.openScenario('threats-loading');
  await camera.pressButtons('Review threats');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await camera.capturePhone('threats--loading', 'Threats');
});

test('load error', async ({ camera }) => {
  await camera.openScenario('threats-load-failed');
  await camera.pressButtons('Review threats');
  await camera.capturePhone('threats--load-failed', 'This could not be loaded');
});

test('render error', async ({ camera }) => {
  await camera.openScenario('threats-render-failed');
  await camera.pressButtons('Review threats');
  await camera.capturePhone('recovery--render-failed', 'This screen could not be shown');
});

test('startup error', async ({ camera }) => {
  await camera.openScenario('start-failed');
  await camera.capturePhone('recovery--start-failed', 'Parapet could not start');
});
