import { fireEvent, screen } from '@testing-library/react-native';

import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp, quarantineThreat, THREAT_PATH } from '../../../dev/testing/test-app';

async function openQuarantine() {
  const app = await createProtectedApp();
  await quarantineThreat(app);
  await renderApp(app);
  await pressButtons(/Quarantine/);
  return app;
}

it('lists the name, original path, threat and date', async () => {
  await openQuarantine();

  for (const text of ['invoice.apk', 'Download/invoice.apk', 'EICAR-Test-File', /^Today, /]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('restores a file at once and says where it went', async () => {
  const { device } = await openQuarantine();

  await pressButtons('Restore');

  expect(await screen.findByText('Restored to Download/invoice.apk')).toBeOnTheScreen();
  expect(device.files.readFile(THREAT_PATH)).toEqual(createEicarBytes());
});

it('names the new path when another file has taken the original one', async () => {
  const { device } = await openQuarantine();
  device.files.writeFile(THREAT_PATH, 'another file');

  await pressButtons('Restore');

  expect(await screen.findByText(/not available.*Download\/invoice \(1\).apk/)).toBeOnTheScreen();
});

it('quarantines the file again when Restore is undone', async () => {
  const { device } = await openQuarantine();

  await pressButtons('Restore', 'Undo');

  expect(await screen.findByText('Moved to quarantine')).toBeOnTheScreen();
  expect(device.files.readFile(THREAT_PATH)).toBeNull();
});

it('is empty after the last item is deleted', async () => {
  await openQuarantine();
  await pressButtons('Delete permanently');

  fireEvent.press(screen.getAllByRole('button', { name: 'Delete permanently' }).at(-1));

  expect(await screen.findByText('No quarantined items')).toBeOnTheScreen();
});

it('shows an error, not the empty state, when the list cannot be read', async () => {
  const app = await createProtectedApp();
  const listItems = jest.spyOn(app.services.quarantine, 'listItems');
  listItems.mockRejectedValue(new Error('I/O error'));
  await renderApp(app);

  await pressButtons(/Quarantine/);

  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('No quarantined items')).toBeNull();
});
