import { i18n } from '../../i18n/i18n';
import type { AppLifecycle } from '../../platform/app-lifecycle';
import { createSerialJob } from '../background/serial-job';
import type { Detection } from '../detections/detection';
import type { DetectionRepository } from '../detections/detection-repository';
import type { ThreatActions } from '../detections/threat-actions';
import { getStorageFailure } from '../files/storage-failure';
import type { Quarantine } from '../quarantine/quarantine';
import type { ServiceContext } from '../service-context';
import {
  createSummary,
  createThreatNotification,
  createUnsavedNotification,
  getNotificationId,
  ID_PREFIX,
  isMalwareFile,
  QUARANTINE_ACTION,
  QUARANTINE_MALWARE_ACTION,
  SUMMARY_ID,
  THREAT_DEFAULTS,
  UNINSTALL_ACTION,
  UNSAVED_ID,
} from './threat-content';

const FAILURE_ID = 'quarantine-failure';
/** Beyond this count, one summary replaces the separate notifications. */
const MAX_SEPARATE_COUNT = 3;

export interface ThreatNotifications {
  /** Notifies of those `detections` that are still pending. Never rejects. */
  announceThreats(detections: readonly Detection[]): Promise<void>;
}

interface Dependencies {
  detections: DetectionRepository;
  quarantine: Quarantine;
  threatActions: ThreatActions;
}

function waitForForeground(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.onForegroundChange(resolveIfInForeground);
    function resolveIfInForeground(): void {
      if (lifecycle.isInForeground()) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfInForeground();
  });
}

/** Keeps the notification shade consistent with the pending detections. */
export function createThreatNotifications(
  { platform, changes, notifications, tasks }: ServiceContext,
  { detections, quarantine, threatActions }: Dependencies,
): ThreatNotifications {
  const newIds = new Set<string>();
  let announcedUnsavedPath: string | undefined;

  function updateUnsavedNotification(): void {
    const [finding] = detections.listUnsavedFindings();
    if (finding?.path === announcedUnsavedPath) {
      return;
    }
    announcedUnsavedPath = finding?.path;
    if (finding === undefined) {
      notifications.cancel(UNSAVED_ID);
    } else {
      notifications.show(createUnsavedNotification(finding));
    }
  }

  async function updateSummary(separateIds: string[], hasNewThreats: boolean): Promise<void> {
    const summary = await detections.getPendingSummary();
    separateIds.forEach(notifications.cancel);
    if (summary.count === 0) {
      notifications.cancel(SUMMARY_ID);
    } else {
      notifications.show(createSummary(summary, !hasNewThreats));
    }
  }

  async function updateShade(): Promise<void> {
    updateUnsavedNotification();
    const announcedIds = new Set(newIds);
    newIds.clear();
    const shownIds = await notifications.listShownIds();
    const separateIds = shownIds.filter((id) => id.startsWith(ID_PREFIX));
    // During a burst this runs after each write, so it must not list the detections then.
    if (shownIds.includes(SUMMARY_ID) || announcedIds.size > MAX_SEPARATE_COUNT) {
      return updateSummary(separateIds, announcedIds.size > 0);
    }
    const candidateIds = [...new Set([...separateIds, ...announcedIds])];
    if (candidateIds.length === 0) {
      return;
    }

    const pending = await detections.listPendingDetections();
    const pendingById = new Map(pending.map((threat) => [getNotificationId(threat), threat]));
    if (candidateIds.filter((id) => pendingById.has(id)).length > MAX_SEPARATE_COUNT) {
      return updateSummary(separateIds, true);
    }
    separateIds.filter((id) => !pendingById.has(id)).forEach(notifications.cancel);
    for (const [id, detection] of pendingById) {
      if (announcedIds.has(id)) {
        notifications.show(createThreatNotification(detection));
      }
    }
  }

  const job = createSerialJob(
    platform.logger,
    'Cannot update the threat notifications',
    updateShade,
  );

  function announceThreats(newDetections: readonly Detection[]): Promise<void> {
    newDetections
      .filter(({ action }) => action === 'pending')
      .forEach((detection) => newIds.add(getNotificationId(detection)));
    return job.run();
  }

  function reportFailure(error: unknown): void {
    platform.logger.logError('Cannot quarantine a file from its notification', error);
    notifications.show({
      ...THREAT_DEFAULTS,
      id: FAILURE_ID,
      title: i18n.t('notifications.quarantineFailed'),
      text: i18n.t(`errors.storage.${getStorageFailure(error)}`),
      buttons: [],
    });
  }

  async function quarantineFiles(isSelected: (detection: Detection) => boolean): Promise<void> {
    notifications.cancel(FAILURE_ID);
    try {
      const pending = await detections.listPendingDetections();
      const { errors } = await quarantine.quarantineFiles(pending.filter(isSelected));
      if (errors.length > 0) {
        reportFailure(errors[0]);
      }
    } catch (error) {
      reportFailure(error);
    }
    await job.run();
  }

  changes.subscribe((topic) => topic === 'detections' && job.request());
  detections.onNewDetections((newDetections, origin) => {
    // A scan reports its threats together, when it ends.
    if (origin !== 'scan') {
      tasks.keepAwake(announceThreats(newDetections));
    }
  });
  notifications.addActionHandler(QUARANTINE_ACTION, ({ detectionId }) =>
    quarantineFiles(({ id }) => id === detectionId),
  );
  notifications.addActionHandler(QUARANTINE_MALWARE_ACTION, () => quarantineFiles(isMalwareFile));
  notifications.addActionHandler(UNINSTALL_ACTION, async ({ detectionId = '' }) => {
    notifications.requestedScreen.setState({ name: 'Threats' }, true);
    // The system dialog needs an Activity to return to.
    await waitForForeground(platform.lifecycle);
    await threatActions.uninstallApp(detectionId);
    await job.run();
  });

  return { announceThreats };
}
