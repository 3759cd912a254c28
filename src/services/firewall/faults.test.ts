import { millisecondsInDay } from 'date-fns/constants';

import { setDiskFull } from '../../../dev/testing/storage-faults';
import { restartApp } from '../../../dev/testing/test-app';
import { BROWSER, createFirewallApp, createRule } from '../../../dev/testing/test-firewall';
import { injectFaultAtEachWrite, WRITE_FAULTS } from '../../../dev/testing/write-faults';

const REQUEST = { packageName: BROWSER, remoteAddress: '203.0.113.5', bytesIn: 1000 };
const IMPORTED_RULE_SET = { rules: [createRule('::1'), createRule('::2')], switches: [] };

async function readHistory({ services }) {
  await services.firewall.drainJournal();
  return services.firewall.listHistory({}, 1000);
}

describe.each(WRITE_FAULTS)('after a %s at any write', (fault) => {
  async function expectEnforcedSettings({ device, services }) {
    expect(await services.firewall.readSettings()).toMatchObject(
      device.firewall.record.configuration,
    );
  }

  it.each([
    ['saving a rule', (firewall) => firewall.saveRule(createRule('10.0.0.1'))],
    ['an import', (firewall) => firewall.importRules(IMPORTED_RULE_SET, 'replace')],
    ['turning it off', (firewall) => firewall.setEnabled(false)],
  ])('of %s, native code enforces the shown settings', async (_name, change) => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      prepare: async () => ({ app: await createFirewallApp(), subject: null }),
      runOperation: ({ services }) => change(services.firewall),
      verifyBeforeRestart: expectEnforcedSettings,
      verify: expectEnforcedSettings,
    });

    expect(writeCount).toBeGreaterThan(1);
  });
});

it('reports a start at which native code refuses the settings, and tries again', async () => {
  const app = await createFirewallApp();
  await app.services.firewall.saveRule(createRule('203.0.113.0/24'));
  app.device.firewall.record.configuration.rules = [];
  jest.spyOn(app.device.firewall, 'setConfiguration').mockRejectedValueOnce(new Error('ENOSPC'));

  await restartApp(app);
  expect(app.services.failedStartupSteps.getState()).toHaveLength(1);
  await app.services.start();

  expect(app.device.firewall.openConnection(REQUEST)).toBe(false);
});

it('stores the connections that arrived on a full disk, once there is space', async () => {
  const app = await createFirewallApp();
  setDiskFull(app, true);
  Array.from({ length: 100 }, () => app.device.firewall.openConnection(REQUEST));
  await expect(app.services.firewall.drainJournal()).rejects.toThrow('disk is full');

  setDiskFull(app, false);

  expect(await readHistory(app)).toHaveLength(100);
  expect((await app.services.firewall.getSummary()).today.bytesIn).toBe(100_000);
});

describe('when the VPN consent is revoked with an open connection', () => {
  let app;
  beforeEach(async () => {
    app = await createFirewallApp();
    app.device.firewall.openConnection(REQUEST);
    app.device.permissions.setStatus('vpn', 'denied');
  });

  it('shows a pause and no live connection', async () => {
    expect(await app.services.firewall.getState()).toEqual({ status: 'paused' });
    expect(await app.services.firewall.listLiveConnections()).toEqual([]);
  });

  it("keeps the connection's log row", async () => {
    expect(await readHistory(app)).toMatchObject([{ bytesIn: 1000 }]);
  });

  it('stays paused if the consent is refused', async () => {
    app.device.permissions.setRequestHandler(() => false);

    await app.services.firewall.resumeFirewall();

    expect(await app.services.firewall.getState()).toEqual({ status: 'paused' });
  });

  it('enforces a rule that was added in between, after Resume', async () => {
    await app.services.firewall.saveRule(createRule('203.0.113.0/24'));

    await app.services.firewall.resumeFirewall();

    expect(app.device.firewall.openConnection(REQUEST)).toBe(false);
  });
});

it('keeps the log and the totals while the date is set back', async () => {
  const app = await createFirewallApp();
  const { clock } = app.device;
  const correctTime = clock.getWallTime();
  app.device.firewall.openConnection(REQUEST);

  clock.setWallTime(correctTime - 400 * millisecondsInDay);
  await restartApp(app);
  expect(await readHistory(app)).toHaveLength(1);
  expect((await app.services.firewall.getSummary()).today.bytesIn).toBe(0);

  clock.setWallTime(correctTime);
  expect((await app.services.firewall.getSummary()).today.bytesIn).toBe(1000);
});
