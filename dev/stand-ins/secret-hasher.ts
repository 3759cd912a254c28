import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import type { SecretHasher } from '../../src/platform/secret-hasher';

/** The real algorithm with a low work factor, since it runs in JavaScript. */
export function createSecretHasher(): SecretHasher {
  return {
    iterationCount: 100,
    generateRandomBytes: randomBytes,
    deriveHash: async (secret, salt, iterationCount) =>
      bytesToHex(pbkdf2(sha256, secret, salt, { c: iterationCount, dkLen: 32 })),
    areHashesEqual: (first, second) => first === second,
  };
}
