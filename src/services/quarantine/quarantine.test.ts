import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH, INTERNAL_STORAGE_PATH } from '../../../dev/stand-ins/paths';
import { listPendingPaths, writeThreats } from '../../../dev/testing/background';
import {
  createProtectedApp,
  detectThreat,
  quarantineThreat,
  runScan,
  THREAT_PATH,
} from '../../../dev/testing/test-app';
import { BATCH_FILE_COUNT } from '../background/file-batches';

const DOCUMENTS_PATH = `${INTERNAL_STORAGE_PATH}/Documents`;
const DOCUMENT_PATH = `${DOCUMENTS_PATH}/report.pdf`;

let app;
beforeEach(async () => {
  app = await createProtectedApp();
});

const readText = (path) => Buffer.from(app.device.files.readFile(path)).toString();

describe('quarantineFile', () => {
  it('moves the file into private storage', async () => {
    const item = await quarantineThreat(app);

    expect(app.device.files.readFile(THREAT_PATH)).toBeNull();
    expect(app.device.files.readFile(item.storedPath)).toEqual(createEicarBytes());
  });

  it('resolves the detection', async () => {
    await quarantineThreat(app);

    expect(await app.services.detections.countPendingDetections()).toBe(0);
  });

  it('leaves a file that changed after its detection', async () => {
    const { id } = await detectThreat(app);
    app.device.files.writeFile(THREAT_PATH, 'new content');

    expect(await app.services.quarantine.quarantineFile(id)).toEqual({ type: 'file_changed' });
    expect(readText(THREAT_PATH)).toBe('new content');
  });

  it('leaves a file that changes while it is copied', async () => {
    const { id } = await detectThreat(app);
    const copyFile = app.device.files.copyFile.bind(app.device.files);
    jest.spyOn(app.device.files, 'copyFile').mockImplementationOnce(async (source, target) => {
      await copyFile(source, target);
      app.device.files.writeFile(THREAT_PATH, 'new content');
    });

    await app.services.quarantine.quarantineFile(id);

    expect(readText(THREAT_PATH)).toBe('new content');
  });

  it('keeps the original if the copy does not have its hash', async () => {
    const { id } = await detectThreat(app);
    jest
      .spyOn(app.device.files, 'copyFile')
      .mockImplementationOnce(async (_source, target) => app.device.files.writeFile(target, 'X5O'));

    await expect(app.services.quarantine.quarantineFile(id)).rejects.toThrow('io_error');
    expect(app.device.files.readFile(THREAT_PATH)).toEqual(createEicarBytes());
  });

  it('reports a file that no longer exists', async () => {
    const { id } = await detectThreat(app);
    app.device.files.removePath(THREAT_PATH);

    expect(await app.services.quarantine.quarantineFile(id)).toEqual({ type: 'file_missing' });
  });

  it('keeps the threat pending when the disk is full', async () => {
    const { id } = await detectThreat(app);
    app.device.files.setDiskFull(true);

    await expect(app.services.quarantine.quarantineFile(id)).rejects.toThrow('disk_full');
    expect(await app.services.detections.countPendingDetections()).toBe(1);
  });

  it('keeps the threat pending without the storage permission', async () => {
    const { id } = await detectThreat(app);
    app.device.permissions.setStatus('storage', 'denied');

    await expect(app.services.quarantine.quarantineFile(id)).rejects.toThrow('permission_denied');
    expect(await app.services.detections.countPendingDetections()).toBe(1);
  });

  it('creates one item when it is called twice at once', async () => {
    const { id } = await detectThreat(app);
    const { quarantine } = app.services;

    await Promise.all([quarantine.quarantineFile(id), quarantine.quarantineFile(id)]);

    expect(await quarantine.listItems()).toHaveLength(1);
  });
});

