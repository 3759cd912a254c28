import type { UseQueryResult } from '@tanstack/react-query';

import type { Detection } from '../../services/detections/detection';
import type { Scan } from '../../services/scanner/scan';
import { useServiceQuery } from '../shared/useServiceQuery';

interface ScanResult {
  /** Null if the scan has dropped out of the history. */
  scan: Scan | null;
  detections: Detection[];
}

/** For a finished scan, whose record no longer changes; only its detections do. */
export function useScanResult(scanId: string): UseQueryResult<ScanResult> {
  return useServiceQuery(['detections', 'scan', scanId], async ({ scanner, detections }) => ({
    scan: await scanner.findScan(scanId),
    detections: await detections.listScanDetections(scanId),
  }));
}
