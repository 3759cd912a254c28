import type { FileInfo, FileSystem, PathFailure } from '../../platform/file-system';
import type { DetectionSubject } from '../detections/detection';
import type { ExclusionMatcher } from '../exclusions/exclusion-matcher';
import { createSkippedFile, type ScanTarget, type SkippedFile } from './scan';
import type { ResolvedRoot } from './scan-roots';

/** A native listing call cannot be cancelled, so it is kept short. */
const DIRECTORY_BATCH_SIZE = 8;
const FILE_SUBJECT: DetectionSubject = { type: 'file' };

export interface ListingPage {
  targets: ScanTarget[];
  skippedFiles: SkippedFile[];
  excludedCount: number;
}

/** Resolves to null after the last page. Await each call before the next. */
export type PageReader = () => Promise<ListingPage | null>;

export interface WalkOptions {
  files: FileSystem;
  matcher: ExclusionMatcher;
  /** See `RootResolver.rootPaths`. */
  rootPaths: ReadonlySet<string>;
}

/** The first page holds the roots, and each later one the children of a few directories. */
export function createDirectoryWalker(
  roots: readonly ResolvedRoot[],
  { files, matcher, rootPaths }: WalkOptions,
): PageReader {
  const pendingDirectories: string[] = [];
  let hasListedRoots = false;

  function addEntry(
    page: ListingPage,
    entry: FileInfo | PathFailure,
    subject = FILE_SUBJECT,
  ): void {
    const { path } = entry;
    if (matcher.isPathExcluded(path)) {
      page.excludedCount += 1;
    } else if ('error' in entry) {
      page.skippedFiles.push(createSkippedFile(path, entry.error));
    } else if (entry.type === 'file') {
      const { sizeBytes, fingerprint, changedAt } = entry;
      page.targets.push({ path, sizeBytes, fingerprint, changedAt, subject });
    } else if (entry.type === 'directory') {
      pendingDirectories.push(path);
    } else {
      page.skippedFiles.push({ path, reason: entry.type === 'link' ? 'link' : 'special_file' });
    }
  }

  return async () => {
    const page: ListingPage = { targets: [], skippedFiles: [], excludedCount: 0 };
    if (!hasListedRoots) {
      hasListedRoots = true;
      roots.forEach(({ entry, subject }) => addEntry(page, entry, subject));
      return page;
    }
    if (pendingDirectories.length === 0) {
      return null;
    }
    // Depth first, so that few directories are pending.
    const directories = pendingDirectories.splice(-DIRECTORY_BATCH_SIZE);
    for (const listing of await files.listDirectories(directories)) {
      if ('error' in listing) {
        page.skippedFiles.push(createSkippedFile(listing.path, listing.error));
      } else {
        listing.entries
          .filter(({ path }) => !rootPaths.has(path))
          .forEach((entry) => addEntry(page, entry));
      }
    }
    return page;
  };
}
