import type { Clock } from '../../platform/clock';
import type { Scan, ScanSectionName, ScanTarget, SkippedFile } from './scan';
import type { ScanProgress, SectionProgress } from './scan-progress';
import type { CollectorListener } from './target-collector';

const MIN_EXTRAPOLATION_TIME_MS = 2000;
/** Opening a file takes about as long as reading this many bytes. */
const FILE_OVERHEAD_BYTES = 256 * 1024;

type Totals = Pick<Scan, 'filesChecked' | 'threatsFound' | 'skippedCount' | 'excludedCount'>;

/** Counts what one scan finds. */
export interface ScanTracker extends CollectorListener {
  skippedFiles: readonly SkippedFile[];
  setSections(names: readonly ScanSectionName[]): void;
  startBatch(section: ScanSectionName, batch: readonly ScanTarget[]): void;
  finishBatch(batch: readonly ScanTarget[], filesChecked: number, threatsFound: number): void;
  getTotals(): Totals;
  getProgress(): Omit<ScanProgress, 'scanId' | 'type'>;
}

function getCost({ sizeBytes }: ScanTarget): number {
  return sizeBytes + FILE_OVERHEAD_BYTES;
}

/** `onChange` runs after each change to the progress. */
export function createScanTracker(clock: Clock, onChange: () => void): ScanTracker {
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

  function getRemainingTime(): number | null {
    const elapsedMs = checkingStartedAt === null ? 0 : clock.getElapsedTime() - checkingStartedAt;
    return elapsedMs < MIN_EXTRAPOLATION_TIME_MS || finishedCost === 0
      ? null
      : (elapsedMs * (totalCost - finishedCost)) / finishedCost;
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

    setSections(names) {
      sections = names.map((name) => ({ name, filesChecked: 0, threatsFound: 0 }));
      onChange();
    },

    onTargetFound(target) {
      estimatedFileCount += 1;
      totalCost += getCost(target);
      currentPath = target.path;
      onChange();
    },

    onSkipped(skippedFile) {
      skippedFiles.push(skippedFile);
    },

    onExcluded(count) {
      excludedCount += count;
    },

    startBatch(sectionName, [firstTarget]) {
      checkingStartedAt ??= clock.getElapsedTime();
      activeIndex = sections.findIndex(({ name }) => name === sectionName);
      currentPath = firstTarget?.path ?? currentPath;
      onChange();
    },

    finishBatch(batch, filesChecked, threatsFound) {
      const section = sections[activeIndex];
      if (section !== undefined) {
        section.filesChecked += filesChecked;
        section.threatsFound += threatsFound;
      }
      estimatedFileCount -= batch.length - filesChecked;
      finishedCost += batch.reduce((sum, target) => sum + getCost(target), 0);
      onChange();
    },

    getProgress() {
      const { filesChecked, threatsFound } = getTotals();
      return {
        phase: checkingStartedAt === null ? 'listing' : 'checking',
        filesChecked,
        estimatedFileCount,
        threatsFound,
        currentPath,
        remainingMs: getRemainingTime(),
        sections: sections.map((section, index) => ({ ...section, state: getSectionState(index) })),
      };
    },
  };
}
