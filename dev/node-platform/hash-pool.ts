import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import type { FileHash, FileSystem } from '../../src/platform/file-system';
import { getFileErrorCode } from './file-errors';

export type WorkerResult = FileHash | { path: string; code: string };

/** A thread keeps nothing between batches, so a small heap costs it no time. */
const WORKER_OPTIONS = { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 1 } };

/** Two threads hash faster than the main thread can judge, and each further one costs 9 MiB. */
const THREAD_COUNT = 2;

function createSharedFlag(): Int32Array {
  return new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
}

/**
 * Every thread receives every batch, and the first to reach it claims it. So a thread never waits for the main thread
 * to hand it the next one. An idle pool lets the process exit.
 */
export function createHashPool(): Pick<FileSystem, 'hashFiles'> {
  const replies = new EventEmitter().setMaxListeners(0);
  let workers: Worker[] | null = null;
  let batchCount = 0;
  let pendingCount = 0;

  function startWorker(): Worker {
    return new Worker(join(__dirname, 'hash-worker.js'), WORKER_OPTIONS)
      .on('message', ({ batchId, results }) => replies.emit(batchId, results))
      .on('error', (error) => replies.emit('error', error));
  }

  async function runBatch(
    paths: readonly string[],
    abortFlag: Int32Array,
  ): Promise<WorkerResult[]> {
    workers ??= Array.from({ length: THREAD_COUNT }, startWorker);
    batchCount += 1;
    pendingCount += 1;
    const batch = { batchId: String(batchCount), paths, abortFlag, claimFlag: createSharedFlag() };
    for (const worker of workers) {
      worker.ref();
      worker.postMessage(batch);
    }
    try {
      const [results] = await once(replies, batch.batchId);
      return results;
    } finally {
      pendingCount -= 1;
      if (pendingCount === 0) {
        workers.forEach((worker) => worker.unref());
      }
    }
  }

  return {
    async hashFiles(paths, signal) {
      if (paths.length === 0) {
        return [];
      }
      const abortFlag = createSharedFlag();
      const updateFlag = (): number => Atomics.store(abortFlag, 0, signal?.aborted ? 1 : 0);
      updateFlag();
      signal?.addEventListener('abort', updateFlag);
      const results = await runBatch(paths, abortFlag);
      signal?.removeEventListener('abort', updateFlag);
      return results.map((result) =>
        'code' in result ? { path: result.path, error: getFileErrorCode(result) } : result,
      );
    },
  };
}
