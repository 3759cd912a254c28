import type { PickedDocument } from '../../platform/document-picker';
import { type DirectoryListing, FileError, type FileInfo } from '../../platform/file-system';
import type { Platform } from '../../platform/platform';
import type { StorageVolume } from '../../platform/shared-storage';
import { unwrapResult } from './file-checks';
import { getFileName } from './paths';

export interface BrowserEntry {
  name: string;
  path: string;
  type: 'file' | 'directory';
  sizeBytes: number;
  modifiedAt: number;
}

export interface FileBrowser {
  listVolumes(): Promise<StorageVolume[]>;
  /** Directories first, then files, each by name. Rejects with a `FileError`. */
  listEntries(directory: string): Promise<BrowserEntry[]>;
  pickDocuments(): Promise<PickedDocument[]>;
}

function createEntries({ path, type, sizeBytes, modifiedAt }: FileInfo): BrowserEntry[] {
  return type === 'file' || type === 'directory'
    ? [{ name: getFileName(path), path, type, sizeBytes, modifiedAt }]
    : [];
}

/** Compares precomputed keys: on Hermes, each `Intl.Collator` comparison is a JNI call. */
function sortEntries(entries: BrowserEntry[]): BrowserEntry[] {
  return entries
    .map((entry) => ({
      entry,
      sortKey:
        (entry.type === 'directory' ? '0' : '1') +
        entry.name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0')),
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

export function createFileBrowser(platform: Platform): FileBrowser {
  return {
    listVolumes: () => platform.sharedStorage.listVolumes(),
    pickDocuments: () => platform.documentPicker.pickDocuments(),
    async listEntries(directory) {
      const listings = await platform.files.listDirectories([directory]);
      const listing = unwrapResult<DirectoryListing>(directory, listings);
      if (listing === null) {
        throw new FileError('not_found', directory);
      }
      return sortEntries(
        listing.entries.flatMap((entry) => ('error' in entry ? [] : createEntries(entry))),
      );
    },
  };
}
