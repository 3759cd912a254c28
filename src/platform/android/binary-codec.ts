import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { ParapetFiles } from '../../../modules/parapet-files';
import type { BinaryCodec } from '../binary-codec';

export const codec: BinaryCodec = {
  async computeSha256(bytes) {
    // BufferSource excludes views of a SharedArrayBuffer, which Hermes does not have.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return bytesToHex(new Uint8Array(hash));
  },
  decompressText: (bytes, maxSizeBytes) => ParapetFiles.decompressText(bytes, maxSizeBytes),
};
