import { fireEvent, screen } from '@testing-library/react-native';

import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../../dev/stand-ins/paths';
import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp } from '../../../dev/testing/test-app';

async function openBrowser() {
  const app = await createProtectedApp();
  for (const name of ['a.txt', 'b.txt', 'c.txt']) {
    app.device.files.writeFile(`${DOWNLOADS_PATH}/${name}`, name);
  }
  await renderApp(app);
  await pressButtons(/Scanner/, /Custom scan/);
  return app;
}

async function toggleCheckbox(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

it('scans only the selected files', async () => {
  const { services } = await openBrowser();
  await pressButtons('Internal storage', 'Download');

  await toggleCheckbox(/a.txt/);
  await toggleCheckbox(/c.txt/);
  await pressButtons('Scan 2 items');

  await screen.findByText('No threats found');
  const [scan] = await services.scanner.listScans();
  expect(scan.paths).toEqual([`${DOWNLOADS_PATH}/a.txt`, `${DOWNLOADS_PATH}/c.txt`]);
});

it('keeps the rest of a selected volume when one file is deselected', async () => {
  await openBrowser();
  await toggleCheckbox('Select Internal storage');
  await pressButtons('Internal storage', 'Download');

  await toggleCheckbox(/b.txt/);

  expect(screen.getByRole('checkbox', { name: /b.txt/ })).not.toBeChecked();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

it('goes to the parent directory on Back', async () => {
  await openBrowser();

  await pressButtons('Internal storage', 'Download', 'Back');

  expect(await screen.findByRole('heading', { name: 'Internal storage' })).toBeOnTheScreen();
});

it('explains a directory that cannot be opened', async () => {
  const { device } = await openBrowser();
  device.files.setPathError(DOWNLOADS_PATH, 'permission_denied');

  await pressButtons('Internal storage', 'Download');

  expect(await screen.findByText(/does not let other apps open/)).toBeOnTheScreen();
});

it('offers no Quarantine for a file picked from another app', async () => {
  const { device } = await openBrowser();
  device.documentPicker.setNextDocuments([{ name: 'attachment.apk', bytes: createEicarBytes() }]);

  await pressButtons(/Pick from another app/);

  expect(await screen.findByText('attachment.apk')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Quarantine' })).toBeNull();
});
