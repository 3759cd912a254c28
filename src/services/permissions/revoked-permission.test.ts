import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { listPendingPaths } from '../../../dev/testing/background';
import { createContents, createCoveredApp } from '../../../dev/testing/file-recovery';
import {
  createProtectedApp,
  detectThreat,
  quarantineThreat,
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

  it('during a sweep of File recovery, no file counts as deleted', async () => {
    const app = await createCoveredApp(createContents(3));
    revokeAfterCall(app, 'listDirectories');

    await app.services.fileRecovery.synchronize();

    expect((await app.services.fileRecovery.getStatus()).copiedCount).toBe(3);
  });
});
