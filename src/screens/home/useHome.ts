import {
  getProtectionStatus,
  type ProtectionFacts,
  type ProtectionStatus,
} from '../../services/protection/protection-status';
import type { Scan } from '../../services/scanner/scan';
import type { ThreatDbStatus } from '../../services/threat-db/updater';
import { combineQueries } from '../../ui/screen/combine-queries';
import type { ScreenQuery } from '../../ui/screen/QueryFallback';
import { findLastCompletedScan, useFinishedScans } from '../scanner/useScanner';
import { useRealtimeState } from '../settings/useRealtime';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useServiceQuery } from '../shared/useServiceQuery';
import { useThreatDbStatus } from '../updates/useThreatDb';

export interface HomeSummary {
  status: ProtectionStatus;
  facts: ProtectionFacts;
  database: ThreatDbStatus['info'];
  lastScan: Scan | undefined;
}

export function useHome(): { query: ScreenQuery; summary: HomeSummary | null } {
  const now = useCurrentTime();
  const realtimeState = useRealtimeState();
  const threatDb = useThreatDbStatus();
  const scans = useFinishedScans();
  const threats = useServiceQuery(['detections', 'summary'], ({ protection }) =>
    protection.getThreatSummary(),
  );
  const query = combineQueries(threatDb, scans, threats);
  if (!threatDb.isSuccess || !scans.isSuccess || !threats.isSuccess) {
    return { query, summary: null };
  }
  const facts: ProtectionFacts = {
    ...threats.data,
    hasDatabase: threatDb.data.info !== null,
    lastCheckedAt: threatDb.data.lastCheckedAt,
    currentTime: now,
    realtimeState,
  };
  return {
    query,
    summary: {
      status: getProtectionStatus(facts),
      facts,
      database: threatDb.data.info,
      lastScan: findLastCompletedScan(scans.data),
    },
  };
}
