import pLimit from 'p-limit';

import type { PageReader } from './directory-walker';
import type { ScanTarget } from './scan';
import { splitIntoBatches } from './split-into-batches';

/** Keeps the hashing threads busy while earlier batches are looked up. */
const CONCURRENT_BATCH_COUNT = 4;
/** Reaches past a directory of several thousand thumbnails, and takes at most 3 MB. */
const LOOKAHEAD_BATCH_COUNT = 32;
/** Hashing this much takes about as long as looking a file up and caching it. */
const MAX_SMALL_FILE_SIZE_BYTES = 128 * 1024;

/** The files of a directory are usually alike, so the first one stands for the batch. */
function hasSmallFiles([firstTarget]: readonly ScanTarget[]): boolean {
  return (firstTarget?.sizeBytes ?? 0) <= MAX_SMALL_FILE_SIZE_BYTES;
}

/**
 * Passes the targets of all pages to `processBatch`, and reads pages only a few batches ahead. Stops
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
  let prefersSmallFiles = true;

  /** Small files keep the JavaScript thread busy and large ones the hashing threads, so alternating uses both. */
  function removeNextBatch(): ScanTarget[] | undefined {
    const index = batches.findIndex((batch) => hasSmallFiles(batch) === prefersSmallFiles);
    prefersSmallFiles = !prefersSmallFiles;
    return batches.splice(Math.max(index, 0), 1)[0];
  }

  async function takeBatch(): Promise<ScanTarget[] | undefined> {
    while (!signal.aborted && errors.length === 0) {
      if (batches.length > LOOKAHEAD_BATCH_COUNT || !hasMorePages) {
        return removeNextBatch();
      }
      const page = await readPage();
      hasMorePages = page !== null;
      // The last batch is filled up, so that small directories do not each cost a native call and a lookup.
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
