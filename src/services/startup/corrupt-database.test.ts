import { millisecondsInDay } from 'date-fns/constants';

import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import {
  createClosedApp,
  deliverEvents,
  downloadThreat,
  listPendingPaths,
} from '../../../dev/testing/background';
import {
  attackFiles,
  createContents,
  createCoveredApp,
  listCopyPaths,
  restoreGroup,
} from '../../../dev/testing/file-recovery';
import { corruptTable, getDatabaseImage } from '../../../dev/testing/storage-faults';
import {
  createProtectedApp,
  detectThreat,
  quarantineThreat,
  restartApp,
  THREAT_PATH,
} from '../../../dev/testing/test-app';
import { injectFaultAtEachStartupWrite } from '../../../dev/testing/write-faults';
import { CORRUPT_DATABASE_NAME, DATABASE_NAME } from '../../storage/app-database';

async function corruptAndRestart(app) {
  getDatabaseImage(app).fill(7);
  await restartApp(app);
}

async function restoreOnlyItem({ services }) {
  const items = await services.quarantine.listItems();
  expect(items).toHaveLength(1);
  return services.quarantine.restoreItem(items[0].id);
}

it('keeps the corrupt file and continues to detect threats', async () => {
  const app = await createClosedApp();
  await corruptAndRestart(app);

  await downloadThreat(app);

  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  expect(app.device.sqlite.listDatabaseNames()).toContain(CORRUPT_DATABASE_NAME);
});

it('reports the damage in each process until it is dismissed', async () => {
  const app = await createProtectedApp();
  await corruptAndRestart(app);

  await restartApp(app);
  expect(app.services.damageKinds.getState()).toEqual(['database']);
  await app.services.dismissDamage('database');
  await restartApp(app);

  expect(app.services.damageKinds.getState()).toEqual([]);
});

it.each([
  ['a scan', detectThreat],
  ['real-time protection', downloadThreat],
])('detects again the pending threat that %s had found', async (_name, addThreat) => {
  const app = await createClosedApp();
  await addThreat(app);
  await app.services.recheck.runIfNeeded();

  await corruptAndRestart(app);
  await app.services.recheck.runIfNeeded();

  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
});

describe('the status after the loss of a pending threat', () => {
  let app, setContent;
  beforeEach(async () => {
    app = await createClosedApp();
    await downloadThreat(app);
    await app.services.recheck.runIfNeeded();
    setContent = jest.spyOn(app.device.widget, 'setContent');
    // The re-check has to read the file, whose fingerprint was too recent for the cache.
    app.device.files.setHashDelay(1000);
  });

  const listTitles = () => [...new Set(setContent.mock.calls.map(([{ title }]) => title))];

  it('is never "Protected", also if the process ends during the re-check', async () => {
    await corruptAndRestart(app);
    await deliverEvents(app);
    await restartApp(app);
    await app.device.clock.advance(5000);

    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
    expect(listTitles()).toEqual(['At risk']);
  });

  it('is never "Protected" if the storage permission is granted only later', async () => {
    app.device.permissions.setStatus('storage', 'denied');
    await corruptAndRestart(app);
    await deliverEvents(app);

    await app.services.permissions.requestPermission('storage');
    await app.device.clock.advance(5000);

    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
    expect(listTitles()).toEqual(['At risk']);
  });

  it('is "Protected" once the re-check has found that the file is gone', async () => {
    app.device.files.removePath(THREAT_PATH);
    await corruptAndRestart(app);

    await app.device.clock.advance(5000);

    expect(listTitles().at(-1)).toBe('Protected');
  });
});

describe('a quarantined file', () => {
  it.each([
    ['corrupt', (app) => getDatabaseImage(app).fill(7)],
    ['missing', (app) => (app.device.restart(), app.device.sqlite.deleteDatabase(DATABASE_NAME))],
  ])('is restored to Downloads after the database was %s', async (_name, damageDatabase) => {
    const app = await createProtectedApp();
    await quarantineThreat(app);
    await damageDatabase(app);
    await restartApp(app);

    const { path } = await restoreOnlyItem(app);

    expect(path.startsWith(DOWNLOADS_PATH)).toBe(true);
    expect(app.device.files.readFile(path)).toEqual(createEicarBytes());
  });

  it('keeps its path if a write finds another table corrupt after the start', async () => {
    const app = await createProtectedApp();
    await quarantineThreat(app);
    await corruptTable(app, 'skipped_files');
    await restartApp(app);
    expect(app.services.damageKinds.getState()).toEqual([]);

    await expect(app.services.logs.clearLogs()).rejects.toThrow('malformed');

    expect(await restoreOnlyItem(app)).toMatchObject({ type: 'restored', path: THREAT_PATH });
    expect(app.services.damageKinds.getState()).toEqual(['database']);
  });

  it.each(['crash', 'error'] as const)(
    'survives a %s at each write of the migrations and the rebuild',
    async (fault) => {
      const writeCount = await injectFaultAtEachStartupWrite(fault, {
        async prepare() {
          const app = await createProtectedApp();
          await quarantineThreat(app);
          getDatabaseImage(app).fill(7);
          return app;
        },
        verify: async (app) => expect((await restoreOnlyItem(app)).type).toBe('restored'),
      });

      expect(writeCount).toBeGreaterThan(20);
    },
    120_000,
  );
});

describe('recovery copies', () => {
  const contents = createContents(3);

  it('of encrypted files never expire, and are restored to Downloads', async () => {
    const app = await createCoveredApp(contents);
    await attackFiles(app, contents.keys(), 'in_place');
    await corruptAndRestart(app);
    await app.services.fileRecovery.synchronize();
    app.device.clock.skipTime(90 * millisecondsInDay);
    await app.services.fileRecovery.synchronize();

    await restoreGroup(app, 'deleted');

    const paths = app.device.files.listFilePaths(DOWNLOADS_PATH);
    expect(new Set(paths.map((path) => app.device.files.readFile(path)))).toEqual(
      new Set(contents.values()),
    );
    expect(paths.every((path) => path.endsWith('.jpg'))).toBe(true);
  });

  it('of intact files belong to those files again', async () => {
    const app = await createCoveredApp(contents);
    await corruptAndRestart(app);

    await app.services.fileRecovery.synchronize();
    await app.services.fileRecovery.synchronize();

    expect(await app.services.fileRecovery.listVersions('deleted')).toEqual([]);
    expect((await app.services.fileRecovery.getStatus()).copiedCount).toBe(3);
    expect(listCopyPaths(app)).toHaveLength(3);
  });
});
