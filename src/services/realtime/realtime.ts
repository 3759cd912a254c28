import type { FileInfo } from '../../platform/file-system';
import {
  DEVICE_EVENTS_TASK,
  type EventBatch,
  type FileEvent,
  type PackageEvent,
} from '../../platform/protection-service';
import type { DetectionRepository } from '../detections/detection-repository';
import type { ThreatActions } from '../detections/threat-actions';
import type { Quarantine } from '../quarantine/quarantine';
import type { InstantCheck } from '../scanner/instant-check';
import type { ServiceContext } from '../service-context';
import { NoThreatDatabaseError, type ThreatDatabase } from '../threat-db/threat-database';
import { createCheckLanes } from './check-lanes';
import { createDeferredChecks } from './deferred-checks';

export type EventListener<Event> = (events: readonly Event[]) => Promise<void>;

/**
 * Checks files and apps as they change. Listeners run in the same headless task, beside the check. They also get the
 * events of excluded paths and of Parapet's own writes, and get a batch again if the process ends while handling it.
 */
export interface Realtime {
  addFileListener(listener: EventListener<FileEvent>): void;
  addPackageListener(listener: EventListener<PackageEvent>): void;
}

export interface RealtimeDependencies {
  detections: DetectionRepository;
  instantCheck: InstantCheck;
  quarantine: Quarantine;
  threatActions: ThreatActions;
  threatDb: ThreatDatabase;
}

export function createRealtime(
  context: ServiceContext,
  dependencies: RealtimeDependencies,
): Realtime & { start(): void } {
  const { platform, changes, tasks } = context;
  const { files, logger, protectionService } = platform;
  const { detections, instantCheck, quarantine, threatActions } = dependencies;
  const deferredChecks = createDeferredChecks(context, dependencies);
  const liveLanes = createCheckLanes();
  const sweepLanes = createCheckLanes();
  const fileListeners = [resolveChangedThreats];
  const packageListeners = [resolveReplacedApps];

  async function resolveChangedThreats(events: readonly FileEvent[]): Promise<void> {
    const pendingPaths = new Set(
      (await detections.listPendingDetections()).map(({ path }) => path),
    );
    const isThreatAffected = events.some(
      (event) =>
        pendingPaths.has(event.path) ||
        (event.type === 'renamed' && pendingPaths.has(event.previousPath)),
    );
    if (isThreatAffected) {
      await threatActions.resolveStaleDetections();
    }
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
    const items = (await quarantine.listItems()).filter(({ state }) => state === 'restoring');
    return paths.filter((path) => !items.some(({ id }) => path.includes(id)));
  }

  function logCheckError(error: unknown): void {
    if (!(error instanceof NoThreatDatabaseError)) {
      logger.logError('A real-time check failed and is deferred', error);
    }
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
      await (isSweep ? sweepLanes : liveLanes).checkFiles(changedFiles, (batchPaths) =>
        instantCheck.checkPaths(batchPaths, undefined, { useCache: isSweep }),
      );
    } catch (error) {
      logCheckError(error);
      await deferredChecks.deferFiles(
        changedFiles.reduce((since, { changedAt }) => Math.min(since, changedAt), Infinity),
      );
    }
  }

  async function checkApp({ packageName }: PackageEvent): Promise<void> {
    try {
      await instantCheck.checkApp(packageName);
    } catch (error) {
      logCheckError(error);
      await deferredChecks.deferApp(packageName);
    }
  }

  function notifyListeners<Event>(
    listeners: EventListener<Event>[],
    events: Event[],
  ): Promise<void>[] {
    return events.length === 0
      ? []
      : listeners.map((listener) => tasks.runHandler(DEVICE_EVENTS_TASK, () => listener(events)));
  }

  async function handleBatch({ id, events }: EventBatch): Promise<void> {
    const fileEvents = events.filter((event) => 'path' in event);
    const packageEvents = events.filter((event) => 'packageName' in event);
    const liveEvents = fileEvents.filter(({ type }) => type === 'written' || type === 'renamed');
    const sweepEvents = fileEvents.filter(({ type }) => type === 'discovered');
    await Promise.all([
      ...packageEvents.filter(({ type }) => type !== 'removed').map(checkApp),
      checkFiles(liveEvents, false),
      checkFiles(sweepEvents, true),
      ...notifyListeners(fileListeners, fileEvents),
      ...notifyListeners(packageListeners, packageEvents),
    ]);
    await protectionService.acknowledgeBatch(id);
  }

  tasks.addHandler(DEVICE_EVENTS_TASK, async () => {
    await Promise.all((await protectionService.takeBatches()).map(handleBatch));
  });

  return {
    addFileListener: (listener) => void fileListeners.push(listener),
    addPackageListener: (listener) => void packageListeners.push(listener),
    start() {
      changes.subscribe((topic) => topic === 'threat-db' && deferredChecks.retry.request());
      deferredChecks.retry.request();
    },
  };
}
