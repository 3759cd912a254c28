import { concatBytes } from '@noble/hashes/utils.js';

import { FileError, type FileSystem } from '../../src/platform/file-system';
import type { EntryHash, EntryLocation, ZipEntries } from '../../src/platform/zip-entries';
import { createView, FormatError } from '../../src/services/archives/bytes';
import {
  type FileRange,
  findStoredRange,
  type RangeReader,
} from '../../src/services/archives/zip-directory';
import { createReadAheadReader } from './read-ahead';
import { type ByteSearch, createZipDetector, keepLastBytes } from './zip-detector';

const READ_SIZE_BYTES = 256 * 1024;

/** What differs between the in-memory and the Node implementation. */
export interface ZipPrimitives {
  files: RangeReader & Pick<FileSystem, 'openWriter'>;
  /**
   * Throws `FormatError` for an invalid or truncated stream. The caller needs `neededSizeBytes`, which is the entry's
   * declared size if `isWhole`.
   */
  inflateRange(
    reader: RangeReader,
    range: FileRange,
    neededSizeBytes: number,
    isWhole: boolean,
  ): AsyncIterable<Uint8Array>;
  createHash(algorithm: 'sha1' | 'sha256'): {
    update(bytes: Uint8Array): unknown;
    getHexDigest(): string;
  };
  includesBytes: ByteSearch;
}

interface StreamOptions {
  maxSizeBytes?: number;
  reader?: RangeReader;
  signal?: AbortSignal;
}

/** Ends early at the end of the file. */
export async function* readChunks(
  files: RangeReader,
  { path, offset, sizeBytes }: FileRange,
  chunkSizeBytes: number,
): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < sizeBytes; start += chunkSizeBytes) {
    const length = Math.min(chunkSizeBytes, sizeBytes - start);
    const chunk = await files.readRange(path, offset + start, length);
    yield chunk;
    if (chunk.length < length) {
      return;
    }
  }
}

export function createStreamedZipEntries(primitives: ZipPrimitives): ZipEntries {
  const { files, includesBytes } = primitives;

  /** Passes the first `maxSizeBytes` to `onChunk`. Returns how many bytes that was, or null if `entry` is corrupt. */
  async function streamEntry(
    path: string,
    entry: EntryLocation,
    { maxSizeBytes = Infinity, reader = files, signal }: StreamOptions,
    onChunk: (chunk: Uint8Array) => void | Promise<void>,
  ): Promise<number | null> {
    const range = await findStoredRange(reader, path, entry);
    if (range === null) {
      return null;
    }
    const neededSizeBytes = Math.min(maxSizeBytes, entry.sizeBytes);
    const chunks = entry.isDeflated
      ? primitives.inflateRange(
          reader,
          { ...range, sizeBytes: entry.compressedSizeBytes },
          neededSizeBytes,
          neededSizeBytes === entry.sizeBytes,
        )
      : readChunks(reader, { ...range, sizeBytes: neededSizeBytes }, READ_SIZE_BYTES);
    let sizeBytes = 0;
    try {
      for await (const wholeChunk of chunks) {
        if (signal?.aborted) {
          throw new FileError('io_error', path);
        }
        const chunk = wholeChunk.subarray(0, maxSizeBytes - sizeBytes);
        sizeBytes += chunk.length;
        if (sizeBytes > entry.sizeBytes) {
          return null;
        }
        await onChunk(chunk);
        if (sizeBytes === maxSizeBytes) {
          return sizeBytes;
        }
      }
    } catch (error) {
      if (error instanceof FormatError) {
        return null;
      }
      throw error;
    }
    return entry.isDeflated || sizeBytes === entry.sizeBytes ? sizeBytes : null;
  }

  const readEntry: ZipEntries['readEntry'] = async (path, entry, maxSizeBytes) => {
    const chunks: Uint8Array[] = [];
    const sizeBytes = await streamEntry(path, entry, { maxSizeBytes }, (chunk) => {
      chunks.push(chunk);
    });
    return sizeBytes === null ? null : concatBytes(...chunks);
  };

  function hashBytes(algorithm: 'sha1' | 'sha256', bytes: Uint8Array): string {
    const hash = primitives.createHash(algorithm);
    hash.update(bytes);
    return hash.getHexDigest();
  }

  return {
    readEntry,

    async readMagicNumbers(path, entries) {
      const magicNumbers = [];
      for (const entry of entries) {
        const bytes = await readEntry(path, entry, 4);
        magicNumbers.push(bytes?.length === 4 ? createView(bytes).getUint32(0) : 0);
      }
      return magicNumbers;
    },

    async hashEntries(path, entries, signal) {
      const hashes: (EntryHash | null)[] = [];
      const reader = createReadAheadReader(files);
      for (const entry of entries) {
        const hash = primitives.createHash('sha256');
        const detector = createZipDetector(includesBytes);
        const sizeBytes = await streamEntry(path, entry, { reader, signal }, (chunk) => {
          hash.update(chunk);
          detector.update(chunk);
        });
        hashes.push(
          sizeBytes === null
            ? null
            : { sha256: hash.getHexDigest(), sizeBytes, isZipCandidate: detector.isZipCandidate() },
        );
      }
      return hashes;
    },

    async extractEntry(path, entry, targetPath, signal) {
      const writer = await files.openWriter(targetPath);
      try {
        await streamEntry(path, entry, { signal }, writer.write);
      } finally {
        await writer.close();
      }
    },

    async findStrings(path, entries, strings, signal) {
      const missing = new Map(strings.map((text) => [text, new TextEncoder().encode(text)]));
      const overlap = Math.max(0, ...[...missing.values()].map(({ length }) => length));
      for (const entry of entries) {
        let window: Uint8Array = new Uint8Array();
        await streamEntry(path, entry, { signal }, (chunk) => {
          window = keepLastBytes(window, chunk, overlap + chunk.length);
          for (const [text, sequence] of missing) {
            if (includesBytes(window, sequence)) {
              missing.delete(text);
            }
          }
        });
      }
      return strings.filter((text) => !missing.has(text));
    },

    hashCertificate: async (bytes) => ({
      sha1: hashBytes('sha1', bytes),
      sha256: hashBytes('sha256', bytes),
    }),
  };
}
