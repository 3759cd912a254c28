import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { gunzipSync, strFromU8 } from 'fflate';

import type { BinaryCodec } from '../../src/platform/binary-codec';

export const portableCodec: BinaryCodec = {
  computeSha256: async (bytes) => bytesToHex(sha256(bytes)),
  async decompressText(bytes, maxSizeBytes) {
    const output = gunzipSync(bytes);
    if (output.length > maxSizeBytes) {
      throw new RangeError(
        `Decompressed size ${output.length} exceeds maxSizeBytes ${maxSizeBytes}`,
      );
    }
    return strFromU8(output);
  },
};
