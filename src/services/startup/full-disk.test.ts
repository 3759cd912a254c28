import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import {
  createClosedApp,
  deliverEvents,
  downloadThreat,
  listPendingPaths,
  readWidgetTitle,
  writeThreats,
} from '../../../dev/testing/background';
import { editDatabase, setDiskFull } from '../../../dev/testing/storage-faults';
import {
  hashText,
  publishUpdate,
  quarantineThreat,
  restartApp,
  runScan,
  THREAT_PATH,
} from '../../../dev/testing/test-app';
import { injectFaultAtEachWrite } from '../../../dev/testing/write-faults';
import { DATABASE_NAME } from '../../storage/app-database';
import { CHECK_RETRY_DELAY_MS } from '../protection/service-controller';

/** More detections than the free space in the database's existing pages holds. */
const THREAT_COUNT = 30;

async function prepareClosedApp() {
  return { app: await createClosedApp(), subject: null };
}

describe('a threat that real-time protection cannot record', () => {
  let app;
  beforeEach(async () => {
    app = await createClosedApp();
    writeThreats(app, THREAT_COUNT);
    setDiskFull(app, true);
    await deliverEvents(app);
  });

  it('makes the status "At risk"', async () => {
    expect(await listPendingPaths(app)).toEqual([]);
    expect(readWidgetTitle(app)).toBe('At risk');
  });

  it('is named in a notification', () => {
    expect(app.device.notifier.readShown()).toMatchObject([
      { text: expect.stringContaining('Do not open 0.com') },
    ]);
  });

  it('is recorded once there is space, without a restart', async () => {
    setDiskFull(app, false);

    await app.device.clock.advance(CHECK_RETRY_DELAY_MS);

    expect(await app.services.protection.getThreatSummary()).toEqual({
      pendingThreatCount: THREAT_COUNT,
      checkState: 'complete',
    });
  });

  it('no longer counts once the user has deleted it', async () => {
    app.device.files.removePath(`${DOWNLOADS_PATH}/threats`);
    setDiskFull(app, false);

    await app.device.clock.advance(CHECK_RETRY_DELAY_MS);

    expect(readWidgetTitle(app)).toBe('Protected');
    expect(app.device.notifier.readShown()).toEqual([]);
  });
});

describe('a disk that is full from any write on', () => {
  it('of a real-time check leaves the status "At risk", and the next process has the threat', async () => {
    const writeCount = await injectFaultAtEachWrite('disk_full', {
      prepare: prepareClosedApp,
      runOperation: (app) => downloadThreat(app),
      verifyBeforeRestart: async (app) => expect(readWidgetTitle(app)).toBe('At risk'),
      async verify(app) {
        await deliverEvents(app);
        expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
      },
    });

    expect(writeCount).toBeGreaterThan(3);
  });

  it('of a scan never ends it as clean', async () => {
    const writeCount = await injectFaultAtEachWrite('disk_full', {
      async prepare() {
        const app = await createClosedApp();
        await app.services.protection.settings.updateSettings({ isRealtimeEnabled: false });
        app.device.files.writeFile(THREAT_PATH, createEicarBytes());
        return { app, subject: {} };
      },
      runOperation: async (app, result) => Object.assign(result, await runScan(app)),
      async verifyBeforeRestart(_app, result) {
        expect(result).not.toMatchObject({ state: 'completed', threatsFound: 0 });
      },
      verify: async (app) => expect((await runScan(app)).threatsFound).toBe(1),
    });

    expect(writeCount).toBeGreaterThan(5);
  });

  it('of a database update loses neither the database nor the threat that the update reveals', async () => {
    const upserts = { file_hashes: { [hashText('new threat')]: ['malware', 'Test.New'] } };
    const writeCount = await injectFaultAtEachWrite('disk_full', {
      async prepare() {
        const app = await createClosedApp();
        app.device.files.writeFile(THREAT_PATH, 'new threat');
        await deliverEvents(app);
        return { app, subject: null };
      },
      runOperation: (app) => publishUpdate(app, { upserts }),
      async verify(app) {
        expect(app.services.threatDb.getInfo()).not.toBeNull();
        app.api.setFailure(null);
        await app.services.updater.checkForUpdate();
        await app.services.recheck.runIfNeeded();
        expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
      },
    });

    expect(writeCount).toBeGreaterThan(5);
  }, 120_000);

  it('of a settings change leaves the values that the app shows', async () => {
    const readValues = ({ services }) => services.protection.settings.values.getState();
    const writeCount = await injectFaultAtEachWrite('disk_full', {
      async prepare() {
        const app = await createClosedApp();
        await app.services.protection.settings.updateSettings({ appearance: 'dark' });
        return { app, subject: {} };
      },
      runOperation: (app) => app.services.protection.settings.updateSettings({ isWifiOnly: true }),
      verifyBeforeRestart: async (app, shown) => void Object.assign(shown, readValues(app)),
      verify: async (app, shown) =>
        expect(readValues(app)).toEqual({ ...shown, appearance: 'dark' }),
    });

    expect(writeCount).toBe(2);
  });
});

describe('a migration on a full disk', () => {
  let app, item;
  beforeEach(async () => {
    app = await createClosedApp();
    item = await quarantineThreat(app);
    await deliverEvents(app);
    await editDatabase(
      app,
      DATABASE_NAME,
      `DROP INDEX scan_detections_by_detection; DROP INDEX quarantine_items_by_detection;
       DROP INDEX quarantine_items_by_state; DROP INDEX recovery_restores_by_state;
       DROP TABLE pending_recheck; PRAGMA user_version = 6; VACUUM`,
    );
    setDiskFull(app, true);
    await restartApp(app);
  });

  it('starts the service with the status "At risk"', () => {
    expect(app.device.protectionService.readConfiguration().notification.title).toBe('At risk');
  });

  it('runs once there is space, and loses no row', async () => {
    setDiskFull(app, false);

    await app.device.clock.advance(CHECK_RETRY_DELAY_MS);

    expect(await app.services.quarantine.listItems()).toEqual([item]);
    expect(readWidgetTitle(app)).toBe('Protected');
  });

  it('loses no threat that arrives meanwhile', async () => {
    await downloadThreat(app);
    setDiskFull(app, false);

    await app.device.clock.advance(CHECK_RETRY_DELAY_MS);

    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  });
});
