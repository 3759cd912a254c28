import { expect, test } from './support/fixtures';

test(
  'the auditor lists developer options, and Fix opens the system setting',
  { tag: '@acceptance-12' },
  async ({ page, app, screens, panel, email }) => {
    await page.goto('/');
    await screens.setUpDevice(email);
    await panel.selectOption('Developer options', 'On');

    await screens.pressButton(/^Security auditor/);
    await expect(screens.getText('Developer options are on')).toBeVisible();
    await screens.pressButton('Fix: Developer options are on');

    await expect(app.getByRole('dialog')).toContainText('Settings: developer options');
  },
);
