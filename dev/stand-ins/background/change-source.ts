import type { Clock } from '../../../src/platform/clock';
import type { EventBatch } from '../../../src/platform/protection-service';
import { containsPath, joinPath } from '../../../src/services/files/paths';
import { type DirectoryNode, type FileNode, findNode } from '../file-tree';
import type { AppRecords } from '../installed-apps';
import { SHARED_STORAGE_ROOT } from '../paths';

type Events = EventBatch['events'];

/** What Android's file observers and package broadcasts would report. */
export interface ChangeSource {
  /** Returns the changes since the last call. Those outside `volumePaths` are left for a later call. */
  takeEvents(volumePaths: readonly string[]): Events;
  listChangesSince(since: number): Events;
  /** Returns a function that removes the listener. */
  subscribe(listener: () => void): () => void;
}

interface InMemorySourceOptions {
  rootDirectory: DirectoryNode;
  apps: AppRecords;
  clock: Clock;
  subscribe: ChangeSource['subscribe'];
}

function listFiles(node: FileNode | undefined, path: string): [string, FileNode][] {
  if (node?.type === 'directory') {
    return [...node.children].flatMap(([name, child]) => listFiles(child, joinPath(path, name)));
  }
  return node?.type === 'file' ? [[path, node]] : [];
}

/** Compares snapshots by identity: a write replaces a file's node, and a rename keeps it. */
export function createInMemoryChangeSource(options: InMemorySourceOptions): ChangeSource {
  const { rootDirectory, apps, clock, subscribe } = options;
  const readFiles = (): Map<string, FileNode> =>
    new Map(listFiles(findNode(rootDirectory, SHARED_STORAGE_ROOT), SHARED_STORAGE_ROOT));
  const changeTimes = new Map<string, number>();
  const knownFiles = readFiles();
  let knownApps = new Map(apps);

  function takeFileEvents(volumePaths: readonly string[]): Events {
    const files = readFiles();
    const isObserved = (path: string): boolean =>
      volumePaths.some((volumePath) => containsPath(volumePath, path));
    const removedPaths = new Map<FileNode, string>();
    for (const [path, node] of knownFiles) {
      if (!files.has(path) && isObserved(path)) {
        removedPaths.set(node, path);
        knownFiles.delete(path);
        changeTimes.delete(path);
      }
    }
    const events: Events = [];
    for (const [path, node] of files) {
      if (knownFiles.get(path) !== node && isObserved(path)) {
        const previousPath = removedPaths.get(node);
        removedPaths.delete(node);
        knownFiles.set(path, node);
        changeTimes.set(path, clock.getWallTime());
        events.push(
          previousPath ? { type: 'renamed', path, previousPath } : { type: 'written', path },
        );
      }
    }
    removedPaths.forEach((path) => events.push({ type: 'deleted', path }));
    return events;
  }

  function takePackageEvents(): Events {
    const events: Events = [];
    for (const packageName of new Set([...knownApps.keys(), ...apps.keys()])) {
      if (!apps.has(packageName)) {
        events.push({ type: 'removed', packageName });
      } else if (apps.get(packageName) !== knownApps.get(packageName)) {
        events.push({ type: knownApps.has(packageName) ? 'updated' : 'installed', packageName });
      }
    }
    knownApps = new Map(apps);
    return events;
  }

  return {
    subscribe,
    takeEvents: (volumePaths) => [...takeFileEvents(volumePaths), ...takePackageEvents()],
    listChangesSince: (since) => [
      ...[...changeTimes]
        .filter(([, changedAt]) => changedAt >= since)
        .map(([path]) => ({ type: 'discovered' as const, path })),
      ...[...apps.values()]
        .filter(({ app }) => app.installedAt >= since)
        .map(({ app }) => ({ type: 'updated' as const, packageName: app.packageName })),
    ],
  };
}
