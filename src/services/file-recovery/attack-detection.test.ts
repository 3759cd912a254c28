import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import {
  ATTACKER_APP,
  DOCUMENTS_PATH,
  overwriteFile,
  PICTURES_PATH,
} from '../../../dev/stand-ins/file-attack';
import type { InMemoryFileSystem } from '../../../dev/stand-ins/file-system';
import { listShownTitles } from '../../../dev/testing/background';
import {
  applyChanges,
  attackFiles,
  createContents,
  createCoveredApp,
  createPhotoBytes,
  createRandomBytes,
  isAlertRaised,
  listCopyPaths,
  readContents,
  restoreGroup,
} from '../../../dev/testing/file-recovery';
import { restartApp } from '../../../dev/testing/test-app';
import { createServices } from '../create-services';
import { SWEEP_INTERVAL_MS } from './recovery-jobs';

type Change = (files: InMemoryFileSystem, path: string, bytes: Uint8Array) => void;

const encodeText = (text: string) => Uint8Array.from(Buffer.from(text));
const createTextBytes = (seed: string) => encodeText(`${seed}\n`.repeat(100));
const createOpaqueBytes = (seed: string) => createRandomBytes(seed, 4000);

function encryptRange(bytes: Uint8Array, start: number, end: number) {
  const result = bytes.slice();
  result.set(createRandomBytes(`key ${bytes.join()}`, end - start), start);
  return result;
}

const encryptAll = (bytes: Uint8Array) => encryptRange(bytes, 0, bytes.length);

function writeInPlace(transform: (bytes: Uint8Array, path: string) => Uint8Array): Change {
  return (files, path, bytes) => files.writeFile(path, transform(bytes, path));
}

function replaceFile(
  getPath: (path: string) => string,
  transform = (bytes: Uint8Array) => bytes,
): Change {
  return (files, path, bytes) => {
    files.writeFile(getPath(path), transform(bytes));
    files.removePath(path);
  };
}

describe.each<[string, (seed: string) => Uint8Array, Change]>([
  ['photos encrypted in place', createPhotoBytes, writeInPlace(encryptAll)],
  ['text encrypted in place', createTextBytes, writeInPlace(encryptAll)],
  ['files with no signature', createOpaqueBytes, writeInPlace(encryptAll)],
  ['only the start encrypted', createPhotoBytes, writeInPlace((b) => encryptRange(b, 0, 512))],
  ['the header left intact', createPhotoBytes, writeInPlace((b) => encryptRange(b, 1024, 4000))],
  [
    'the end of text encrypted',
    createTextBytes,
    writeInPlace((b) => encryptRange(b, 1024, b.length)),
  ],
  [
    'the header left intact and a key appended',
    createPhotoBytes,
    writeInPlace((b) =>
      Uint8Array.from([...encryptRange(b, 1024, 4000), ...createRandomBytes('key', 256)]),
    ),
  ],
  ['a one-byte XOR key', createPhotoBytes, writeInPlace((b) => b.map((byte) => byte ^ 0x5a))],
  ['emptied files', createTextBytes, writeInPlace(() => new Uint8Array())],
  ['an added extension', createPhotoBytes, replaceFile((path) => `${path}.id-7.enc`, encryptAll)],
  [
    'a changed extension',
    createPhotoBytes,
    replaceFile((p) => p.replace('.jpg', '.x'), encryptAll),
  ],
  ['scrambled names', createPhotoBytes, replaceFile((p) => p.replace('.jpg', 'f3a'), encryptAll)],
])('an attack with %s', (_name, createBytes, change) => {
  it('raises the alert, and every file can be restored', async () => {
    const contents = createContents(15, createBytes);
    const app = await createCoveredApp(contents);

    contents.forEach((bytes, path) => change(app.device.files, path, bytes));
    await applyChanges(app);

    expect(listShownTitles(app)).toEqual(['Possible ransomware']);
    await restoreGroup(app, 'damaged');
    expect(readContents(app, contents.keys())).toEqual(contents);
  });
});

it.each<[string, (seed: string) => Uint8Array, Change]>([
  [
    'editing photos',
    createPhotoBytes,
    writeInPlace((_, path) => createPhotoBytes(`2${path}`, 4100)),
  ],
  [
    'inserting metadata into photos',
    createPhotoBytes,
    writeInPlace((b) => Uint8Array.from([...b.slice(0, 4), ...new Uint8Array(90), ...b.slice(4)])),
  ],
  [
    'editing text',
    createTextBytes,
    writeInPlace((b) => b.map((byte) => (byte === 47 ? 45 : byte))),
  ],
  [
    'inserting metadata after the header of photos',
    createPhotoBytes,
    writeInPlace((b) =>
      Uint8Array.from([...b.slice(0, 600), ...new Uint8Array(90), ...b.slice(600)]),
    ),
  ],
  [
    'converting photos',
    createPhotoBytes,
    replaceFile(
      (path) => `${path}.png`,
      (bytes) => Uint8Array.from([0x89, 0x50, 0x4e, 0x47, ...encryptAll(bytes)]),
    ),
  ],
  ['moving a directory', createPhotoBytes, replaceFile((path) => path.replace('Trip', 'Old'))],
  [
    'renaming random files',
    createOpaqueBytes,
    replaceFile((path) => path.replace('.jpg', 'b.jpg')),
  ],
  ['deleting a directory', createPhotoBytes, (files) => files.removePath(`${DOCUMENTS_PATH}/Trip`)],
  [
    'deleting photos that have a sidecar',
    createPhotoBytes,
    replaceFile(
      (path) => `${path}.xmp`,
      () => encodeText('<xmp/>'),
    ),
  ],
  [
    'unpacking an archive',
    createPhotoBytes,
    (files, path) => files.writeFile(`${path}.bin`, createOpaqueBytes(path)),
  ],
])('raises no alert for %s', async (_name, createBytes, change) => {
  const contents = createContents(30, createBytes);
  const app = await createCoveredApp(contents);

  contents.forEach((bytes, path) => change(app.device.files, path, bytes));
  await applyChanges(app);

  expect(await app.services.fileRecovery.getStatus()).toMatchObject({
    alertRaisedAt: null,
    damagedCount: 0,
    pendingCount: 0,
  });
});

