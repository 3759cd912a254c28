import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import { createFreshApp, restartApp, signIn } from '../../../dev/testing/test-app';

let app;
beforeEach(async () => {
  app = await createFreshApp();
});

const getSession = () => app.services.session.state.getState();

it('stays signed in after a restart', async () => {
  await signIn(app);

  await restartApp(app);

  expect(getSession()).toEqual({ status: 'signed_in', email: TEST_EMAIL });
});

it('rejects a wrong code', async () => {
  await app.services.signIn.requestCode(TEST_EMAIL);
  const wrongCode = app.api.getLatestCode(TEST_EMAIL) === '000000' ? '000001' : '000000';

  await expect(app.services.signIn.verifyCode(TEST_EMAIL, wrongCode)).rejects.toMatchObject({
    failure: 'invalid_code',
  });
});

it('accepts the same code again after activation failed', async () => {
  app.device.secureStore.setWriteError(new Error('Keystore is locked'));
  await expect(signIn(app)).rejects.toThrow('Keystore is locked');
  app.device.secureStore.setWriteError(null);

  await app.services.signIn.verifyCode(TEST_EMAIL, app.api.getLatestCode(TEST_EMAIL));

  expect(getSession().status).toBe('signed_in');
});

it('stays signed out and lists the devices at the device limit', async () => {
  app.api.setDeviceLimitForced(true);

  const { devices } = await signIn(app);

  expect(devices).toHaveLength(5);
  expect(getSession().status).toBe('signed_out');
});

it('signs in after another device is removed', async () => {
  app.api.setDeviceLimitForced(true);
  const { devices } = await signIn(app);

  expect(await app.services.signIn.replaceDevice(devices[0].id)).toEqual({ type: 'signed_in' });
});

it('keeps its installation id across restarts', async () => {
  const installationId = await app.services.session.getInstallationId();

  await restartApp(app);

  expect(await app.services.session.getInstallationId()).toBe(installationId);
});

it('asks for a new sign-in when the token is lost', async () => {
  await signIn(app);
  app.device.secureStore.items.clear();

  await restartApp(app);

  expect(getSession()).toEqual({ status: 'expired', email: TEST_EMAIL });
});
