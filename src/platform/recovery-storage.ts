/** What File recovery needs beyond `FileSystem`. A file operation rejects with a `FileError`. */
export interface RecoveryStorage {
  /** An existing app-private directory, excluded from backups. */
  copyDirectory: string;
  /** The free space on the volume of `copyDirectory`. */
  getFreeBytes(): Promise<number>;
  /** Creates `path` and its missing parents. Resolves also if it exists. */
  createDirectories(path: string): Promise<void>;
  /** The packages that may be able to change other apps' files in shared storage. */
  listWriterPackages(): Promise<string[]>;
}
