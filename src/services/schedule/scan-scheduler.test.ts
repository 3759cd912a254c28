import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createClosedApp, listShownTitles } from '../../../dev/testing/background';
import { restartApp } from '../../../dev/testing/test-app';

/** The clock starts on Monday 11 January 2027 at 09:30 UTC. */
async function createScheduledApp(schedule = {}, { timeZone = 'UTC', startTime = '' } = {}) {
  const app = await createClosedApp();
  app.device.apps.installApp({ packageName: 'com.example.clean' });
  if (startTime) {
    app.device.clock.setWallTime(Date.parse(startTime));
  }
  app.device.conditions.setFacts({ timeZone });
  await app.services.protection.settings.updateSettings({
    schedule: { frequency: 'daily', ...schedule },
  });
  await app.device.clock.advance(0);
  return app;
}

async function listScanTimes({ services }) {
  const scans = await services.scanner.listScans();
  return scans.map(({ startedAt }) => new Date(startedAt).toISOString().slice(5, 16)).reverse();
}

it('scans daily at the set time and reports the result', async () => {
  const app = await createScheduledApp({ scanType: 'full' });

  await app.device.clock.advance(2 * millisecondsInDay);

  expect(await listScanTimes(app)).toEqual(['01-12T03:00', '01-13T03:00']);
  expect(await app.services.scanner.listScans()).toMatchObject([
    { type: 'full' },
    { type: 'full' },
  ]);
  expect(listShownTitles(app)).toEqual(['No threats found']);
});

it('scans weekly on the set day', async () => {
  const app = await createScheduledApp({
    frequency: 'weekly',
    weekday: 3,
    minuteOfDay: 21 * 60 + 15,
  });

  await app.device.clock.advance(10 * millisecondsInDay);

  expect(await listScanTimes(app)).toEqual(['01-13T21:15', '01-20T21:15']);
});

it('stops when it is switched off', async () => {
  const app = await createScheduledApp();

  await app.services.protection.settings.updateSettings({ schedule: { frequency: 'off' } });
  await app.device.clock.advance(millisecondsInDay);

  expect(await listScanTimes(app)).toEqual([]);
});

it('makes up for several missed scans with one', async () => {
  const app = await createScheduledApp();
  app.device.restart();
  app.device.clock.skipTime(3 * millisecondsInDay);

  await restartApp(app);
  await app.device.clock.advance(millisecondsInMinute);
  await restartApp(app);
  await app.device.clock.advance(millisecondsInMinute);

  expect(await listScanTimes(app)).toEqual(['01-14T09:30']);
});

it('waits for the charger', async () => {
  const app = await createScheduledApp({ requiresCharging: true });
  await app.device.clock.advance(millisecondsInDay);

  app.device.conditions.setFacts({ isPluggedIn: true });
  await app.device.clock.advance(millisecondsInHour);

  expect(await listScanTimes(app)).toEqual(['01-12T09:30']);
});

it.each([
  ['skips 02:30', '2027-03-27T12:00Z', ['03-28T01:30', '03-29T00:30']],
  ['repeats 02:30', '2027-10-30T12:00Z', ['10-31T00:30', '11-01T01:30']],
])('scans once on the day that %s', async (_description, startTime, expected) => {
  const app = await createScheduledApp(
    { minuteOfDay: 150 },
    { timeZone: 'Europe/Berlin', startTime },
  );

  await app.device.clock.advance(2 * millisecondsInDay);

  expect(await listScanTimes(app)).toEqual(expected);
});

it('does not scan twice after a move west', async () => {
  const app = await createScheduledApp();
  await app.device.clock.advance(18 * millisecondsInHour);

  app.device.conditions.setFacts({ timeZone: 'America/New_York' });
  await app.device.clock.advance(30 * millisecondsInHour);

  expect(await listScanTimes(app)).toEqual(['01-12T03:00', '01-13T08:00']);
});

it('does not skip the scan after a move east', async () => {
  const app = await createScheduledApp();
  await app.device.clock.advance(14 * millisecondsInHour);

  app.device.conditions.setFacts({ timeZone: 'Asia/Tokyo' });
  await app.device.clock.advance(20 * millisecondsInHour);

  expect(await listScanTimes(app)).toEqual(['01-11T23:30', '01-12T18:00']);
});

it('recovers from a date that was a year ahead', async () => {
  const app = await createScheduledApp({}, { startTime: '2028-01-11T09:30Z' });

  app.device.clock.setWallTime(Date.parse('2027-01-11T09:30Z'));
  app.device.conditions.broadcastChange();
  await app.device.clock.advance(millisecondsInDay);

  expect(await listScanTimes(app)).toEqual(['01-12T03:00']);
});

it('runs with real-time protection off', async () => {
  const app = await createScheduledApp();

  await app.services.protection.settings.updateSettings({ isRealtimeEnabled: false });
  await app.device.clock.advance(millisecondsInDay);

  expect(await listScanTimes(app)).toHaveLength(1);
  expect(app.device.protectionService.readConfiguration()).toMatchObject({
    isMonitoring: false,
    startsAtBoot: true,
  });
});
