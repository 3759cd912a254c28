import type { ListingPage } from './directory-walker';
import type { CheckResult } from './file-checker';
import type { PauseGate } from './pause-gate';
import type { Scan, ScanSectionName, ScanTarget, SkippedFile } from './scan';
import type { ScanProgress, SectionProgress } from './scan-progress';

const MIN_EXTRAPOLATION_TIME_MS = 2000;
/** Opening a file takes about as long as reading this many bytes. */
const FILE_OVERHEAD_BYTES = 256 * 1024;

type Totals = Pick<Scan, 'filesChecked' | 'threatsFound' | 'skippedCount' | 'excludedCount'>;
type Omissions = Pick<ListingPage, 'skippedFiles' | 'excludedCount'>;

/** Counts what one scan finds. */
export interface ScanTracker {
  skippedFiles: readonly SkippedFile[];
  setSections(names: readonly ScanSectionName[]): void;
  addToEstimate(targets: readonly ScanTarget[]): void;
  addOmissions(omissions: Omissions): void;
  startBatch(section: ScanSectionName, batch: readonly ScanTarget[]): void;
  finishBatch(batch: readonly ScanTarget[], result: CheckResult): void;
  getTotals(): Totals;
  getProgress(): Omit<ScanProgress, 'scanId' | 'type'>;
}

function getCost(targets: readonly ScanTarget[]): number {
  return targets.reduce((sum, { sizeBytes }) => sum + sizeBytes + FILE_OVERHEAD_BYTES, 0);
}

/** `onChange` runs after each change to the progress. */
export function createScanTracker(gate: PauseGate, onChange: () => void): ScanTracker {
  const skippedFiles: SkippedFile[] = [];
  let sections: Omit<SectionProgress, 'state'>[] = [];
  let activeIndex = -1;
  let excludedCount = 0;
  let estimatedFileCount = 0;
  let currentPath: string | null = null;
  let totalCost = 0;
  let finishedCost = 0;
  let checkingStartedAt: number | null = null;

  function getTotals(): Totals {
    return {
      filesChecked: sections.reduce((sum, section) => sum + section.filesChecked, 0),
      threatsFound: sections.reduce((sum, section) => sum + section.threatsFound, 0),
      skippedCount: skippedFiles.length,
      excludedCount,
    };
  }

  function addOmissions(omissions: Omissions): void {
    omissions.skippedFiles.forEach((skippedFile) => skippedFiles.push(skippedFile));
    excludedCount += omissions.excludedCount;
  }

  function getRemainingTime(): number | null {
    const elapsedMs = checkingStartedAt === null ? 0 : gate.getActiveTime() - checkingStartedAt;
    return elapsedMs < MIN_EXTRAPOLATION_TIME_MS || finishedCost === 0
      ? null
      : (elapsedMs * Math.max(0, totalCost - finishedCost)) / finishedCost;
  }

  function getSectionState(index: number): SectionProgress['state'] {
    if (index === activeIndex) {
      return 'checking';
    }
    return index < activeIndex ? 'done' : 'waiting';
  }

  return {
    skippedFiles,
    getTotals,
    addOmissions,

    setSections(names) {
      sections = names.map((name) => ({ name, filesChecked: 0, threatsFound: 0 }));
      onChange();
    },

    addToEstimate(targets) {
      estimatedFileCount += targets.length;
      totalCost += getCost(targets);
      currentPath = targets.at(-1)?.path ?? currentPath;
      onChange();
    },

    startBatch(sectionName, [firstTarget]) {
      checkingStartedAt ??= gate.getActiveTime();
      activeIndex = sections.findIndex(({ name }) => name === sectionName);
      currentPath = firstTarget?.path ?? currentPath;
      onChange();
    },

    finishBatch(batch, result) {
      const section = sections[activeIndex];
      if (section !== undefined) {
        section.filesChecked += result.checkedCount;
        section.threatsFound += result.threatCount;
      }
      addOmissions(result);
      estimatedFileCount -= batch.length - result.checkedCount;
      finishedCost += getCost(batch);
      onChange();
    },

    getProgress() {
      const { filesChecked, threatsFound } = getTotals();
      return {
        phase: checkingStartedAt === null ? 'listing' : 'checking',
        pauseReason: gate.getReason(),
        filesChecked,
        // Files can be added between the count and the check.
        estimatedFileCount: Math.max(estimatedFileCount, filesChecked),
        threatsFound,
        currentPath,
        remainingMs: getRemainingTime(),
        sections: sections.map((section, index) => ({ ...section, state: getSectionState(index) })),
      };
    },
  };
}
