import { createErrorResponse, type RouteRequest } from './route';

const CODE_LIFETIME_MS = 10 * 60_000;
const FAILURE_WINDOW_MS = 15 * 60_000;
const MAX_FAILURE_COUNT = 5;

const MAIL_BY_PURPOSE = {
  sign_in: { subject: 'Your Parapet sign-in code', opening: 'Your sign-in code is' },
  pin_reset: {
    subject: 'Your code to reset the parental PIN in Parapet',
    opening: 'Your code to reset the parental PIN after 24 hours is',
  },
};

type CodePurpose = keyof typeof MAIL_BY_PURPOSE;

export function sendCode(
  { state, now }: RouteRequest,
  purpose: CodePurpose,
  email: string,
): Response {
  // The range excludes 000000, which tests can use as a wrong code.
  const code = String(100_000 + Math.floor(Math.random() * 900_000));
  state.codes.set(`${purpose} ${email}`, { code, expiresAt: now + CODE_LIFETIME_MS });
  const { subject, opening } = MAIL_BY_PURPOSE[purpose];
  state.mail.push({
    to: email,
    subject,
    text: `${opening} ${code}. It expires in 10 minutes.`,
    receivedAt: new Date(now).toISOString(),
  });
  return new Response(null, { status: 204 });
}

/** Consumes the code and returns null, or returns the refusal. */
export function redeemCode(
  { state, now }: RouteRequest,
  purpose: CodePurpose,
  email: string,
  code: string,
): Response | null {
  const key = `${purpose} ${email}`;
  const stored = state.codeFailures.get(key);
  const failures =
    stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + FAILURE_WINDOW_MS };
  if (failures.count >= MAX_FAILURE_COUNT) {
    const response = createErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', String(Math.ceil((failures.expiresAt - now) / 1000)));
    return response;
  }
  const issued = state.codes.get(key);
  if (issued?.code !== code.replace(/[\s-]/g, '') || issued.expiresAt <= now) {
    state.codeFailures.set(key, { ...failures, count: failures.count + 1 });
    return createErrorResponse(400, 'invalid_code');
  }
  state.codes.delete(key);
  return null;
}
