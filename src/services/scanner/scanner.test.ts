import { buildSample } from '../../../dev/apk-builder/samples';
import { buildZip } from '../../../dev/apk-builder/zip';
import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH, INTERNAL_STORAGE_PATH } from '../../../dev/stand-ins/paths';
import { runScan, THREAT_PATH } from '../../../dev/testing/test-app';
import { addCleanFiles, createScanTestApp, scanIntoCache } from '../../../dev/testing/test-scans';
import { MAX_RETAINED_TARGET_COUNT } from './check-scope';

const APP_PATH = '/data/app/test.threat/base.apk';
const PHOTO_PATH = `${INTERNAL_STORAGE_PATH}/DCIM/photo.jpg`;
const DOCUMENTS_PATH = `${INTERNAL_STORAGE_PATH}/Documents`;
const DOCUMENT_PATH = `${DOCUMENTS_PATH}/report.pdf`;
const CARD_PATH = '/storage/1A2B-3C4D/backup.bin';

let app;
beforeEach(async () => {
  app = await createScanTestApp();
});

function addThreatsEverywhere() {
  const { apps, files, sharedStorage } = app.device;
  sharedStorage.mountVolume({ path: '/storage/1A2B-3C4D', label: 'SD card', isRemovable: true });
  apps.installApp({ packageName: 'test.threat', apkBytes: createEicarBytes() });
  for (const path of [CARD_PATH, DOCUMENT_PATH, PHOTO_PATH, THREAT_PATH]) {
    files.writeFile(path, createEicarBytes());
  }
}

async function listDetectedPaths(request) {
  const scan = await runScan(app, request);
  const detections = await app.services.detections.listScanDetections(scan.id);
  return detections.map(({ path }) => path);
}

async function listSkippedFiles(request) {
  return app.services.scanner.listSkippedFiles((await runScan(app, request)).id);
}

describe('scope', () => {
  beforeEach(addThreatsEverywhere);

  it('of a quick scan is apps, then Downloads, then media', async () => {
    expect(await listDetectedPaths({ type: 'quick' })).toEqual([APP_PATH, THREAT_PATH, PHOTO_PATH]);
  });

  it('of a full scan is apps, then Downloads, then every volume', async () => {
    const [first, second, ...others] = await listDetectedPaths({ type: 'full' });

    expect([first, second]).toEqual([APP_PATH, THREAT_PATH]);
    expect(others.sort()).toEqual([CARD_PATH, PHOTO_PATH, DOCUMENT_PATH]);
  });

  it('of a custom scan is the picked paths', async () => {
    const paths = await listDetectedPaths({ type: 'custom', paths: [DOCUMENTS_PATH] });

    expect(paths).toEqual([DOCUMENT_PATH]);
  });

  it('holds a file once when picked paths overlap', async () => {
    const scan = await runScan(app, { type: 'custom', paths: [DOCUMENTS_PATH, DOCUMENT_PATH] });

    expect(scan.filesChecked).toBe(1);
  });

  it('holds a picture in Downloads once', async () => {
    app.device.files.writeFile(`${DOWNLOADS_PATH}/picture.jpg`, 'picture');

    expect((await runScan(app)).filesChecked).toBe(4);
  });

  it('omits an excluded directory', async () => {
    await app.services.exclusions.addExclusion({ path: DOCUMENTS_PATH, sha256: null });

    expect(await listDetectedPaths({ type: 'full' })).not.toContain(DOCUMENT_PATH);
  });

  it('keeps a path that only shares a prefix with an exclusion', async () => {
    const path = `${INTERNAL_STORAGE_PATH}/Doc`;
    await app.services.exclusions.addExclusion({ path, sha256: null });

    expect(await listDetectedPaths({ type: 'full' })).toContain(DOCUMENT_PATH);
  });

  it('of a quick scan without the storage permission is apps only', async () => {
    app.device.permissions.setStatus('storage', 'denied');

    expect(await runScan(app)).toMatchObject({ isAppsOnly: true, filesChecked: 1 });
  });
});

