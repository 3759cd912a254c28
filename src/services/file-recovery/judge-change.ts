import { equalBytes } from '@noble/curves/utils.js';

import type { FileSystem } from '../../platform/file-system';
import { identifyFormat, isRandom, isText, TEXT_FORMAT } from './file-format';

const SAMPLE_SIZE_BYTES = 256;
/** What ransomware adds to a file: padding, a nonce and a wrapped key. */
export const MAX_CIPHER_OVERHEAD_BYTES = 1024;

/**
 * - `same_samples`: the size and every sample are equal. Only a hash can tell more.
 * - `converted`: it now has another known format.
 * - `edited`: an ordinary change.
 * - `unclear`: a binary file kept about its size, as after a small edit or partial encryption.
 * - `suspicious`: it has new random content, and has no format, its old size, or its old header and a footer.
 * - `damaged`: it lost its format or its content.
 */
export type ChangeVerdict =
  | 'same_samples'
  | 'converted'
  | 'edited'
  | 'unclear'
  | 'suspicious'
  | 'damaged';

export interface SizedFile {
  path: string;
  sizeBytes: number;
}

interface SamplePair {
  before: Uint8Array;
  after: Uint8Array;
}

interface Samples {
  head: SamplePair;
  /** At equal offsets in both versions. */
  others: SamplePair[];
  /** The end of each version. */
  tail: SamplePair;
}

/** True if the file starts with random bytes of no known format. */
export async function readIsOpaque(files: FileSystem, path: string): Promise<boolean> {
  const head = await files.readRange(path, 0, SAMPLE_SIZE_BYTES);
  return identifyFormat(head) === null && isRandom(head);
}

function judgeSamples({ head, others, tail }: Samples, growthBytes: number): ChangeVerdict {
  const changedPairs = [head, ...others].filter(({ before, after }) => !equalBytes(before, after));
  if (growthBytes === 0 && changedPairs.length === 0) {
    return 'same_samples';
  }
  const oldFormat = identifyFormat(head.before);
  const newFormat = identifyFormat(head.after);
  if (newFormat !== oldFormat && newFormat !== null && newFormat !== TEXT_FORMAT) {
    return 'converted';
  }
  if (head.after.length === 0 || (oldFormat !== null && newFormat !== oldFormat)) {
    return 'damaged';
  }
  const randomPairs = changedPairs.filter(({ after }) => isRandom(after));
  if (oldFormat === TEXT_FORMAT) {
    return randomPairs.some(({ before }) => isText(before)) ? 'damaged' : 'edited';
  }
  if (newFormat === null && randomPairs.includes(head) && head.before.length > 0) {
    return isRandom(head.before) ? 'suspicious' : 'damaged';
  }
  if (growthBytes < 0 || growthBytes > MAX_CIPHER_OVERHEAD_BYTES) {
    return 'edited';
  }
  // Inserted metadata shifts the content but keeps the end. Encryption keeps the header and appends its key.
  const hasFooter = !changedPairs.includes(head) && !equalBytes(tail.before, tail.after);
  return randomPairs.length > 0 && (growthBytes === 0 || hasFooter) ? 'suspicious' : 'unclear';
}

function getTailOffset({ sizeBytes }: SizedFile): number {
  return Math.max(0, sizeBytes - SAMPLE_SIZE_BYTES);
}

/** Compares samples from the start, the thirds and the end of two versions. Rejects with a `FileError`. */
export async function judgeChange(
  files: FileSystem,
  oldFile: SizedFile,
  newFile: SizedFile,
): Promise<ChangeVerdict> {
  async function readPair(offset: number, newOffset = offset): Promise<SamplePair> {
    const [before, after] = await Promise.all([
      files.readRange(oldFile.path, offset, SAMPLE_SIZE_BYTES),
      files.readRange(newFile.path, newOffset, SAMPLE_SIZE_BYTES),
    ]);
    return { before, after };
  }

  const lastOffset = Math.min(oldFile.sizeBytes, newFile.sizeBytes) - SAMPLE_SIZE_BYTES;
  const offsets = lastOffset > 0 ? [1, 2, 3].map((n) => Math.floor((lastOffset * n) / 3)) : [];
  const [head, tail, ...others] = await Promise.all([
    readPair(0),
    readPair(getTailOffset(oldFile), getTailOffset(newFile)),
    ...offsets.map((offset) => readPair(offset)),
  ]);
  return judgeSamples({ head, others, tail }, newFile.sizeBytes - oldFile.sizeBytes);
}
