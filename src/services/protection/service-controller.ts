import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../../platform/permissions';
import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import { createSerialJob } from '../background/serial-job';
import type { ChangeTopic } from '../change-feed';
import { findAlertTime } from '../file-recovery/attack-alert';
import { DATABASE_EXPIRY_TASK } from '../notifications/outdated-notification';
import { createProgressContent } from '../notifications/scan-notifications';
import type { Scanner } from '../scanner/scanner';
import type { ServiceContext } from '../service-context';
import type { Settings } from '../settings/settings';
import type { Updater } from '../threat-db/updater';
import { type CheckMonitor, RETRY_CHECKS_TASK } from './check-monitor';
import type { ProtectionFacts, RealtimeState } from './protection-status';
import { createStatusContent, createWidgetContent } from './status-content';

const STATUS_TOPICS: readonly ChangeTopic[] = [
  'attack-alert',
  'detections',
  'permissions',
  'scans',
  'threat-db',
];
/** Android drops an app's notification updates beyond five a second. */
const PROGRESS_INTERVAL_MS = 1000;
export const CHECK_RETRY_DELAY_MS = 15 * millisecondsInMinute;

export interface ServiceController {
  realtimeState: StoreApi<RealtimeState>;
  /** Reads the state again, and starts the foreground service if it should run and does not. Never rejects. */
  refreshState(): Promise<void>;
}

interface Dependencies {
  checkMonitor: CheckMonitor;
  scanner: Scanner;
  settings: Settings;
  updater: Updater;
}

/** Keeps the foreground service, its notification and the widget consistent with the app's state. */
export function createServiceController(
  { platform, changes, database, tasks }: ServiceContext,
  { checkMonitor, scanner, settings, updater }: Dependencies,
): ServiceController & { start(): Promise<void> } {
  const { backgroundTasks, clock, logger, permissions, protectionService, sharedStorage, widget } =
    platform;
  const realtimeState = createStore<RealtimeState>(() => 'stopped');
  let widgetJson: string | null = null;
  let progressShownAt = 0;

  function getRealtimeState(storageStatus: PermissionStatus): RealtimeState {
    if (!settings.values.getState().isRealtimeEnabled) {
      return 'off';
    }
    if (storageStatus === 'denied') {
      return 'permission_needed';
    }
    return protectionService.isRunning() ? 'running' : 'stopped';
  }

  function configureService(facts: ProtectionFacts, volumePaths: string[]): void {
    const { isRealtimeEnabled, schedule } = settings.values.getState();
    const progress = scanner.progress.getState();
    // An alarm may not start a foreground service, so a schedule needs one that is already running.
    const startsAtBoot = isRealtimeEnabled || schedule.frequency !== 'off';
    if (startsAtBoot || progress !== null) {
      protectionService.start({
        notification: progress ? createProgressContent(progress) : createStatusContent(facts),
        isMonitoring: isRealtimeEnabled,
        volumePaths,
        startsAtBoot,
      });
    } else {
      protectionService.stop();
    }
  }

  async function updateWidget(facts: ProtectionFacts): Promise<void> {
    const lastScan = (await scanner.listScans()).find(({ state }) => state === 'completed');
    const content = createWidgetContent(facts, lastScan?.endedAt ?? null);
    if (JSON.stringify(content) !== widgetJson) {
      widget.setContent(content);
      widgetJson = JSON.stringify(content);
    }
  }

  const job = createSerialJob(logger, 'Cannot update the protection service', async () => {
    const [storageStatus, summary, { info, lastCheckedAt }] = await Promise.all([
      permissions.getStatus('storage'),
      checkMonitor.getThreatSummary(),
      updater.getStatus(),
    ]);
    if (summary.checkState === 'failed') {
      const startAt = clock.getWallTime() + CHECK_RETRY_DELAY_MS;
      backgroundTasks.scheduleTask(RETRY_CHECKS_TASK, { startAt });
    }
    // The database may be unreadable after a failure, and the service must start without it.
    const hasAttackAlert =
      summary.checkState !== 'failed' && (await findAlertTime(database)) !== null;
    const volumes = storageStatus === 'granted' ? await sharedStorage.listVolumes() : [];
    const facts: ProtectionFacts = {
      ...summary,
      hasAttackAlert,
      hasDatabase: info !== null,
      lastCheckedAt,
      currentTime: clock.getWallTime(),
      realtimeState: getRealtimeState(storageStatus),
    };
    configureService(
      facts,
      volumes.map(({ path }) => path),
    );
    realtimeState.setState(getRealtimeState(storageStatus), true);
    await updateWidget(facts);
  });
  tasks.addHandler(DEVICE_STATE_TASK, job.run);
  tasks.addHandler(DATABASE_EXPIRY_TASK, job.run);

  return {
    realtimeState,
    refreshState: job.run,
    start() {
      settings.values.subscribe(job.request);
      changes.subscribe((topic) => STATUS_TOPICS.includes(topic) && job.request());
      scanner.progress.subscribe((progress, previous) => {
        const isNewState =
          progress?.scanId !== previous?.scanId || progress?.pauseReason !== previous?.pauseReason;
        if (isNewState || clock.getElapsedTime() - progressShownAt >= PROGRESS_INTERVAL_MS) {
          progressShownAt = clock.getElapsedTime();
          job.request();
        }
      });
      return job.run();
    },
  };
}
