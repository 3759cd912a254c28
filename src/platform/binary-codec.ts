/** Byte operations that are too slow for Hermes. */
export interface BinaryCodec {
  /** Returns the digest as lower-case hex. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Decompresses gzip and decodes UTF-8. Rejects if the output exceeds `maxSizeBytes`. */
  decompressText(bytes: Uint8Array, maxSizeBytes: number): Promise<string>;
}
