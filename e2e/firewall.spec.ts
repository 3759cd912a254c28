import type { DevicePanel } from './support/device-panel';
import { expect, test } from './support/fixtures';

async function expectConnection(panel: DevicePanel, app: string, expectedResult: string) {
  await panel.selectOption('Connecting app', app);
  await panel.getSection('Connections').getByLabel('Remote address').fill('203.0.113.5');
  await panel.pressButton('Connect');
  await expect(panel.getSection('Connections').getByRole('status')).toHaveText(expectedResult);
}

test.beforeEach(async ({ page, app, screens }) => {
  await page.goto('/?scenario=protected');
  await screens.pressButton(/^Firewall/);
  await app.getByRole('switch', { name: 'Firewall', exact: true }).click();
  await expect(screens.getText('On · using Wi-Fi')).toBeVisible();
});

test(
  'a rule blocks a network for the browser, and the log row shows its id',
  { tag: '@acceptance-08' },
  async ({ app, screens, panel }) => {
    await screens.pressButton(/Browser/);
    await screens.pressButton('Add rule');
    await app.getByLabel('Address, network or range').fill('203.0.113.0/24');
    await expect(screens.getText('203.0.113.0 to 203.0.113.255 · 256 addresses')).toBeVisible();
    await screens.pressButton('Save rule');
    await expect(screens.getText('R1 · Browser')).toBeVisible();

    await expectConnection(panel, 'Maps', 'Connected');
    await expectConnection(panel, 'Browser', 'Connection refused');

    await screens.pressButton(/^Traffic log/);
    await screens.pressButton(/203\.0\.113\.5:443\s*Blocked by rule R1/);
    await screens.pressButton('Open rule R1');
    await expect(app.getByLabel('Address, network or range')).toHaveValue('203.0.113.0/24');
  },
);

test(
  'an app with mobile data off connects on Wi-Fi only',
  { tag: '@acceptance-09' },
  async ({ app, screens, panel }) => {
    const mobileSwitch = app.getByRole('switch', { name: 'Mobile data for Browser' });
    await mobileSwitch.click();
    await expect(mobileSwitch).not.toBeChecked();

    await panel.selectOption('Connected by', 'Mobile data');
    await expect(screens.getText('On · using mobile data')).toBeVisible();
    await expectConnection(panel, 'Browser', 'Connection refused');
    await expect(screens.getText('1 attempt blocked')).toBeVisible();

    await panel.selectOption('Connected by', 'Wi-Fi');
    await expectConnection(panel, 'Browser', 'Connected');
  },
);

test('a pause survives a restart, and Resume ends it', async ({ screens, panel }) => {
  await panel.pressButton('Start another VPN');
  await panel.restartApp();

  await screens.pressButton(/^Firewall\W*Paused/);
  await screens.pressButton('Resume');

  await expect(screens.getText('On · using Wi-Fi')).toBeVisible();
});
