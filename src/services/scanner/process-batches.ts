import pLimit from 'p-limit';

import type { PageReader } from './directory-walker';
import type { ScanTarget } from './scan';
import { splitIntoBatches } from './split-into-batches';

/** Keeps the hashing threads busy while earlier batches are looked up. */
const CONCURRENT_BATCH_COUNT = 3;

/**
 * Passes the targets of all pages to `processBatch`, and reads a page only when the previous one is used up. Stops
 * taking batches at the first failure, and rejects only after the running ones have ended.
 */
export async function processBatches(
  readPage: PageReader,
  signal: AbortSignal,
  processBatch: (batch: ScanTarget[]) => Promise<void>,
): Promise<void> {
  const enqueue = pLimit(1);
  const errors: unknown[] = [];
  let batches: ScanTarget[][] = [];

  async function takeBatch(): Promise<ScanTarget[] | undefined> {
    while (!signal.aborted && errors.length === 0) {
      if (batches.length > 0) {
        return batches.shift();
      }
      const page = await readPage();
      if (page === null) {
        break;
      }
      batches = splitIntoBatches(page.targets);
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
