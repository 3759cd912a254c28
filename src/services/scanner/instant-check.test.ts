import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { THREAT_PATH } from '../../../dev/testing/test-app';
import { createScanTestApp, scanIntoCache } from '../../../dev/testing/test-scans';

let app, files, instantCheck;
beforeEach(async () => {
  app = await createScanTestApp();
  ({ files } = app.device);
  ({ instantCheck } = app.services);
  files.writeFile(THREAT_PATH, createEicarBytes());
});

it('returns a threat below a directory only the first time', async () => {
  const first = await instantCheck.checkPaths([DOWNLOADS_PATH]);
  const second = await instantCheck.checkPaths([THREAT_PATH]);

  expect(first.detections).toMatchObject([{ path: THREAT_PATH, action: 'pending' }]);
  expect(second.detections).toEqual([]);
});

it.each([
  [undefined, [THREAT_PATH]],
  [{ useCache: true }, []],
])('with options %j reads these cached files: %j', async (options, expectedPaths) => {
  await scanIntoCache(app);

  await instantCheck.checkPaths([THREAT_PATH], undefined, options);

  expect(files.hashedPaths).toEqual(expectedPaths);
});

it('honors an exclusion', async () => {
  await app.services.exclusions.addExclusion({ path: DOWNLOADS_PATH, sha256: null });

  expect((await instantCheck.checkPaths([THREAT_PATH])).detections).toEqual([]);
});

it('checks the other paths when one is missing', async () => {
  const path = `${DOWNLOADS_PATH}/missing`;

  expect(await instantCheck.checkPaths([path, THREAT_PATH])).toMatchObject({
    detections: [{ path: THREAT_PATH }],
    skippedFiles: [{ path, reason: 'vanished' }],
  });
});

it('does not wait for a running scan', async () => {
  files.setHashDelay(60_000);
  app.services.scanner.startScan({ type: 'full' });
  await app.device.clock.advance(0);
  files.setHashDelay(0);

  expect((await instantCheck.checkPaths([THREAT_PATH])).detections).toHaveLength(1);
});

it("finds a threat in an app's split APK", async () => {
  const packageName = 'test.threat';
  app.device.apps.installApp({ packageName, splitApkBytes: [createEicarBytes()] });

  expect((await instantCheck.checkApp(packageName)).detections).toMatchObject([
    { subject: { type: 'app', packageName } },
  ]);
});
