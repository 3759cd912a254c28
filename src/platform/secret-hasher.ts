/** OWASP's recommendation for PBKDF2-HMAC-SHA-256. */
export const PBKDF2_ITERATION_COUNT = 600_000;

/** Hashes PINs and recovery codes. Salts and hashes are hexadecimal. */
export interface SecretHasher {
  /** The work factor for new hashes. */
  iterationCount: number;
  generateRandomBytes(byteCount: number): Uint8Array;
  /** Returns 32 bytes of PBKDF2-HMAC-SHA-256 over the UTF-8 bytes of `secret` and `salt`. */
  deriveHash(secret: string, salt: string, iterationCount: number): Promise<string>;
  /** Takes the same time wherever the hashes differ. Both must have the same length. */
  areHashesEqual(first: string, second: string): boolean;
}
