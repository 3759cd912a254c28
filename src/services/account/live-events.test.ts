import { SOCKET_LATENCY_MS } from '../../../dev/stand-ins/api/event-sockets';
import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import { createFreshApp, createProtectedApp } from '../../../dev/testing/test-app';
import { FIRST_RECONNECT_DELAY_MS } from './live-events';

let app;
const deliverEvents = () => app.device.clock.advance(5 * SOCKET_LATENCY_MS);
const getVersion = () => app.services.threatDb.getInfo().version;

beforeEach(async () => {
  app = await createProtectedApp();
  await deliverEvents();
});

it('installs a version as soon as it is published', async () => {
  app.api.publishThreatDb({});

  await deliverEvents();

  expect(getVersion()).toBe(2);
});

it('learns of a revocation', async () => {
  app.api.revokeLicense(TEST_EMAIL);

  await deliverEvents();

  expect((await app.services.license.getRecord()).check.status).toBe('revoked');
});

it('expires the session when the server closes the socket as unauthorized', async () => {
  app.api.revokeSessions();
  app.api.publishThreatDb({});

  await deliverEvents();

  expect(app.services.session.state.getState().status).toBe('expired');
});

it('has a socket only in the foreground', () => {
  app.device.lifecycle.setForeground(false);
  expect(app.api.countSockets()).toBe(0);

  app.device.lifecycle.setForeground(true);
  expect(app.api.countSockets()).toBe(1);
});

it('does not reconnect in the background', async () => {
  app.api.setFailure('offline');
  await deliverEvents();
  app.device.lifecycle.setForeground(false);
  app.api.setFailure(null);

  await app.device.clock.advance(10 * FIRST_RECONNECT_DELAY_MS);

  expect(app.api.countSockets()).toBe(0);
});

it('has no socket while signed out', async () => {
  expect((await createFreshApp()).api.countSockets()).toBe(0);
});

it('catches up after a lost connection', async () => {
  app.api.setFailure('offline');
  app.api.publishThreatDb({});
  app.api.setFailure(null);

  await app.device.clock.advance(FIRST_RECONNECT_DELAY_MS);
  await deliverEvents();

  expect(getVersion()).toBe(2);
});
