import { millisecondsInHour } from 'date-fns/constants';

import { ApiError } from '../../api/api-error';
import { listenForEvents, type ServerEvent } from '../../api/server-events';
import type { ServiceContext } from '../service-context';
import type { Session } from './session';

export const FIRST_RECONNECT_DELAY_MS = 2000;

/** The jitter spreads the devices' reconnections after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, millisecondsInHour);
  return maxDelayMs * (0.5 + 0.5 * Math.random());
}

/** Keeps the server's WebSocket open while the app is signed in and in the foreground. */
export function startLiveEvents(
  { platform }: ServiceContext,
  session: Session,
  onEvent: (event: ServerEvent) => void,
): void {
  const { clock, lifecycle, logger } = platform;
  let failureCount = 0;
  let closeConnection: (() => void) | null = null;

  function handleEvent(event: ServerEvent): void {
    failureCount = 0;
    onEvent(event);
  }

  function openConnection(): void {
    const controller = new AbortController();
    const { signal } = controller;
    closeConnection = () => controller.abort();
    session
      .runAuthorized((token) => listenForEvents(platform, { token, signal, onEvent: handleEvent }))
      .catch((error: unknown) => {
        if (!(error instanceof ApiError)) {
          logger.logError('Cannot listen for server events', error);
        }
        if (!signal.aborted) {
          closeConnection = clock.startTimer(getReconnectDelay(failureCount), openConnection);
          failureCount += 1;
        }
      });
  }

  function updateConnection(isInForeground: boolean): void {
    closeConnection?.();
    closeConnection = null;
    failureCount = 0;
    if (isInForeground && session.state.getState().status === 'signed_in') {
      openConnection();
    }
  }

  session.state.subscribe(() => updateConnection(lifecycle.isInForeground()));
  lifecycle.onForegroundChange(updateConnection);
  updateConnection(lifecycle.isInForeground());
}
