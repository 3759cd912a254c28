import type { ScanTarget } from './scan';

const MAX_BATCH_FILE_COUNT = 256;
const MAX_BATCH_SIZE_BYTES = 32 * 1024 * 1024;

/** Small files share one native call and one lookup. The size limit keeps progress moving among large files. */
export function splitIntoBatches(targets: readonly ScanTarget[]): ScanTarget[][] {
  const batches: ScanTarget[][] = [];
  let batchSizeBytes = 0;
  for (const target of targets) {
    const batch = batches.at(-1);
    batchSizeBytes += target.sizeBytes;
    if (batch && batch.length < MAX_BATCH_FILE_COUNT && batchSizeBytes <= MAX_BATCH_SIZE_BYTES) {
      batch.push(target);
    } else {
      batches.push([target]);
      batchSizeBytes = target.sizeBytes;
    }
  }
  return batches;
}
