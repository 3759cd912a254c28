import { formatPercent, joinFacts } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { NotificationContent } from '../../platform/notifier';
import { keepAwakeWhile } from '../background/keep-awake-while';
import type { DetectionRepository } from '../detections/detection-repository';
import type { Scan } from '../scanner/scan';
import type { ScanProgress } from '../scanner/scan-progress';
import type { Scanner } from '../scanner/scanner';
import type { ServiceContext } from '../service-context';
import { createOpenScreenAction } from './notifications';
import type { ThreatNotifications } from './threat-notifications';

export const QUICK_SCAN_ACTION = 'quick-scan';
const CANCEL_SCAN_ACTION = 'cancel-scan';
const RESULT_ID = 'scan-result';

interface Dependencies {
  detections: DetectionRepository;
  scanner: Scanner;
  threatNotifications: ThreatNotifications;
}

export function createProgressContent(progress: ScanProgress): NotificationContent {
  const { scanId, type, phase, pauseReason, filesChecked, estimatedFileCount, threatsFound } =
    progress;
  const fraction = phase === 'listing' ? 0 : filesChecked / Math.max(1, estimatedFileCount);
  const progressText = joinFacts(
    phase === 'listing' ? i18n.t('notifications.listing') : formatPercent(fraction),
    threatsFound > 0 && i18n.t('common.threatCount', { count: threatsFound }),
  );
  return {
    title: i18n.t(`scanner.types.${type}`),
    text: pauseReason === null ? progressText : i18n.t('notifications.paused'),
    progressPercent: Math.floor(100 * fraction),
    pressAction: createOpenScreenAction('Scan', { scanId }),
    buttons: [
      { label: i18n.t('common.cancel'), name: CANCEL_SCAN_ACTION, payload: {}, opensApp: false },
    ],
  };
}

/** For a scan without threats. It claims no more than the scan has checked. */
function describeResult({ state, isAppsOnly, filesChecked }: Scan): string {
  if (state !== 'completed') {
    return i18n.t('notifications.scanFailed');
  }
  if (filesChecked === 0) {
    return i18n.t('scan.outcomes.nothing_checked.title');
  }
  return i18n.t(isAppsOnly ? 'scan.outcomes.apps_only.title' : 'scan.outcomes.clean.title');
}

/** Keeps a scan running with no screen open, and reports the result of one that ends there. */
export function connectScanNotifications(
  { platform, notifications, tasks }: ServiceContext,
  { detections, scanner, threatNotifications }: Dependencies,
): void {
  let resultReport = Promise.resolve();

  async function reportResult(scanId: string): Promise<void> {
    const scan = await scanner.findScan(scanId);
    if (scan === null || scan.state === 'cancelled') {
      return;
    }
    if (scan.threatsFound > 0) {
      await threatNotifications.announceThreats(await detections.listScanDetections(scanId));
      return;
    }
    notifications.show({
      id: RESULT_ID,
      channel: 'status',
      title: describeResult(scan),
      text: joinFacts(
        i18n.t(`scanner.types.${scan.type}`),
        i18n.t('notifications.filesChecked', { count: scan.filesChecked }),
        scan.skippedCount > 0 && i18n.t('notifications.skipped', { count: scan.skippedCount }),
      ),
      pressAction: createOpenScreenAction('Scan', { scanId }),
      buttons: [],
    });
  }

  scanner.progress.subscribe((progress, previousProgress) => {
    if (previousProgress === null) {
      notifications.cancel(RESULT_ID);
    } else if (progress === null && !platform.lifecycle.isInForeground()) {
      resultReport = tasks.runHandler(RESULT_ID, () => reportResult(previousProgress.scanId));
    }
  });
  keepAwakeWhile(
    tasks,
    scanner.progress,
    (progress) => progress !== null && progress.pauseReason === null,
    () => resultReport,
  );
  notifications.addActionHandler(CANCEL_SCAN_ACTION, async () => scanner.cancelScan());
  notifications.addActionHandler(QUICK_SCAN_ACTION, async () => {
    const { scanId } = scanner.startScan({ type: 'quick' });
    notifications.requestedScreen.setState({ name: 'Scan', parameters: { scanId } }, true);
  });
}
