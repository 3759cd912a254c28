/** Where the content of a ZIP entry is stored. */
export interface EntryLocation {
  /** The offset of the entry's local header from the start of the file. */
  headerOffset: number;
  compressedSizeBytes: number;
  /** The declared size of the content. No operation expands an entry beyond it. */
  sizeBytes: number;
  /** False: `sizeBytes` bytes are stored as they are, and `compressedSizeBytes` is ignored. */
  isDeflated: boolean;
}

export interface EntryHash {
  /** Lower-case hex. */
  sha256: string;
  /** The size of the hashed content, which is less than the declared size in a damaged archive. */
  sizeBytes: number;
  /** As `HashedFile.isZipCandidate`. */
  isZipCandidate: boolean;
}

/** Lower-case hex. */
export interface CertificateDigests {
  sha1: string;
  sha256: string;
}

/**
 * Streams the content of ZIP entries off the JavaScript thread. An entry is corrupt if its local header or its
 * deflate stream is invalid or truncated, or if it expands beyond `sizeBytes`.
 *
 * A method rejects only with a `FileError`; once `signal` aborts, promptly and with `io_error`.
 */
export interface ZipEntries {
  /** Returns the first `maxSizeBytes` of the content, or null if the entry is corrupt before that offset. */
  readEntry(path: string, entry: EntryLocation, maxSizeBytes: number): Promise<Uint8Array | null>;
  /** Returns each entry's first four bytes as a big-endian integer; 0 if it is shorter or corrupt. */
  readMagicNumbers(path: string, entries: readonly EntryLocation[]): Promise<number[]>;
  /** Returns one result per entry, in order: null if the entry is corrupt. */
  hashEntries(
    path: string,
    entries: readonly EntryLocation[],
    signal: AbortSignal,
  ): Promise<(EntryHash | null)[]>;
  /** Writes the content, up to any corruption, to the app-private `targetPath`. The caller deletes it, also after a failure. */
  extractEntry(
    path: string,
    entry: EntryLocation,
    targetPath: string,
    signal: AbortSignal,
  ): Promise<void>;
  /** Returns the `strings` whose UTF-8 bytes, at least two each, occur in an entry before any corruption. */
  findStrings(
    path: string,
    entries: readonly EntryLocation[],
    strings: readonly string[],
    signal: AbortSignal,
  ): Promise<string[]>;
  hashCertificate(bytes: Uint8Array): Promise<CertificateDigests>;
}
