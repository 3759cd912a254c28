import type { HttpTransport } from '../../src/platform/http-transport';
import type { Socket, SocketListener } from '../../src/platform/web-socket';
import { createErrorResponse } from './api/route';

const ABNORMAL_CLOSE_CODE = 1006;

/** `timeout`: a request stays pending until the caller aborts it. */
type NetworkFailure = 'offline' | 'timeout' | 'server_error';

export interface FaultyTransport extends HttpTransport {
  getFailure(): NetworkFailure | null;
  setFailure(failure: NetworkFailure | null): void;
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectRequest = (): void => reject(signal.reason ?? new Error('Request aborted'));
    if (signal.aborted) {
      rejectRequest();
    }
    signal.addEventListener('abort', rejectRequest);
  });
}

/** Wraps a transport, real or simulated, with a switch that makes its requests and sockets fail. */
export function addNetworkFaults(transport: HttpTransport): FaultyTransport {
  let failure: NetworkFailure | null = null;
  const sockets = new Map<SocketListener, Socket>();

  function closeSocket(listener: SocketListener): boolean {
    sockets.get(listener)?.close();
    return sockets.delete(listener);
  }

  function dropSocket(listener: SocketListener): void {
    if (closeSocket(listener)) {
      listener.onClose(ABNORMAL_CLOSE_CODE);
    }
  }

  return {
    getFailure: () => failure,
    setFailure(value) {
      failure = value;
      if (failure !== null) {
        [...sockets.keys()].forEach(dropSocket);
      }
    },
    openSocket(url, listener) {
      const socket = transport.openSocket(url, {
        ...listener,
        onOpen: () => (failure === null ? listener.onOpen() : dropSocket(listener)),
        onClose(code) {
          sockets.delete(listener);
          listener.onClose(code);
        },
      });
      sockets.set(listener, socket);
      return { sendText: socket.sendText, close: () => void closeSocket(listener) };
    },
    async fetch(url, request) {
      switch (failure) {
        case 'offline':
          throw new TypeError('Network request failed');
        case 'timeout':
          return waitForAbort(request.signal);
        case 'server_error':
          return createErrorResponse(500, 'internal_error');
        case null:
          return transport.fetch(url, request);
      }
    },
  };
}
