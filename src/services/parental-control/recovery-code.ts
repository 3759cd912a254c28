import type { SecretHasher } from '../../platform/secret-hasher';

/** Crockford's base 32. Its size divides 256, so a random byte selects each character equally often. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 80 bits, which is why attempts need no limit. */
const CODE_LENGTH = 16;

export class WrongRecoveryCodeError extends Error {
  override name = 'WrongRecoveryCodeError';
}

export function generateRecoveryCode(hasher: SecretHasher): string {
  const bytes = hasher.generateRandomBytes(CODE_LENGTH);
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function formatRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?!$)/g, '$1-');
}

/** Accepts any case, separators and the letters that handwriting confuses with digits. Null if `input` is no code. */
export function parseRecoveryCode(input: string): string | null {
  const code = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return code.length === CODE_LENGTH ? code : null;
}
