import { test } from './camera';

const TEXTS_BY_SCENARIO = {
  protected: 'Protected',
  'never-scanned': 'ready for your first scan',
  'at-risk': 'At risk',
  outdated: 'The update failed',
  'no-database': 'The update failed',
  'signed-out': 'Threat updates are paused',
  'no-permission': 'Off – permission needed',
  scanning: 'Quick scan in progress',
  downloading: '42%',
  'start-step-failed': 'Part of Parapet could not start',
  'data-lost': 'Some settings were reset',
};

for (const [scenario, text] of Object.entries(TEXTS_BY_SCENARIO)) {
  test(`home: ${scenario}`, async ({ camera }) => {
    await camera.openScenario(scenario);
    await camera.capturePhone(`home--${scenario}`, text);
    await camera.captureTablet(`home--${scenario}`);
  });
}
