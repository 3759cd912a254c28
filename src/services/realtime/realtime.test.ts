import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import {
  createClosedApp,
  deliverEvents,
  downloadThreat,
  listPendingPaths,
  listShownTitles,
  writeThreats,
} from '../../../dev/testing/background';
import {
  createFreshApp,
  quarantineThreat,
  restartApp,
  signIn,
  THREAT_PATH,
} from '../../../dev/testing/test-app';

const MALWARE_APP = { packageName: 'com.example.bad', apkBytes: createEicarBytes() };

function writeCleanFiles({ device }, count, extension = 'jpg') {
  for (let index = 0; index < count; index += 1) {
    device.files.writeFile(`${DOWNLOADS_PATH}/burst/${index}.${extension}`, `content ${index}`);
  }
}

it('detects a new file', async () => {
  const app = await createClosedApp();

  await downloadThreat(app);

  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  expect(app.device.protectionService.countQueuedBatches()).toBe(0);
});

it('detects a clean file that is overwritten', async () => {
  const app = await createClosedApp();
  app.device.files.writeFile(THREAT_PATH, 'x'.repeat(createEicarBytes().length));
  await deliverEvents(app);

  await downloadThreat(app);

  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
});

it('follows a threat from its temporary download name', async () => {
  const app = await createClosedApp();
  await downloadThreat(app, `${THREAT_PATH}.crdownload`);

  await app.device.files.renameFile(`${THREAT_PATH}.crdownload`, THREAT_PATH);
  await deliverEvents(app);

  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  expect(listShownTitles(app)).toHaveLength(1);
});

it('detects an update that makes an app malicious', async () => {
  const app = await createClosedApp();
  app.device.apps.installApp({ packageName: MALWARE_APP.packageName });
  await deliverEvents(app);

  app.device.apps.installApp(MALWARE_APP);
  await deliverEvents(app);

  expect(listShownTitles(app)).toEqual(['Malware app installed']);
});

it('resolves the threat of an app that is removed', async () => {
  const app = await createClosedApp();
  app.device.apps.installApp(MALWARE_APP);
  await deliverEvents(app);

  app.device.apps.uninstallApp(MALWARE_APP.packageName);
  await deliverEvents(app);

  expect(await listPendingPaths(app)).toEqual([]);
});

it('skips an excluded directory, but not a sibling that extends its name', async () => {
  const app = await createClosedApp();
  await app.services.exclusions.addExclusion({ path: `${DOWNLOADS_PATH}/b`, sha256: null });

  await downloadThreat(app, `${DOWNLOADS_PATH}/b/x`);
  await downloadThreat(app, `${DOWNLOADS_PATH}/bc/x`);

  expect(await listPendingPaths(app)).toEqual([`${DOWNLOADS_PATH}/bc/x`]);
});

it('checks nothing while it is switched off', async () => {
  const app = await createClosedApp();
  await app.services.protection.settings.updateSettings({ isRealtimeEnabled: false });
  await deliverEvents(app);

  await downloadThreat(app);

  expect(await listPendingPaths(app)).toEqual([]);
});

it.each(['restoreItem', 'undoQuarantine'])('raises no notification for %s', async (method) => {
  const app = await createClosedApp();
  const item = await quarantineThreat(app);
  await deliverEvents(app);
  const showCount = app.device.notifier.showCalls.length;
  app.device.files.setHashDelay(1000);

  // The delay keeps the temporary copy in shared storage while its event is delivered.
  const restore = app.services.quarantine[method](item.id);
  await app.device.clock.advance(1500);
  app.device.files.setHashDelay(0);
  await app.device.clock.advance(5000);
  await restore;

  expect(app.device.notifier.showCalls).toHaveLength(showCount);
});

it('checks a file that imitates the temporary name of a restore', async () => {
  const app = await createClosedApp();

  await downloadThreat(app, `${DOWNLOADS_PATH}/.parapet-1234.tmp`);

  expect(await listPendingPaths(app)).toHaveLength(1);
});

it('reports an APK within 5 s behind a burst of 5,000 slow files', async () => {
  const app = await createClosedApp();
  app.device.files.setHashDelay(500);
  writeCleanFiles(app, 5000);

  await downloadThreat(app);
  await app.device.clock.advance(4000);

  expect(listShownTitles(app)).toEqual(['Malware found']);
});

it('reports a burst of threats without listing the pending detections after each write', async () => {
  const app = await createClosedApp();
  const listPending = jest.spyOn(app.services.detections, 'listPendingDetections');
  writeThreats(app, 1000);
  await deliverEvents(app);

  await downloadThreat(app);

  const lists = await Promise.all(listPending.mock.results.map(({ value }) => value));
  expect(listShownTitles(app)).toEqual(['1,001 threats found']);
  expect(lists.flat().length).toBeLessThan(1000);
});

it('reports a threat within 5 s during a full scan', async () => {
  const app = await createClosedApp();
  writeCleanFiles(app, 200);
  await deliverEvents(app);
  app.device.files.setHashDelay(500);
  app.services.scanner.startScan({ type: 'full' });
  await app.device.clock.advance(1000);

  await downloadThreat(app);
  await app.device.clock.advance(1000);

  expect(listShownTitles(app)).toEqual(['Malware found']);
  expect(app.services.scanner.progress.getState()).not.toBeNull();
});

it('finishes a batch that the previous process left unchecked', async () => {
  const app = await createClosedApp();
  app.device.files.setHashDelay(1000);
  await downloadThreat(app);
  app.device.files.setHashDelay(0);

  await restartApp(app);
  await deliverEvents(app);

  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
});

it('checks the files and apps that arrived before the database did', async () => {
  const app = await createFreshApp();
  await app.services.permissions.requestPermission('storage');
  app.device.apps.installApp(MALWARE_APP);
  await downloadThreat(app);
  await restartApp(app);

  await signIn(app);
  await deliverEvents(app);

  expect(await listPendingPaths(app)).toHaveLength(2);
  expect(app.device.logger.entries).toEqual([]);
});

it('passes events to a listener although another one fails', async () => {
  const app = await createClosedApp();
  const listener = jest.fn(async () => {});
  app.services.protection.realtime.addFileListener(() => Promise.reject(new Error('Failed')));
  app.services.protection.realtime.addFileListener(listener);

  await downloadThreat(app);

  expect(listener.mock.calls).toEqual([[[{ type: 'written', path: THREAT_PATH }]]]);
  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
});
