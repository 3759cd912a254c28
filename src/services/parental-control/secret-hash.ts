import { bytesToHex } from '@noble/hashes/utils.js';
import * as z from 'zod';

import type { SecretHasher } from '../../platform/secret-hasher';

const SALT_BYTE_COUNT = 16;

/** The parameters are stored with the hash, so that a later work factor leaves earlier hashes valid. */
export const secretHashSchema = z.object({
  algorithm: z.literal('pbkdf2-sha256'),
  iterationCount: z.number().int().positive(),
  salt: z.string(),
  hash: z.string().length(64),
});

export type SecretHash = z.infer<typeof secretHashSchema>;

export async function hashSecret(hasher: SecretHasher, secret: string): Promise<SecretHash> {
  const { iterationCount } = hasher;
  const salt = bytesToHex(hasher.generateRandomBytes(SALT_BYTE_COUNT));
  const hash = await hasher.deriveHash(secret, salt, iterationCount);
  return { algorithm: 'pbkdf2-sha256', iterationCount, salt, hash };
}

export async function matchesSecret(
  hasher: SecretHasher,
  secret: string,
  { salt, iterationCount, hash }: SecretHash,
): Promise<boolean> {
  return hasher.areHashesEqual(await hasher.deriveHash(secret, salt, iterationCount), hash);
}
