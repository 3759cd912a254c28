import type { InstalledApp } from '../../platform/installed-apps';
import type { LockerReport } from '../../platform/locker-monitor';
import type { Platform } from '../../platform/platform';
import { isFromStore } from '../heuristics/app-stores';
import type { AssistantStep } from './assistant-request';
import { type Evidence, findFrontWindow, findSuspect, isLockerBehavior } from './find-suspect';
import type { TrustedApps } from './trusted-apps';

/**
 * Leaving Recents with Back is also a return without a click. So a store's app counts as forcing itself to the front
 * only if it holds a right that lets it start an Activity from the background.
 */
async function verifyEvidence(
  evidence: Evidence,
  app: InstalledApp,
  { securitySettings }: Platform,
): Promise<Evidence> {
  if (evidence !== 'forces_front' || !isFromStore(app)) {
    return evidence;
  }
  const [facts, grants] = await Promise.all([
    securitySettings.readFacts(),
    securitySettings.listAppGrants(),
  ]);
  const canStartActivity =
    facts.accessibilityPackages?.includes(app.packageName) ||
    grants.some(
      ({ packageName, canDrawOverlays }) => packageName === app.packageName && canDrawOverlays,
    );
  return canStartActivity ? evidence : 'returned';
}

/** Returns the step that `report` opens the Unlock Assistant on, or null if it stays closed. */
export async function evaluateReport(
  report: LockerReport,
  platform: Platform,
  trustedApps: TrustedApps,
): Promise<AssistantStep | null> {
  const { accessibility, appLock, apps, clock } = platform;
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
    const evidence = await verifyEvidence(suspect.evidence, app, platform);
    // People also press three times to lower the volume, in an expanded chat bubble for example.
    const isSuspectedByGesture = report.trigger === 'volume' && !isFromStore(app);
    if (isLockerBehavior(evidence) || isSuspectedByGesture || isRequested) {
      return { type: 'app', app, evidence, hasFailed: false };
    }
  }
  const frontPackage = findFrontWindow(snapshot.windows)?.packageName ?? null;
  // The list names the user's apps, which the lock screen must keep private.
  return isRequested && !report.isKeyguardLocked ? { type: 'list', frontPackage } : null;
}
