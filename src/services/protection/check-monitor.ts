import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import { createSerialJob } from '../background/serial-job';
import type { DetectionRepository } from '../detections/detection-repository';
import type { ThreatActions } from '../detections/threat-actions';
import type { Realtime } from '../realtime/realtime';
import type { Recheck } from '../scanner/recheck';
import type { ServiceContext } from '../service-context';
import type { ThreatSummary } from './protection-status';

export const RETRY_CHECKS_TASK = 'retry-checks';

/** Knows whether the pending detections are complete, and repeats the checks that left them incomplete. */
export interface CheckMonitor {
  /** Never rejects. The topic `detections` is published when the result changes. */
  getThreatSummary(): Promise<ThreatSummary>;
  /** Never rejects. */
  retryChecks(): Promise<void>;
}

interface Dependencies {
  detections: DetectionRepository;
  realtime: Realtime;
  recheck: Recheck;
  threatActions: ThreatActions;
}

export function createCheckMonitor(
  { changes, platform: { logger }, tasks }: ServiceContext,
  { detections, realtime, recheck, threatActions }: Dependencies,
): CheckMonitor {
  let hasReadFailed = false;

  async function getThreatSummary(): Promise<ThreatSummary> {
    try {
      const { count: pendingThreatCount, isRecheckPending } = await detections.getPendingSummary();
      if (realtime.hasFailedBatches() || detections.listUnsavedFindings().length > 0) {
        return { pendingThreatCount, checkState: 'failed' };
      }
      return { pendingThreatCount, checkState: isRecheckPending ? 'rechecking' : 'complete' };
    } catch (error) {
      logger.logError('Cannot count the pending detections', error);
      hasReadFailed = true;
      return { pendingThreatCount: 0, checkState: 'failed' };
    }
  }

  async function retryUnsavedFindings(): Promise<void> {
    const paths = detections.listUnsavedFindings().map(({ path }) => path);
    if (paths.length > 0) {
      await detections.retryUnsavedFindings();
      await threatActions.resolveStaleDetections(paths);
    }
  }

  const retryJob = createSerialJob(logger, 'Cannot repeat the failed checks', async () => {
    if (hasReadFailed) {
      hasReadFailed = false;
      changes.publishChange('detections');
    }
    await realtime.retryBatches();
    await recheck.runIfNeeded();
    await retryUnsavedFindings();
  });
  tasks.addHandler(RETRY_CHECKS_TASK, retryJob.run);
  tasks.addHandler(DEVICE_STATE_TASK, retryJob.run);
  changes.subscribe((topic) => topic === 'permissions' && retryJob.request());

  return { getThreatSummary, retryChecks: retryJob.run };
}
