import { formatDate } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { NotificationContent } from '../../platform/notifier';
import type { WidgetContent } from '../../platform/widget';
import { createOpenScreenAction } from '../notifications/notifications';
import { QUICK_SCAN_ACTION } from '../notifications/scan-notifications';
import { getProtectionStatus, type ProtectionFacts, STATUS_TONES } from './protection-status';

/** Returns the reason for the status, in the same words on Home and in the service's notification. */
export function describeProtection(facts: ProtectionFacts): string {
  if (facts.hasAttackAlert) {
    return i18n.t('fileRecovery.alert.title');
  }
  if (facts.pendingThreatCount > 0) {
    return i18n.t('home.atRiskMessage', { count: facts.pendingThreatCount });
  }
  if (getProtectionStatus(facts) === 'database_outdated') {
    return i18n.t(facts.hasDatabase ? 'home.outdatedMessage' : 'home.noDatabaseMessage');
  }
  if (facts.realtimeState === 'running' && facts.checkState !== 'complete') {
    return i18n.t(`home.checkMessages.${facts.checkState}`);
  }
  return i18n.t(`home.realtimeMessages.${facts.realtimeState}`);
}

export function createStatusContent(facts: ProtectionFacts): NotificationContent {
  return {
    title: i18n.t(`home.statuses.${getProtectionStatus(facts)}`),
    text: describeProtection(facts),
    pressAction: createOpenScreenAction('Home'),
    buttons: [],
  };
}

export function createWidgetContent(
  facts: ProtectionFacts,
  lastScanTime: number | null,
): WidgetContent {
  const { title, pressAction } = createStatusContent(facts);
  return {
    title,
    pressAction,
    tone: STATUS_TONES[getProtectionStatus(facts)],
    text:
      lastScanTime === null
        ? i18n.t('notifications.neverScanned')
        : i18n.t('notifications.lastScan', { date: formatDate(lastScanTime, facts.currentTime) }),
    button: {
      label: i18n.t('scanner.types.quick'),
      name: QUICK_SCAN_ACTION,
      payload: {},
      opensApp: true,
    },
  };
}
