import { millisecondsInMinute } from 'date-fns/constants';

import { i18n } from '../../i18n/i18n';
import type { ScanProgress } from '../../services/scanner/scan-progress';

export function getProgressFraction({ filesChecked, estimatedFileCount }: ScanProgress): number {
  return estimatedFileCount === 0 ? 0 : Math.min(filesChecked / estimatedFileCount, 1);
}

export function describeFileProgress(progress: ScanProgress): string {
  const count = progress.estimatedFileCount;
  return progress.phase === 'listing'
    ? i18n.t('scan.filesFound', { count })
    : i18n.t('scan.filesProgress', { count, checked: progress.filesChecked });
}

/** Returns the reason for a pause, else the remaining time once it is known, and the phase until then. */
export function describePhase({ phase, pauseReason, remainingMs }: ScanProgress): string {
  if (pauseReason !== null) {
    return i18n.t(`scan.pauseReasons.${pauseReason}`);
  }
  if (phase !== 'checking' || remainingMs === null) {
    return i18n.t(`scan.phases.${phase}`);
  }
  return remainingMs < millisecondsInMinute
    ? i18n.t('scan.underMinuteLeft')
    : i18n.t('scan.minutesLeft', { count: Math.round(remainingMs / millisecondsInMinute) });
}
