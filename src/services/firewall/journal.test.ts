import { millisecondsInDay } from 'date-fns/constants';

import { restartApp } from '../../../dev/testing/test-app';
import { BROWSER, createFirewallApp, createRule, MAPS } from '../../../dev/testing/test-firewall';
import { injectFaultAtEachWrite } from '../../../dev/testing/write-faults';
import { MAX_LOG_ROW_COUNT } from '../logs/log-retention';

const REQUEST = { packageName: BROWSER, remoteAddress: '203.0.113.5', bytesIn: 1000, bytesOut: 10 };

async function readHistory({ services }, filter = {}, maxRowCount = 100) {
  await services.firewall.drainJournal();
  return services.firewall.listHistory(filter, maxRowCount);
}

async function readToday({ services }) {
  await services.firewall.drainJournal();
  return (await services.firewall.getSummary()).today;
}

it('stores what happened while JavaScript was not running', async () => {
  const app = await createFirewallApp();
  app.device.restart();
  app.device.firewall.openConnection(REQUEST);

  await restartApp(app);
  await app.device.clock.advance(0);

  expect(await app.services.firewall.listHistory({}, 10)).toEqual(
    app.device.firewall.record.openConnections,
  );
});

it('counts a batch once if its acknowledgement is lost', async () => {
  const app = await createFirewallApp();
  jest.spyOn(app.device.firewall, 'acknowledgeBatch').mockRejectedValueOnce(new Error('EIO'));
  app.device.firewall.openConnection(REQUEST);
  await app.device.clock.advance(0);

  await restartApp(app);

  expect(await readToday(app)).toEqual({ bytesIn: 1000, bytesOut: 10, blockedCount: 0 });
  expect(app.device.firewall.record.batches).toEqual([]);
});

it.each(['crash', 'error'])('counts a batch once after a %s at any write', async (fault) => {
  const writeCount = await injectFaultAtEachWrite(fault, {
    prepare: async () => ({ app: await createFirewallApp(), subject: null }),
    runOperation({ device, services }) {
      device.firewall.openConnection(REQUEST);
      return services.firewall.drainJournal();
    },
    async verify(app) {
      expect(await readToday(app)).toEqual({ bytesIn: 1000, bytesOut: 10, blockedCount: 0 });
      expect(await readHistory(app)).toHaveLength(1);
    },
  });

  expect(writeCount).toBeGreaterThan(5);
});

it('keeps one row and one count for an open connection that a new rule blocks', async () => {
  const app = await createFirewallApp();
  app.device.firewall.openConnection(REQUEST);

  await app.services.firewall.saveRule(createRule('203.0.113.0/24'));

  expect(await readHistory(app)).toMatchObject([{ verdict: 'blocked', ruleId: 'R1' }]);
  app.device.restart();
  const database = await app.device.sqlite.openDatabase('parapet.db');
  expect(await database.query('SELECT name, value FROM daily_counters ORDER BY name', [])).toEqual([
    { name: 'blocked_connections', value: 1 },
    { name: 'connections', value: 1 },
  ]);
});

it('starts today’s totals at zero on the next day, and charts yesterday', async () => {
  const app = await createFirewallApp();
  app.device.firewall.openConnection(REQUEST);

  app.device.clock.setWallTime(app.device.clock.getWallTime() + millisecondsInDay);

  expect(await readToday(app)).toEqual({ bytesIn: 0, bytesOut: 0, blockedCount: 0 });
  expect((await app.services.firewall.getSummary()).dailyBytes.at(-2).byteCount).toBe(1010);
});

it('drops rows after 30 days, also without new traffic', async () => {
  const app = await createFirewallApp();
  app.device.firewall.openConnection(REQUEST);
  await app.services.firewall.drainJournal();

  app.device.clock.skipTime(31 * millisecondsInDay);
  await restartApp(app);

  expect(await readHistory(app)).toEqual([]);
});

it('keeps the newest 50,000 rows', async () => {
  const app = await createFirewallApp();
  const { record } = app.device.firewall;
  app.device.firewall.openConnection({ ...REQUEST, packageName: MAPS });
  const connections = Array.from({ length: MAX_LOG_ROW_COUNT }, (_, index) => ({
    ...record.openConnections[0],
    id: `bulk-${index}`,
    packageName: index === 0 ? 'test.oldest' : BROWSER,
  }));

  record.batches.push({ id: 'bulk', connections, trafficCounts: [] });

  expect(await readHistory(app, { packageNames: [MAPS, 'test.oldest'] })).toMatchObject([
    { id: 'bulk-0' },
  ]);
}, 120_000);

it('clears the log, the totals and the batches that wait', async () => {
  const app = await createFirewallApp();
  app.device.firewall.openConnection(REQUEST);
  await app.services.firewall.drainJournal();
  app.device.firewall.removeListeners();
  app.device.firewall.openConnection(REQUEST);

  await app.services.logs.clearLogs();

  expect(await readHistory(app)).toEqual([]);
  expect((await readToday(app)).bytesIn).toBe(0);
});

it.each([
  [{}, ['2001:db8::1', '203.0.113.50', '203.0.113.5']],
  [{ packageNames: [MAPS] }, ['203.0.113.50']],
  [{ verdict: 'blocked' }, ['203.0.113.50']],
  [{ network: 'mobile' }, ['2001:db8::1']],
  [{ address: '203.0.113.5' }, ['203.0.113.5']],
  [{ address: '203.0.' }, ['203.0.113.50', '203.0.113.5']],
  [{ address: '0.0.0.0/0', verdict: 'allowed' }, ['203.0.113.5']],
  [{ address: '2001:0DB8:0::1' }, ['2001:db8::1']],
  [{ address: ' NEWS ' }, ['203.0.113.5']],
  [{ address: "%'" }, []],
])('filters the history by %j', async (filter, expectedAddresses) => {
  const app = await createFirewallApp();
  const { conditions, firewall } = app.device;
  await app.services.firewall.setNetworkAllowed([MAPS], 'wifi', false);
  firewall.openConnection({ ...REQUEST, hostName: 'News.example.test' });
  firewall.openConnection({ packageName: MAPS, remoteAddress: '203.0.113.50' });
  conditions.setFacts({ network: 'mobile' });
  firewall.openConnection({ packageName: null, remoteAddress: '2001:db8::1' });

  const rows = await readHistory(app, filter);

  expect(rows.map(({ remoteAddress }) => remoteAddress)).toEqual(expectedAddresses);
});
