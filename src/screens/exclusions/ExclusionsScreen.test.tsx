import { screen } from '@testing-library/react-native';

import { pressButtons, renderApp } from '../../../dev/testing/render-app';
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
