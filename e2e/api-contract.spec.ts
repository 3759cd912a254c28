import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createApiStandIn } from '../dev/stand-ins/api-stand-in';
import { RECEIPT_PREFIX } from '../dev/stand-ins/billing';
import { createManualClock } from '../dev/stand-ins/clock';
import { standardTransport } from '../dev/stand-ins/standard-transport';
import type { HttpTransport } from '../src/platform/http-transport';
import { API_URL } from './support/addresses';

interface Backend {
  transport: HttpTransport;
  readCode(email: string): Promise<string | undefined>;
  createDesktopKey(): Promise<string>;
}

const BACKENDS: Record<string, () => Backend> = {
  server: () => ({
    transport: standardTransport,
    async readCode(email) {
      const mail: { to: string; text: string }[] = await (
        await fetch(`${API_URL}/dev/mail`)
      ).json();
      return mail.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
    },
    createDesktopKey: async () =>
      (await fetch(`${API_URL}/dev/desktop-keys`, { method: 'POST' })).json(),
  }),
  'stand-in'() {
    const api = createApiStandIn({ clock: createManualClock() });
    return {
      transport: api,
      readCode: async (email) => api.getLatestCode(email),
      createDesktopKey: async () => api.createDesktopKey(),
    };
  },
};

const createEmail = () => `${randomUUID()}@parapet.test`;
const expectError = (status: number, code: string) =>
  expect.objectContaining({ status, body: expect.objectContaining({ code }) });
const UNAUTHORIZED = expectError(401, 'unauthorized');
const INVALID_CODE = expectError(400, 'invalid_code');

for (const [name, createBackend] of Object.entries(BACKENDS)) {
  test.describe(`the ${name}`, () => {
    let backend: Backend;
    let email: string;
    let token: string;

    async function callRoute(route: string, body?: object, bearerToken = token) {
      const [method = '', path] = route.split(' ');
      const response = await backend.transport.fetch(API_URL + path, {
        method,
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${bearerToken}` },
        body: body && JSON.stringify(body),
        signal: new AbortController().signal,
      });
      const { status, headers } = response;
      const isJson = status !== 204 && headers.get('Content-Type') === 'application/json';
      return { status, headers, body: await (isJson ? response.json() : response.arrayBuffer()) };
    }

    async function requestCode(address = email) {
      await callRoute('POST /auth/code', { email: address });
      return backend.readCode(address);
    }

    async function signIn(address = email): Promise<string> {
      const code = await requestCode(address);
      return (await callRoute('POST /auth/verify', { email: address, code })).body.token;
    }

    function activateDevice(installationId: string, bearerToken = token) {
      const body = { installationId, name: installationId, platform: 'tv' };
      return callRoute('POST /devices/activate', body, bearerToken);
    }

    test.beforeEach(async () => {
      backend = createBackend();
      email = createEmail();
      token = await signIn();
    });

    test('ignores the case and outer spaces of an address', async () => {
      const body = { email: ` ${email.toUpperCase()} `, code: await requestCode() };

      expect((await callRoute('POST /auth/verify', body)).body.account.email).toBe(email);
    });

    test('refuses a malformed address', async () => {
      expect(await callRoute('POST /auth/code', { email: 'owner' })).toEqual(
        expectError(422, 'invalid_request'),
      );
    });

    test('accepts a code once', async () => {
      const body = { email, code: await requestCode() };
      await callRoute('POST /auth/verify', body);

      expect(await callRoute('POST /auth/verify', body)).toEqual(INVALID_CODE);
    });

    test('limits wrong codes, also after a new one', async () => {
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await callRoute('POST /auth/verify', { email, code: 'wrong' });
      }

      const response = await callRoute('POST /auth/verify', { email, code: await requestCode() });

      expect(response).toEqual(expectError(429, 'rate_limited'));
      expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    });

    test('keeps PIN reset codes apart from sign-in codes', async () => {
      await callRoute('POST /auth/pin-reset/code');
      const code = await backend.readCode(email);

      expect(await callRoute('POST /auth/verify', { email, code })).toEqual(INVALID_CODE);
      expect((await callRoute('POST /auth/pin-reset/verify', { code })).body).toEqual({
        accountId: expect.any(String),
        serverTime: expect.any(String),
      });
    });

    test('activates an installation once', async () => {
      await activateDevice('first');
      const { body: device } = await activateDevice('first');

      expect((await callRoute('GET /devices')).body).toEqual([device]);
    });

    test('refuses a sixth device until one is removed', async () => {
      for (const installationId of ['a', 'b', 'c', 'd', 'e']) {
        await activateDevice(installationId, await signIn());
      }

      const refusal = await activateDevice('sixth');
      await callRoute(`DELETE /devices/${refusal.body.devices[4].id}`);

      expect(refusal).toEqual(expectError(409, 'device_limit_reached'));
      expect((await activateDevice('sixth')).status).toBe(200);
    });

    test("hides another account's device", async () => {
      const { body: device } = await activateDevice('other', await signIn(createEmail()));

      expect(await callRoute(`DELETE /devices/${device.id}`)).toEqual(
        expectError(404, 'not_found'),
      );
    });

    test('serves updates only while the session has an active device', async () => {
      expect(await callRoute('GET /threatdb')).toEqual(UNAUTHORIZED);

      const { body: device } = await activateDevice('first');
      const snapshot = await callRoute('GET /threatdb');
      expect(snapshot.status).toBe(200);
      const version = /"version":(\d+)/.exec(new TextDecoder().decode(snapshot.body))?.[1];
      expect((await callRoute(`GET /threatdb?from=${version}`)).status).toBe(304);

      await callRoute(`DELETE /devices/${device.id}`, undefined, await signIn());
      expect(await callRoute('GET /threatdb?from=1')).toEqual(UNAUTHORIZED);
    });

    test('gives a new account a trial', async () => {
      expect((await callRoute('GET /license')).body).toEqual({
        status: 'none',
        source: null,
        maxDevices: 5,
        purchasedAt: null,
        trialEndsAt: expect.any(String),
      });
    });

    test('binds a desktop key to one account', async () => {
      const key = (await backend.createDesktopKey()).toLowerCase().replaceAll('-', ' ');

      const { body } = await callRoute('POST /license/desktop-key', { key });

      expect(body).toMatchObject({ status: 'active', source: 'desktop_key' });
      expect(
        await callRoute('POST /license/desktop-key', { key }, await signIn(createEmail())),
      ).toEqual(expectError(409, 'entitlement_in_use'));
    });

    test('refuses an unknown key and an unconfirmed receipt', async () => {
      expect(await callRoute('POST /license/desktop-key', { key: 'A'.repeat(20) })).toEqual(
        expectError(400, 'invalid_key'),
      );
      expect(await callRoute('POST /license/purchase', { receipt: 'paid' })).toEqual(
        expectError(400, 'invalid_receipt'),
      );
    });

    test('leaves a key unused after a purchase', async () => {
      await callRoute('POST /license/purchase', { receipt: RECEIPT_PREFIX + randomUUID() });

      const key = await backend.createDesktopKey();

      expect(await callRoute('POST /license/desktop-key', { key })).toEqual(
        expectError(409, 'already_licensed'),
      );
    });

    for (const route of ['POST /auth/sign-out', 'DELETE /account']) {
      test(`${route} revokes the token and removes the device`, async () => {
        await activateDevice('first');

        expect((await callRoute(route)).status).toBe(204);

        expect(await callRoute('GET /devices')).toEqual(UNAUTHORIZED);
        expect((await callRoute('GET /devices', undefined, await signIn())).body).toEqual([]);
      });
    }
  });
}
