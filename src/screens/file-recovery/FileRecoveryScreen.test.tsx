import { act, fireEvent, screen } from '@testing-library/react-native';

import { INTERNAL_STORAGE_PATH } from '../../../dev/stand-ins/paths';
import {
  attackFiles,
  createContents,
  createCoveredApp,
  readContents,
} from '../../../dev/testing/file-recovery';
import { fillField, pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp, runScan } from '../../../dev/testing/test-app';

const OFFER_TITLE = 'Protect your files from ransomware';

async function createAttackedApp() {
  const contents = createContents(12);
  const app = await createCoveredApp(contents);
  await attackFiles(app, contents.keys(), 'rename');
  return { app, contents };
}

it('offers File recovery after the first scan, until it is declined', async () => {
  const app = await createProtectedApp();
  await renderApp(app);
  await screen.findByText('No copies are made');
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();

  await act(() => runScan(app));
  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  await pressButtons('Not now');

  expect((await app.services.fileRecovery.getStatus()).isOfferDismissed).toBe(true);
});

it('does not say Protected on Home while it cannot tell whether there is an attack', async () => {
  const app = await createProtectedApp();
  jest.spyOn(app.services.fileRecovery, 'getStatus').mockRejectedValue(new Error('Cannot read'));

  await renderApp(app);

  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('Protected')).toBeNull();
});

it('copies a directory that the user picks', async () => {
  const app = await createProtectedApp();
  app.device.files.writeFile(`${INTERNAL_STORAGE_PATH}/DCIM/a.jpg`, 'photo');
  await renderApp(app);

  await pressButtons(/^File recovery/, /Add a folder/, /Internal storage/, /DCIM/);
  await pressButtons('Protect this folder', 'Turn on');

  expect(await screen.findByText('1 file has a safe copy.')).toBeOnTheScreen();
});

it('shows the alert on Home instead of the protection status', async () => {
  const { app } = await createAttackedApp();

  await renderApp(app);

  expect(await screen.findByText('Possible ransomware')).toBeOnTheScreen();
  expect(screen.queryByText('Protected')).toBeNull();
});

it('does not offer to delete copies during an attack', async () => {
  const { app } = await createAttackedApp();
  await renderApp(app);

  await pressButtons('Review attack', 'Choose files');

  await screen.findByRole('checkbox', { name: /11\.jpg/ });
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

it('restores only the file that the user finds and selects', async () => {
  const { app, contents } = await createAttackedApp();
  await renderApp(app);
  await pressButtons('Review attack', 'Choose files');

  await fillField('Search files', ' 11.JPG');
  fireEvent.press(await screen.findByRole('checkbox', { name: /11\.jpg/ }));
  await pressButtons('Restore 1 selected file');

  expect(await screen.findByText('1 file restored')).toBeOnTheScreen();
  const restoredBytes = [...readContents(app, contents.keys()).values()].filter(Boolean);
  expect(restoredBytes).toEqual([[...contents.values()][11]]);
});
