import {
  getProtectionStatus,
  type ProtectionStatus,
} from '../../services/protection/protection-status';
import type { Scan } from '../../services/scanner/scan';
import type { ThreatDbStatus } from '../../services/threat-db/updater';
import { combineQueries } from '../../ui/screen/combine-queries';
import type { ScreenQuery } from '../../ui/screen/QueryFallback';
import { findLastCompletedScan, useFinishedScans } from '../scanner/useScanner';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useServiceQuery } from '../shared/useServiceQuery';
import { useThreatDbStatus } from '../updates/useThreatDb';

export interface HomeSummary {
  status: ProtectionStatus;
  now: number;
  pendingThreatCount: number;
  database: ThreatDbStatus['info'];
  lastScan: Scan | undefined;
}

export function useHome(): { query: ScreenQuery; summary: HomeSummary | null } {
  const now = useCurrentTime();
  const threatDb = useThreatDbStatus();
  const scans = useFinishedScans();
  const pendingCount = useServiceQuery(['detections', 'pending-count'], ({ detections }) =>
    detections.countPendingDetections(),
  );
  const query = combineQueries(threatDb, scans, pendingCount);
  if (!threatDb.isSuccess || !scans.isSuccess || !pendingCount.isSuccess) {
    return { query, summary: null };
  }
  const status = getProtectionStatus({
    pendingThreatCount: pendingCount.data,
    hasDatabase: threatDb.data.info !== null,
    lastCheckedAt: threatDb.data.lastCheckedAt,
    currentTime: now,
  });
  return {
    query,
    summary: {
      status,
      now,
      pendingThreatCount: pendingCount.data,
      database: threatDb.data.info,
      lastScan: findLastCompletedScan(scans.data),
    },
  };
}
