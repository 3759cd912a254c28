import { DOCUMENTS_PATH, overwriteFile } from '../../../dev/stand-ins/file-attack';
import {
  applyChanges,
  attackFiles,
  createContents,
  createCoveredApp,
  createPhotoBytes,
  isAlertRaised,
  listCopyPaths,
  readContents,
  restoreGroup,
} from '../../../dev/testing/file-recovery';
import type { TestApp } from '../../../dev/testing/test-app';
import { injectFaultAtEachWrite } from '../../../dev/testing/write-faults';

const PATH = `${DOCUMENTS_PATH}/photo.jpg`;
const ORIGINAL = createPhotoBytes('original');
const EDITED = createPhotoBytes('edited', 9000);
const FAULT_TIMEOUT_MS = 240_000;

const createAppWithPhoto = () => createCoveredApp(new Map([[PATH, ORIGINAL]]));
const readDocuments = (app: TestApp) =>
  Object.fromEntries(readContents(app, app.device.files.listFilePaths(DOCUMENTS_PATH)));

async function createAttackedApp() {
  const app = await createAppWithPhoto();
  await attackFiles(app, [PATH], 'in_place');
  return { app, subject: app.device.files.readFile(PATH) };
}

async function createEditedApp() {
  const app = await createAppWithPhoto();
  app.device.files.writeFile(PATH, EDITED);
  await applyChanges(app);
  return { app, subject: null };
}

it('keeps the damaged file beside the restored one, and does not copy it', async () => {
  const { app, subject: ciphertext } = await createAttackedApp();

  await restoreGroup(app, 'damaged');
  await applyChanges(app);

  expect(readDocuments(app)).toEqual({ [PATH]: ORIGINAL, [`${PATH}.damaged`]: ciphertext });
  expect(listCopyPaths(app)).toHaveLength(1);
  expect(await app.services.fileRecovery.getStatus()).toMatchObject({
    copiedCount: 1,
    damagedCount: 0,
  });
});

it('restores only the selected files, into a directory that was deleted', async () => {
  const contents = createContents(3);
  const app = await createCoveredApp(contents);
  const { fileRecovery } = app.services;
  app.device.files.removePath(DOCUMENTS_PATH);
  await applyChanges(app);
  const [{ id, path }] = await fileRecovery.listVersions('deleted');

  await fileRecovery.startRestore([id]);
  await fileRecovery.finishRestore();

  expect(readDocuments(app)).toEqual({ [path]: contents.get(path) });
});

it('restores damaged files whose long names have the same end', async () => {
  const paths = ['a', 'b'].map((start) => `${DOCUMENTS_PATH}/${start}${'x'.repeat(80)}.jpg`);
  const contents = new Map(paths.map((path) => [path, createPhotoBytes(path)]));
  const app = await createCoveredApp(contents);
  await attackFiles(app, paths, 'in_place');

  await restoreGroup(app, 'damaged');

  expect(readContents(app, paths)).toEqual(contents);
});

it('restores two versions of one file under different names', async () => {
  const { app } = await createEditedApp();
  const current = createPhotoBytes('current', 12_000);
  app.device.files.writeFile(PATH, current);
  await applyChanges(app);

  await restoreGroup(app, 'earlier');

  expect(Object.values(readDocuments(app))).toEqual([ORIGINAL, EDITED, current]);
});

it('writes nothing from a copy that no longer has its hash', async () => {
  const { app, subject: ciphertext } = await createAttackedApp();
  app.device.files.writeFile(listCopyPaths(app)[0], EDITED);

  await restoreGroup(app, 'damaged');

  expect(await app.services.fileRecovery.listFailedRestores()).toMatchObject([
    { failure: 'copy_damaged' },
  ]);
  expect(readDocuments(app)).toEqual({ [PATH]: ciphertext });
});

it('reports a full disk, and succeeds once there is space', async () => {
  const { app } = await createAttackedApp();
  app.device.files.setDiskFull(true);
  await restoreGroup(app, 'damaged');
  expect(await app.services.fileRecovery.listFailedRestores()).toMatchObject([
    { failure: 'disk_full' },
  ]);

  app.device.files.setDiskFull(false);
  await restoreGroup(app, 'damaged');

  expect(app.device.files.readFile(PATH)).toEqual(ORIGINAL);
});

it('raises no new alert when the user deletes the leftovers and the restored files', async () => {
  const contents = createContents(12);
  const app = await createCoveredApp(contents);
  await attackFiles(app, contents.keys(), 'rename');
  await restoreGroup(app, 'damaged');
  await app.services.fileRecovery.dismissAlert();
  await applyChanges(app);

  contents.forEach((_bytes, path) => app.device.files.removePath(path));
  await applyChanges(app);

  expect(await isAlertRaised(app)).toBe(false);
});

/** Lets a queued restore resume, and starts it again only if it was never queued or has failed. */
async function completeRestore(app: TestApp, group: 'damaged' | 'earlier') {
  await applyChanges(app);
  if ((await app.services.fileRecovery.getStatus()).restore.restoredCount === 0) {
    await restoreGroup(app, group);
  }
}

describe.each(['crash', 'error', 'disk_full'] as const)(
  'with the fault %s at each write',
  (fault) => {
    it(
      'restores a damaged file and keeps its ciphertext',
      async () => {
        const writeCount = await injectFaultAtEachWrite(fault, {
          prepare: createAttackedApp,
          runOperation: (app) => restoreGroup(app, 'damaged'),
          async verify(app, ciphertext) {
            await completeRestore(app, 'damaged');
            expect(readDocuments(app)).toEqual({
              [PATH]: ORIGINAL,
              [`${PATH}.damaged`]: ciphertext,
            });
          },
        });

        expect(writeCount).toBeGreaterThan(5);
      },
      FAULT_TIMEOUT_MS,
    );

    it(
      'restores an earlier version once, beside the current file',
      async () => {
        const writeCount = await injectFaultAtEachWrite(fault, {
          prepare: createEditedApp,
          runOperation: (app) => restoreGroup(app, 'earlier'),
          async verify(app) {
            await completeRestore(app, 'earlier');
            expect(readDocuments(app)).toEqual({
              [PATH]: EDITED,
              [`${DOCUMENTS_PATH}/photo (1).jpg`]: ORIGINAL,
            });
          },
        });

        expect(writeCount).toBeGreaterThan(5);
      },
      FAULT_TIMEOUT_MS,
    );

    it(
      'copies an edit, and loses no good copy to a damaged file',
      async () => {
        const editedPath = `${DOCUMENTS_PATH}/edited.jpg`;
        const writeCount = await injectFaultAtEachWrite(fault, {
          async prepare() {
            const contents = new Map([[PATH, ORIGINAL]]).set(editedPath, createPhotoBytes('draft'));
            return { app: await createCoveredApp(contents), subject: null };
          },
          runOperation({ device, services }) {
            device.files.writeFile(editedPath, EDITED);
            overwriteFile(device, PATH, 'in_place');
            return services.fileRecovery.synchronize();
          },
          async verify(app) {
            await app.services.fileRecovery.synchronize();
            await attackFiles(app, [editedPath], 'in_place');
            await restoreGroup(app, 'damaged');
            expect(readDocuments(app)).toMatchObject({ [PATH]: ORIGINAL, [editedPath]: EDITED });
            expect(listCopyPaths(app)).toHaveLength(3);
          },
        });

        expect(writeCount).toBeGreaterThan(5);
      },
      FAULT_TIMEOUT_MS,
    );
  },
);