it('alerts when the originals are deleted an hour after their ciphertext is written', async () => {
  const contents = createContents(12);
  const app = await createCoveredApp(contents);
  contents.forEach((bytes, path) => app.device.files.writeFile(`${path}.enc`, encryptAll(bytes)));
  await app.device.clock.advance(millisecondsInHour);

  contents.forEach((_bytes, path) => app.device.files.removePath(path));
  await applyChanges(app);

  expect(await isAlertRaised(app)).toBe(true);
});

it('keeps every good copy through a slow attack, and alerts at the 20th file', async () => {
  const contents = createContents(20);
  const app = await createCoveredApp(contents);
  const alertStates: boolean[] = [];

  for (const path of contents.keys()) {
    app.device.clock.skipTime(millisecondsInDay);
    await attackFiles(app, [path], 'in_place');
    alertStates.push(await isAlertRaised(app));
  }

  expect(alertStates.indexOf(true)).toBe(19);
  await restoreGroup(app, 'damaged');
  expect(readContents(app, contents.keys())).toEqual(contents);
});

it('finds an attack that happened while the app was not running', async () => {
  const contents = createContents(12);
  const app = await createCoveredApp(contents);
  app.device.restart();
  app.device.protectionService.setRestricted(true);
  contents.forEach((_bytes, path) => overwriteFile(app.device, path, 'rename'));

  app.services = createServices(app.device);
  await app.services.start();
  await applyChanges(app);

  expect(listShownTitles(app)).toContain('Possible ransomware');
});

it('finds an attack at the next sweep while real-time protection is off', async () => {
  const contents = createContents(12);
  const app = await createCoveredApp(contents);
  await app.services.protection.settings.updateSettings({ isRealtimeEnabled: false });
  await attackFiles(app, contents.keys(), 'in_place');
  expect(await isAlertRaised(app)).toBe(false);

  await app.device.clock.advance(SWEEP_INTERVAL_MS);

  expect(await isAlertRaised(app)).toBe(true);
});

it('adds, replaces and prunes no copy during an alert', async () => {
  const contents = createContents(14);
  const [editedPath, deletedPath, ...attackedPaths] = contents.keys();
  const app = await createCoveredApp(contents);
  const copyPaths = listCopyPaths(app);
  await attackFiles(app, attackedPaths, 'rename');

  app.device.files.writeFile(editedPath, createPhotoBytes('edited', 9000));
  app.device.files.writeFile(`${PICTURES_PATH}/new.jpg`, createPhotoBytes('new'));
  app.device.files.removePath(deletedPath);
  await applyChanges(app);
  app.device.clock.skipTime(90 * millisecondsInDay);
  await app.services.fileRecovery.synchronize();

  expect(listCopyPaths(app)).toEqual(copyPaths);
});

it('keeps the alert across a restart', async () => {
  const contents = createContents(12);
  const app = await createCoveredApp(contents);
  await attackFiles(app, contents.keys(), 'in_place');

  await restartApp(app);

  expect(await isAlertRaised(app)).toBe(true);
});

it('keeps the good copies after a dismissal, and does not alert again for the same files', async () => {
  const contents = createContents(25);
  const app = await createCoveredApp(contents);
  await attackFiles(app, contents.keys(), 'in_place');

  await app.services.fileRecovery.dismissAlert();
  expect(listShownTitles(app)).toEqual([]);
  app.device.clock.skipTime(90 * millisecondsInDay);
  await app.services.fileRecovery.synchronize();

  expect(await isAlertRaised(app)).toBe(false);
  await restoreGroup(app, 'damaged');
  expect(readContents(app, contents.keys())).toEqual(contents);
});

it('lists the newest app with file access first, and no system app', async () => {
  const app = await createCoveredApp(new Map());
  app.device.apps.installApp({ packageName: 'test.old', installedAt: 1 });
  app.device.apps.installApp({ packageName: 'test.system', isSystem: true });
  app.device.apps.installApp(ATTACKER_APP);

  const apps = await app.services.fileRecovery.listLikelyApps();

  expect(apps.map(({ packageName }) => packageName)).toEqual([
    ATTACKER_APP.packageName,
    'test.old',
  ]);
});
