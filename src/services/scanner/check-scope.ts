import type { Platform } from '../../platform/platform';
import type { DetectionRepository } from '../detections/detection-repository';
import type { Exclusions } from '../exclusions/exclusions';
import type { FileChecker } from './file-checker';
import type { ScanSection, ScanSectionName, ScanTarget } from './scan';
import type { ScopeSection } from './scan-scope';
import type { ScanTracker } from './scan-tracker';
import { splitIntoBatches } from './split-into-batches';
import { createTargetCollector } from './target-collector';

/** Keeps the hashing threads busy while earlier batches are looked up. */
const CONCURRENT_BATCH_COUNT = 4;

export interface CheckDependencies {
  detections: DetectionRepository;
  exclusions: Exclusions;
  fileChecker: FileChecker;
}

export interface ScanRun {
  scanId: string;
  tracker: ScanTracker;
  signal: AbortSignal;
}

/** Stops taking batches at the first failure, and rejects only after the running ones have ended. */
async function processBatches(
  batches: ScanTarget[][],
  signal: AbortSignal,
  processBatch: (batch: ScanTarget[]) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    for (let batch = batches.shift(); batch; batch = batches.shift()) {
      if (signal.aborted || errors.length > 0) {
        return;
      }
      await processBatch(batch).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Lists every section, so that progress has a total, then checks them in order and records the findings. */
export async function checkScope(
  platform: Platform,
  { detections, exclusions, fileChecker }: CheckDependencies,
  scope: readonly ScopeSection[],
  { scanId, tracker, signal }: ScanRun,
): Promise<void> {
  async function checkBatch(sectionName: ScanSectionName, batch: ScanTarget[]): Promise<void> {
    tracker.startBatch(sectionName, batch);
    const { checkedCount, findings, skippedFiles } = await fileChecker.checkFiles(batch, signal);
    // Read for each batch, because the user can restore or ignore a file during the scan.
    const { isContentExcluded } = await exclusions.createMatcher();
    const threats = findings.filter(({ path, sha256 }) => !isContentExcluded(path, sha256));
    await detections.recordFindings(threats, scanId);

    const excludedCount = findings.length - threats.length;
    tracker.onExcluded(excludedCount);
    skippedFiles.forEach(tracker.onSkipped);
    tracker.finishBatch(batch, checkedCount - excludedCount, threats.length);
  }

  tracker.setSections(scope.map(({ name }) => name));
  const matcher = await exclusions.createMatcher();
  const collector = createTargetCollector(platform.files, matcher, tracker, signal);
  const sections: ScanSection[] = [];
  for (const { name, listRoots } of scope) {
    if (!signal.aborted) {
      sections.push({ name, targets: await collector.collectTargets(await listRoots()) });
    }
  }
  for (const { name, targets } of sections) {
    await processBatches(splitIntoBatches(targets), signal, (batch) => checkBatch(name, batch));
  }
}
