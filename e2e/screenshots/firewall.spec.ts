import { test } from './camera';

test('firewall apps', async ({ camera, page }) => {
  await camera.openScenario('firewall-in-use');
  await camera.capturePhone('home--firewall', /blocked today/);
  await camera.pressButtons(/^Firewall/);
  await camera.capturePhone('firewall--on', 'Received today');
  await camera.captureTablet('firewall--on');
  await camera.pressButtons('Sort and filter');
  await camera.capturePhone('firewall--options', 'Sort by');
  await camera.pressButtons('Done', /Browser/);
  await camera.capturePhone('firewall-app--rules', 'Block 203.0.113.0/24');
  await camera.pressButtons('Back');
  await page.getByRole('searchbox').fill('phone');
  await camera.pressButtons(/Phone \+ 1 more/);
  await camera.capturePhone('firewall-app--shared', 'These apps share their rules');
});

test('firewall rules', async ({ camera, page }) => {
  await camera.openScenario('firewall-in-use');
  await camera.pressButtons(/^Firewall/, 'Rules');
  await camera.capturePhone('firewall-rules--list', 'Block 203.0.113.0/24');
  for (const [name, rules, text] of [
    ['import', [{ action: 'block', target: '10.0.0.0/8' }], 'Import this file?'],
    ['import-refused', [{ action: 'block', target: '10/8' }], 'Nothing was imported'],
  ] as const) {
    const chooser = page.waitForEvent('filechooser');
    await camera.pressButtons('Import');
    const buffer = Buffer.from(
      JSON.stringify({ format: 'parapet-firewall-rules', version: 1, rules }),
    );
    await (await chooser).setFiles({ name: 'rules.json', mimeType: 'application/json', buffer });
    await camera.capturePhone(`firewall-rules--${name}`, text);
    await camera.pressButtons(/^(Cancel|Close)$/);
  }
  await camera.pressButtons('Reorder');
  await camera.capturePhone('firewall-rules--reorder', 'Done');
});

test('firewall rule form', async ({ camera, page }) => {
  await camera.openScenario('firewall-in-use');
  await camera.pressButtons(/^Firewall/, 'Rules', 'Add rule');
  await page.getByLabel('Address, network or range').fill('010.0.0.1');
  await page.getByLabel('Ports').fill('65536');
  await page.getByRole('radio', { name: 'Incoming' }).click();
  await camera.pressButtons('Save rule');
  await camera.capturePhone('firewall-rule--invalid', 'The highest port is 65535.');
  await page.getByLabel('Address, network or range').fill('10.0.0.1 – 10.0.0.20');
  await page.getByLabel('Ports').fill('23');
  await camera.capturePhone('firewall-rule--hidden', 'Rule R3 hides this one');
  await camera.pressButtons('All apps');
  await camera.capturePhone('firewall-rule--app-picker', 'Choose an app');
});

test('firewall traffic', async ({ camera, page }) => {
  await camera.openScenario('firewall-in-use');
  await camera.pressButtons(/^Firewall/, 'Traffic');
  await camera.capturePhone('firewall-traffic--live', 'api.bank.test');
  await page.getByRole('radio', { name: 'History' }).click();
  await camera.capturePhone('firewall-traffic--history', 'Blocked by rule R1');
  await camera.pressButtons(/Blocked by rule R1/);
  await camera.capturePhone('firewall-traffic--connection', 'Open rule R1');
  await camera.pressButtons('Close', 'Filter');
  await page.getByRole('radio', { name: 'Blocked' }).click();
  await camera.capturePhone('firewall-traffic--filter', 'Verdict');
  await camera.pressButtons('Done');
  await page.getByRole('searchbox', { name: /^Address/ }).fill('10.0.0.0/8');
  await camera.capturePhone('firewall-traffic--no-match', 'No connection matches');
});

for (const [scenario, state, text] of [
  ['protected', 'off', 'The firewall is off'],
  ['firewall-paused', 'paused', 'The firewall is paused'],
  ['firewall-failed', 'failed', 'The firewall stopped'],
  ['firewall-no-permission', 'no-permission', 'Allow VPN connection'],
  ['firewall-unreadable', 'unreadable', 'Your rules could not be read'],
] as const) {
  test(`firewall ${state}`, async ({ camera }) => {
    await camera.openScenario(scenario);
    await camera.pressButtons(/^Firewall/);
    await camera.capturePhone(`firewall--${state}`, text);
  });
}
