import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import {
  createClosedApp,
  deliverEvents,
  downloadThreat,
  listPendingPaths,
  listShownTitles,
  readWidgetTitle,
} from '../../../dev/testing/background';
import {
  attackFiles,
  createContents,
  createCoveredApp,
  isAlertRaised,
  readContents,
  restoreGroup,
} from '../../../dev/testing/file-recovery';
import {
  createProtectedApp,
  detectThreat,
  quarantineThreat,
  restartApp,
  runScan,
  THREAT_PATH,
} from '../../../dev/testing/test-app';

/** Revokes the storage permission once the next call of `files[method]` has resolved. */
function revokeAfterCall({ device: { files, permissions } }, method) {
  const original = files[method].bind(files);
  jest.spyOn(files, method).mockImplementationOnce(async (...parameters) => {
    const result = await original(...parameters);
    permissions.setStatus('storage', 'denied');
    return result;
  });
}

/** Revokes the storage permission during a hash, which then reports its files as missing, as Android does. */
function revokeDuringHash({ device: { files, permissions } }) {
  jest.spyOn(files, 'hashFiles').mockImplementation(async (paths) => {
    permissions.setStatus('storage', 'denied');
    return paths.map((path) => ({ path, error: 'not_found' }));
  });
}

describe('if the storage permission is revoked', () => {
  it('during a scan, the pending threat stays and the status is not "Protected"', async () => {
    const app = await createProtectedApp();
    await detectThreat(app);
    revokeAfterCall(app, 'listDirectories');

    await runScan(app, { type: 'full' });
    await app.services.protection.refreshState();

    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
    expect(app.services.protection.realtimeState.getState()).toBe('permission_needed');
  });

  it('during a quarantine, the threat stays pending until the original is removed', async () => {
    const app = await createProtectedApp();
    const { id } = await detectThreat(app);
    revokeAfterCall(app, 'copyFile');

    await expect(app.services.quarantine.quarantineFile(id)).rejects.toThrow('permission_denied');
    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);

    app.device.permissions.setStatus('storage', 'granted');
    await app.services.quarantine.recoverItems();
    expect(await listPendingPaths(app)).toEqual([]);
  });

  it('during a restore, the file can be restored later', async () => {
    const app = await createProtectedApp();
    const { id } = await quarantineThreat(app);
    revokeAfterCall(app, 'copyFile');
    await expect(app.services.quarantine.restoreItem(id)).rejects.toThrow('permission_denied');

    app.device.permissions.setStatus('storage', 'granted');
    await app.services.quarantine.restoreItem(id);

    expect(app.device.files.readFile(THREAT_PATH)).toEqual(createEicarBytes());
  });

  it.each([
    ['quarantineFile', ({ quarantine }, id) => quarantine.quarantineFile(id)],
    ['deleteFile', ({ threatActions }, id) => threatActions.deleteFile(id)],
    ['resolveStaleDetections', ({ threatActions }) => threatActions.resolveStaleDetections()],
  ])('during %s, the threat does not count as gone', async (_name, runOperation) => {
    const app = await createProtectedApp();
    const { id } = await detectThreat(app);
    revokeDuringHash(app);

    await Promise.allSettled([runOperation(app.services, id)]);

    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  });

  it.each([
    ['this process', async () => {}],
    ['the next process', restartApp],
  ])('during a real-time check, %s repeats it after a new grant', async (_name, continueApp) => {
    const app = await createClosedApp();
    revokeAfterCall(app, 'resolvePaths');
    await downloadThreat(app);
    await continueApp(app);
    await deliverEvents(app);
    expect(await listPendingPaths(app)).toEqual([]);

    await app.services.permissions.requestPermission('storage');
    await deliverEvents(app);

    expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  });

  it('during a restore of File recovery, the files can be restored later', async () => {
    const contents = createContents(3);
    const app = await createCoveredApp(contents);
    await attackFiles(app, contents.keys(), 'in_place');
    revokeAfterCall(app, 'copyFile');
    await restoreGroup(app, 'damaged');
    expect((await app.services.fileRecovery.getStatus()).restore.failedCount).toBe(3);

    app.device.permissions.setStatus('storage', 'granted');
    await restoreGroup(app, 'damaged');

    expect(readContents(app, contents.keys())).toEqual(contents);
  });

  it('during a sweep of File recovery, no file counts as deleted', async () => {
    const app = await createCoveredApp(createContents(3));
    revokeAfterCall(app, 'listDirectories');

    await app.services.fileRecovery.synchronize();

    expect((await app.services.fileRecovery.getStatus()).copiedCount).toBe(3);
  });
});

describe('if the notification permission is revoked', () => {
  it('while a threat is shown, its resolution still updates the status', async () => {
    const app = await createClosedApp();
    await downloadThreat(app);
    app.device.permissions.setStatus('notifications', 'denied');

    app.device.files.removePath(THREAT_PATH);
    await deliverEvents(app);

    expect(readWidgetTitle(app)).toBe('Protected');
  });

  it('during an attack, the alert is raised, and shown at the first start after a new grant', async () => {
    const contents = createContents(10);
    const app = await createCoveredApp(contents);
    app.device.permissions.setStatus('notifications', 'denied');
    await attackFiles(app, contents.keys(), 'in_place');
    expect(await isAlertRaised(app)).toBe(true);

    app.device.permissions.setStatus('notifications', 'granted');
    await restartApp(app);

    expect(listShownTitles(app)).toHaveLength(1);
  });
});
