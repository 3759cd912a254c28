import pLimit from 'p-limit';

export const BATCH_FILE_COUNT = 64;
const BATCH_SIZE_BYTES = 32e6;
const CONCURRENT_FILE_COUNT = 8;

/** Returns the leading `files` that fit in one batch, and at least the first. */
export function limitBatchSize<File extends { sizeBytes: number }>(files: readonly File[]): File[] {
  let batchSizeBytes = 0;
  return files.slice(0, BATCH_FILE_COUNT).filter(({ sizeBytes }, index) => {
    batchSizeBytes += sizeBytes;
    return index === 0 || batchSizeBytes <= BATCH_SIZE_BYTES;
  });
}

/** Overlaps the I/O of several files. If `operation` writes, it must not reject: others would outlive the caller's lock. */
export function mapConcurrently<Item, Result>(
  items: readonly Item[],
  operation: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  return pLimit(CONCURRENT_FILE_COUNT).map(items, operation);
}
