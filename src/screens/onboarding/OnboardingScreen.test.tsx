import { render, screen } from '@testing-library/react-native';

import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createFreshApp } from '../../../dev/testing/test-app';
import { createRootComponent } from '../../app/create-root-component';

it('asks for one permission and moves to the next when it is granted', async () => {
  const app = await createFreshApp();
  await renderApp(app);

  await pressButtons('Allow file access');

  expect(await screen.findByLabelText('Step 2 of 5')).toBeOnTheScreen();
  expect(app.device.permissions.requestedNames).toEqual(['storage']);
});

it('leads to sign-in when every permission is skipped', async () => {
  const app = await createFreshApp();
  await renderApp(app);

  await pressButtons(...Array(5).fill('Skip for now'));

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(await app.services.permissions.isOnboardingComplete()).toBe(true);
});

it('cannot be skipped before its steps are known', async () => {
  const { services } = await createFreshApp();
  jest.spyOn(services.permissions, 'listPermissions').mockReturnValue(new Promise(() => {}));
  const Root = createRootComponent(services);

  render(<Root />);

  await screen.findByRole('progressbar', { name: 'Loading' });
  expect(screen.queryByRole('button')).toBeNull();
});

it('leaves out the permissions that the device lacks', async () => {
  const app = await createFreshApp();
  app.device.permissions.setStatus('deviceAdmin', 'unavailable');
  await renderApp(app);

  await pressButtons('Skip for now');

  expect(await screen.findByText('Let Parapet see which app is open')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});

it('explains restricted settings when accessibility stays off', async () => {
  const app = await createFreshApp();
  app.device.permissions.setRequestHandler(() => false);
  await renderApp(app);

  await pressButtons('Skip for now', 'Skip for now', 'Open settings');

  expect(await screen.findByText(/Allow restricted settings/)).toBeOnTheScreen();
});

it('returns to the previous step on Back', async () => {
  await renderApp(await createFreshApp());

  await pressButtons('Allow file access', 'Back');

  expect(await screen.findByText('Permission granted')).toBeOnTheScreen();
});
