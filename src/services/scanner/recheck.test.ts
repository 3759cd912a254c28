import { buildApk } from '../../../dev/apk-builder/apk';
import { buildSample } from '../../../dev/apk-builder/samples';
import { buildZip } from '../../../dev/apk-builder/zip';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import {
  hashText,
  publishUpdate,
  restartApp,
  runScan,
  THREAT_PATH,
} from '../../../dev/testing/test-app';
import { createScanTestApp, listCachedPaths, scanIntoCache } from '../../../dev/testing/test-scans';
import heuristicRules from '../../../server/parapet/threatdb/heuristic_rules.json';

const CONTENT = 'a new threat';
const SIGNATURE = { upserts: { file_hashes: { [hashText(CONTENT)]: ['malware', 'Test.New'] } } };
const WITHDRAWAL = { deletes: { file_hashes: [hashText(CONTENT)] } };

let app, files;
beforeEach(async () => {
  app = await createScanTestApp();
  ({ files } = app.device);
});

const listPending = () => app.services.detections.listPendingDetections();

describe('a new signature', () => {
  beforeEach(async () => {
    files.writeFile(THREAT_PATH, CONTENT);
    await scanIntoCache(app);
  });

  it('flags a checked file without reading content', async () => {
    await publishUpdate(app, SIGNATURE);

    expect(await listPending()).toMatchObject([{ path: THREAT_PATH, threatName: 'Test.New' }]);
    expect(files.hashedPaths).toEqual([]);
  });

  it('is announced once, however many updates follow', async () => {
    const listener = jest.fn();
    app.services.detections.onNewDetections(listener);

    await publishUpdate(app, SIGNATURE);
    await publishUpdate(app, {});

    expect(listener.mock.calls).toEqual([[await listPending(), 'recheck']]);
  });

  it('is applied without a call to runIfNeeded', async () => {
    const announcement = new Promise((resolve) => app.services.detections.onNewDetections(resolve));

    app.api.publishThreatDb(SIGNATURE);
    await app.services.updater.checkForUpdate();

    expect(await announcement).toMatchObject([{ path: THREAT_PATH }]);
  });

  it('does not flag a file that has been replaced since', async () => {
    files.writeFile(THREAT_PATH, 'other content');

    await publishUpdate(app, SIGNATURE);

    expect(await listPending()).toEqual([]);
  });

  it('does not flag an excluded file', async () => {
    await app.services.exclusions.addExclusion({ path: DOWNLOADS_PATH, sha256: null });

    await publishUpdate(app, SIGNATURE);

    expect(await listPending()).toEqual([]);
  });

  it('is applied at the next start if the storage permission was missing', async () => {
    app.device.permissions.setStatus('storage', 'denied');
    await publishUpdate(app, SIGNATURE);
    app.device.permissions.setStatus('storage', 'granted');

    await restartApp(app);
    await app.services.recheck.runIfNeeded();

    expect(await listPending()).toHaveLength(1);
  });
});

it('flags a file that was checked right after it was written', async () => {
  files.writeFile(THREAT_PATH, CONTENT);
  await app.services.instantCheck.checkPaths([THREAT_PATH]);

  await publishUpdate(app, SIGNATURE);

  expect(await listPending()).toHaveLength(1);
});

it('flags a member of a checked archive', async () => {
  files.writeFile(THREAT_PATH, buildZip([{ name: 'inner.bin', content: CONTENT }]));
  await scanIntoCache(app);

  await publishUpdate(app, SIGNATURE);

  expect(await listPending()).toMatchObject([{ memberPath: 'inner.bin' }]);
});

it('flags an installed app once, whatever its number of split APKs', async () => {
  const packageName = 'test.monitor';
  const splitApkBytes = [buildApk({ packageName, splitName: 'config.en' })];
  app.device.apps.installApp({ packageName, apkBytes: buildApk({ packageName }), splitApkBytes });
  await scanIntoCache(app);

  await publishUpdate(app, { upserts: { packages: { [packageName]: ['malware', 'Monitor'] } } });

  expect(await listPending()).toMatchObject([
    { verdict: 'suspicious', subject: { type: 'app', packageName } },
  ]);
});

it('reads an APK again for a new rule that asks for code strings', async () => {
  await publishUpdate(app, { deletes: { heuristic_rules: Object.keys(heuristicRules) } });
  files.writeFile(THREAT_PATH, buildSample('locker'));
  expect((await scanIntoCache(app)).threatsFound).toBe(0);

  await publishUpdate(app, { upserts: { heuristic_rules: heuristicRules } });

  expect(await listPending()).toMatchObject([{ kind: 'heuristic' }]);
});

it('drops the cache entries of deleted files and uninstalled apps', async () => {
  files.writeFile(THREAT_PATH, CONTENT);
  app.device.apps.installApp({ packageName: 'test.app' });
  await scanIntoCache(app);
  files.removePath(THREAT_PATH);
  app.device.apps.uninstallApp('test.app');

  await publishUpdate(app, {});

  expect(await listCachedPaths(app)).toEqual([]);
});

describe('a withdrawn signature', () => {
  let detection;
  beforeEach(async () => {
    await publishUpdate(app, SIGNATURE);
    files.writeFile(THREAT_PATH, CONTENT);
    await runScan(app);
    [detection] = await listPending();
  });

  const getDetection = () => app.services.detections.getDetection(detection.id);

  it('withdraws its pending detection', async () => {
    await publishUpdate(app, WITHDRAWAL);

    expect((await getDetection()).action).toBe('withdrawn');
  });

  it('withdraws the detection of a picked document', async () => {
    const bytes = new TextEncoder().encode(CONTENT);
    app.device.documentPicker.setNextDocuments([{ name: 'mail.bin', bytes }]);
    const documents = await app.services.fileBrowser.pickDocuments();
    await runScan(app, { type: 'custom', paths: [], documents });
    expect(await listPending()).toHaveLength(2);

    await publishUpdate(app, WITHDRAWAL);

    expect(await listPending()).toEqual([]);
  });

  it('leaves a quarantined file in quarantine', async () => {
    await app.services.quarantine.quarantineFile(detection.id);

    await publishUpdate(app, WITHDRAWAL);

    expect((await getDetection()).action).toBe('quarantined');
  });
});

it('keeps a detection that a rule still supports after its signature is withdrawn', async () => {
  files.writeFile(THREAT_PATH, buildSample('stalkerware'));
  const [{ sha256 }] = await files.hashFiles([THREAT_PATH]);
  await publishUpdate(app, { upserts: { file_hashes: { [sha256]: ['malware', 'Test.New'] } } });
  await runScan(app);

  await publishUpdate(app, { deletes: { file_hashes: [sha256] } });

  expect(await listPending()).toMatchObject([{ verdict: 'suspicious', kind: 'heuristic' }]);
});