describe('quarantineFiles', () => {
  const getPath = (index) => `${DOWNLOADS_PATH}/threats/${index}.com`;
  let pending;
  beforeEach(async () => {
    writeThreats(app, BATCH_FILE_COUNT + 1);
    await runScan(app);
    pending = await app.services.detections.listPendingDetections();
  });

  it('moves the files of several batches', async () => {
    const result = await app.services.quarantine.quarantineFiles(pending);

    expect(result).toEqual({ quarantinedCount: pending.length, errors: [] });
    expect(app.device.files.listFilePaths(DOWNLOADS_PATH)).toEqual([]);
    expect(await app.services.quarantine.listItems()).toHaveLength(pending.length);
  });

  it('continues after a file that cannot be read, which stays pending', async () => {
    app.device.files.setPathError(getPath(0), 'permission_denied');

    const { errors } = await app.services.quarantine.quarantineFiles(pending);

    expect(errors).toMatchObject([{ code: 'permission_denied' }]);
    expect(await listPendingPaths(app)).toEqual([getPath(0)]);
  });

  it('leaves a file that was ignored after the caller listed it', async () => {
    await app.services.threatActions.ignoreDetection(pending[0].id);

    await app.services.quarantine.quarantineFiles(pending);

    expect(app.device.files.listFilePaths(DOWNLOADS_PATH)).toEqual([pending[0].path]);
  });
});

describe('restoreItem', () => {
  it('writes the file back to its original path', async () => {
    const item = await quarantineThreat(app, DOCUMENT_PATH);

    await app.services.quarantine.restoreItem(item.id);

    expect(app.device.files.readFile(DOCUMENT_PATH)).toEqual(createEicarBytes());
  });

  it('excludes the restored file from later scans', async () => {
    const item = await quarantineThreat(app);
    await app.services.quarantine.restoreItem(item.id);

    expect(await runScan(app)).toMatchObject({ threatsFound: 0, excludedCount: 1 });
  });

  it('falls back to Downloads if the original directory is gone', async () => {
    const item = await quarantineThreat(app, DOCUMENT_PATH);
    app.device.files.removePath(DOCUMENTS_PATH);

    const result = await app.services.quarantine.restoreItem(item.id);

    expect(result).toMatchObject({ path: `${DOWNLOADS_PATH}/report.pdf`, isOriginalPath: false });
  });

  it('overwrites no file, at the original path or in Downloads', async () => {
    const item = await quarantineThreat(app, DOCUMENT_PATH);
    app.device.files.writeFile(DOCUMENT_PATH, 'first');
    app.device.files.writeFile(`${DOWNLOADS_PATH}/report.pdf`, 'second');

    await app.services.quarantine.restoreItem(item.id);

    expect(readText(DOCUMENT_PATH)).toBe('first');
    expect(readText(`${DOWNLOADS_PATH}/report.pdf`)).toBe('second');
    expect(app.device.files.readFile(`${DOWNLOADS_PATH}/report (1).pdf`)).toEqual(
      createEicarBytes(),
    );
  });

  it('keeps the item when the disk is full', async () => {
    const item = await quarantineThreat(app);
    app.device.files.setDiskFull(true);

    await expect(app.services.quarantine.restoreItem(item.id)).rejects.toThrow('disk_full');
    expect(await app.services.quarantine.listItems()).toEqual([item]);
  });

  it('refuses a damaged copy', async () => {
    const item = await quarantineThreat(app);
    app.device.files.writeFile(item.storedPath, 'damaged');

    expect(await app.services.quarantine.restoreItem(item.id)).toEqual({ type: 'copy_damaged' });
  });
});

it('undoQuarantine makes the file a pending threat that scans report', async () => {
  const item = await quarantineThreat(app);

  await app.services.quarantine.undoQuarantine(item.id);

  expect(await app.services.detections.countPendingDetections()).toBe(1);
  expect((await runScan(app)).threatsFound).toBe(1);
});

it('undoRestore quarantines the file again, without its exclusion', async () => {
  const item = await quarantineThreat(app);
  await app.services.quarantine.restoreItem(item.id);

  await app.services.quarantine.undoRestore(item.detectionId, THREAT_PATH);

  expect(await app.services.quarantine.listItems()).toMatchObject([{ originalPath: THREAT_PATH }]);
  expect(await app.services.exclusions.listExclusions()).toEqual([]);
});

it('deleteItem removes the item and its copy', async () => {
  const item = await quarantineThreat(app);

  await app.services.quarantine.deleteItem(item.id);

  expect(await app.services.quarantine.listItems()).toEqual([]);
  expect(app.device.files.readFile(item.storedPath)).toBeNull();
});
