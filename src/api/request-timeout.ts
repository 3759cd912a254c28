import type { Clock } from '../platform/clock';
import { ApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Awaits one network step: a request, or one read of a response body. Each step has its own timeout, so a slow
 * download that keeps delivering bytes never times out. A timeout aborts `controller`.
 */
export function awaitNetwork<Result>(
  clock: Clock,
  controller: AbortController,
  step: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(REQUEST_TIMEOUT_MS, () => {
      reject(new ApiError('timeout'));
      controller.abort();
    });
    void step
      .then(resolve, (cause: unknown) => {
        const isInvalidJson = cause instanceof Error && cause.name === 'SyntaxError';
        reject(new ApiError(isInvalidJson ? 'server_error' : 'offline', { cause }));
      })
      .finally(cancelTimer);
  });
}
