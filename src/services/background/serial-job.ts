import pLimit from 'p-limit';

import type { Logger } from '../../platform/logger';

export interface SerialJob {
  /** Resolves when a run that started after this call has ended. Never rejects. */
  run(): Promise<void>;
  /** `run` for a listener, which cannot wait. */
  request(): void;
}

/** Runs `reconcile` one at a time, and merges the requests that arrive while it waits. */
export function createSerialJob(
  logger: Logger,
  errorMessage: string,
  reconcile: () => Promise<void>,
): SerialJob {
  const enqueue = pLimit(1);
  let waitingRun: Promise<void> | null = null;

  function run(): Promise<void> {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return reconcile().catch((error: unknown) => logger.logError(errorMessage, error));
    });
    return waitingRun;
  }

  return { run, request: () => void run() };
}
