import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Inflate } from 'fflate';

import type { ZipEntries } from '../../src/platform/zip-entries';
import { FormatError } from '../../src/services/archives/bytes';
import { createStreamedZipEntries, readChunks, type ZipPrimitives } from './streamed-zip-entries';
import { includesSequence } from './zip-detector';

/** Deflate expands by up to 1,032 times, and fflate expands each input chunk whole. */
const INPUT_SIZE_BYTES = 16 * 1024;

export function createPortableZipEntries(files: ZipPrimitives['files']): ZipEntries {
  return createStreamedZipEntries({
    files,
    includesBytes: includesSequence,

    createHash(algorithm) {
      const hash = { sha1, sha256 }[algorithm].create();
      return {
        update: (bytes) => hash.update(bytes),
        getHexDigest: () => bytesToHex(hash.digest()),
      };
    },

    async *inflateRange(reader, range) {
      const output: Uint8Array[] = [];
      const inflater = new Inflate((chunk) => output.push(chunk));
      function inflateChunk(chunk: Uint8Array, isLast: boolean): Uint8Array[] {
        try {
          inflater.push(chunk, isLast);
        } catch (cause) {
          throw new FormatError(`Invalid deflate stream at offset ${range.offset}`, { cause });
        }
        return output.splice(0);
      }

      for await (const chunk of readChunks(reader, range, INPUT_SIZE_BYTES)) {
        yield* inflateChunk(chunk, false);
      }
      yield* inflateChunk(new Uint8Array(), true);
    },
  });
}
