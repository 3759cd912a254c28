import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp, detectThreat, runScan } from '../../../dev/testing/test-app';

/** The app has scanned ten days ago, and found a threat yesterday. */
async function openStatistics() {
  const app = await createProtectedApp();
  const now = app.device.clock.getWallTime();
  app.device.clock.setWallTime(now - 10 * millisecondsInDay);
  await runScan(app);
  app.device.clock.setWallTime(now - millisecondsInDay);
  await detectThreat(app);
  app.device.clock.setWallTime(now);
  await renderApp(app);
  await pressButtons(/Statistics/);
  await screen.findByText('Scans by day');
  return app;
}

it('describes every day of the chart to a screen reader', async () => {
  await openStatistics();

  expect(screen.getByLabelText(/^5 Jan: 0, .* 10 Jan: 1, 11 Jan: 0$/)).toBeOnTheScreen();
});

it("shows a day's value when its bar is tapped", async () => {
  await openStatistics();

  fireEvent.press(screen.getByTestId('day-bar-5'));

  expect(screen.getByText('Yesterday: 1')).toBeOnTheScreen();
});

it('steps through the days with buttons', async () => {
  await openStatistics();

  await pressButtons('Previous day');

  expect(screen.getByText('Yesterday: 1')).toBeOnTheScreen();
});

it('includes earlier scans in 30 days', async () => {
  await openStatistics();

  fireEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(screen.getByRole('radio', { name: /Scans/ })).toHaveTextContent(/^Scans2/);
});

it('charts the selected total', async () => {
  await openStatistics();

  fireEvent.press(screen.getByRole('radio', { name: /Threats/ }));

  expect(screen.getByText('Threats by day')).toBeOnTheScreen();
});

it('lists the database updates', async () => {
  await openStatistics();

  expect(screen.getByText('Version 1')).toBeOnTheScreen();
});

it('shares the logs as a ZIP file', async () => {
  const { device } = await openStatistics();

  await pressButtons('Export logs');

  await waitFor(() =>
    expect(device.sharing.sharedFiles).toMatchObject([{ name: 'parapet-logs.zip' }]),
  );
});
