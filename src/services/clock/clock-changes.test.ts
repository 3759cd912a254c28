import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { createClosedApp, readWidgetTitle, shiftDate } from '../../../dev/testing/background';
import {
  applyChanges,
  attackFiles,
  createContents,
  createCoveredApp,
  isAlertRaised,
  listCopyPaths,
} from '../../../dev/testing/file-recovery';
import { runScan } from '../../../dev/testing/test-app';
import { BROWSER, createFirewallApp } from '../../../dev/testing/test-firewall';
import { SWEEP_INTERVAL_MS } from '../file-recovery/recovery-jobs';
import { CHECK_INTERVAL_MS } from '../threat-db/update-scheduler';

const YEAR_MS = 365 * millisecondsInDay;
const DIRECTIONS = [
  ['back', -YEAR_MS],
  ['forward', YEAR_MS],
];

const countUpdateRequests = ({ api }) =>
  api.requests.filter(({ path }) => path.startsWith('/threatdb')).length;

/** Longer than the database's 72 h, and shorter than the trial, which the API stand-in measures on the same clock. */
const SHORT_DIRECTIONS = [
  ['back', -5 * millisecondsInDay],
  ['forward', 5 * millisecondsInDay],
];

describe('the status', () => {
  it.each(SHORT_DIRECTIONS)(
    'is "Protected" online after the date is set %s',
    async (_name, offsetMs) => {
      const app = await createClosedApp();

      await shiftDate(app, offsetMs);

      expect(readWidgetTitle(app)).toBe('Protected');
    },
  );

  it('stays "Database outdated" when the date is set back to the day of the last check', async () => {
    const app = await createClosedApp();
    app.api.setFailure('offline');
    app.device.clock.skipTime(80 * millisecondsInHour);

    await shiftDate(app, -79 * millisecondsInHour);

    expect(readWidgetTitle(app)).toBe('Database outdated');
  });

  it('turns "Database outdated" 72 h after the last check although the date was set back', async () => {
    const app = await createClosedApp();
    app.api.setFailure('offline');
    await shiftDate(app, -YEAR_MS);
    expect(readWidgetTitle(app)).toBe('Protected');

    await app.device.clock.advance(73 * millisecondsInHour);

    expect(readWidgetTitle(app)).toBe('Database outdated');
  });
});

describe.each(SHORT_DIRECTIONS)('after the date is set %s', (_name, offsetMs) => {
  it('the update check runs every 6 h', async () => {
    const app = await createClosedApp();
    await shiftDate(app, offsetMs);
    const requestCount = countUpdateRequests(app);

    await app.device.clock.advance(2 * CHECK_INTERVAL_MS);

    expect(countUpdateRequests(app) - requestCount).toBe(2);
  });

  it('a daily scan runs once a day', async () => {
    const app = await createClosedApp();
    const { protection, scanner } = app.services;
    await protection.settings.updateSettings({ schedule: { frequency: 'daily' } });
    await shiftDate(app, offsetMs);
    const scanCount = (await scanner.listScans()).length;

    await app.device.clock.advance(2 * millisecondsInDay);

    expect(scanCount).toBeLessThanOrEqual(1);
    expect(await scanner.listScans()).toHaveLength(scanCount + 2);
  });

  it('File recovery sweeps every 3 h', async () => {
    const app = await createCoveredApp(createContents(1));
    await shiftDate(app, offsetMs);
    const dueAt = app.device.clock.getWallTime() + SWEEP_INTERVAL_MS;

    await app.device.clock.advance(SWEEP_INTERVAL_MS);

    const { checkedAt } = await app.services.fileRecovery.getStatus();
    expect(Math.abs(checkedAt - dueAt)).toBeLessThan(1000);
  });

  it('an attack that renames files raises the alert', async () => {
    const contents = createContents(10);
    const app = await createCoveredApp(contents);
    await shiftDate(app, offsetMs);

    await attackFiles(app, contents.keys(), 'rename');

    expect(await isAlertRaised(app)).toBe(true);
  });
});

describe.each(DIRECTIONS)('after a date that was set %s is corrected', (_name, offsetMs) => {
  it('the copy of a file that was deleted meanwhile is kept', async () => {
    const contents = createContents(1);
    const app = await createCoveredApp(contents);
    await shiftDate(app, offsetMs);
    app.device.files.removePath([...contents.keys()][0]);
    await applyChanges(app);

    await shiftDate(app, -offsetMs);
    await app.services.fileRecovery.synchronize();

    expect(listCopyPaths(app)).toHaveLength(1);
  });

  it('the earlier log rows are kept', async () => {
    const app = await createFirewallApp();
    const { firewall } = app.services;
    const logConnection = (remoteAddress) => {
      app.device.firewall.openConnection({ packageName: BROWSER, remoteAddress });
      return firewall.drainJournal();
    };
    await logConnection('203.0.113.1');
    await shiftDate(app, offsetMs);
    await logConnection('203.0.113.2');

    await shiftDate(app, -offsetMs);

    expect(await firewall.listHistory({}, 10)).toContainEqual(
      expect.objectContaining({ remoteAddress: '203.0.113.1' }),
    );
  });

  it('the daily totals are as before', async () => {
    const app = await createClosedApp();
    await runScan(app);
    const period = await app.services.statistics.readPeriod(7);
    await shiftDate(app, offsetMs);
    await runScan(app);

    await shiftDate(app, -offsetMs);

    expect(await app.services.statistics.readPeriod(7)).toEqual(period);
  });
});

it('keeps the copy of a deleted file for 30 days after the date is set forward', async () => {
  const contents = createContents(1);
  const app = await createCoveredApp(contents);
  app.device.files.removePath([...contents.keys()][0]);
  await applyChanges(app);

  await shiftDate(app, YEAR_MS);
  await app.services.fileRecovery.synchronize();
  expect(listCopyPaths(app)).toHaveLength(1);

  app.device.clock.skipTime(31 * millisecondsInDay);
  await app.services.fileRecovery.synchronize();
  expect(listCopyPaths(app)).toEqual([]);
});
