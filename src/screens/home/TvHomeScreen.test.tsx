import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp } from '../../../dev/testing/test-app';

// Fake timers run the focus manager's frames inside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createTvApp() {
  const app = await createProtectedApp();
  app.device.device.kind = 'tv';
  return app;
}

it('requests the focus for Quick scan until Android reports it', async () => {
  await renderApp(await createTvApp());
  const button = await screen.findByRole('button', { name: 'Quick scan' });
  await waitFor(() => expect(button).toHaveProp('hasTVPreferredFocus', true));

  fireEvent(button, 'focus');

  expect(button).toHaveProp('hasTVPreferredFocus', false);
  expect(button).toHaveStyle({ outlineWidth: 3 });
});

it('offers no USB scan without a drive', async () => {
  await renderApp(await createTvApp());

  await screen.findByRole('button', { name: 'Full scan' });

  expect(screen.queryByRole('button', { name: 'Scan USB drive' })).toBeNull();
});

it('scans only the USB drive', async () => {
  const app = await createTvApp();
  const path = '/storage/1A2B-3C4D';
  app.device.sharedStorage.mountVolume({ path, label: 'USB drive', isRemovable: true });
  app.device.files.writeFile(`${path}/film.mp4`, 'film');
  await renderApp(app);

  await pressButtons('Scan USB drive');

  await screen.findByRole('button', { name: 'Done' });
  expect(await app.services.scanner.listScans()).toMatchObject([{ filesChecked: 1 }]);
});
