import type { LimitFunction } from 'p-limit';

import { limitBatchSize, mapConcurrently } from '../background/file-batches';
import type { Detection } from '../detections/detection';
import type { DetectionRepository } from '../detections/detection-repository';
import { type RefusalReason, verifyDetectedFile } from '../detections/verify-detected-file';
import type { Exclusions } from '../exclusions/exclusions';
import { compareContent } from '../files/file-checks';
import type { ServiceContext } from '../service-context';
import { createQuarantineRepository, type QuarantineItem } from './quarantine-repository';
import { reindexItems } from './reindex-items';
import { recoverRestore, restoreFile } from './restore-file';
import { discardItem, finishStoring, storeFiles } from './store-file';

export type QuarantineResult = { type: 'quarantined'; itemId: string } | { type: RefusalReason };

export interface BulkResult {
  quarantinedCount: number;
  /** The storage error of each file that stays pending. */
  errors: unknown[];
}

export type RestoreResult =
  | { type: 'restored'; detectionId: string; path: string; isOriginalPath: boolean }
  /** The private copy no longer has its hash. It is kept, and nothing is written. */
  | { type: 'copy_damaged' }
  | { type: 'already_resolved' };

/** A method rejects if storage fails; `getStorageFailure` names the cause. No failure loses a file. */
export interface Quarantine {
  listItems(): Promise<QuarantineItem[]>;
  /** The items that an operation is changing, or that an interrupted one left. */
  listUnfinishedItems(): Promise<QuarantineItem[]>;
  quarantineFile(detectionId: string): Promise<QuarantineResult>;
  /** Continues after a file that fails. Calls `onProgress` after each batch with the number of files handled so far. */
  quarantineFiles(
    pending: readonly Detection[],
    onProgress?: (handledCount: number) => void,
  ): Promise<BulkResult>;
  /** Puts the file back as a pending threat, without an exclusion. */
  undoQuarantine(itemId: string): Promise<RestoreResult>;
  /** Writes the file to its original path, or else to Downloads, and excludes it from scans. */
  restoreItem(itemId: string): Promise<RestoreResult>;
  undoRestore(detectionId: string, restoredPath: string): Promise<QuarantineResult>;
  deleteItem(itemId: string): Promise<void>;
  /** Completes or rolls back the operations that a crash interrupted. */
  recoverItems(): Promise<void>;
}

interface Dependencies {
  detections: DetectionRepository;
  exclusions: Exclusions;
  enqueueAction: LimitFunction;
}

export function createQuarantine(
  context: ServiceContext,
  { detections, exclusions, enqueueAction }: Dependencies,
): Quarantine {
  const { platform, guard } = context;
  const items = createQuarantineRepository(context);
  const dependencies = { platform, items, detections, exclusions };
  context.database.addRebuildHandler((rebuild) => reindexItems(platform, rebuild));

  function recoverItem(item: QuarantineItem): Promise<void> {
    switch (item.state) {
      case 'removing_original':
        return finishStoring(dependencies, item);
      case 'restoring':
        return recoverRestore(dependencies, item);
      case 'copying':
      case 'discarding':
        return discardItem(dependencies, item);
      case 'stored':
        return Promise.resolve();
    }
  }

  async function recoverItems(): Promise<void> {
    for (const item of await items.listUnfinishedItems()) {
      try {
        await recoverItem(item);
      } catch (error) {
        // The item keeps its state and its copy, and the next operation tries again.
        platform.logger.logError(`Cannot recover quarantine item "${item.id}"`, error);
      }
    }
  }

  function runAfterRecovery<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueueAction(async () => {
      await recoverItems();
      return operation();
    });
  }

  async function runGuarded<Result>(operation: () => Promise<Result>): Promise<Result> {
    await guard.requireSettingsAccess();
    return runAfterRecovery(operation);
  }

  async function quarantineFile(detectionId: string): Promise<QuarantineResult> {
    const detection = await detections.getDetection(detectionId);
    const refusalReason = await verifyDetectedFile(platform, detections, detection);
    if (refusalReason !== null) {
      return { type: refusalReason };
    }
    const errors: unknown[] = [];
    const [item] = await storeFiles(dependencies, [detection], (error) => errors.push(error));
    if (item === undefined) {
      throw errors[0];
    }
    return { type: 'quarantined', itemId: item.id };
  }

  /** Returns the number of files that it has quarantined. */
  async function quarantineBatch(
    batch: readonly Detection[],
    onError: (error: unknown) => void,
  ): Promise<number> {
    const verified = await mapConcurrently(batch, async ({ id }) => {
      try {
        // Read again, because another action may have resolved it since the caller listed it.
        const detection = await detections.getDetection(id);
        return (await verifyDetectedFile(platform, detections, detection)) === null
          ? [detection]
          : [];
      } catch (error) {
        onError(error);
        return [];
      }
    });
    return (await storeFiles(dependencies, verified.flat(), onError)).length;
  }

  async function restoreItem(itemId: string): Promise<RestoreResult> {
    const item = await items.findItem(itemId);
    if (item === null || item.state === 'discarding') {
      return { type: 'already_resolved' };
    }
    if ((await compareContent(platform.files, item.storedPath, item.sha256)) !== 'unchanged') {
      return { type: 'copy_damaged' };
    }
    const path = await restoreFile(dependencies, item);
    const isOriginalPath = path === item.originalPath;
    return { type: 'restored', detectionId: item.detectionId, path, isOriginalPath };
  }

  async function reopenRestoredDetection(detectionId: string, path: string): Promise<void> {
    const { sha256 } = await detections.getDetection(detectionId);
    await exclusions.removeExclusion({ path, sha256 });
    await detections.reopenDetection(detectionId, path);
  }

  return {
    listItems: items.listItems,
    listUnfinishedItems: items.listUnfinishedItems,
    recoverItems: () => enqueueAction(recoverItems),
    quarantineFile: (detectionId) => runAfterRecovery(() => quarantineFile(detectionId)),
    restoreItem: (itemId) => runGuarded(() => restoreItem(itemId)),

    async quarantineFiles(pending, onProgress) {
      const errors: unknown[] = [];
      let quarantinedCount = 0;
      for (let handledCount = 0; handledCount < pending.length;) {
        const batch = limitBatchSize(pending.slice(handledCount));
        quarantinedCount += await runAfterRecovery(() =>
          quarantineBatch(batch, (error) => errors.push(error)),
        );
        handledCount += batch.length;
        onProgress?.(handledCount);
      }
      return { quarantinedCount, errors };
    },

    undoQuarantine: (itemId) =>
      runGuarded(async () => {
        const result = await restoreItem(itemId);
        if (result.type === 'restored') {
          await reopenRestoredDetection(result.detectionId, result.path);
        }
        return result;
      }),

    undoRestore: (detectionId, restoredPath) =>
      runAfterRecovery(async () => {
        if ((await detections.getDetection(detectionId)).action === 'restored') {
          await reopenRestoredDetection(detectionId, restoredPath);
        }
        return quarantineFile(detectionId);
      }),

    deleteItem: (itemId) =>
      runAfterRecovery(async () => {
        const item = await items.findItem(itemId);
        if (item !== null) {
          await detections.setAction([item.detectionId], 'deleted');
          await discardItem(dependencies, item);
        }
      }),
  };
}
