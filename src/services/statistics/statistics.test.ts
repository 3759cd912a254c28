import { millisecondsInDay } from 'date-fns/constants';
import JSZip from 'jszip';
import Papa from 'papaparse';

import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH, PRIVATE_DIRECTORIES } from '../../../dev/stand-ins/paths';
import { createProtectedApp, detectThreat, runScan } from '../../../dev/testing/test-app';
import { getDayKey } from './daily-counters';

let app;
beforeEach(async () => {
  app = await createProtectedApp();
});

async function runScanAt(time) {
  app.device.clock.setWallTime(time);
  await runScan(app);
}

async function exportCsvText(fileName) {
  await app.services.statistics.exportLogs();
  const archive = await JSZip.loadAsync(app.device.sharing.sharedFiles.at(-1).bytes);
  return Buffer.from(await archive.file(fileName).async('uint8array')).toString();
}

async function exportRows(fileName) {
  return Papa.parse(await exportCsvText(fileName), { header: true, skipEmptyLines: true }).data;
}

async function hasArchive() {
  const path = `${PRIVATE_DIRECTORIES.cache}/parapet-logs.zip`;
  const [file] = await app.device.files.resolvePaths([path]);
  return !('error' in file);
}

describe('readPeriod', () => {
  it('counts each scan on its own day', async () => {
    const now = app.device.clock.getWallTime();
    for (const dayCount of [2, 2, 0]) {
      await runScanAt(now - dayCount * millisecondsInDay);
    }

    const { days } = await app.services.statistics.readPeriod(7);

    expect(days.map(({ counts }) => counts.scans)).toEqual([0, 0, 0, 0, 2, 0, 1]);
  });

  it('leaves earlier days out of the totals', async () => {
    const now = app.device.clock.getWallTime();
    await runScanAt(now - 7 * millisecondsInDay);
    await runScanAt(now);

    expect((await app.services.statistics.readPeriod(7)).totals.scans).toBe(1);
  });

  // Jest runs in a time zone whose clocks change on 28 March and 31 October 2027.
  it.each([
    [new Date(2027, 2, 29, 0, 30), ['2027-03-27', '2027-03-28', '2027-03-29']],
    [new Date(2027, 9, 31, 23, 30), ['2027-10-29', '2027-10-30', '2027-10-31']],
  ])('has each day once across a daylight-saving change before %s', async (now, expectedDays) => {
    app.device.clock.setWallTime(now.getTime());

    const { days } = await app.services.statistics.readPeriod(3);

    expect(days.map(({ startTime }) => getDayKey(startTime))).toEqual(expectedDays);
  });

  it('shows the same totals after the date was set a year ahead and back', async () => {
    const now = app.device.clock.getWallTime();
    await runScanAt(now);
    await runScanAt(now + 365 * millisecondsInDay);

    app.device.clock.setWallTime(now);

    expect((await app.services.statistics.readPeriod(30)).totals.scans).toBe(1);
  });

  // Node reads the zone once per process. Moving west across midnight has the same effect as setting the time back.
  it('adds to a day that begins again after a change of time zone', async () => {
    for (const time of [
      new Date(2027, 0, 12, 23),
      new Date(2027, 0, 13, 1),
      new Date(2027, 0, 12, 20),
    ]) {
      await runScanAt(time.getTime());
    }
    app.device.clock.setWallTime(new Date(2027, 0, 13, 9).getTime());

    const { days } = await app.services.statistics.readPeriod(2);

    expect(days.map(({ counts }) => counts.scans)).toEqual([2, 1]);
  });

  it('is empty after the logs are cleared', async () => {
    await runScan(app);

    await app.services.logs.clearLogs();

    expect((await app.services.statistics.readPeriod(7)).totals.scans).toBe(0);
  });
});

describe('exportLogs', () => {
  it('has the daily totals', async () => {
    await detectThreat(app);

    expect(await exportRows('daily-totals.csv')).toMatchObject([
      { day: '2027-01-11', scans: '1', threats: '1', blocked_sites: '0' },
    ]);
  });

  it('has the database updates', async () => {
    expect(await exportRows('database-updates.csv')).toMatchObject([
      { time_utc: '2027-01-11 09:30:00', version: '1' },
    ]);
  });

  it('has every row of a log that spans several pages', async () => {
    for (let index = 0; index < 2001; index += 1) {
      app.device.files.writeFile(`${DOWNLOADS_PATH}/${index}`, createEicarBytes());
    }
    await runScan(app);

    expect(new Set((await exportRows('threats.csv')).map(({ path }) => path)).size).toBe(2001);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t=1', '\u3000＝1', '=1+1\n"second" line'])(
    'keeps the app name %j as text',
    async (label) => {
      app.device.apps.installApp({ packageName: 'test.app', label, apkBytes: createEicarBytes() });
      await runScan(app);

      expect(await exportRows('threats.csv')).toMatchObject([{ name: `'${label}` }]);
    },
  );

  it('keeps a name with separators and non-ASCII letters in one cell', async () => {
    const path = `${DOWNLOADS_PATH}/Счёт; "2027", 請求書.apk`;
    await detectThreat(app, path);

    expect(await exportRows('threats.csv')).toMatchObject([{ path }]);
  });

  it('leaves no archive behind on a full disk', async () => {
    const writer = { write: () => Promise.reject(new Error('ENOSPC')), close: async () => {} };
    await app.services.statistics.exportLogs();
    jest.spyOn(app.device.files, 'openWriter').mockResolvedValueOnce(writer);

    await expect(app.services.statistics.exportLogs()).rejects.toThrow('ENOSPC');

    expect(await hasArchive()).toBe(false);
  });

  it('leaves no archive behind once the logs are cleared', async () => {
    await app.services.statistics.exportLogs();
    expect(await hasArchive()).toBe(true);

    await app.services.logs.clearLogs();

    expect(await hasArchive()).toBe(false);
  });

  it('marks the encoding of a log without rows', async () => {
    expect(await exportCsvText('connections.csv')).toMatch(/^\uFEFF"time_utc",/);
  });
});
