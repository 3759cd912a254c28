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

/** Adds sample devices until the account has `deviceCount`. */
export function fillDevices(
  state: ApiState,
  email: string,
  deviceCount: number,
  now: number,
): void {
  OTHER_DEVICES.slice(listDevices(state, email).length, deviceCount).forEach((device, index) => {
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
    fillDevices(state, email, MAX_DEVICE_COUNT, now);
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
  Object.assign(device, { name: activation.name, lastSeen: new Date(now).toISOString() });
  session.deviceId = device.id;
  request.notifyAccount(email, 'devices_changed');
  return createJsonResponse(200, device);
}

export function deleteSessions(state: ApiState, isSelected: (session: Session) => boolean): void {
  for (const [token, session] of state.sessionsByToken) {
    if (isSelected(session)) {
      state.sessionsByToken.delete(token);
    }
  }
}

/** Removes the selected devices of the account with their sessions, and answers 204. */
export function deleteDevices(
  { state, notifyAccount }: RouteRequest,
  email: string,
  isSelected: (deviceId: string) => boolean,
): Response {
  const deviceIds = listDevices(state, email)
    .map(({ id }) => id)
    .filter(isSelected);
  state.devices = state.devices.filter(({ device }) => !deviceIds.includes(device.id));
  deleteSessions(state, ({ deviceId }) => deviceId !== null && deviceIds.includes(deviceId));
  notifyAccount(email, 'devices_changed');
  return new Response(null, { status: 204 });
}

function removeDevice(request: RouteRequest, { email }: Session): Response {
  const deviceId = request.url.pathname.split('/').at(-1);
  if (!listDevices(request.state, email).some(({ id }) => id === deviceId)) {
    return createErrorResponse(404, 'not_found');
  }
  request.state.isDeviceLimitForced = false;
  return deleteDevices(request, email, (id) => id === deviceId);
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
