import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH, PRIVATE_DIRECTORIES } from '../../../dev/stand-ins/paths';
import { listPendingPaths } from '../../../dev/testing/background';
import {
  createProtectedApp,
  detectThreat,
  quarantineThreat,
  restartApp,
  THREAT_PATH,
} from '../../../dev/testing/test-app';
import { injectFaultAtEachWrite } from '../../../dev/testing/write-faults';

async function readState({ device, services }, detectionId) {
  const items = await services.quarantine.listItems();
  const sharedPaths = device.files.listFilePaths(DOWNLOADS_PATH);
  const privatePaths = device.files.listFilePaths(PRIVATE_DIRECTORIES.quarantine);
  const exclusions = await services.exclusions.listExclusions();
  return {
    action: (await services.detections.getDetection(detectionId)).action,
    sharedPaths,
    itemCount: items.length,
    excludedPaths: exclusions.map(({ path }) => path),
    contents: [...sharedPaths, ...privatePaths].map((path) => device.files.readFile(path)),
  };
}

const contents = [createEicarBytes()];
const IN_STORAGE = { sharedPaths: [THREAT_PATH], itemCount: 0, contents };
const PENDING = { ...IN_STORAGE, action: 'pending', excludedPaths: [] };
const RESTORED = { ...IN_STORAGE, action: 'restored', excludedPaths: [THREAT_PATH] };
const QUARANTINED = {
  action: 'quarantined',
  sharedPaths: [],
  itemCount: 1,
  excludedPaths: [],
  contents,
};

describe.each(['crash', 'error', 'disk_full'])('after the fault %s at any write', (fault) => {
  it('a file being quarantined is whole, and either pending or quarantined', async () => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      async prepare() {
        const app = await createProtectedApp();
        return { app, subject: await detectThreat(app) };
      },
      runOperation: (app, detection) => app.services.quarantine.quarantineFile(detection.id),
      async verify(app, detection) {
        expect([PENDING, QUARANTINED]).toContainEqual(await readState(app, detection.id));
      },
    });

    expect(writeCount).toBeGreaterThanOrEqual(5);
  });

  it('each of two files being quarantined is either pending or quarantined', async () => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      async prepare() {
        const app = await createProtectedApp();
        const subject = [await detectThreat(app), await detectThreat(app, `${THREAT_PATH}.2`)];
        return { app, subject };
      },
      runOperation: (app, pending) => app.services.quarantine.quarantineFiles(pending),
      async verify(app, pending) {
        const {
          sharedPaths,
          itemCount,
          contents: allContents,
        } = await readState(app, pending[0].id);
        expect(await listPendingPaths(app)).toEqual(sharedPaths);
        expect(sharedPaths.length + itemCount).toBe(2);
        expect(allContents).toEqual([createEicarBytes(), createEicarBytes()]);
      },
    });

    expect(writeCount).toBeGreaterThanOrEqual(8);
  });

  it('a file being restored is whole, and either quarantined or restored', async () => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      async prepare() {
        const app = await createProtectedApp();
        return { app, subject: await quarantineThreat(app) };
      },
      runOperation: (app, item) => app.services.quarantine.restoreItem(item.id),
      async verify(app, item) {
        expect([QUARANTINED, RESTORED]).toContainEqual(await readState(app, item.detectionId));
      },
    });

    expect(writeCount).toBeGreaterThanOrEqual(5);
  });
});

it('keeps a file in the quarantine directory that has no record', async () => {
  const app = await createProtectedApp();
  const path = `${PRIVATE_DIRECTORIES.quarantine}/unrecorded`;
  app.device.files.writeFile(path, 'content');

  await restartApp(app);

  expect(app.device.files.readFile(path)).not.toBeNull();
});
