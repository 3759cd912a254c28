import * as z from 'zod';

import type { Platform } from '../platform/platform';
import { ApiError } from './api-error';

export const UNAUTHORIZED_CLOSE_CODE = 4401;

const eventSchema = z.object({
  /** `ready` begins delivery, or resumes it after events may have been lost. */
  type: z.enum(['ready', 'threat_db_published', 'devices_changed', 'license_changed']),
  threatDbVersion: z.int().nullable(),
});

export type ServerEvent = z.infer<typeof eventSchema>;

interface ListenOptions {
  token: string;
  signal: AbortSignal;
  onEvent: (event: ServerEvent) => void;
}

/** Keeps the WebSocket open. Resolves when `signal` aborts, and rejects with an `ApiError` if the socket closes. */
export function listenForEvents(
  { configuration, http, logger }: Platform,
  { token, signal, onEvent }: ListenOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const socket = http.openSocket(`${configuration.apiUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => socket.sendText(JSON.stringify({ token })),
      onMessage(text) {
        try {
          onEvent(eventSchema.parse(JSON.parse(text)));
        } catch (error) {
          logger.logError('Cannot handle a server event', error);
        }
      },
      onClose: (code) =>
        reject(new ApiError(code === UNAUTHORIZED_CLOSE_CODE ? 'unauthorized' : 'offline')),
    });
    signal.addEventListener('abort', () => {
      socket.close();
      resolve();
    });
  });
}
