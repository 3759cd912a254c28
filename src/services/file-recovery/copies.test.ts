import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { DOCUMENTS_PATH, PICTURES_PATH } from '../../../dev/stand-ins/file-attack';
import {
  applyChanges,
  attackFiles,
  createContents,
  createCoveredApp,
  createPhotoBytes,
  createRandomBytes,
  listCopyPaths,
  restoreGroup,
} from '../../../dev/testing/file-recovery';
import type { TestApp } from '../../../dev/testing/test-app';
import { MIN_FINGERPRINT_AGE_MS } from '../scanner/file-reader';
import { RESERVED_FREE_BYTES } from './copy-files';

const PATH = `${DOCUMENTS_PATH}/photo.jpg`;
const OTHER_PATH = `${PICTURES_PATH}/other.jpg`;
const ORIGINAL = createPhotoBytes('original');

const createAppWithPhoto = () => createCoveredApp(new Map([[PATH, ORIGINAL]]));

async function writeFile(app: TestApp, path: string, bytes: Uint8Array) {
  app.device.files.writeFile(path, bytes);
  await applyChanges(app);
}

async function skipDays(app: TestApp, dayCount: number) {
  app.device.clock.skipTime(dayCount * millisecondsInDay);
  await app.services.fileRecovery.synchronize();
}

const readCopies = (app: TestApp) =>
  listCopyPaths(app).map((path) => app.device.files.readFile(path));

it('stores equal content once', async () => {
  const app = await createCoveredApp(createContents(3, () => ORIGINAL));

  expect(readCopies(app)).toEqual([ORIGINAL]);
  expect(await app.services.fileRecovery.getStatus()).toMatchObject({
    copiedCount: 3,
    usedBytes: ORIGINAL.length,
  });
});

it('reads no unchanged file in a later sweep', async () => {
  const app = await createAppWithPhoto();
  app.device.clock.skipTime(MIN_FINGERPRINT_AGE_MS);
  await app.services.fileRecovery.synchronize();
  app.device.files.hashedPaths.length = 0;

  await app.services.fileRecovery.synchronize();

  expect(app.device.files.hashedPaths).toEqual([]);
});

it('copies no file outside the selected directories, and no thumbnail', async () => {
  const app = await createCoveredApp(new Map());

  await writeFile(app, `${DOCUMENTS_PATH} old/a.jpg`, ORIGINAL);
  await writeFile(app, `${PICTURES_PATH}/.thumbnails/a.jpg`, ORIGINAL);
  await app.services.fileRecovery.synchronize();

  expect(readCopies(app)).toEqual([]);
});

it('lists a file that exceeds the budget, and copies it once the budget is raised', async () => {
  const app = await createAppWithPhoto();
  const { fileRecovery } = app.services;
  await fileRecovery.setBudget(5000);

  await writeFile(app, OTHER_PATH, createPhotoBytes('other'));
  expect(await fileRecovery.listUncoveredFiles()).toEqual([
    { path: OTHER_PATH, reason: 'over_budget' },
  ]);

  await fileRecovery.setBudget(8000);
  await fileRecovery.synchronize();
  expect(await fileRecovery.getStatus()).toMatchObject({ copiedCount: 2, uncoveredCount: 0 });
});

it('leaves the reserve of free space', async () => {
  const app = await createCoveredApp(new Map());
  app.device.recoveryStorage.setFreeBytes(RESERVED_FREE_BYTES + ORIGINAL.length - 1);

  await writeFile(app, PATH, ORIGINAL);

  expect(await app.services.fileRecovery.listUncoveredFiles()).toEqual([
    { path: PATH, reason: 'no_space' },
  ]);
});

it('lists an unreadable file and an unreadable directory, and copies the rest', async () => {
  const app = await createCoveredApp(new Map());
  const { files } = app.device;
  [PATH, OTHER_PATH, `${DOCUMENTS_PATH}/a.jpg`].forEach((path) => files.writeFile(path, ORIGINAL));
  files.setPathError(PATH, 'permission_denied');
  files.setPathError(PICTURES_PATH, 'permission_denied');

  await app.services.fileRecovery.synchronize();

  expect(await app.services.fileRecovery.getStatus()).toMatchObject({
    copiedCount: 1,
    uncoveredCount: 2,
  });
});

