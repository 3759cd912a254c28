import {
  createErrorResponse,
  createJsonResponse,
  requireSession,
  type Route,
  type RouteRequest,
} from './route';
import { type ApiState, createId, type DeviceRecord, type Schemas, type Session } from './state';

const DAY_MS = 86_400_000;
const MAX_DEVICE_COUNT = 5;
const OTHER_DEVICES = [
  { name: 'Pixel 9', platform: 'phone' },
  { name: 'Living room TV', platform: 'tv' },
  { name: 'Galaxy Tab S10', platform: 'phone' },
  { name: 'Galaxy A56', platform: 'phone' },
  { name: 'Moto G84', platform: 'phone' },
] as const;

function listDevices(state: ApiState, email: string): Schemas['DeviceResponse'][] {
  return state.devices
    .filter((record) => record.email === email)
    .map(({ device }) => device)
    .sort((a, b) => b.lastSeen.localeCompare(a.lastSeen));
}

function addDevice(
  state: ApiState,
  email: string,
  { installationId, name, platform }: Schemas['ActivationRequest'],
  lastSeenAt: number,
): DeviceRecord {
  const lastSeen = new Date(lastSeenAt).toISOString();
  const record = {
    email,
    installationId,
    device: { id: createId(state), name, platform, lastSeen },
  };
  state.devices.push(record);
  return record;
}

function fillDeviceLimit({ state, now }: RouteRequest, email: string): void {
  OTHER_DEVICES.slice(listDevices(state, email).length).forEach((device, index) => {
    const activation = { ...device, installationId: createId(state) };
    addDevice(state, email, activation, now - (index + 1) ** 2 * DAY_MS);
  });
}

function activateDevice(request: RouteRequest, session: Session): Response {
  const { state, now } = request;
  const { email } = session;
  const activation = request.body as Schemas['ActivationRequest'];
  const existing = state.devices.find(
    (record) => record.email === email && record.installationId === activation.installationId,
  );
  if (state.isDeviceLimitForced) {
    fillDeviceLimit(request, email);
  }
  const devices = listDevices(state, email);
  if (state.isDeviceLimitForced || (!existing && devices.length >= MAX_DEVICE_COUNT)) {
    return createJsonResponse<Schemas['DeviceLimitResponse']>(409, {
      code: 'device_limit_reached',
      message: `The account already has ${MAX_DEVICE_COUNT} active devices`,
      devices,
    });
  }
  const { device } = existing ?? addDevice(state, email, activation, now);
  session.deviceId = device.id;
  return createJsonResponse(200, device);
}

function removeDevice({ state, url }: RouteRequest, { email }: Session): Response {
  const deviceId = url.pathname.split('/').at(-1);
  if (!listDevices(state, email).some(({ id }) => id === deviceId)) {
    return createErrorResponse(404, 'not_found');
  }
  state.devices = state.devices.filter(({ device }) => device.id !== deviceId);
  state.isDeviceLimitForced = false;
  for (const [token, session] of state.sessionsByToken) {
    if (session.deviceId === deviceId) {
      state.sessionsByToken.delete(token);
    }
  }
  return new Response(null, { status: 204 });
}

export const deviceRoutes: Route[] = [
  { method: 'POST', path: /^\/devices\/activate$/, handle: requireSession(activateDevice) },
  {
    method: 'GET',
    path: /^\/devices$/,
    handle: requireSession(({ state }, { email }) =>
      createJsonResponse(200, listDevices(state, email)),
    ),
  },
  { method: 'DELETE', path: /^\/devices\/[^/]+$/, handle: requireSession(removeDevice) },
];
