import { millisecondsInHour } from 'date-fns/constants';

export const MAX_DATABASE_AGE_MS = 72 * millisecondsInHour;
/** Allows for network time corrections after a check. */
const MAX_CLOCK_CORRECTION_MS = millisecondsInHour;

export type ProtectionStatus = 'protected' | 'at_risk' | 'database_outdated';

export const STATUS_TONES = {
  protected: 'success',
  at_risk: 'danger',
  database_outdated: 'warning',
} as const;

/** `stopped`: it is switched on, but the foreground service is not running. */
export type RealtimeState = 'running' | 'off' | 'permission_needed' | 'stopped';

export interface ThreatSummary {
  pendingThreatCount: number;
  /**
   * Unless it is `complete`, `pendingThreatCount` can be too low.
   *
   * - `rechecking`: the pending detections were lost with the database, and a re-check is finding them again.
   * - `failed`: a check could not be run or recorded, usually because the disk is full.
   */
  checkState: 'complete' | 'rechecking' | 'failed';
}

export interface ProtectionFacts extends ThreatSummary {
  /** File recovery's ransomware alert. Home omits it, because the alert replaces its status card. */
  hasAttackAlert?: boolean;
  hasDatabase: boolean;
  /** Wall time of the last successful update check. */
  lastCheckedAt: number | null;
  currentTime: number;
  realtimeState: RealtimeState;
}

export function isDatabaseCurrent({
  hasDatabase,
  lastCheckedAt,
  currentTime,
}: Pick<ProtectionFacts, 'hasDatabase' | 'lastCheckedAt' | 'currentTime'>): boolean {
  if (!hasDatabase || lastCheckedAt === null) {
    return false;
  }
  // A check that lies in the future means that the clock was set back, so the age is unknown.
  const ageMs = currentTime - lastCheckedAt;
  return ageMs >= -MAX_CLOCK_CORRECTION_MS && ageMs <= MAX_DATABASE_AGE_MS;
}

export function getProtectionStatus(facts: ProtectionFacts): ProtectionStatus {
  if (facts.pendingThreatCount > 0 || facts.hasAttackAlert) {
    return 'at_risk';
  }
  if (!isDatabaseCurrent(facts)) {
    return 'database_outdated';
  }
  return facts.realtimeState === 'running' && facts.checkState === 'complete'
    ? 'protected'
    : 'at_risk';
}
