import type { FileInfo, FileSystem, PathFailure } from '../../platform/file-system';
import type { DetectionSubject } from '../detections/detection';
import type { ExclusionMatcher } from '../exclusions/exclusions';
import { createSkippedFile, type ScanTarget, type SkippedFile } from './scan';

const DIRECTORY_BATCH_SIZE = 32;
const FILE_SUBJECT: DetectionSubject = { type: 'file' };

export interface ScanRoot {
  path: string;
  /** Defaults to a file in shared storage. */
  subject?: DetectionSubject;
}

export interface CollectorListener {
  onTargetFound(target: ScanTarget): void;
  onSkipped(skippedFile: SkippedFile): void;
  onExcluded(count: number): void;
}

export interface TargetCollector {
  /** Returns the files at and below `roots`, except those that an earlier call returned. */
  collectTargets(roots: readonly ScanRoot[]): Promise<ScanTarget[]>;
}

export function createTargetCollector(
  files: FileSystem,
  matcher: ExclusionMatcher,
  listener: CollectorListener,
  signal: AbortSignal,
): TargetCollector {
  const visitedPaths = new Set<string>();

  async function collectTargets(roots: readonly ScanRoot[]): Promise<ScanTarget[]> {
    const targets: ScanTarget[] = [];
    const pendingDirectories: string[] = [];

    function visitEntry(entry: FileInfo | PathFailure, subject = FILE_SUBJECT): void {
      const { path } = entry;
      if (visitedPaths.has(path)) {
        return;
      }
      visitedPaths.add(path);
      if (matcher.isPathExcluded(path)) {
        listener.onExcluded(1);
      } else if ('error' in entry) {
        listener.onSkipped(createSkippedFile(path, entry.error));
      } else if (entry.type === 'directory') {
        pendingDirectories.push(path);
      } else if (entry.type === 'file') {
        const target = { path, sizeBytes: entry.sizeBytes, subject };
        targets.push(target);
        listener.onTargetFound(target);
      } else {
        listener.onSkipped({ path, reason: entry.type === 'link' ? 'link' : 'special_file' });
      }
    }

    const rootEntries = await files.resolvePaths(roots.map(({ path }) => path));
    rootEntries.forEach((entry, index) => visitEntry(entry, roots[index]?.subject));

    while (pendingDirectories.length > 0 && !signal.aborted) {
      const directories = pendingDirectories.splice(0, DIRECTORY_BATCH_SIZE);
      for (const listing of await files.listDirectories(directories)) {
        if ('error' in listing) {
          listener.onSkipped(createSkippedFile(listing.path, listing.error));
        } else {
          listing.entries.forEach((entry) => visitEntry(entry));
        }
      }
    }
    return targets;
  }

  return { collectTargets };
}
