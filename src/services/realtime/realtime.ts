import type { FileInfo } from '../../platform/file-system';
import {
  DEVICE_EVENTS_TASK,
  type EventBatch,
  type FileEvent,
  type PackageEvent,
} from '../../platform/protection-service';
import type { ThreatActions } from '../detections/threat-actions';
import type { Quarantine } from '../quarantine/quarantine';
import type { InstantCheck } from '../scanner/instant-check';
import type { ServiceContext } from '../service-context';
import { NoThreatDatabaseError, type ThreatDatabase } from '../threat-db/threat-database';
import { type BatchQueue, createBatchQueue } from './batch-queue';
import { createCheckQueues } from './check-queues';
import { createDeferredChecks } from './deferred-checks';
import { listEventPaths } from './event-paths';

type FileListener = (events: readonly FileEvent[]) => Promise<void>;

/**
 * Checks files and apps as they change. Listeners run in the same headless task, beside the check. They also get the
 * events of excluded paths and of Parapet's own writes, and get a batch again if the process ends while handling it.
 */
export interface Realtime extends Pick<BatchQueue, 'hasFailedBatches' | 'retryBatches'> {
  addFileListener(listener: FileListener): void;
}

export interface RealtimeDependencies {
  instantCheck: InstantCheck;
  quarantine: Quarantine;
  threatActions: ThreatActions;
  threatDb: ThreatDatabase;
}

function rethrowUnlessNoDatabase(error: unknown): void {
  if (!(error instanceof NoThreatDatabaseError)) {
    throw error;
  }
}

export function createRealtime(
  context: ServiceContext,
  dependencies: RealtimeDependencies,
): Realtime & { start(): void } {
  const { platform, changes, tasks } = context;
  const { files } = platform;
  const { instantCheck, quarantine, threatActions } = dependencies;
  const deferredChecks = createDeferredChecks(context, dependencies);
  const liveQueues = createCheckQueues(files);
  const sweepQueues = createCheckQueues(files);
  const fileListeners = [resolveChangedThreats];

  function resolveChangedThreats(events: readonly FileEvent[]): Promise<void> {
    return threatActions.resolveStaleDetections(listEventPaths(events));
  }

  async function resolveReplacedApps(events: readonly PackageEvent[]): Promise<void> {
    if (events.some(({ type }) => type !== 'installed')) {
      await threatActions.resolveStaleDetections();
    }
  }

  /** A restore writes to a temporary name that contains its item's id, which no other app knows. */
  async function omitRestoringFiles(paths: string[]): Promise<string[]> {
    if (!paths.some((path) => path.endsWith('.tmp'))) {
      return paths;
    }
    const items = await quarantine.listUnfinishedItems();
    return paths.filter((path) => !items.some(({ id }) => path.includes(id)));
  }

  async function checkFiles(events: FileEvent[], isSweep: boolean): Promise<void> {
    if (events.length === 0) {
      return;
    }
    const paths = await omitRestoringFiles([...new Set(events.map(({ path }) => path))]);
    const changedFiles = (await files.resolvePaths(paths)).filter(
      (entry): entry is FileInfo => 'type' in entry && entry.type === 'file',
    );
    try {
      await (isSweep ? sweepQueues : liveQueues).checkFiles(changedFiles, (batchPaths) =>
        instantCheck.checkPaths(batchPaths, undefined, { useCache: isSweep }),
      );
    } catch (error) {
      rethrowUnlessNoDatabase(error);
      await deferredChecks.deferFiles(
        changedFiles.reduce((since, { changedAt }) => Math.min(since, changedAt), Infinity),
      );
    }
  }

  async function checkApp({ packageName }: PackageEvent): Promise<void> {
    try {
      await instantCheck.checkApp(packageName);
    } catch (error) {
      rethrowUnlessNoDatabase(error);
      await deferredChecks.deferApp(packageName);
    }
  }

  function notifyListeners(events: readonly FileEvent[]): Promise<void>[] {
    return events.length === 0
      ? []
      : fileListeners.map((listener) =>
          tasks.runHandler(DEVICE_EVENTS_TASK, () => listener(events)),
        );
  }

  async function handleEvents(events: EventBatch['events']): Promise<void> {
    const fileEvents = events.filter((event) => 'path' in event);
    const packageEvents = events.filter((event) => 'packageName' in event);
    const liveEvents = fileEvents.filter(({ type }) => type === 'written' || type === 'renamed');
    const sweepEvents = fileEvents.filter(({ type }) => type === 'discovered');
    await Promise.all([
      ...packageEvents.filter(({ type }) => type !== 'removed').map(checkApp),
      checkFiles(liveEvents, false),
      checkFiles(sweepEvents, true),
      ...notifyListeners(fileEvents),
      tasks.runHandler(DEVICE_EVENTS_TASK, () => resolveReplacedApps(packageEvents)),
    ]);
  }

  const { handleNewBatches, hasFailedBatches, retryBatches } = createBatchQueue(
    context,
    handleEvents,
  );
  tasks.addHandler(DEVICE_EVENTS_TASK, handleNewBatches);

  return {
    hasFailedBatches,
    retryBatches,
    addFileListener: (listener) => void fileListeners.push(listener),
    start() {
      changes.subscribe((topic) => topic === 'threat-db' && deferredChecks.retry.request());
      deferredChecks.retry.request();
    },
  };
}
