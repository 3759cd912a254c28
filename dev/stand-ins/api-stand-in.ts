import type { Clock } from '../../src/platform/clock';
import type { HttpRequest } from '../../src/platform/http-transport';
import { authRoutes, findLatestCode } from './api/auth-routes';
import { deviceRoutes } from './api/device-routes';
import { createEventSockets } from './api/event-sockets';
import { createDesktopKey, licenseRoutes, revokeLicense } from './api/license-routes';
import { createErrorResponse } from './api/route';
import { type ApiState, createApiState, type Mail } from './api/state';
import { publishRelease, type ThreatDbChanges, threatDbRoutes } from './api/threat-db-routes';
import { addNetworkFaults, type FaultyTransport } from './network-faults';

const ROUTES = [...authRoutes, ...deviceRoutes, ...licenseRoutes, ...threatDbRoutes];

interface RecordedRequest extends Omit<HttpRequest, 'signal'> {
  url: string;
  /** The URL's path and query, as in `/threatdb?from=1`. */
  path: string;
}

export interface ApiStandIn extends FaultyTransport {
  readonly state: ApiState;
  /** Every request in call order, including those that were made to fail. */
  readonly requests: RecordedRequest[];
  /** Oldest first. */
  listMail(): Mail[];
  /** Throws if no code was mailed to `email`. */
  getLatestCode(email: string): string;
  /** Publishes the next version and returns its number. The seed is version 1. */
  publishThreatDb(changes: ThreatDbChanges): number;
  revokeSessions(): void;
  createDesktopKey(): string;
  revokeLicense(email: string): void;
  /** The number of open WebSockets. */
  countSockets(): number;
  /** Makes activation answer 409 with five devices. Removing a device clears the switch. */
  setDeviceLimitForced(isForced: boolean): void;
}

interface ApiStandInOptions {
  clock: Clock;
  state?: ApiState;
}

export function createApiStandIn({
  clock,
  state = createApiState(clock.getWallTime()),
}: ApiStandInOptions): ApiStandIn {
  const requests: RecordedRequest[] = [];
  const { openSocket, notifyAccount, countSockets } = createEventSockets(state, clock);

  async function routeRequest(address: string, request: HttpRequest): Promise<Response> {
    const url = new URL(address);
    const route = ROUTES.find(
      ({ method, path }) => method === request.method && path.test(url.pathname),
    );
    const token = new Headers(request.headers).get('Authorization')?.replace('Bearer ', '');
    const response = route?.handle({
      state,
      now: clock.getWallTime(),
      url,
      body: request.body ? JSON.parse(request.body) : undefined,
      session: state.sessionsByToken.get(token ?? ''),
      notifyAccount,
    });
    return response ?? createErrorResponse(404, 'not_found');
  }

  const transport = addNetworkFaults({ fetch: routeRequest, openSocket });

  return {
    ...transport,
    state,
    requests,
    fetch(url, request) {
      const { method, headers, body } = request;
      const { pathname, search } = new URL(url);
      requests.push({ url, path: pathname + search, method, headers, body });
      return transport.fetch(url, request);
    },
    listMail: () => [...state.mail],
    getLatestCode(email) {
      const code = findLatestCode(state.mail, email);
      if (code === null) {
        throw new Error(`No sign-in code was mailed to email "${email}"`);
      }
      return code;
    },
    publishThreatDb(changes) {
      notifyAccount(null, 'threat_db_published');
      return publishRelease(state, changes, clock.getWallTime());
    },
    createDesktopKey: () => createDesktopKey(state),
    revokeLicense(email) {
      revokeLicense(state, email);
      notifyAccount(email, 'license_changed');
    },
    countSockets,
    revokeSessions: () => state.sessionsByToken.clear(),
    setDeviceLimitForced(isForced) {
      state.isDeviceLimitForced = isForced;
    },
  };
}
