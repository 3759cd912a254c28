import { i18n } from '../../i18n/i18n';
import { APP_LOCK_FEATURE } from '../../platform/app-lock';
import type { InstalledApp } from '../../platform/installed-apps';
import {
  LOCKER_ACTION_TASK,
  LOCKER_FEATURE,
  LOCKER_REPORT_TASK,
  type LockerConfiguration,
  type LockerReport,
} from '../../platform/locker-monitor';
import { waitForDelay } from '../background/wait-for-delay';
import { isFromStore } from '../heuristics/app-stores';
import type { ParentalControl } from '../parental-control/parental-control';
import type { ServiceContext } from '../service-context';
import { type AppStep, type AssistantStep, createRequest } from './assistant-request';
import { evaluateReport } from './evaluate-report';
import { findFrontWindow, isLockerBehavior } from './find-suspect';
import { createTrustedApps, type TrustedApps } from './trusted-apps';

/** How long a harmless overlay, such as another app lock, may take to close after Home. */
export const HOME_SETTLE_MS = 2000;
export const POLL_INTERVAL_MS = 1000;
/** How long the user's progress in a system screen is polled. */
export const STEP_TIMEOUT_MS = 60_000;
const MAX_CANDIDATE_COUNT = 10;

/** A method that needs the parental control PIN rejects with `SettingsLockedError` without it. */
export interface UnlockAssistant extends Pick<TrustedApps, 'listTrustedApps' | 'removeTrustedApp'> {
  start(): Promise<void>;
  showStep(step: AssistantStep): Promise<void>;
  closeAssistant(): Promise<void>;
  /** The app in front, then the sideloaded apps, newest first. */
  listCandidates(frontPackage: string | null): Promise<InstalledApp[]>;
  isDeviceAdmin(packageName: string): Promise<boolean>;
  /** Needs the PIN. Closes the assistant, and opens it again once the rights are off. */
  openAdminSettings(step: AppStep): Promise<void>;
  /** Needs the PIN unless the app is a locker. Closes the assistant, and opens it again once the app is uninstalled. */
  removeApp(step: AppStep): Promise<void>;
  /** Needs the PIN. */
  trustApp(app: InstalledApp): Promise<void>;
  /** Asks for the PIN unless `step` shows an app with locker behavior. */
  requireRemovalAccess(step: AssistantStep): Promise<void>;
}

export function createUnlockAssistant(
  context: ServiceContext,
  parentalControl: ParentalControl,
): UnlockAssistant {
  const { changes, platform, tasks } = context;
  const { accessibility, apps, clock, overlay, securitySettings } = platform;
  const trustedApps = createTrustedApps(context);
  let lastStep: AssistantStep | null = null;

  async function showStep(step: AssistantStep): Promise<void> {
    lastStep = step;
    changes.publishChange('unlock-assistant');
    await overlay.show(createRequest(step, platform.device.kind));
  }

  async function isDeviceAdmin(packageName: string): Promise<boolean> {
    const { deviceAdminPackages } = await securitySettings.readFacts();
    return deviceAdminPackages?.includes(packageName) ?? false;
  }

  /** Android reports no result from its screens. Shows `nextStep` once `isDone`, or `step` if the app still blocks. */
  async function pollStep(
    step: AppStep,
    isDone: () => Promise<boolean>,
    nextStep: AssistantStep,
  ): Promise<void> {
    for (let waitedMs = 0; waitedMs < STEP_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
      await waitForDelay(clock, POLL_INTERVAL_MS);
      if (await isDone()) {
        return showStep(nextStep);
      }
      if (lastStep !== step) {
        return;
      }
    }
    const windows = (await accessibility.getWindowSnapshot())?.windows ?? [];
    if (step.evidence !== null && findFrontWindow(windows)?.packageName === step.app.packageName) {
      await showStep({ ...step, hasFailed: true });
    }
  }

  async function requireRemovalAccess(step: AssistantStep): Promise<void> {
    if (step.type !== 'app' || !isLockerBehavior(step.evidence)) {
      await parentalControl.requirePin();
    }
  }

  tasks.addHandler(LOCKER_REPORT_TASK, async (payload) => {
    const report: LockerReport = JSON.parse(payload.report ?? '');
    if (report.trigger === 'home') {
      await waitForDelay(clock, HOME_SETTLE_MS);
    }
    const step = await evaluateReport(report, platform, trustedApps);
    if (step === null) {
      return;
    }
    // A gesture proves less than the behavior that was seen before it.
    const isKnownLocker =
      step.type === 'app' &&
      lastStep?.type === 'app' &&
      lastStep.app.packageName === step.app.packageName &&
      isLockerBehavior(lastStep.evidence);
    await showStep(isKnownLocker && lastStep ? lastStep : step);
  });

  // The native cover's button starts a removal too, so it is polled from here and not from `removeApp`.
  tasks.addHandler(LOCKER_ACTION_TASK, async () => {
    const step = lastStep;
    if (step?.type !== 'app') {
      return;
    }
    if (isLockerBehavior(step.evidence)) {
      // The app lock's prompt for the uninstall dialog could lie beneath the locker.
      await parentalControl.unlockSystemApps('uninstallers');
      await overlay.hide(APP_LOCK_FEATURE);
    }
    const { label, packageName } = step.app;
    const isUninstalled = async (): Promise<boolean> => (await apps.findApp(packageName)) === null;
    await pollStep(step, isUninstalled, { type: 'removed', label });
  });

  return {
    showStep,
    isDeviceAdmin,
    requireRemovalAccess,
    listTrustedApps: trustedApps.listTrustedApps,
    removeTrustedApp: trustedApps.removeTrustedApp,
    closeAssistant: () => overlay.hide(LOCKER_FEATURE),

    async start() {
      const configuration: LockerConfiguration = {
        bannerTitle: i18n.t('unlockAssistant.banner.title'),
        bannerMessage: i18n.t('unlockAssistant.banner.message'),
        dismissLabel: i18n.t('unlockAssistant.banner.dismiss'),
      };
      await accessibility.configureFeature(LOCKER_FEATURE, configuration);
    },

    async listCandidates(frontPackage) {
      const isInFront = (app: InstalledApp): boolean => app.packageName === frontPackage;
      return (await apps.listApps())
        .filter((app) => !app.isSystem && (isInFront(app) || !isFromStore(app)))
        .sort(
          (a, b) => Number(isInFront(b)) - Number(isInFront(a)) || b.installedAt - a.installedAt,
        )
        .slice(0, MAX_CANDIDATE_COUNT);
    },

    async openAdminSettings(step) {
      await parentalControl.requirePin();
      await parentalControl.unlockSystemApps('settings');
      await securitySettings.openPage('device_admins');
      await overlay.hide(LOCKER_FEATURE);
      lastStep = step;
      const isDeactivated = async (): Promise<boolean> =>
        !(await isDeviceAdmin(step.app.packageName));
      const pollAdminRights = (): Promise<void> =>
        pollStep(step, isDeactivated, { ...step, hasFailed: false });
      tasks.keepAwake(tasks.runHandler('locker-admin', pollAdminRights));
    },

    async removeApp(step) {
      await requireRemovalAccess(step);
      await parentalControl.unlockSystemApps('uninstallers');
      await overlay.runCoverAction();
    },

    async trustApp(app) {
      await parentalControl.requirePin();
      await trustedApps.addTrustedApp(app);
      lastStep = null;
      await overlay.hide(LOCKER_FEATURE);
    },
  };
}
