import pLimit from 'p-limit';

import type { PageReader } from './directory-walker';
import type { ScanTarget } from './scan';
import { splitIntoBatches } from './split-into-batches';

/** Keeps the hashing threads busy while earlier batches are looked up. */
const CONCURRENT_BATCH_COUNT = 3;

/**
 * Passes the targets of all pages to `processBatch`, and reads a page only when at most one batch is left. Stops
 * taking batches at the first failure, and rejects only after the running ones have ended.
 */
export async function processBatches(
  readPage: PageReader,
  signal: AbortSignal,
  processBatch: (batch: ScanTarget[]) => Promise<void>,
): Promise<void> {
  const enqueue = pLimit(1);
  const errors: unknown[] = [];
  const batches: ScanTarget[][] = [];
  let hasMorePages = true;

  async function takeBatch(): Promise<ScanTarget[] | undefined> {
    while (!signal.aborted && errors.length === 0) {
      // The last batch waits for the next page, so that small directories do not each cost a native call and a lookup.
      if (batches.length > 1 || !hasMorePages) {
        return batches.shift();
      }
      const page = await readPage();
      hasMorePages = page !== null;
      batches.push(...splitIntoBatches([...(batches.pop() ?? []), ...(page?.targets ?? [])]));
    }
    return undefined;
  }

  async function runWorker(): Promise<void> {
    try {
      for (let batch = await enqueue(takeBatch); batch; batch = await enqueue(takeBatch)) {
        await processBatch(batch);
      }
    } catch (error) {
      errors.push(error);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
