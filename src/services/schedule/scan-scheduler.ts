import { millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod';

import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import { createSerialJob } from '../background/serial-job';
import { hasStoragePermission } from '../permissions/storage-access';
import type { Scanner } from '../scanner/scanner';
import type { ServiceContext } from '../service-context';
import type { Settings } from '../settings/settings';
import type { ThreatDatabase } from '../threat-db/threat-database';
import { getLastOccurrenceDay, getNextOccurrenceTime, type ScanSchedule } from './scan-schedule';

const SCHEDULED_SCAN_TASK = 'scheduled-scan';
/** Time zones span 26 hours. A handled day that lies further ahead means that the clock was wrong. */
const MAX_ZONE_SHIFT_MS = 26 * millisecondsInHour;

interface Dependencies {
  scanner: Scanner;
  settings: Settings;
  threatDb: ThreatDatabase;
}

function getTimingKey({ frequency, weekday, minuteOfDay }: ScanSchedule): string {
  return frequency === 'off' ? 'off' : `${frequency}/${weekday}/${minuteOfDay}`;
}

/** Starts each occurrence once: at its time, or as soon afterwards as its conditions hold. */
export function createScanScheduler(
  { platform, documents, changes, tasks }: ServiceContext,
  { scanner, settings, threatDb }: Dependencies,
): { start(): Promise<void> } {
  const { backgroundTasks, clock, conditions, logger } = platform;
  const { getUtcOffset } = conditions;
  const document = documents.openDocument({
    key: 'scheduled-scan',
    version: 1,
    schema: z.object({ timingKey: z.string(), handledDay: z.int() }),
    createDefault: () => ({ timingKey: 'off', handledDay: 0 }),
  });

  async function canStartScan({ requiresCharging }: ScanSchedule): Promise<boolean> {
    const hasPower = !requiresCharging || (await conditions.getBatteryStatus()).isPluggedIn;
    return hasPower && threatDb.getInfo() !== null && scanner.progress.getState() === null;
  }

  async function applySchedule(): Promise<void> {
    const { schedule } = settings.values.getState();
    const now = clock.getWallTime();
    const timingKey = getTimingKey(schedule);
    const dueDay = getLastOccurrenceDay(schedule, now, getUtcOffset);
    const markHandled = (): Promise<{ handledDay: number }> =>
      document.update(() => ({ timingKey, handledDay: dueDay }));

    const stored = await document.read();
    const latestPlausibleDay = getLastOccurrenceDay(
      schedule,
      now + MAX_ZONE_SHIFT_MS,
      getUtcOffset,
    );
    const isStoredValid = stored.timingKey === timingKey && stored.handledDay <= latestPlausibleDay;
    const { handledDay } = isStoredValid ? stored : await markHandled();
    if (schedule.frequency === 'off') {
      backgroundTasks.cancelScheduledTask(SCHEDULED_SCAN_TASK);
      return;
    }

    backgroundTasks.scheduleTask(SCHEDULED_SCAN_TASK, {
      startAt: getNextOccurrenceTime(schedule, Math.max(handledDay, dueDay), now, getUtcOffset),
    });
    if (dueDay > handledDay && (await canStartScan(schedule))) {
      // Without the permission a full scan fails, whereas a quick one still checks the apps.
      const canReadStorage = await hasStoragePermission(platform);
      // Marking first keeps a scan that crashes the process from starting again and again.
      await markHandled();
      scanner.startScan({ type: canReadStorage ? schedule.scanType : 'quick' });
    }
  }

  const job = createSerialJob(logger, 'Cannot apply the scan schedule', applySchedule);
  tasks.addHandler(SCHEDULED_SCAN_TASK, job.run);
  tasks.addHandler(DEVICE_STATE_TASK, job.run);

  return {
    start() {
      settings.values.subscribe(job.request);
      scanner.progress.subscribe((progress) => progress === null && job.request());
      changes.subscribe((topic) => topic === 'threat-db' && job.request());
      return job.run();
    },
  };
}
