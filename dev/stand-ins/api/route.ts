import type { EventSockets } from './event-sockets';
import type { ApiState, Schemas, Session } from './state';

export interface RouteRequest {
  state: ApiState;
  /** Milliseconds since the Unix epoch. */
  now: number;
  url: URL;
  body: unknown;
  session: Session | undefined;
  notifyAccount: EventSockets['notifyAccount'];
}

export interface Route {
  method: string;
  path: RegExp;
  handle(request: RouteRequest): Response;
}

export function createJsonResponse<Body>(status: number, body: Body): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
  const message = `The API stand-in refused the request with code ${code}`;
  return createJsonResponse<Schemas['ErrorResponse']>(status, { code, message });
}

export function requireSession(
  handle: (request: RouteRequest, session: Session) => Response,
): Route['handle'] {
  return (request) =>
    request.session ? handle(request, request.session) : createErrorResponse(401, 'unauthorized');
}
