import type { FileInfo, FileSystem, PathFailure } from '../../platform/file-system';
import type { InstalledApp } from '../../platform/installed-apps';
import type { DetectionSubject } from '../detections/detection';
import { containsPath } from '../files/paths';

const ROOT_BATCH_SIZE = 512;

export interface ScanRoot {
  path: string;
  /** Defaults to a file in shared storage. */
  subject?: DetectionSubject;
}

export interface ResolvedRoot {
  entry: FileInfo | PathFailure;
  subject?: DetectionSubject | undefined;
}

/** Keeps the roots of one scan from overlapping, so that no set of all visited files is needed. */
export interface RootResolver {
  /** The canonical path of every returned root. A directory walk leaves these to their own root. */
  rootPaths: ReadonlySet<string>;
  /** The returned roots that are directories. */
  directoryPaths: readonly string[];
  /** Omits duplicates, and the roots that lie in a directory that an earlier call returned. */
  resolveRoots(roots: readonly ScanRoot[], signal: AbortSignal): Promise<ResolvedRoot[]>;
}

export function createPathRoots(paths: readonly string[]): ScanRoot[] {
  return paths.map((path) => ({ path }));
}

export function createAppRoots(app: InstalledApp): ScanRoot[] {
  const { apkPaths, packageName, label, isSystem, installerPackageName } = app;
  return apkPaths.map((path, index) => ({
    path,
    subject: {
      type: 'app',
      packageName,
      label,
      isSystem,
      installerPackageName,
      isSplit: index > 0,
    },
  }));
}

export function createRootResolver(files: FileSystem): RootResolver {
  const rootPaths = new Set<string>();
  const directoryPaths: string[] = [];

  async function resolveRoots(
    roots: readonly ScanRoot[],
    signal: AbortSignal,
  ): Promise<ResolvedRoot[]> {
    const earlierDirectories = [...directoryPaths];
    const isCovered = (path: string): boolean =>
      rootPaths.has(path) || earlierDirectories.some((directory) => containsPath(directory, path));
    const resolvedRoots: ResolvedRoot[] = [];
    for (let start = 0; start < roots.length && !signal.aborted; start += ROOT_BATCH_SIZE) {
      const batch = roots.slice(start, start + ROOT_BATCH_SIZE);
      const entries = await files.resolvePaths(batch.map(({ path }) => path));
      entries.forEach((entry, index) => {
        if (isCovered(entry.path)) {
          return;
        }
        rootPaths.add(entry.path);
        resolvedRoots.push({ entry, subject: batch[index]?.subject });
        if ('type' in entry && entry.type === 'directory') {
          directoryPaths.push(entry.path);
        }
      });
    }
    return resolvedRoots;
  }

  return { rootPaths, directoryPaths, resolveRoots };
}
