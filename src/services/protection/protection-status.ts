import { millisecondsInHour } from 'date-fns/constants';

export const MAX_DATABASE_AGE_MS = 72 * millisecondsInHour;
/** Allows for network time corrections after a check. */
const MAX_CLOCK_CORRECTION_MS = millisecondsInHour;

export type ProtectionStatus = 'protected' | 'at_risk' | 'database_outdated';

export interface ProtectionFacts {
  pendingThreatCount: number;
  hasDatabase: boolean;
  /** Wall time of the last successful update check. */
  lastCheckedAt: number | null;
  currentTime: number;
}

function isDatabaseCurrent({ hasDatabase, lastCheckedAt, currentTime }: ProtectionFacts): boolean {
  if (!hasDatabase || lastCheckedAt === null) {
    return false;
  }
  // A check that lies in the future means that the clock was set back, so the age is unknown.
  const ageMs = currentTime - lastCheckedAt;
  return ageMs >= -MAX_CLOCK_CORRECTION_MS && ageMs <= MAX_DATABASE_AGE_MS;
}

export function getProtectionStatus(facts: ProtectionFacts): ProtectionStatus {
  if (facts.pendingThreatCount > 0) {
    return 'at_risk';
  }
  return isDatabaseCurrent(facts) ? 'protected' : 'database_outdated';
}
