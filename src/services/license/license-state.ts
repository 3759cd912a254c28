import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

export const TRIAL_DAY_COUNT = 30;
export const OFFLINE_GRACE_MS = 30 * millisecondsInDay;

/** The server's last answer. Times are milliseconds since the Unix epoch. */
export const licenseCheckSchema = z.object({
  status: z.enum(['none', 'active', 'expired', 'revoked']),
  source: z.enum(['store', 'desktop_key']).nullable(),
  maxDevices: z.int(),
  purchasedAt: z.number().nullable(),
  trialEndsAt: z.number(),
  /** By the device's wall time. */
  checkedAt: z.number(),
});

export type LicenseCheck = z.infer<typeof licenseCheckSchema>;

/** `unverified`: the offline grace period has ended. */
export type LicenseState = 'trial' | 'active' | 'trial_ended' | 'revoked' | 'unverified';

export function getLicenseState(check: LicenseCheck, now: number): LicenseState {
  if (check.status === 'revoked') {
    return 'revoked';
  }
  if (check.status === 'expired') {
    return 'trial_ended';
  }
  // A check that was stored under a wrong, later date must not extend the grace period by years.
  if (Math.abs(now - check.checkedAt) > OFFLINE_GRACE_MS) {
    return 'unverified';
  }
  return check.status === 'active' ? 'active' : 'trial';
}

export function allowsUpdates(state: LicenseState): boolean {
  return state === 'trial' || state === 'active';
}

/** At least 1: only the server ends a trial, since the device's date can be wrong. */
export function countTrialDaysLeft(check: LicenseCheck, now: number): number {
  const dayCount = Math.round((check.trialEndsAt - now) / millisecondsInDay);
  return Math.min(Math.max(dayCount, 1), TRIAL_DAY_COUNT);
}
