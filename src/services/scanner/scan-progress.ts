import type { Clock } from '../../platform/clock';
import type { PauseReason } from './pause-gate';
import type { Scan, ScanSectionName } from './scan';

const PUBLISH_INTERVAL_MS = 100;

export interface SectionProgress {
  name: ScanSectionName;
  state: 'waiting' | 'checking' | 'done';
  filesChecked: number;
  threatsFound: number;
}

export interface ScanProgress {
  scanId: string;
  type: Scan['type'];
  /** While `listing`, `estimatedFileCount` is still growing. */
  phase: 'listing' | 'checking' | 'cancelling';
  /** Null unless the scan is paused. */
  pauseReason: PauseReason | null;
  filesChecked: number;
  estimatedFileCount: number;
  threatsFound: number;
  currentPath: string | null;
  /** Extrapolated from the bytes checked so far. Null until there is enough to go on. */
  remainingMs: number | null;
  sections: SectionProgress[];
}

export interface ProgressPublisher {
  /** Publishes within 100 ms, and at most once in that time. */
  schedulePublish(): void;
  stop(): void;
}

export function createProgressPublisher(clock: Clock, publish: () => void): ProgressPublisher {
  let cancelTimer: (() => void) | null = null;
  return {
    schedulePublish() {
      cancelTimer ??= clock.startTimer(PUBLISH_INTERVAL_MS, () => {
        cancelTimer = null;
        publish();
      });
    },
    stop: () => cancelTimer?.(),
  };
}
