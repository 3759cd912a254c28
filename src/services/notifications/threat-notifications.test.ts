import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import {
  createClosedApp,
  deliverEvents,
  downloadThreat,
  listPendingPaths,
  listShownTitles,
  pressNotificationButton,
} from '../../../dev/testing/background';
import { hashText, publishUpdate, runScan, THREAT_PATH } from '../../../dev/testing/test-app';
import { createServices } from '../create-services';

async function downloadThreats(app, count) {
  for (let index = 0; index < count; index += 1) {
    await downloadThreat(app, `${DOWNLOADS_PATH}/${index}.apk`);
  }
}

it('names the file and the threat', async () => {
  const app = await createClosedApp();

  await downloadThreat(app);

  expect(app.device.notifier.readShown()).toMatchObject([
    { channel: 'threats', title: 'Malware found', text: 'invoice.apk · EICAR-Test-File' },
  ]);
});

it('quarantines from the notification in a process that the press has just started', async () => {
  const app = await createClosedApp();
  await downloadThreat(app);
  app.device.restart();
  app.services = createServices(app.device);

  await pressNotificationButton(app, 'Quarantine');

  expect(app.device.files.readFile(THREAT_PATH)).toBeNull();
  expect(await app.services.quarantine.listItems()).toHaveLength(1);
  expect(listShownTitles(app)).toEqual([]);
  expect(app.device.lifecycle.isInForeground()).toBe(false);
});

it('names the cause when Quarantine fails, and keeps the threat', async () => {
  const app = await createClosedApp();
  await downloadThreat(app);
  app.device.files.setDiskFull(true);

  await pressNotificationButton(app, 'Quarantine');

  expect(app.device.notifier.readShown().at(-1).text).toMatch(/Storage is full/);
  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
});

it('offers Uninstall once for an app with several infected APKs', async () => {
  const app = await createClosedApp();
  const apkBytes = createEicarBytes();
  app.device.apps.installApp({
    packageName: 'com.example.bad',
    apkBytes,
    splitApkBytes: [apkBytes],
  });
  await deliverEvents(app);
  expect(listShownTitles(app)).toHaveLength(1);

  await pressNotificationButton(app, 'Uninstall');

  expect(app.device.apps.readApps()).toEqual([]);
  expect(listShownTitles(app)).toEqual([]);
});

it('replaces more than three notifications with a summary', async () => {
  const app = await createClosedApp();

  await downloadThreats(app, 5);

  expect(listShownTitles(app)).toEqual(['5 threats found']);
});

it('quarantines every malware file from the summary', async () => {
  const app = await createClosedApp();
  await downloadThreats(app, 5);

  await pressNotificationButton(app, 'Quarantine malware files');

  expect(await app.services.quarantine.listItems()).toHaveLength(5);
  expect(listShownTitles(app)).toEqual([]);
});

it('cancels the notification of a file that the user deletes', async () => {
  const app = await createClosedApp();
  await downloadThreat(app);

  app.device.files.removePath(THREAT_PATH);
  await deliverEvents(app);

  expect(listShownTitles(app)).toEqual([]);
});

it('reports a file that a database update reveals', async () => {
  const app = await createClosedApp();
  app.device.files.writeFile(`${DOWNLOADS_PATH}/notes.txt`, 'new');
  await deliverEvents(app);

  await publishUpdate(app, {
    upserts: { file_hashes: { [hashText('new')]: ['malware', 'Test.New'] } },
  });
  await deliverEvents(app);

  expect(listShownTitles(app)).toEqual(['Malware found']);
});

it('records the threat without the notification permission', async () => {
  const app = await createClosedApp();
  app.device.permissions.setStatus('notifications', 'denied');

  await downloadThreat(app);

  expect(await listPendingPaths(app)).toEqual([THREAT_PATH]);
  expect(app.device.widget.readContent().title).toBe('At risk');
});

it.each([
  ['reports', false, ['Malware found']],
  ['leaves to the screen', true, []],
])(
  '%s the threats of a scan when isInForeground is %s',
  async (_verb, isInForeground, expected) => {
    const app = await createClosedApp();
    await app.services.protection.settings.updateSettings({ isRealtimeEnabled: false });
    app.device.lifecycle.setForeground(isInForeground);
    app.device.files.writeFile(THREAT_PATH, createEicarBytes());

    await runScan(app);
    await deliverEvents(app);

    expect(listShownTitles(app)).toEqual(expected);
  },
);