it('keeps the copy of a deleted file when new files fill the budget', async () => {
  const app = await createAppWithPhoto();
  await app.services.fileRecovery.setBudget(5000);
  app.device.files.removePath(PATH);

  await writeFile(app, OTHER_PATH, createRandomBytes('filler', 4000));
  await skipDays(app, 29);

  expect(readCopies(app)).toEqual([ORIGINAL]);
});

it('covers a moved file under a full budget, and does not list it as deleted', async () => {
  const app = await createAppWithPhoto();
  await app.services.fileRecovery.setBudget(ORIGINAL.length);

  app.device.files.removePath(PATH);
  await writeFile(app, OTHER_PATH, ORIGINAL);

  expect(await app.services.fileRecovery.getStatus()).toMatchObject({ copiedCount: 1 });
  expect(await app.services.fileRecovery.listVersions('deleted')).toEqual([]);
});

it('prunes a deleted file and an earlier version after 30 days', async () => {
  const app = await createAppWithPhoto();
  const edited = createPhotoBytes('edited', 9000);
  await writeFile(app, OTHER_PATH, createPhotoBytes('other'));
  app.device.files.removePath(OTHER_PATH);
  await writeFile(app, PATH, edited);

  await skipDays(app, 31);

  expect(readCopies(app)).toEqual([edited]);
});

it('keeps three versions of a file that is saved often, among them the first', async () => {
  const app = await createAppWithPhoto();

  for (let index = 1; index <= 6; index += 1) {
    await writeFile(app, PATH, createPhotoBytes(`edit ${index}`, 4000 + index * 2000));
  }

  expect(readCopies(app)).toHaveLength(3);
  expect(readCopies(app)).toContainEqual(ORIGINAL);
});

it('copies a change that may be partial encryption, and never prunes the version before it', async () => {
  const app = await createAppWithPhoto();
  const changed = createPhotoBytes('same size');

  await writeFile(app, PATH, changed);
  await app.device.clock.advance(millisecondsInHour);
  expect(readCopies(app)).toContainEqual(changed);

  await skipDays(app, 90);
  expect(readCopies(app)).toContainEqual(ORIGINAL);
});

it('copies a damaged file as it is once its good copy is deleted', async () => {
  const app = await createAppWithPhoto();
  const { fileRecovery } = app.services;
  await attackFiles(app, [PATH], 'in_place');
  const [version] = await fileRecovery.listVersions('damaged');

  await fileRecovery.deleteVersions([version.id]);
  await fileRecovery.synchronize();

  expect(readCopies(app)).toEqual([app.device.files.readFile(PATH)]);
});

it('keeps the copies of an unmounted card, and reports none as deleted', async () => {
  const app = await createCoveredApp(new Map());
  const { files, sharedStorage } = app.device;
  const internalVolumes = await sharedStorage.listVolumes();
  sharedStorage.mountVolume({ path: '/storage/1A2B-3C4D', label: 'SD card', isRemovable: true });
  files.writeFile('/storage/1A2B-3C4D/DCIM/a.jpg', ORIGINAL);
  await app.services.fileRecovery.addDirectory('/storage/1A2B-3C4D/DCIM');
  await app.services.fileRecovery.synchronize();

  jest.spyOn(sharedStorage, 'listVolumes').mockResolvedValue(internalVolumes);
  files.removePath('/storage/1A2B-3C4D');
  await skipDays(app, 1);
  await skipDays(app, 90);

  expect(readCopies(app)).toEqual([ORIGINAL]);
  expect(await app.services.fileRecovery.listVersions('deleted')).toEqual([]);
});

it('deletes the copies of a removed directory', async () => {
  const app = await createAppWithPhoto();

  await app.services.fileRecovery.removeDirectory(DOCUMENTS_PATH);
  await app.services.fileRecovery.synchronize();

  expect(readCopies(app)).toEqual([]);
});

it('can still restore after it is turned off', async () => {
  const app = await createAppWithPhoto();
  await attackFiles(app, [PATH], 'in_place');

  await app.services.fileRecovery.setEnabled(false);
  await skipDays(app, 90);
  await restoreGroup(app, 'damaged');

  expect(app.device.files.readFile(PATH)).toEqual(ORIGINAL);
});
