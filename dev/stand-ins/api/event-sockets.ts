import { type ServerEvent, UNAUTHORIZED_CLOSE_CODE } from '../../../src/api/server-events';
import type { Clock } from '../../../src/platform/clock';
import type { OpenSocket, SocketListener } from '../../../src/platform/web-socket';
import type { ApiState } from './state';

/** Under a manual clock, the app sees a socket's activity only when a test advances time. */
export const SOCKET_LATENCY_MS = 20;

export interface EventSockets {
  openSocket: OpenSocket;
  /** Notifies the sockets of the account with `email`, or all sockets if it is null. */
  notifyAccount(email: string | null, type: ServerEvent['type']): void;
  countSockets(): number;
}

interface Connection {
  listener: SocketListener;
  token?: string;
}

export function createEventSockets(state: ApiState, clock: Clock): EventSockets {
  const connections = new Set<Connection>();

  function deliverLater(connection: Connection, deliver: () => void): void {
    clock.startTimer(SOCKET_LATENCY_MS, () => {
      if (connections.has(connection)) {
        deliver();
      }
    });
  }

  function sendEvent(connection: Connection, type: ServerEvent['type']): void {
    deliverLater(connection, () => {
      if (state.sessionsByToken.get(connection.token ?? '')?.deviceId) {
        const event: ServerEvent = { type, threatDbVersion: state.threatDbReleases.length };
        connection.listener.onMessage(JSON.stringify(event));
      } else {
        connections.delete(connection);
        connection.listener.onClose(UNAUTHORIZED_CLOSE_CODE);
      }
    });
  }

  return {
    openSocket(_url, listener) {
      const connection: Connection = { listener };
      connections.add(connection);
      deliverLater(connection, listener.onOpen);
      return {
        sendText(text) {
          connection.token = JSON.parse(text).token;
          sendEvent(connection, 'ready');
        },
        close: () => void connections.delete(connection),
      };
    },
    notifyAccount(email, type) {
      for (const connection of connections) {
        const session = state.sessionsByToken.get(connection.token ?? '');
        // A socket whose session was revoked is closed instead.
        const isAffected = email === null || (session?.email ?? email) === email;
        if (connection.token !== undefined && isAffected) {
          sendEvent(connection, type);
        }
      }
    },
    countSockets: () => connections.size,
  };
}
