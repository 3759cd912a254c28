import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { detectThreat, quarantineThreat, runScan } from '../../../dev/testing/test-app';
import { createScanTestApp } from '../../../dev/testing/test-scans';

let app;
beforeEach(async () => {
  app = await createScanTestApp();
});

it('counts each scan and checked file, and a threat once', async () => {
  await detectThreat(app);
  await runScan(app);

  app.device.restart();
  const connection = await app.device.sqlite.openDatabase('parapet.db');

  expect(await connection.query('SELECT name, value FROM daily_counters', [])).toEqual([
    { name: 'files_checked', value: 2 },
    { name: 'scans', value: 2 },
    { name: 'threats', value: 1 },
  ]);
});

describe('clearing the logs', () => {
  it('removes finished scans', async () => {
    const { id } = await runScan(app);

    await app.services.logs.clearLogs();

    expect(await app.services.scanner.listScans()).toEqual([]);
    expect(await app.services.scanner.findScan(id)).toBeNull();
  });

  it('removes a resolved detection', async () => {
    const { id } = await detectThreat(app);
    await app.services.threatActions.deleteFile(id);

    await app.services.logs.clearLogs();

    await expect(app.services.detections.getDetection(id)).rejects.toThrow('No detection');
  });

  it('keeps quarantine and pending threats', async () => {
    const item = await quarantineThreat(app);
    const detection = await detectThreat(app, `${DOWNLOADS_PATH}/other.apk`);

    await app.services.logs.clearLogs();

    expect(await app.services.quarantine.listItems()).toEqual([item]);
    expect(await app.services.detections.listPendingDetections()).toEqual([detection]);
  });
});
