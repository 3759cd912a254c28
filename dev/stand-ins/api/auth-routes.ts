import { redeemCode, sendCode } from './codes';
import { deleteDevices, deleteSessions } from './device-routes';
import { createTrialLicense } from './license-routes';
import {
  createErrorResponse,
  createJsonResponse,
  requireSession,
  type Route,
  type RouteRequest,
} from './route';
import { createId, getAccount, type Mail, type Schemas, type Session } from './state';

/** Returns the code in the newest mail to `email`, or null. `mail` is oldest first. */
export function findLatestCode(mail: readonly Mail[], email: string): string | null {
  const messages = mail.filter(({ to }) => to === normalizeEmail(email));
  return messages.at(-1)?.text.match(/\b\d{6}\b/)?.[0] ?? null;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function requestCode(request: RouteRequest): Response {
  const email = normalizeEmail((request.body as Schemas['CodeRequest']).email);
  return /^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(email)
    ? sendCode(request, 'sign_in', email)
    : createErrorResponse(422, 'invalid_request');
}

function verifyCode(request: RouteRequest): Response {
  const { state, now } = request;
  const body = request.body as Schemas['VerifyRequest'];
  const email = normalizeEmail(body.email);
  const refusal = redeemCode(request, 'sign_in', email, body.code);
  if (refusal) {
    return refusal;
  }
  if (!state.accountsByEmail.has(email)) {
    state.accountsByEmail.set(email, { id: createId(state), license: createTrialLicense(now) });
  }
  const { id } = getAccount(state, email);
  const token = `session-${createId(state)}`;
  state.sessionsByToken.set(token, { email, deviceId: null });
  return createJsonResponse<Schemas['SessionResponse']>(200, { token, account: { id, email } });
}

function verifyPinResetCode(request: RouteRequest, { email }: Session): Response {
  const { code } = request.body as Schemas['PinResetRequest'];
  return (
    redeemCode(request, 'pin_reset', email, code) ??
    createJsonResponse<Schemas['PinResetResponse']>(200, {
      accountId: getAccount(request.state, email).id,
      serverTime: new Date(request.now).toISOString(),
    })
  );
}

function signOut(request: RouteRequest, session: Session): Response {
  deleteSessions(request.state, (other) => other === session);
  return deleteDevices(request, session.email, (deviceId) => deviceId === session.deviceId);
}

function deleteAccount(request: RouteRequest, { email }: Session): Response {
  const { state } = request;
  state.accountsByEmail.delete(email);
  for (const entitlement of state.entitlements.values()) {
    if (entitlement.email === email) {
      entitlement.email = null;
    }
  }
  deleteSessions(state, (session) => session.email === email);
  return deleteDevices(request, email, () => true);
}

export const authRoutes: Route[] = [
  { method: 'POST', path: /^\/auth\/code$/, handle: requestCode },
  { method: 'POST', path: /^\/auth\/verify$/, handle: verifyCode },
  { method: 'POST', path: /^\/auth\/sign-out$/, handle: requireSession(signOut) },
  {
    method: 'POST',
    path: /^\/auth\/pin-reset\/code$/,
    handle: requireSession((request, { email }) => sendCode(request, 'pin_reset', email)),
  },
  {
    method: 'POST',
    path: /^\/auth\/pin-reset\/verify$/,
    handle: requireSession(verifyPinResetCode),
  },
  { method: 'DELETE', path: /^\/account$/, handle: requireSession(deleteAccount) },
];
