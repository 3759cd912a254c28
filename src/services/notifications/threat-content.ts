import { i18n } from '../../i18n/i18n';
import type { Notification, NotificationButton } from '../../platform/notifier';
import type { Detection, Finding } from '../detections/detection';
import type { PendingSummary } from '../detections/detection-repository';
import { getFileName } from '../files/paths';
import { createOpenScreenAction } from './notifications';

export const QUARANTINE_ACTION = 'quarantine';
export const QUARANTINE_MALWARE_ACTION = 'quarantine-malware';
export const UNINSTALL_ACTION = 'uninstall';
export const ID_PREFIX = 'threat:';
export const SUMMARY_ID = 'threats';
export const UNSAVED_ID = 'unsaved-threat';

export const THREAT_DEFAULTS = {
  channel: 'threats',
  pressAction: createOpenScreenAction('Threats'),
} as const;

/** The APKs of one app share a notification. */
export function getNotificationId({ id, subject }: Detection): string {
  return ID_PREFIX + (subject.type === 'app' ? subject.packageName : id);
}

function getSubjectName({ subject, path }: Detection | Finding): string {
  if (subject.type === 'file') {
    return getFileName(path);
  }
  return subject.type === 'app' ? subject.label : subject.name;
}

function listButtons({ id, subject }: Detection): NotificationButton[] {
  const payload = { detectionId: id };
  switch (subject.type) {
    case 'file':
      return [
        { label: i18n.t('threats.quarantine'), name: QUARANTINE_ACTION, payload, opensApp: false },
      ];
    case 'app': {
      const label = i18n.t(subject.isSystem ? 'threats.openAppInfo' : 'threats.uninstall');
      return [{ label, name: UNINSTALL_ACTION, payload, opensApp: true }];
    }
    case 'document':
      return [];
  }
}

export function createThreatNotification(detection: Detection): Notification {
  const { verdict, subject, threatName } = detection;
  return {
    ...THREAT_DEFAULTS,
    id: getNotificationId(detection),
    title: i18n.t(`notifications.threat.${subject.type === 'app' ? 'app' : 'file'}.${verdict}`),
    text: i18n.t('notifications.threat.text', { name: getSubjectName(detection), threatName }),
    buttons: listButtons(detection),
  };
}

export function isMalwareFile({ subject, verdict }: Detection): boolean {
  return subject.type === 'file' && verdict === 'malware';
}

export function createSummary(
  { count, hasMalwareFile }: PendingSummary,
  isQuietUpdate: boolean,
): Notification {
  const label = i18n.t('notifications.quarantineMalware');
  return {
    ...THREAT_DEFAULTS,
    id: SUMMARY_ID,
    title: i18n.t('notifications.threatsFound', { count }),
    text: i18n.t('notifications.summaryText'),
    buttons: hasMalwareFile
      ? [{ label, name: QUARANTINE_MALWARE_ACTION, payload: {}, opensApp: false }]
      : [],
    isQuietUpdate,
  };
}

/** For a threat that has no detection, and so no button, because storage failed. */
export function createUnsavedNotification(finding: Finding): Notification {
  return {
    ...THREAT_DEFAULTS,
    id: UNSAVED_ID,
    title: i18n.t('notifications.threatsFound', { count: 1 }),
    text: i18n.t('notifications.unsavedText', { name: getSubjectName(finding) }),
    pressAction: createOpenScreenAction('Home'),
    buttons: [],
    isQuietUpdate: true,
  };
}
