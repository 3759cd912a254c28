import { DOWNLOADS_PATH, INTERNAL_STORAGE_PATH } from '../../../dev/stand-ins/paths';
import { createFreshApp, restartApp, runScan } from '../../../dev/testing/test-app';
import { addCleanFiles, createScanTestApp } from '../../../dev/testing/test-scans';

let app;
beforeEach(async () => {
  app = await createScanTestApp();
});

async function startSlowScan(fileCount) {
  addCleanFiles(app, fileCount);
  app.device.files.setHashDelay(10);
  const handle = app.services.scanner.startScan({ type: 'quick' });
  await app.device.clock.advance(0);
  return handle;
}

describe('state', () => {
  it('is completed with the number of files checked', async () => {
    addCleanFiles(app, 300);

    expect(await runScan(app)).toMatchObject({ state: 'completed', filesChecked: 300 });
  });

  it('is failed without a threat database', async () => {
    const scan = await runScan(await createFreshApp());

    expect(scan).toMatchObject({ state: 'failed', failure: 'no_database' });
  });

  it('is failed for a full scan without the storage permission', async () => {
    app.device.permissions.setStatus('storage', 'denied');

    expect((await runScan(app, { type: 'full' })).failure).toBe('storage_unreadable');
  });

  it('is failed when storage cannot be listed', async () => {
    app.device.files.setPathError(INTERNAL_STORAGE_PATH, 'io_error');

    expect((await runScan(app, { type: 'full' })).failure).toBe('storage_unreadable');
  });

  it('is failed, and readable, when the scan cannot be stored', async () => {
    app.device.keyValueStore.setWriteError(new Error('database or disk is full'));

    const { id } = await runScan(app);

    expect(await app.services.scanner.findScan(id)).toMatchObject({ failure: 'disk_full' });
  });

  it('is cancelled, with no unfinished file counted', async () => {
    const { finished } = await startSlowScan(10);

    app.services.scanner.cancelScan();

    expect(await finished).toMatchObject({ state: 'cancelled', filesChecked: 0, skippedCount: 0 });
  });

  it('is failed after a restart during the scan', async () => {
    const { scanId } = await startSlowScan(10);

    await restartApp(app);

    expect(await app.services.scanner.findScan(scanId)).toMatchObject({
      state: 'failed',
      failure: 'interrupted',
    });
  });
});

describe('during a scan', () => {
  it('progress has the files checked, the estimate and the current path', async () => {
    await startSlowScan(1200);

    await app.device.clock.advance(2700);

    expect(app.services.scanner.progress.getState()).toMatchObject({
      filesChecked: 1024,
      estimatedFileCount: 1200,
      currentPath: `${DOWNLOADS_PATH}/1024.txt`,
    });
  });

  it('startScan returns the running scan', async () => {
    const { scanId } = await startSlowScan(10);

    expect(app.services.scanner.startScan({ type: 'full' }).scanId).toBe(scanId);
  });
});

describe('a paused scan', () => {
  let scanner, finished;
  beforeEach(async () => {
    ({ scanner } = app.services);
    ({ finished } = await startSlowScan(1200));
    scanner.pauseScan('low_battery');
    await app.device.clock.advance(60_000);
  });

  it('starts no further batch, and reports the reason', () => {
    expect(app.device.files.hashedPaths).toHaveLength(1024);
    expect(scanner.progress.getState().pauseReason).toBe('low_battery');
  });

  it('leaves the pause out of the remaining time', () => {
    scanner.resumeScan();

    expect(scanner.progress.getState()).toMatchObject({ pauseReason: null, remainingMs: null });
  });

  it('completes after it is resumed', async () => {
    scanner.resumeScan();
    await app.device.clock.advance(3000);

    expect(await finished).toMatchObject({ state: 'completed', filesChecked: 1200 });
  });

  it('can be cancelled', async () => {
    scanner.cancelScan();

    expect(await finished).toMatchObject({ state: 'cancelled', filesChecked: 1024 });
  });
});
