import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import { createSerialJob } from '../background/serial-job';
import type { Scanner } from '../scanner/scanner';
import type { ServiceContext } from '../service-context';

const LOW_BATTERY_LEVEL = 0.15;
export const BATTERY_READ_INTERVAL_MS = 15_000;

/** Pauses a full scan while the battery is low and not charging. */
export function pauseScansOnLowBattery(
  { platform, tasks }: ServiceContext,
  scanner: Scanner,
): void {
  const { clock, conditions, lifecycle, logger } = platform;
  let lastReadAt = 0;

  const job = createSerialJob(logger, 'Cannot read the battery status', async () => {
    const { level, isPluggedIn } = await conditions.getBatteryStatus();
    const progress = scanner.progress.getState();
    const shouldPause = !isPluggedIn && level <= LOW_BATTERY_LEVEL;
    if (progress?.type !== 'full' || shouldPause === (progress.pauseReason !== null)) {
      return;
    }
    if (shouldPause) {
      scanner.pauseScan('low_battery');
    } else {
      scanner.resumeScan();
    }
  });

  // expo-battery sends no events in the background, so the scan's own progress triggers the reads.
  scanner.progress.subscribe((progress, previousProgress) => {
    const isReadDue =
      previousProgress === null || clock.getElapsedTime() - lastReadAt >= BATTERY_READ_INTERVAL_MS;
    if (progress?.type === 'full' && isReadDue) {
      lastReadAt = clock.getElapsedTime();
      job.request();
    }
  });
  lifecycle.onForegroundChange(job.request);
  tasks.addHandler(DEVICE_STATE_TASK, job.run);
}
