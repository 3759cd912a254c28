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
 * - `suspicious`: it kept its exact size, or has no format, and has new random content.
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

/** True if the file starts with random bytes of no known format. */
export async function readIsOpaque(files: FileSystem, path: string): Promise<boolean> {
  const head = await files.readRange(path, 0, SAMPLE_SIZE_BYTES);
  return identifyFormat(head) === null && isRandom(head);
}

function judgeSamples(head: SamplePair, others: SamplePair[], growthBytes: number): ChangeVerdict {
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
  if (growthBytes === 0 && randomPairs.length > 0) {
    return 'suspicious';
  }
  return growthBytes >= 0 && growthBytes <= MAX_CIPHER_OVERHEAD_BYTES ? 'unclear' : 'edited';
}

/** Compares samples from the start, the thirds and the end of two versions. Rejects with a `FileError`. */
export async function judgeChange(
  files: FileSystem,
  oldFile: SizedFile,
  newFile: SizedFile,
): Promise<ChangeVerdict> {
  async function readPair(offset: number): Promise<SamplePair> {
    const [before, after] = await Promise.all([
      files.readRange(oldFile.path, offset, SAMPLE_SIZE_BYTES),
      files.readRange(newFile.path, offset, SAMPLE_SIZE_BYTES),
    ]);
    return { before, after };
  }

  const lastOffset = Math.min(oldFile.sizeBytes, newFile.sizeBytes) - SAMPLE_SIZE_BYTES;
  const offsets = lastOffset > 0 ? [1, 2, 3].map((n) => Math.floor((lastOffset * n) / 3)) : [];
  const [head, ...others] = await Promise.all([readPair(0), ...offsets.map(readPair)]);
  return judgeSamples(head, others, newFile.sizeBytes - oldFile.sizeBytes);
}
