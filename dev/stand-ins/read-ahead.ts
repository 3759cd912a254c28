import type { RangeReader } from '../../src/services/archives/zip-directory';

const WINDOW_SIZE_BYTES = 32 * 1024;

/** Serves neighboring small reads of one file from one read. It does not see later writes, so keep it briefly. */
export function createReadAheadReader(files: RangeReader): RangeReader {
  let windowOffset = 0;
  let window: Uint8Array = new Uint8Array();
  return {
    async readRange(path, offset, length) {
      if (offset < windowOffset || offset + length > windowOffset + window.length) {
        window = await files.readRange(path, offset, Math.max(length, WINDOW_SIZE_BYTES));
        windowOffset = offset;
      }
      return window.subarray(offset - windowOffset, offset - windowOffset + length);
    },
  };
}
