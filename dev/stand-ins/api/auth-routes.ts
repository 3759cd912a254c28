import { createErrorResponse, createJsonResponse, type Route, type RouteRequest } from './route';
import { createId, type Mail, type Schemas } from './state';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

/** Returns the sign-in code in the newest mail to `email`, or null. `mail` is oldest first. */
export function findLatestCode(mail: readonly Mail[], email: string): string | null {
  const messages = mail.filter(({ to }) => to === normalizeEmail(email));
  return messages.at(-1)?.text.match(/\b\d{6}\b/)?.[0] ?? null;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function requestCode({ state, now, body }: RouteRequest): Response {
  const email = normalizeEmail((body as Schemas['CodeRequest']).email);
  if (!/^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(email)) {
    return createErrorResponse(422, 'invalid_request');
  }
  // The range excludes 000000, which tests can use as a wrong code.
  const code = String(100_000 + Math.floor(Math.random() * 900_000));
  state.codesByEmail.set(email, { code, expiresAt: now + CODE_LIFETIME_MS, attemptCount: 0 });
  state.mail.push({
    to: email,
    subject: 'Your Parapet sign-in code',
    text: `Your sign-in code is ${code}. It expires in 10 minutes.`,
    receivedAt: new Date(now).toISOString(),
  });
  return new Response(null, { status: 204 });
}

function verifyCode({ state, now, body }: RouteRequest): Response {
  const request = body as Schemas['VerifyRequest'];
  const email = normalizeEmail(request.email);
  const issued = state.codesByEmail.get(email);
  if (!issued || issued.expiresAt <= now || issued.attemptCount >= MAX_ATTEMPT_COUNT) {
    return createErrorResponse(400, 'invalid_code');
  }
  issued.attemptCount += 1;
  if (issued.code !== request.code) {
    return createErrorResponse(400, 'invalid_code');
  }
  state.codesByEmail.delete(email);
  const id = state.accountIdsByEmail.get(email) ?? createId(state);
  state.accountIdsByEmail.set(email, id);
  const token = `session-${createId(state)}`;
  state.sessionsByToken.set(token, { email, deviceId: null });
  return createJsonResponse<Schemas['SessionResponse']>(200, { token, account: { id, email } });
}

export const authRoutes: Route[] = [
  { method: 'POST', path: /^\/auth\/code$/, handle: requestCode },
  { method: 'POST', path: /^\/auth\/verify$/, handle: verifyCode },
];
