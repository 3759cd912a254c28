import { fillDevices } from '../../../dev/stand-ins/api/device-routes';
import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import { createProtectedApp, restartApp } from '../../../dev/testing/test-app';

let app;
beforeEach(async () => {
  app = await createProtectedApp();
});

const getSessionStatus = () => app.services.session.state.getState().status;

it('lists this device first', async () => {
  fillDevices(app.api.state, TEST_EMAIL, 2, Date.UTC(2030, 0));

  const devices = await app.services.account.listDevices();

  expect(devices.map(({ isThisDevice }) => isThisDevice)).toEqual([true, false]);
});

it('revokes the session and deletes the token on sign-out', async () => {
  await app.services.account.signOut();
  await restartApp(app);

  expect(getSessionStatus()).toBe('signed_out');
  expect(app.api.state.sessionsByToken.size).toBe(0);
  expect(app.device.secureStore.items.has('session-token')).toBe(false);
});

it('stays signed in when the server cannot revoke the session', async () => {
  app.api.setFailure('offline');

  await expect(app.services.account.signOut()).rejects.toMatchObject({ failure: 'offline' });
  expect(getSessionStatus()).toBe('signed_in');
});

it('signs out when the session was already revoked', async () => {
  app.api.revokeSessions();

  await app.services.account.signOut();

  expect(getSessionStatus()).toBe('signed_out');
});

it('does not report an expiry when the WebSocket closes before the sign-out is answered', async () => {
  await app.device.clock.advance(1000);
  const statuses = [];
  app.services.session.state.subscribe(({ status }) => statuses.push(status));
  const { fetch } = app.api;
  app.api.fetch = async (url, request) => {
    const response = await fetch(url, request);
    await app.device.clock.advance(100);
    return response;
  };

  await app.services.account.signOut();

  expect(statuses).toEqual(['signed_out']);
});

it('does not claim a deletion that the server refused', async () => {
  app.api.revokeSessions();

  await expect(app.services.account.deleteAccount()).rejects.toMatchObject({
    failure: 'unauthorized',
  });
  expect(getSessionStatus()).toBe('expired');
});

it("does not show one account's license to the next", async () => {
  const { account, license, signIn } = app.services;
  await license.purchaseLicense();
  await account.signOut();

  await signIn.requestCode('other@parapet.test');
  await signIn.verifyCode('other@parapet.test', app.api.getLatestCode('other@parapet.test'));

  expect((await license.getRecord()).check?.status).not.toBe('active');
});
