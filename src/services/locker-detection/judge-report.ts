import type { LockerReport } from '../../platform/locker-monitor';
import type { Platform } from '../../platform/platform';
import { isFromStore } from '../heuristics/app-stores';
import type { AssistantStep } from './assistant-request';
import { findFrontWindow, findSuspect, isLockerBehavior } from './find-suspect';
import type { TrustedApps } from './trusted-apps';

/** Returns the step that `report` opens the Unlock Assistant on, or null if it stays closed. */
export async function judgeReport(
  report: LockerReport,
  { accessibility, appLock, apps, clock }: Platform,
  trustedApps: TrustedApps,
): Promise<AssistantStep | null> {
  const [snapshot, roles] = await Promise.all([
    accessibility.getWindowSnapshot(),
    appLock.getPackageRoles(),
  ]);
  if (snapshot === null) {
    return null;
  }
  const isRequested = report.trigger === 'request';
  const suspect = findSuspect(report, snapshot, clock.getElapsedTime());
  const app = suspect && (await apps.findApp(suspect.packageName));
  if (app && !roles.essential.includes(app.packageName) && !(await trustedApps.isTrusted(app))) {
    // People also press three times to lower the volume, in an expanded chat bubble for example.
    const isSuspectedByGesture = report.trigger === 'volume' && !isFromStore(app);
    if (isLockerBehavior(suspect.evidence) || isSuspectedByGesture || isRequested) {
      return { type: 'app', app, evidence: suspect.evidence, hasFailed: false };
    }
  }
  const frontPackage = findFrontWindow(snapshot.windows)?.packageName ?? null;
  // The list names the user's apps, which the lock screen must keep private.
  return isRequested && !report.isKeyguardLocked ? { type: 'list', frontPackage } : null;
}
