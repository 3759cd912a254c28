import type { ApkFacts } from '../apk/apk-facts';

/** Increase it when reading would give other facts for the same content, and discard older cached facts. */
export const FACTS_VERSION = 1;

/** The result of the hashing pass. */
export interface HashedFile {
  path: string;
  sizeBytes: number;
  sha256: string;
  /**
   * True if the content starts with the bytes `PK\3\4`, or has `PK\5\6` in its last 65,557 bytes. The second test
   * finds a ZIP with bytes before its first header.
   */
  isZipCandidate: boolean;
}

/** What is known about a file apart from its content. */
export interface FileContext {
  /** The name that the user sees; for a picked document, not that of its temporary copy. */
  fileName: string;
  /** Null unless the file is an APK of an installed app. */
  installedApp: { isSystem: boolean; installerPackageName: string | null } | null;
}

/**
 * Why part of a file was not checked. `unreadable` stands for a file error or a cancellation: it says nothing about
 * the content, so facts with that reason must not be cached.
 */
export type ContentSkipReason =
  | 'unreadable'
  | 'encrypted_archive'
  | 'corrupt_archive'
  | 'unsupported_compression'
  | 'archive_too_deep'
  | 'too_many_entries'
  | 'archive_too_large';

export interface MemberFacts {
  /** The entry's name, after those of the nested archives that contain it: `apps.zip/game.apk`. */
  path: string;
  sha256: string;
  apk?: ApkFacts;
}

/** JSON-serializable, and independent of the file's name. A file that is no ZIP has only `sha256`. */
export interface FileFacts {
  sha256: string;
  apk?: ApkFacts;
  /** The checked entries at every depth. */
  members?: MemberFacts[];
  /** The other properties still hold what could be read, so judge the file all the same. */
  skipReason?: ContentSkipReason;
}
