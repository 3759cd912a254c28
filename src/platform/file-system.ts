export type FileErrorCode =
  | 'not_found'
  | 'permission_denied'
  | 'already_exists'
  | 'disk_full'
  | 'io_error';

/** The only error that a `FileSystem` method rejects with. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, path: string, options?: ErrorOptions) {
    super(`File operation on path "${path}" failed with code ${code}`, options);
    this.name = 'FileError';
    this.code = code;
  }
}

export function isFileError(error: unknown, code: FileErrorCode): boolean {
  return error instanceof FileError && error.code === code;
}

export interface FileInfo {
  path: string;
  /** `special` is a device, socket or pipe. */
  type: 'file' | 'directory' | 'link' | 'special';
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
  /** The time of the last change to content or metadata (ctime), which no app can set. In the same unit. */
  changedAt: number;
  /** The size, modification time, inode and change time, in a form that is only compared for equality. */
  fingerprint: string;
}

/** The failure of one path in a batch. */
export interface PathFailure {
  path: string;
  error: FileErrorCode;
}

export interface DirectoryListing {
  path: string;
  /** Direct children in no particular order. Symbolic links are not followed. */
  entries: (FileInfo | PathFailure)[];
}

export interface FileHash {
  path: string;
  /** Lower-case hex. */
  sha256: string;
  /** The number of bytes that were hashed. */
  sizeBytes: number;
  /** True if the content starts with the bytes `PK\3\4`, or has `PK\5\6` in its last 65,557 bytes. */
  isZipCandidate: boolean;
  /** The `FileInfo.fingerprint` after the last read. */
  fingerprint: string;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Paths are absolute. A batch method returns one result per input path, in input order. */
export interface FileSystem {
  /** Follows symbolic links: `FileInfo.path` is the canonical path, and `type` is never `link`. */
  resolvePaths(paths: readonly string[]): Promise<(FileInfo | PathFailure)[]>;
  listDirectories(paths: readonly string[]): Promise<(DirectoryListing | PathFailure)[]>;
  /**
   * Streams each file through SHA-256, off the JavaScript thread. A path that is not a regular file fails with
   * `io_error`. Once `signal` aborts, it resolves promptly and unfinished files fail with `io_error`.
   */
  hashFiles(paths: readonly string[], signal?: AbortSignal): Promise<(FileHash | PathFailure)[]>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or truncates an app-private file. */
  openWriter(path: string): Promise<FileWriter>;
  /**
   * Copies content and modification time, and syncs the copy and its directory to disk. Never overwrites: rejects
   * with `already_exists`. After any other failure, no partial copy remains.
   */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Renames within one directory and syncs it. Never overwrites: rejects with `already_exists`. */
  renameFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Resolves also if the file does not exist. */
  deleteFile(path: string): Promise<void>;
}
