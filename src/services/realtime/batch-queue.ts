import type { EventBatch } from '../../platform/protection-service';
import { hasStoragePermission } from '../permissions/storage-access';
import type { ServiceContext } from '../service-context';

/** Acknowledges a batch only when its files have been checked. The service keeps the others for the next process. */
export interface BatchQueue {
  handleNewBatches(): Promise<void>;
  /** Handles again the batches that failed or lacked the storage permission. Never rejects. */
  retryBatches(): Promise<void>;
  /** The topic `detections` is published when this changes. */
  hasFailedBatches(): boolean;
}

export function createBatchQueue(
  { changes, platform }: ServiceContext,
  handleEvents: (events: EventBatch['events']) => Promise<void>,
): BatchQueue {
  const { logger, protectionService } = platform;
  const unfinishedBatches: EventBatch[] = [];
  const failedBatchIds = new Set<string>();

  async function handleBatch(batch: EventBatch): Promise<void> {
    const { id, events } = batch;
    try {
      await handleEvents(events);
      if (events.some((event) => 'path' in event) && !(await hasStoragePermission(platform))) {
        unfinishedBatches.push(batch);
      } else {
        await protectionService.acknowledgeBatch(id);
      }
      if (failedBatchIds.delete(id)) {
        changes.publishChange('detections');
      }
    } catch (error) {
      logger.logError(`Cannot check the events of batch "${id}"`, error);
      unfinishedBatches.push(batch);
      failedBatchIds.add(id);
      changes.publishChange('detections');
    }
  }

  async function handleBatches(batches: readonly EventBatch[]): Promise<void> {
    await Promise.all(batches.map(handleBatch));
  }

  return {
    handleNewBatches: async () => handleBatches(await protectionService.takeBatches()),
    retryBatches: () => handleBatches(unfinishedBatches.splice(0)),
    hasFailedBatches: () => failedBatchIds.size > 0,
  };
}
