import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream';
import { createInflateRaw, constants as zlibConstants, inflateRawSync } from 'node:zlib';

import { FileError, type FileSystem } from '../../src/platform/file-system';
import type { ZipEntries } from '../../src/platform/zip-entries';
import { FormatError } from '../../src/services/archives/bytes';
import type { FileRange, RangeReader } from '../../src/services/archives/zip-directory';
import { createStreamedZipEntries, readChunks } from '../stand-ins/streamed-zip-entries';
import { createRangeReader } from './range-reader';

const CHUNK_SIZE_BYTES = 256 * 1024;
/** Up to this size, one synchronous call is several times faster than a stream. */
const MAX_SYNCHRONOUS_SIZE_BYTES = 1024 * 1024;

async function* inflateRange(
  reader: RangeReader,
  range: FileRange,
  neededSizeBytes: number,
  isWhole: boolean,
): AsyncGenerator<Uint8Array> {
  try {
    if (isWhole && Math.max(range.sizeBytes, neededSizeBytes) <= MAX_SYNCHRONOUS_SIZE_BYTES) {
      const input = await reader.readRange(range.path, range.offset, range.sizeBytes);
      const chunkSize = Math.max(neededSizeBytes + 1, zlibConstants.Z_MIN_CHUNK);
      yield inflateRawSync(input, { chunkSize, maxOutputLength: chunkSize });
    } else {
      const chunkSize = Math.min(CHUNK_SIZE_BYTES, neededSizeBytes + 1024);
      const input = readChunks(reader, range, chunkSize);
      // A failure destroys the inflater, so the iteration throws it.
      yield* pipeline(input, createInflateRaw({ chunkSize }), () => {});
    }
  } catch (cause) {
    throw cause instanceof FileError
      ? cause
      : new FormatError(`Invalid deflate stream at offset ${range.offset}`, { cause });
  }
}

export function createNodeZipEntries({ openWriter }: Pick<FileSystem, 'openWriter'>): ZipEntries {
  return createStreamedZipEntries({
    files: { ...createRangeReader(), openWriter },
    inflateRange,
    includesBytes: (bytes, sequence) =>
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).includes(sequence as Buffer),
    createHash(algorithm) {
      const hash = createHash(algorithm);
      return { update: (bytes) => hash.update(bytes), getHexDigest: () => hash.digest('hex') };
    },
  });
}
