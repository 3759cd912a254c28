import { buildSample } from '../../../dev/apk-builder/samples';
import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import {
  hashText,
  publishUpdate,
  restartApp,
  runScan,
  THREAT_PATH,
} from '../../../dev/testing/test-app';
import { createScanTestApp, listCachedPaths, scanIntoCache } from '../../../dev/testing/test-scans';
import { MIN_FINGERPRINT_AGE_MS } from './file-reader';

const HARMLESS_TEXT = 'x'.repeat(createEicarBytes().length);

let app, files;
beforeEach(async () => {
  app = await createScanTestApp();
  ({ files } = app.device);
});

it('lets a repeat scan after a restart report the same threats without reading content', async () => {
  files.writeFile(`${DOWNLOADS_PATH}/notes.txt`, 'notes');
  files.writeFile(`${DOWNLOADS_PATH}/locker.apk`, buildSample('locker'));
  files.writeFile(THREAT_PATH, createEicarBytes());
  await scanIntoCache(app);
  await restartApp(app);
  const readRange = jest.spyOn(files, 'readRange');

  expect(await runScan(app)).toMatchObject({ filesChecked: 3, threatsFound: 2 });
  expect(files.hashedPaths).toEqual([]);
  expect(readRange).not.toHaveBeenCalled();
});

it('lets a repeat scan skip the lookup of a clean file, also after an update', async () => {
  files.writeFile(THREAT_PATH, HARMLESS_TEXT);
  await scanIntoCache(app);
  await publishUpdate(app, {});
  const findEntries = jest.spyOn(app.services.threatDb, 'findEntries');

  expect((await runScan(app)).filesChecked).toBe(1);
  expect(findEntries).not.toHaveBeenCalled();
});

it('does not hide a clean file from a signature that no re-check has applied', async () => {
  files.writeFile(THREAT_PATH, HARMLESS_TEXT);
  await scanIntoCache(app);
  app.device.permissions.setStatus('storage', 'denied');
  const signatures = { [hashText(HARMLESS_TEXT)]: ['malware', 'Test.New'] };
  await publishUpdate(app, { upserts: { file_hashes: signatures } });
  app.device.permissions.setStatus('storage', 'granted');

  expect((await runScan(app)).threatsFound).toBe(1);
});

it('does not hide a file from a signature that arrives between its lookup and its entry', async () => {
  files.writeFile(THREAT_PATH, HARMLESS_TEXT);
  const { threatDb } = app.services;
  jest.spyOn(threatDb, 'findEntries').mockImplementationOnce(async () => {
    const signatures = { [hashText(HARMLESS_TEXT)]: ['malware', 'Test.New'] };
    await publishUpdate(app, { upserts: { file_hashes: signatures } });
    return new Map();
  });

  expect((await scanIntoCache(app)).threatsFound).toBe(1);
});

it('does not hide an unchanged app that no longer counts as from a store', async () => {
  const { apps } = app.device;
  const installedApp = apps.installApp({
    packageName: 'test.parapet.locker',
    apkBytes: buildSample('locker'),
    installerPackageName: 'com.android.vending',
  });
  expect((await scanIntoCache(app)).threatsFound).toBe(0);

  jest.spyOn(apps, 'listApps').mockResolvedValue([{ ...installedApp, installerPackageName: null }]);

  expect((await runScan(app)).threatsFound).toBe(1);
});

it('does not hide new content with the old size and modification time', async () => {
  files.writeFile(THREAT_PATH, HARMLESS_TEXT, 1000);
  await scanIntoCache(app);

  files.writeFile(THREAT_PATH, createEicarBytes(), 1000);

  expect((await scanIntoCache(app)).threatsFound).toBe(1);
  expect((await runScan(app)).threatsFound).toBe(1);
});

it('does not hide a second write within one step of the file times', async () => {
  files.writeFile(THREAT_PATH, HARMLESS_TEXT);
  await runScan(app);

  files.writeFile(THREAT_PATH, createEicarBytes());
  await app.device.clock.advance(MIN_FINGERPRINT_AGE_MS);

  expect((await runScan(app)).threatsFound).toBe(1);
});

it('does not hide a file that was swapped between listing and hashing, and swapped back', async () => {
  const decoyPath = '/data/decoy';
  files.writeFile(THREAT_PATH, createEicarBytes());
  files.writeFile(decoyPath, 'decoy');
  const [decoyHash] = await files.hashFiles([decoyPath]);
  jest.spyOn(files, 'hashFiles').mockResolvedValueOnce([{ ...decoyHash, path: THREAT_PATH }]);
  expect((await scanIntoCache(app)).threatsFound).toBe(0);

  expect((await runScan(app)).threatsFound).toBe(1);
});

it('reads an archive again after a read error', async () => {
  files.writeFile(THREAT_PATH, buildSample('locker'));
  const hashFiles = files.hashFiles.bind(files);
  jest.spyOn(files, 'hashFiles').mockImplementationOnce(async (paths) => {
    const hashes = await hashFiles(paths);
    files.setPathError(THREAT_PATH, 'io_error');
    return hashes;
  });
  expect((await scanIntoCache(app)).skippedCount).toBe(1);

  files.setPathError(THREAT_PATH, null);

  expect((await runScan(app)).threatsFound).toBe(1);
});

it('drops the entries of deleted files in the directories that a scan covers', async () => {
  const keptPaths = [`${DOWNLOADS_PATH}/kept.txt`];
  const deletedPaths = Array.from({ length: 600 }, (_, index) => `${DOWNLOADS_PATH}/old/${index}`);
  [...keptPaths, ...deletedPaths].forEach((path) => files.writeFile(path, path));
  await scanIntoCache(app);

  files.removePath(`${DOWNLOADS_PATH}/old`);
  await runScan(app, { type: 'full' });

  expect(await listCachedPaths(app)).toEqual(keptPaths);
});

it('does not fail a scan if it is corrupt, and is rebuilt by the next one', async () => {
  const { sqlite, logger } = app.device;
  jest.spyOn(logger, 'logError').mockImplementation(() => {});
  files.writeFile(THREAT_PATH, createEicarBytes());
  app.device.restart();
  const connection = await sqlite.openDatabase('file-cache.db');
  await connection.execute(
    `PRAGMA writable_schema = ON; UPDATE sqlite_schema SET rootpage = 3 WHERE name = 'files'`,
  );
  await restartApp(app);

  expect(await scanIntoCache(app)).toMatchObject({ state: 'completed', threatsFound: 1 });
  await runScan(app);
  expect(await listCachedPaths(app)).toEqual([THREAT_PATH]);
});
