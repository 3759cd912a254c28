import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ThreatActions } from '../detections/threat-actions';
import { getStorageFailure } from '../files/storage-failure';
import type { ServiceContext } from '../service-context';
import { NoThreatDatabaseError, type ThreatDatabase } from '../threat-db/threat-database';
import { type CheckDependencies, checkScope, type ScanRun } from './check-scope';
import { createPauseGate, type PauseReason } from './pause-gate';
import type { Scan, ScanFailure, ScanRequest, SkippedFile } from './scan';
import type { ScanHistory } from './scan-history';
import { createProgressPublisher, type ScanProgress } from './scan-progress';
import { getScanScope } from './scan-scope';
import { createScanTracker, type ScanTracker } from './scan-tracker';

export interface ScanHandle {
  scanId: string;
  /** Never rejects: an error ends the scan as `failed`. */
  finished: Promise<Scan>;
}

export interface Scanner {
  /** Null while no scan runs. When it turns null, `findScan` has the result. */
  progress: StoreApi<ScanProgress | null>;
  /** One scan runs at a time: during a scan, this returns the running one. */
  startScan(request: ScanRequest): ScanHandle;
  cancelScan(): void;
  /** The running scan finishes the batches that it has started and then waits. It can still be cancelled. */
  pauseScan(reason: PauseReason): void;
  resumeScan(): void;
  /** Marks the scan that the end of the previous process interrupted. */
  recoverScans(): Promise<void>;
  findScan(scanId: string): Promise<Scan | null>;
  /** Newest first. */
  listScans(): Promise<Scan[]>;
  listSkippedFiles(scanId: string): Promise<SkippedFile[]>;
}

interface Dependencies extends CheckDependencies {
  scanHistory: ScanHistory;
  threatActions: ThreatActions;
  threatDb: ThreatDatabase;
}

interface RunningScan extends ScanHandle {
  cancel(): void;
  setPauseReason(reason: PauseReason | null): void;
}

type Outcome = Pick<Scan, 'state' | 'failure'>;

function createFailure(failure: ScanFailure): Outcome {
  return { state: 'failed', failure };
}

function getScanFailure(error: unknown): ScanFailure {
  if (error instanceof NoThreatDatabaseError) {
    return 'no_database';
  }
  const failure = getStorageFailure(error);
  return failure === 'permission_denied' ? 'storage_unreadable' : failure;
}

/** True if the scan covers storage, read none of it, and met paths that it could not read. */
function isStorageUnreadable(tracker: ScanTracker): boolean {
  const storageSections = tracker.getProgress().sections.filter(({ name }) => name !== 'apps');
  return (
    storageSections.length > 0 &&
    storageSections.every(({ filesChecked }) => filesChecked === 0) &&
    tracker.skippedFiles.some(({ reason }) => reason === 'unreadable')
  );
}

export function createScanner(context: ServiceContext, dependencies: Dependencies): Scanner {
  const { platform, changes, logs } = context;
  const { clock, files, logger, permissions } = platform;
  const { scanHistory, threatActions, threatDb } = dependencies;
  const progress = createStore<ScanProgress | null>(() => null);
  let running: RunningScan | null = null;
  /** Keeps the last result readable when a full disk prevents saving it. */
  let lastScan: Scan | null = null;

  logs.addClearHandler(() => {
    lastScan = null;
    return scanHistory.clearFinishedScans();
  });

  async function runChecks(scan: Scan, request: ScanRequest, run: ScanRun): Promise<Outcome> {
    await scanHistory.saveScan(scan, []);
    const scope = getScanScope(platform, request, await canReadStorage());
    if (scope === null) {
      return createFailure('storage_unreadable');
    }
    if (threatDb.getInfo() === null) {
      return createFailure('no_database');
    }
    await checkScope(platform, dependencies, scope, run);
    if (run.signal.aborted) {
      return { state: 'cancelled', failure: null };
    }
    return isStorageUnreadable(run.tracker)
      ? createFailure('storage_unreadable')
      : { state: 'completed', failure: null };
  }

  async function canReadStorage(): Promise<boolean> {
    return (await permissions.getStatus('storage')) === 'granted';
  }

  async function runScan(request: ScanRequest, run: ScanRun): Promise<Scan> {
    const { paths = [], documents = [] } = request.type === 'custom' ? request : {};
    const startedScan: Scan = {
      id: run.scanId,
      type: request.type,
      paths: [...paths, ...documents.map(({ name }) => name)],
      state: 'running',
      failure: null,
      isAppsOnly: false,
      ...run.tracker.getTotals(),
      startedAt: clock.getWallTime(),
      endedAt: null,
    };
    const outcome = await runChecks(startedScan, request, run).catch((error: unknown) => {
      logger.logError(`Scan "${run.scanId}" failed`, error);
      return createFailure(getScanFailure(error));
    });

    const { sections } = run.tracker.getProgress();
    const scan: Scan = {
      ...startedScan,
      ...outcome,
      ...run.tracker.getTotals(),
      isAppsOnly: sections.length === 1 && sections[0]?.name === 'apps',
      endedAt: clock.getWallTime(),
    };
    try {
      await Promise.all(documents.map(({ copyPath }) => files.deleteFile(copyPath)));
      await scanHistory.saveScan(scan, run.tracker.skippedFiles);
      if (scan.state === 'completed') {
        await threatActions.resolveStaleDetections();
      }
    } catch (error) {
      logger.logError(`Cannot store the result of scan "${scan.id}"`, error);
    }
    return scan;
  }

  function startScan(request: ScanRequest): ScanHandle {
    if (running !== null) {
      return running;
    }
    const scanId = createUuid();
    const controller = new AbortController();
    const publisher = createProgressPublisher(clock, publishProgress);
    const gate = createPauseGate(clock);
    const tracker = createScanTracker(gate, publisher.schedulePublish);

    function publishProgress(): void {
      const current = tracker.getProgress();
      const phase = controller.signal.aborted ? 'cancelling' : current.phase;
      progress.setState({ ...current, scanId, type: request.type, phase }, true);
    }

    function finishScan(scan: Scan): Scan {
      publisher.stop();
      lastScan = scan;
      running = null;
      changes.publishChange('scans');
      progress.setState(null, true);
      return scan;
    }

    running = {
      scanId,
      finished: runScan(request, { scanId, tracker, gate, signal: controller.signal }).then(
        finishScan,
      ),
      cancel() {
        controller.abort();
        gate.setReason(null);
        publishProgress();
      },
      setPauseReason(reason) {
        if (!controller.signal.aborted && reason !== gate.getReason()) {
          gate.setReason(reason);
          publishProgress();
        }
      },
    };
    publishProgress();
    return running;
  }

  async function listScans(): Promise<Scan[]> {
    const scans = await scanHistory.listScans();
    return scans.map((scan) => (scan.id === lastScan?.id ? lastScan : scan));
  }

  return {
    progress,
    startScan,
    listScans,
    cancelScan: () => running?.cancel(),
    pauseScan: (reason) => running?.setPauseReason(reason),
    resumeScan: () => running?.setPauseReason(null),
    recoverScans: () => scanHistory.failInterruptedScans(progress.getState()?.scanId),
    listSkippedFiles: scanHistory.listSkippedFiles,
    findScan: async (scanId) =>
      lastScan?.id === scanId
        ? lastScan
        : ((await listScans()).find(({ id }) => id === scanId) ?? null),
  };
}