it('keeps one pending detection for a file that two scans find', async () => {
  app.device.files.writeFile(THREAT_PATH, createEicarBytes());
  await runScan(app);

  expect(await listDetectedPaths({ type: 'full' })).toEqual([THREAT_PATH]);
  expect(await app.services.detections.countPendingDetections()).toBe(1);
});

it('reports a name with quotes, a line break and emoji unchanged', async () => {
  const path = `${DOWNLOADS_PATH}/"a'); --\n😀\\.apk`;
  app.device.files.writeFile(path, createEicarBytes());

  expect(await listDetectedPaths({ type: 'quick' })).toEqual([path]);
});

it('deletes the copy of a picked document after checking it', async () => {
  app.device.documentPicker.setNextDocuments([{ name: 'mail.apk', bytes: createEicarBytes() }]);
  const documents = await app.services.fileBrowser.pickDocuments();

  const scan = await runScan(app, { type: 'custom', paths: [], documents });

  expect(scan.threatsFound).toBe(1);
  expect(app.device.files.readFile(documents[0].copyPath)).toBeNull();
});

it('flags an APK that is named like a photo, with its reasons', async () => {
  app.device.files.writeFile(PHOTO_PATH, buildSample('stalkerware'));

  await runScan(app);

  const [{ verdict, reasons }] = await app.services.detections.listPendingDetections();
  expect(verdict).toBe('suspicious');
  expect(reasons.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['disguised_extension', 'no_icon']),
  );
});

it('finds a threat in a nested archive beside an encrypted entry', async () => {
  const innerArchive = buildZip([{ name: 'threat.com', content: createEicarBytes() }]);
  const entries = [
    { name: 'secret', content: 'secret', hasEncryptionFlag: true },
    { name: 'inner.zip', content: innerArchive },
  ];
  app.device.files.writeFile(THREAT_PATH, buildZip(entries));

  await runScan(app);

  expect(await app.services.detections.listPendingDetections()).toMatchObject([
    { path: THREAT_PATH, verdict: 'malware', memberPath: 'inner.zip/threat.com' },
  ]);
});

it('counts each file and link once in a section that is listed twice', async () => {
  addCleanFiles(app, MAX_RETAINED_TARGET_COUNT);
  app.device.files.writeFile(`${DOWNLOADS_PATH}/nested/threat`, createEicarBytes());
  app.device.files.createLink(`${DOWNLOADS_PATH}/link`, DOWNLOADS_PATH);

  expect(await runScan(app, { type: 'full' })).toMatchObject({
    filesChecked: MAX_RETAINED_TARGET_COUNT + 1,
    threatsFound: 1,
    skippedCount: 1,
  });
}, 60_000);

describe('skipped files', () => {
  beforeEach(() => addCleanFiles(app, 1));

  it.each([
    ['permission_denied', 'unreadable'],
    ['io_error', 'unreadable'],
    ['not_found', 'vanished'],
  ])('list a file that fails with %s as %s', async (errorCode, reason) => {
    app.device.files.writeFile(THREAT_PATH, 'content');
    app.device.files.setPathError(THREAT_PATH, errorCode);

    expect(await listSkippedFiles({ type: 'quick' })).toEqual([{ path: THREAT_PATH, reason }]);
  });

  it("list other apps' data directory as restricted", async () => {
    const path = `${INTERNAL_STORAGE_PATH}/Android/data`;
    app.device.files.createDirectory(path);
    app.device.files.setPathError(path, 'permission_denied');

    expect(await listSkippedFiles({ type: 'full' })).toEqual([{ path, reason: 'restricted' }]);
  });

  it('list an encrypted archive, also from the cache', async () => {
    const archive = buildZip([{ name: 'secret', content: 'secret', hasEncryptionFlag: true }]);
    app.device.files.writeFile(THREAT_PATH, archive);
    await scanIntoCache(app);

    expect(await listSkippedFiles({ type: 'quick' })).toEqual([
      { path: THREAT_PATH, reason: 'encrypted_archive' },
    ]);
  });

  it('list a link that forms a loop', async () => {
    const path = `${DOWNLOADS_PATH}/loop`;
    app.device.files.createLink(path, DOWNLOADS_PATH);

    expect(await listSkippedFiles({ type: 'full' })).toEqual([{ path, reason: 'link' }]);
  });
});
