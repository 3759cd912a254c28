import type { Scan, ScanFailure } from '../../services/scanner/scan';

/** `clean` is the only outcome that may be described as "no threats". */
export type ScanOutcome =
  | 'clean'
  | 'threats_found'
  | 'apps_only'
  | 'nothing_checked'
  | 'cancelled'
  | ScanFailure;

/** An incomplete scan has the outcome of its cause, even if it found threats. */
export function getScanOutcome(scan: Scan): ScanOutcome {
  if (scan.state === 'cancelled') {
    return 'cancelled';
  }
  if (scan.state !== 'completed') {
    return scan.failure ?? 'unknown';
  }
  if (scan.isAppsOnly) {
    return 'apps_only';
  }
  if (scan.threatsFound > 0) {
    return 'threats_found';
  }
  return scan.filesChecked === 0 ? 'nothing_checked' : 'clean';
}
