import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildSample } from '../../../dev/apk-builder/samples';
import { buildZip } from '../../../dev/apk-builder/zip';
import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import {
  createProtectedApp,
  detectThreat,
  runScan,
  THREAT_PATH,
} from '../../../dev/testing/test-app';

async function openThreat(path = THREAT_PATH) {
  const app = await createProtectedApp();
  const detection = await detectThreat(app, path);
  await renderApp(app);
  await pressButtons('Review threats');
  return { ...app, detection };
}

it('moves a file to quarantine', async () => {
  const { device } = await openThreat();

  await pressButtons('Quarantine');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  await waitFor(() => expect(device.files.readFile(THREAT_PATH)).toBeNull());
});

it('puts the file back as a threat when quarantine is undone', async () => {
  const { device } = await openThreat();

  await pressButtons('Quarantine', 'Undo');

  expect(await screen.findByText('Restored to Download/invoice.apk')).toBeOnTheScreen();
  expect(await screen.findByText('1 needs your decision')).toBeOnTheScreen();
  expect(device.files.readFile(THREAT_PATH)).not.toBeNull();
});

it('deletes a file after confirmation', async () => {
  const { device } = await openThreat();

  await pressButtons('Delete', 'Delete permanently');

  expect(await screen.findByText('File deleted')).toBeOnTheScreen();
  expect(device.files.readFile(THREAT_PATH)).toBeNull();
});

it('closes the sheet and keeps the file on hardware Back', async () => {
  const { device } = await openThreat();
  await pressButtons('Delete');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Delete this file?')).toBeNull();
  expect(device.files.readFile(THREAT_PATH)).not.toBeNull();
});

it('removes the exclusion when Ignore is undone', async () => {
  const { services } = await openThreat();
  await pressButtons('Ignore');
  await screen.findByText('Nothing to review');

  await pressButtons('Undo');

  expect(await screen.findByText('1 needs your decision')).toBeOnTheScreen();
  expect(await services.exclusions.listExclusions()).toEqual([]);
});

it('says that storage is full when quarantine fails', async () => {
  const { device } = await openThreat();
  device.files.setDiskFull(true);

  await pressButtons('Quarantine');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Storage is full/);
});

it('says that a changed file was left alone', async () => {
  const { device } = await openThreat();
  device.files.writeFile(THREAT_PATH, 'other content');

  await pressButtons('Quarantine');

  expect(await screen.findByText(/has changed since the scan/)).toBeOnTheScreen();
});

it.each([
  ['Copy path', 'path'],
  ['Copy hash', 'sha256'],
])('"%s" copies the detection’s %s', async (buttonName, field) => {
  const { device, detection } = await openThreat();

  await pressButtons(/Details/, buttonName);

  expect(await screen.findByText(/Copied/)).toBeOnTheScreen();
  expect(device.clipboard.text).toBe(detection[field]);
});

it('neutralizes a right-to-left override in a file name', async () => {
  await openThreat(`${DOWNLOADS_PATH}/photo\u202Egpj.apk`);

  await pressButtons('Delete');

  expect(screen.getByText(/“photo\uFFFDgpj.apk”/)).toBeOnTheScreen();
  expect(screen.queryByText(/\u202E/, { includeHiddenElements: true })).toBeNull();
});

it('uninstalls an app', async () => {
  const app = await createProtectedApp();
  app.device.apps.installApp({
    packageName: 'test.spy',
    label: 'Spy',
    apkBytes: createEicarBytes(),
  });
  await runScan(app);
  await renderApp(app);

  await pressButtons('Review threats', 'Uninstall');

  expect(await screen.findByText('App uninstalled')).toBeOnTheScreen();
  expect(app.device.apps.readApps()).toEqual([]);
});

async function openFileThreat(content) {
  const app = await createProtectedApp();
  app.device.files.writeFile(THREAT_PATH, content);
  await runScan(app);
  await renderApp(app);
  await pressButtons('Review threats');
}

it('quarantines every malware file with one press, but no suspicious file', async () => {
  const app = await createProtectedApp();
  app.device.files.writeFile(`${DOWNLOADS_PATH}/first.com`, createEicarBytes());
  app.device.files.writeFile(`${DOWNLOADS_PATH}/second.com`, createEicarBytes());
  app.device.files.writeFile(THREAT_PATH, buildSample('impersonator'));
  await runScan(app);
  await renderApp(app);

  await pressButtons('Review threats', 'Quarantine 2 malware files');

  expect(await screen.findByText('2 files moved to quarantine')).toBeOnTheScreen();
  expect(await app.services.detections.listPendingDetections()).toMatchObject([
    { path: THREAT_PATH },
  ]);
});

it('reads the list once, not once per file, when several files are quarantined', async () => {
  const app = await createProtectedApp();
  for (const name of ['a', 'b', 'c']) {
    await detectThreat(app, `${DOWNLOADS_PATH}/${name}.com`);
  }
  await renderApp(app);
  await pressButtons('Review threats');
  await screen.findByText('3 need your decision');
  const listSpy = jest.spyOn(app.services.quarantine, 'listItems');

  await pressButtons('Quarantine 3 malware files');

  await screen.findByText('Nothing to review');
  expect(listSpy).toHaveBeenCalledTimes(1);
});

it('says why a file looks suspicious', async () => {
  await openFileThreat(buildSample('impersonator'));

  expect(await screen.findByText('Why it looks suspicious')).toBeOnTheScreen();
  expect(screen.getByText(/name of a well-known app/)).toBeOnTheScreen();
});

it('names the member of an archive, without its control characters', async () => {
  await openFileThreat(buildZip([{ name: 'a/b\u202E.com', content: createEicarBytes() }]));

  expect(await screen.findByText('Found inside: a/b\uFFFD.com')).toBeOnTheScreen();
});
