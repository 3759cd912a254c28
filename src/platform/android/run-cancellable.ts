import { logger } from './logger';

let nextOperationId = 0;

/** Gives a native `operation` a unique id, and passes that id to `cancelOperation` if `signal` aborts meanwhile. */
export async function runCancellable<Result>(
  signal: AbortSignal | undefined,
  operation: (operationId: number) => Promise<Result>,
  cancelOperation: (operationId: number) => Promise<void>,
): Promise<Result> {
  const operationId = nextOperationId++;
  const handleAbort = (): void => {
    cancelOperation(operationId).catch((error: unknown) =>
      logger.logError(`Cannot cancel operationId ${operationId}`, error),
    );
  };
  signal?.addEventListener('abort', handleAbort);
  try {
    return await operation(operationId);
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}
