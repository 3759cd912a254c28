import { closeSync, constants, openSync, readSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import type { RangeReader } from '../../src/services/archives/zip-directory';
import { translateErrors } from './file-errors';

const READS_PER_YIELD = 32;

/** Synchronous, because a round trip through libuv's pool costs more than the system calls. */
export function createRangeReader(): RangeReader {
  let readCount = 0;
  return {
    readRange: (path, offset, length) =>
      translateErrors(path, async () => {
        readCount += 1;
        if (readCount % READS_PER_YIELD === 0) {
          // Lets a cancellation arrive.
          await setImmediate();
        }
        // Without O_NONBLOCK, opening a FIFO waits for a writer.
        const descriptor = openSync(path, constants.O_RDONLY | constants.O_NONBLOCK);
        try {
          const buffer = Buffer.allocUnsafe(length);
          return buffer.subarray(0, readSync(descriptor, buffer, 0, length, offset));
        } finally {
          closeSync(descriptor);
        }
      }),
  };
}
