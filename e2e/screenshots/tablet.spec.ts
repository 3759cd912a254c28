import { expect, test } from './camera';

const VIEWPORTS = {
  landscape: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  split: { width: 636, height: 800 },
};

/** A screen's name, its scenario, the buttons that lead to it, and a text that it shows. */
const PICTURES: [string, string, (string | RegExp)[], string][] = [
  ['onboarding', 'fresh', [], 'Skip for now'],
  ['home', 'protected', [], 'Protected'],
  ['threats', 'several-threats', ['Review threats'], 'Ignore'],
  ['firewall', 'firewall-in-use', [/^Firewall/], 'Messenger'],
  ['statistics', 'statistics', [/^Statistics/], '7 days'],
  ['settings', 'protected', ['Settings'], 'Update now'],
];

for (const [name, scenario, buttonNames, text] of PICTURES) {
  test(`tablet: ${name}`, async ({ camera, page }) => {
    await camera.openScenario(scenario);
    await camera.pressButtons(...buttonNames);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    for (const [state, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await camera.writeImage(`${name}--${state}--tablet`, 'light');
    }
  });
}
