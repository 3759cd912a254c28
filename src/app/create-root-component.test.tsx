import { screen } from '@testing-library/react-native';

import { pressButtons, renderApp } from '../../dev/testing/render-app';
import { createProtectedApp } from '../../dev/testing/test-app';

it('offers a retry when the services cannot start', async () => {
  const app = await createProtectedApp();
  jest.spyOn(app.services, 'start').mockRejectedValueOnce(new Error('Cannot open the database'));
  await renderApp(app);
  expect(screen.getByText('Parapet could not start')).toBeOnTheScreen();

  await pressButtons('Try again');

  expect(await screen.findByText('Protected')).toBeOnTheScreen();
});
