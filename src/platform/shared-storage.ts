export interface StorageVolume {
  /** Canonical path of the volume's root directory. */
  path: string;
  label: string;
  isRemovable: boolean;
}

/** The storage that the user and other apps can see. Reading it needs the `storage` permission. */
export interface SharedStorage {
  /** The mounted volumes, internal storage first. */
  listVolumes(): Promise<StorageVolume[]>;
  /** Returns the canonical path of the Downloads directory, which it creates if it is missing and permitted. */
  getDownloadsDirectory(): Promise<string>;
  /** Paths of the images, videos and audio files in the media library. */
  listMediaPaths(): Promise<string[]>;
}
