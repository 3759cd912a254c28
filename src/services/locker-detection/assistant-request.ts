import { i18n } from '../../i18n/i18n';
import type { InstalledApp } from '../../platform/installed-apps';
import { LOCKER_FEATURE } from '../../platform/locker-monitor';
import { OVERLAY_PRIORITIES, type OverlayCover, type OverlayRequest } from '../../platform/overlay';
import type { DeviceInfo } from '../../platform/platform';
import { type Evidence, isLockerBehavior } from './find-suspect';

export interface AppStep {
  type: 'app';
  app: InstalledApp;
  /** Null if the user picked the app from the list. */
  evidence: Evidence | null;
  /** The user has tried to remove the app, and it still holds the screen. */
  hasFailed: boolean;
}

/** What the Unlock Assistant shows. */
export type AssistantStep =
  | AppStep
  | { type: 'list'; frontPackage: string | null }
  | { type: 'removed'; label: string };

export function readStep(request: OverlayRequest): AssistantStep {
  return JSON.parse(request.parameters.step ?? '');
}

export function getStepTitle(step: AssistantStep): string {
  if (step.type !== 'app') {
    return i18n.t(`unlockAssistant.titles.${step.type}`);
  }
  return i18n.t(`unlockAssistant.titles.${isLockerBehavior(step.evidence) ? 'locker' : 'suspect'}`);
}

function createCover(step: AssistantStep, deviceKind: DeviceInfo['kind']): OverlayCover {
  const title = getStepTitle(step);
  if (step.type !== 'app') {
    const message = i18n.t('unlockAssistant.title');
    return { title, message, actionLabel: i18n.t('parentalControl.goHome'), action: 'home' };
  }
  const message = i18n.t('unlockAssistant.cover', { name: step.app.label });
  const safeModeSteps = i18n.t(`unlockAssistant.safeMode.${deviceKind}`, { returnObjects: true });
  const lastResort = [i18n.t('unlockAssistant.safeMode.lastResort'), ...safeModeSteps].join(' ');
  return {
    title,
    message,
    // Safe Mode also gets around parental control, so a harmless app must not bring up these steps.
    failureMessage: isLockerBehavior(step.evidence) ? `${message}\n\n${lastResort}` : message,
    actionLabel: i18n.t('unlockAssistant.removeApp'),
    action: 'uninstall',
  };
}

export function createRequest(step: AssistantStep, deviceKind: DeviceInfo['kind']): OverlayRequest {
  return {
    featureName: LOCKER_FEATURE,
    priority: OVERLAY_PRIORITIES.unlockAssistant,
    route: 'UnlockAssistant',
    parameters: { step: JSON.stringify(step) },
    packageName: step.type === 'app' ? step.app.packageName : null,
    cover: createCover(step, deviceKind),
    isPersistent: step.type === 'app',
  };
}
