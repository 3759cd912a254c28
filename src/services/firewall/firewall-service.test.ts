import { corruptDocumentAndBackup } from '../../../dev/testing/storage-faults';
import { createFreshApp, restartApp } from '../../../dev/testing/test-app';
import { BROWSER, createFirewallApp, createRule, MAPS } from '../../../dev/testing/test-firewall';
import { UnreadableSettingsError } from './settings-store';

const BROWSER_REQUEST = { packageName: BROWSER, remoteAddress: '203.0.113.5' };

it('waits for consent after a refusal, and starts when it is granted elsewhere', async () => {
  const { device, services } = await createFreshApp();
  device.permissions.setRequestHandler(() => false);
  await services.firewall.setEnabled(true);
  expect(device.firewall.readState().status).toBe('consentNeeded');

  device.permissions.setRequestHandler(() => true);
  await services.permissions.requestPermission('vpn');
  await device.clock.advance(0);

  expect(device.firewall.readState().status).toBe('running');
});

it('keeps a pause through a change and a restart', async () => {
  const app = await createFirewallApp();
  app.device.firewall.interruptTunnel({ status: 'paused' });

  await app.services.firewall.saveRule(createRule('10.0.0.1'));
  await restartApp(app);

  expect(await app.services.firewall.getState()).toEqual({ status: 'paused' });
});

it('lets the first matching rule decide, before the switches', async () => {
  const { device, services } = await createFirewallApp();

  await services.firewall.setNetworkAllowed([BROWSER], 'wifi', false);
  await services.firewall.saveRule(createRule('203.0.113.5', { action: 'allow' }));
  await services.firewall.saveRule(createRule('203.0.113.0/24'));

  expect(device.firewall.openConnection(BROWSER_REQUEST)).toBe(true);
});

it('applies both of two simultaneous changes', async () => {
  const { device, services } = await createFirewallApp();

  await Promise.all(
    ['wifi', 'mobile'].map((network) =>
      services.firewall.setNetworkAllowed([MAPS], network, false),
    ),
  );

  expect(device.firewall.record.configuration.switches).toEqual([
    { packageName: MAPS, isWifiAllowed: false, isMobileAllowed: false },
  ]);
});

it('does not keep a rule that native code refused', async () => {
  const { device, services } = await createFirewallApp();
  jest.spyOn(device.firewall, 'setConfiguration').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(services.firewall.saveRule(createRule('10.0.0.1'))).rejects.toThrow('ENOSPC');

  expect((await services.firewall.readSettings()).rules).toEqual([]);
});

it('sends the stored rules to native code at the start', async () => {
  const app = await createFirewallApp();
  await app.services.firewall.saveRule(createRule('203.0.113.0/24'));
  app.device.firewall.record.configuration.rules = [];

  await restartApp(app);

  expect(app.device.firewall.openConnection(BROWSER_REQUEST)).toBe(false);
});

it('lists the apps of one UID as one group', async () => {
  const { device, services } = await createFirewallApp();
  device.firewall.record.sharedUidGroups = [[BROWSER, MAPS]];

  expect(await services.firewall.listApps()).toEqual([
    {
      packageName: BROWSER,
      packageNames: [BROWSER, MAPS],
      labels: ['Browser', 'Maps'],
      isSystem: false,
    },
  ]);
});

it('imports on another device what it exported', async () => {
  const [source, target] = [await createFirewallApp(), await createFirewallApp()];
  await source.services.firewall.saveRule(createRule('203.0.113.0/24', { packageName: BROWSER }));
  await source.services.firewall.setNetworkAllowed([MAPS], 'mobile', false);

  await source.services.firewall.exportRules();
  target.device.documentPicker.setNextDocuments(source.device.sharing.sharedFiles);
  await target.services.firewall.importRules(await target.services.firewall.pickRuleFile(), 'add');

  expect(target.device.firewall.record.configuration).toEqual(
    source.device.firewall.record.configuration,
  );
});

describe('with an unreadable document', () => {
  async function createDamagedApp() {
    const app = await createFirewallApp();
    await app.services.firewall.saveRule(createRule('203.0.113.0/24'));
    await corruptDocumentAndBackup(app, 'firewall');
    await restartApp(app);
    return app;
  }

  it('leaves the native configuration in force, also after another restart', async () => {
    const app = await createDamagedApp();

    await restartApp(app);

    expect(app.device.firewall.openConnection(BROWSER_REQUEST)).toBe(false);
    expect((await app.services.firewall.readSettings()).isUnreadable).toBe(true);
  });

  it('refuses a change that would drop the native rules', async () => {
    const { services } = await createDamagedApp();

    await expect(services.firewall.setNetworkAllowed([MAPS], 'wifi', false)).rejects.toThrow(
      UnreadableSettingsError,
    );
  });

  it('accepts an import, and reuses no id of the log', async () => {
    const { device, services } = await createDamagedApp();
    device.firewall.openConnection(BROWSER_REQUEST);
    await services.firewall.drainJournal();

    await services.firewall.importRules({ rules: [createRule('::1')], switches: [] }, 'add');

    expect(device.firewall.record.configuration).toMatchObject({
      isEnabled: true,
      rules: [{ id: 'R2' }],
    });
  });
});
