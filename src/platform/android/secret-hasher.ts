import { Buffer, pbkdf2, randomBytes, timingSafeEqual } from 'react-native-quick-crypto';

import { PBKDF2_ITERATION_COUNT, type SecretHasher } from '../secret-hasher';

const HASH_BYTE_COUNT = 32;

export const secretHasher: SecretHasher = {
  iterationCount: PBKDF2_ITERATION_COUNT,
  generateRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
  deriveHash: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterationCount, HASH_BYTE_COUNT, 'sha256', (error, hash) =>
        hash ? resolve(hash.toString('hex')) : reject(error),
      );
    }),
  areHashesEqual: (first, second) =>
    timingSafeEqual(Buffer.from(first, 'hex'), Buffer.from(second, 'hex')),
};
