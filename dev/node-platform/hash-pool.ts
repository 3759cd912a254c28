import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import type { FileHash, FileSystem } from '../../src/platform/file-system';
import { getFileErrorCode } from './file-errors';

export type WorkerResult = FileHash | { path: string; code: string };

/** A thread keeps nothing between batches, so a small heap costs it no time. */
const WORKER_OPTIONS = { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 1 } };

/** Two threads hash faster than the main thread can judge, and each further one costs 9 MiB. */
const THREAD_COUNT = 2;

/** An idle thread lets the process exit. */
export function createHashPool(): Pick<FileSystem, 'hashFiles'> {
  const enqueue = pLimit(THREAD_COUNT);
  const idleWorkers: Worker[] = [];

  async function runBatch(
    paths: readonly string[],
    abortFlag: Int32Array,
  ): Promise<WorkerResult[]> {
    const worker =
      idleWorkers.pop() ?? new Worker(join(__dirname, 'hash-worker.js'), WORKER_OPTIONS);
    worker.ref();
    worker.postMessage({ paths, abortFlag });
    const [results] = await once(worker, 'message');
    worker.unref();
    idleWorkers.push(worker);
    return results;
  }

  return {
    async hashFiles(paths, signal) {
      if (paths.length === 0) {
        return [];
      }
      const abortFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
      const updateFlag = (): number => Atomics.store(abortFlag, 0, signal?.aborted ? 1 : 0);
      updateFlag();
      signal?.addEventListener('abort', updateFlag);
      const results = await enqueue(runBatch, paths, abortFlag);
      signal?.removeEventListener('abort', updateFlag);
      return results.map((result) =>
        'code' in result ? { path: result.path, error: getFileErrorCode(result) } : result,
      );
    },
  };
}
