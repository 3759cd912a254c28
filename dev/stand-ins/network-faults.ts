import type { HttpTransport } from '../../src/platform/http-transport';
import { createErrorResponse } from './api/route';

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

/** Wraps a transport, real or simulated, with a switch that makes its requests fail. */
export function addNetworkFaults(transport: HttpTransport): FaultyTransport {
  let failure: NetworkFailure | null = null;

  return {
    getFailure: () => failure,
    setFailure(value) {
      failure = value;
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
