import { screen } from '@testing-library/react-native';

import { fillField, pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp, hashText, THREAT_PATH } from '../../../dev/testing/test-app';

async function openExclusions() {
  const app = await createProtectedApp();
  await app.services.exclusions.addExclusion({ path: THREAT_PATH, sha256: hashText('content') });
  await renderApp(app);
  await pressButtons('Settings', /Exclusions/);
  return app;
}

it('removes an exclusion', async () => {
  await openExclusions();

  await pressButtons('Remove invoice.apk');

  expect(await screen.findByText('No exclusions')).toBeOnTheScreen();
});

it('restores the exclusion with its hash on Undo', async () => {
  const { services } = await openExclusions();

  await pressButtons('Remove invoice.apk', 'Undo');

  expect(await services.exclusions.listExclusions()).toMatchObject([
    { path: THREAT_PATH, sha256: hashText('content') },
  ]);
});

it('keeps the exclusion and reports a failed write', async () => {
  const { device } = await openExclusions();
  device.keyValueStore.setWriteError(new Error('Write failed'));

  await pressButtons('Remove invoice.apk');

  expect(await screen.findByRole('alert')).toHaveTextContent('That did not work. Try again.');
  expect(screen.getByText('Download/invoice.apk')).toBeOnTheScreen();
});

it('adds a directory from the suggestions', async () => {
  const { services } = await openExclusions();

  await pressButtons('Add exclusion', 'Download', 'Exclude');

  expect(await screen.findByRole('button', { name: 'Remove Download' })).toBeOnTheScreen();
  expect((await services.exclusions.listExclusions())[0].sha256).toBeNull();
});

it('keeps a path that does not exist, and says so', async () => {
  await openExclusions();
  await pressButtons('Add exclusion');
  await fillField('File or folder', 'Download/Missing');

  await pressButtons('Exclude');

  expect(await screen.findByRole('alert')).toHaveTextContent(/no such file or folder/);
  expect(screen.getByLabelText('File or folder')).toHaveDisplayValue('Download/Missing');
});
