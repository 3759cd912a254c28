import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { listPendingPaths } from '../../../dev/testing/background';
import {
  createProtectedApp,
  detectThreat,
  hashText,
  runScan,
  THREAT_PATH,
} from '../../../dev/testing/test-app';

let app;
beforeEach(async () => {
  app = await createProtectedApp();
});

const countPending = () => app.services.detections.countPendingDetections();

async function detectApp() {
  app.device.apps.installApp({ packageName: 'test.threat', apkBytes: createEicarBytes() });
  await runScan(app);
  const [detection] = await app.services.detections.listPendingDetections();
  return detection;
}

describe('deleteFile', () => {
  it('deletes the detected file', async () => {
    const { id } = await detectThreat(app);

    await app.services.threatActions.deleteFile(id);

    expect(app.device.files.readFile(THREAT_PATH)).toBeNull();
  });

  it('keeps a file that replaced the detected one', async () => {
    const { id } = await detectThreat(app);
    app.device.files.writeFile(THREAT_PATH, 'new content');

    expect(await app.services.threatActions.deleteFile(id)).toBe('file_changed');
    expect(app.device.files.readFile(THREAT_PATH)).not.toBeNull();
  });
});

describe('ignoreDetection', () => {
  it('hides the file from later scans', async () => {
    await app.services.threatActions.ignoreDetection((await detectThreat(app)).id);

    expect((await runScan(app)).threatsFound).toBe(0);
  });

  it('does not hide other content at the same path', async () => {
    await app.services.threatActions.ignoreDetection((await detectThreat(app)).id);
    const file_hashes = { [hashText('other threat')]: ['malware', 'Test.Other'] };
    app.api.publishThreatDb({ upserts: { file_hashes } });
    await app.services.updater.checkForUpdate();
    app.device.files.writeFile(THREAT_PATH, 'other threat');

    expect((await runScan(app)).threatsFound).toBe(1);
  });

  it('can be undone', async () => {
    const { id } = await detectThreat(app);
    await app.services.threatActions.ignoreDetection(id);

    await app.services.threatActions.undoIgnore(id);

    expect(await countPending()).toBe(1);
    expect(await app.services.exclusions.listExclusions()).toEqual([]);
  });
});

describe('uninstallApp', () => {
  it('resolves the detection once the package is gone', async () => {
    const { id } = await detectApp();

    expect(await app.services.threatActions.uninstallApp(id)).toBe('uninstalled');
    expect(await countPending()).toBe(0);
  });

  it('keeps the detection if the user cancels the dialog', async () => {
    const { id } = await detectApp();
    app.device.apps.setUninstallHandler(() => false);

    expect(await app.services.threatActions.uninstallApp(id)).toBe('still_installed');
    expect(await countPending()).toBe(1);
  });
});

describe('resolveStaleDetections', () => {
  it('resolves a threat that the user removed in another app', async () => {
    await detectThreat(app);
    app.device.files.removePath(THREAT_PATH);

    await app.services.threatActions.resolveStaleDetections();

    expect(await countPending()).toBe(0);
  });

  it('resolves only the threats at or below the given paths', async () => {
    for (const name of ['a/x', 'a.b/x', 'b', 'b0']) {
      await detectThreat(app, `${DOWNLOADS_PATH}/${name}`);
    }
    app.device.files.removePath(DOWNLOADS_PATH);

    await app.services.threatActions.resolveStaleDetections([
      `${DOWNLOADS_PATH}/a`,
      `${DOWNLOADS_PATH}/b`,
    ]);

    expect(await listPendingPaths(app)).toEqual([
      `${DOWNLOADS_PATH}/a.b/x`,
      `${DOWNLOADS_PATH}/b0`,
    ]);
  });

  it('keeps a threat whose file cannot be read', async () => {
    await detectThreat(app);
    app.device.files.setPathError(THREAT_PATH, 'io_error');

    await app.services.threatActions.resolveStaleDetections();

    expect(await countPending()).toBe(1);
  });
});
