import { millisecondsInHour } from 'date-fns/constants';

import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import { createSerialJob, type SerialJob } from '../background/serial-job';
import { addClockChangeHandler } from '../clock/clock-changes';
import type { Realtime } from '../realtime/realtime';
import { BURST_WINDOW_MS } from './attack-alert';
import { copyPendingFiles } from './copy-files';
import { inspectEvents, sweepDirectories } from './find-changes';
import { pruneCopies } from './prune-copies';
import { listActiveDirectories, type RecoveryContext } from './recovery-context';
import { restoreQueuedVersions } from './restore-files';

const SWEEP_TASK = 'file-recovery-sweep';
const COPY_TASK = 'file-recovery-copy';
export const SWEEP_INTERVAL_MS = 3 * millisecondsInHour;
const MAX_UNREADABLE_PATH_COUNT = 200;

/** None rejects: a failure is logged, and the next sweep repeats the work. */
export interface RecoveryJobs {
  /** Sweeps, prunes and copies. */
  synchronize(): Promise<void>;
  restore(): Promise<void>;
  synchronizeIfVolumesChanged(): Promise<void>;
}

export function createRecoveryJobs(context: RecoveryContext, realtime: Realtime): RecoveryJobs {
  const { database, platform, settings, tasks } = context;
  const { backgroundTasks, clock, logger } = platform;
  let sweptDirectories: string[] = [];

  const copyJob = createSerialJob(logger, 'Cannot copy files for recovery', async () => {
    await copyPendingFiles(context);
    const heldFiles = await database.query(
      `SELECT 1 FROM recovery_files WHERE evidence_at > ? AND status = 'pending' LIMIT 1`,
      [clock.getWallTime() - BURST_WINDOW_MS],
    );
    if (heldFiles.length > 0) {
      backgroundTasks.scheduleTask(COPY_TASK, {
        startAt: clock.getWallTime() + BURST_WINDOW_MS + 1,
      });
    }
  });

  const sweepJob = createSerialJob(logger, 'Cannot sweep the recovery directories', async () => {
    sweptDirectories = await listActiveDirectories(context);
    if (!(await settings.read()).isEnabled) {
      backgroundTasks.cancelScheduledTask(SWEEP_TASK);
      return;
    }
    backgroundTasks.scheduleTask(SWEEP_TASK, { startAt: clock.getWallTime() + SWEEP_INTERVAL_MS });
    const { unreadablePaths } = await sweepDirectories(context, sweptDirectories);
    await context.runExclusively(async () => {
      await pruneCopies(context);
      await database.execute(
        `UPDATE recovery_files SET status = 'pending' WHERE status IN ('over_budget', 'no_space', 'unreadable')`,
      );
    });
    const lastSweep = {
      endedAt: clock.getWallTime(),
      unreadablePaths: unreadablePaths.slice(0, MAX_UNREADABLE_PATH_COUNT),
    };
    await settings.update((values) => ({ ...values, lastSweep }));
  });

  const restoreJob = createSerialJob(logger, 'Cannot restore files', () =>
    restoreQueuedVersions(context),
  );

  function runAwake(job: SerialJob): Promise<void> {
    const work = job.run();
    tasks.keepAwake(work);
    return work;
  }

  async function synchronize(): Promise<void> {
    await runAwake(sweepJob);
    await runAwake(copyJob);
  }

  async function synchronizeIfVolumesChanged(): Promise<void> {
    if (String(await listActiveDirectories(context)) !== String(sweptDirectories)) {
      await synchronize();
    }
  }

  realtime.addFileListener(async (events) => {
    if (await inspectEvents(context, events)) {
      // The pending files are on record, so the batch of events need not wait for their copies.
      tasks.keepAwake(copyJob.run());
    }
  });
  tasks.addHandler(COPY_TASK, () => runAwake(copyJob));
  tasks.addHandler(SWEEP_TASK, async () => {
    await runAwake(restoreJob);
    await synchronize();
  });
  tasks.addHandler(DEVICE_STATE_TASK, synchronizeIfVolumesChanged);
  // The next sweep is scheduled for a wall time, which may now be years ahead.
  addClockChangeHandler(context, synchronize);

  return { synchronize, synchronizeIfVolumesChanged, restore: () => runAwake(restoreJob) };
}
