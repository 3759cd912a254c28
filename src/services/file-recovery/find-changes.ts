import type { FileEvent } from '../../platform/protection-service';
import { listEventPaths } from '../realtime/event-paths';
import { createDirectoryWalker } from '../scanner/directory-walker';
import { listPathsBelow } from './file-records';
import { inspectPaths, isIgnoredPath } from './inspect-files';
import { isInDirectories, listActiveDirectories, type RecoveryContext } from './recovery-context';

/** Returns false if no event concerns a selected directory. */
export async function inspectEvents(
  context: RecoveryContext,
  events: readonly FileEvent[],
): Promise<boolean> {
  const directories = await listActiveDirectories(context);
  const paths = listEventPaths(events).filter(
    (path) => isInDirectories(directories, path) && !isIgnoredPath(path),
  );
  if (paths.length === 0) {
    return false;
  }
  // A directory that is moved away has one event for all its files.
  const children = await listPathsBelow(context.database, paths);
  await inspectPaths(context, [...new Set([...paths, ...children.map(({ path }) => path)])]);
  return true;
}

/** Compares `directories` with their records, which finds the changes that no event reported. */
export async function sweepDirectories(
  context: RecoveryContext,
  directories: readonly string[],
): Promise<{ unreadablePaths: string[] }> {
  const { files } = context.platform;
  const records = await listPathsBelow(context.database, directories);
  const fingerprints = new Map(records.map(({ path, fingerprint }) => [path, fingerprint]));
  const roots = (await files.resolvePaths(directories))
    .filter((entry) => !('error' in entry && entry.error === 'not_found'))
    .map((entry) => ({ entry }));
  const readPage = createDirectoryWalker(roots, {
    files,
    matcher: { isPathExcluded: isIgnoredPath, isContentExcluded: () => false },
    rootPaths: new Set(),
  });

  const unreadablePaths: string[] = [];
  for (let page = await readPage(); page !== null; page = await readPage()) {
    const changedPaths = page.targets
      .filter(({ path, fingerprint }) => fingerprints.get(path) !== fingerprint)
      .map(({ path }) => path);
    page.targets.forEach(({ path }) => fingerprints.delete(path));
    page.skippedFiles.forEach(({ path }) => unreadablePaths.push(path));
    await inspectPaths(context, changedPaths);
  }
  await inspectPaths(context, [...fingerprints.keys()]);
  return { unreadablePaths };
}
