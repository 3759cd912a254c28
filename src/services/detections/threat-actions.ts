import type { LimitFunction } from 'p-limit';

import type { Exclusions } from '../exclusions/exclusions';
import { hasStoragePermission } from '../permissions/storage-access';
import type { FileReader } from '../scanner/file-reader';
import type { ServiceContext } from '../service-context';
import type { Detection } from './detection';
import type { DetectionRepository } from './detection-repository';
import { type RefusalReason, verifyDetectedFile } from './verify-detected-file';

export interface ThreatActions {
  /** Deletes the file only if it still has the detected hash. Rejects if it cannot be read or deleted. */
  deleteFile(detectionId: string): Promise<'deleted' | RefusalReason>;
  /** Excludes this content at this path from later scans. */
  ignoreDetection(detectionId: string): Promise<void>;
  undoIgnore(detectionId: string): Promise<void>;
  /** Opens the uninstall dialog, or App info for a system app, and reports what the user did there. */
  uninstallApp(detectionId: string): Promise<'uninstalled' | 'still_installed'>;
  /** Resolves the pending detections whose file was removed or replaced outside Parapet, at or below `paths` if set. */
  resolveStaleDetections(paths?: readonly string[]): Promise<void>;
}

interface Dependencies {
  detections: DetectionRepository;
  exclusions: Exclusions;
  reader: FileReader;
  /** Shared with quarantine, so that two actions never interleave on one file. */
  enqueueAction: LimitFunction;
}

export function createThreatActions(
  { platform, guard }: ServiceContext,
  { detections, exclusions, reader, enqueueAction }: Dependencies,
): ThreatActions {
  const { apps, files } = platform;

  /** Returns the `pending` detections that the cache cannot confirm. */
  async function listUnconfirmedDetections(pending: readonly Detection[]): Promise<Detection[]> {
    const entries = await files.resolvePaths(pending.map(({ path }) => path));
    const { knownFiles } = await reader.findCachedFiles(
      entries.flatMap((entry) => ('error' in entry ? [] : { ...entry, subject: { type: 'file' } })),
      null,
    );
    const hashesByPath = new Map(
      knownFiles.map(({ target, facts }) => [target.path, facts.sha256]),
    );
    return pending.filter(({ path, sha256 }) => hashesByPath.get(path) !== sha256);
  }

  async function listStaleDetections(pending: readonly Detection[]): Promise<Detection[]> {
    const hashes = await files.hashFiles(pending.map(({ path }) => path));
    const canReadStorage = await hasStoragePermission(platform);
    return pending.filter(({ subject, sha256 }, index) => {
      const hash = hashes[index];
      if (hash === undefined || (subject.type === 'file' && !canReadStorage)) {
        return false;
      }
      return 'error' in hash ? hash.error === 'not_found' : hash.sha256 !== sha256;
    });
  }

  async function resolveStaleDetections(paths?: readonly string[]): Promise<void> {
    const pending = (await detections.listPendingDetections(paths)).filter(
      ({ subject }) => subject.type !== 'document',
    );
    if (pending.length === 0) {
      return;
    }
    const candidates = await listStaleDetections(await listUnconfirmedDetections(pending));
    if (candidates.length > 0) {
      // The first pass does not block the user's actions, so one of them may have changed a file since.
      await enqueueAction(async () => {
        const staleIds = (await listStaleDetections(candidates)).map(({ id }) => id);
        await detections.dismissDetections(staleIds, 'gone');
      });
    }
  }

  return {
    resolveStaleDetections,

    deleteFile: (detectionId) =>
      enqueueAction(async () => {
        const detection = await detections.getDetection(detectionId);
        const refusalReason = await verifyDetectedFile(platform, detections, detection);
        if (refusalReason !== null) {
          return refusalReason;
        }
        await files.deleteFile(detection.path);
        await detections.setAction([detectionId], 'deleted');
        return 'deleted';
      }),

    async ignoreDetection(detectionId) {
      await guard.requireSettingsAccess();
      await enqueueAction(async () => {
        const detection = await detections.getDetection(detectionId);
        if (detection.action !== 'pending') {
          return;
        }
        if (detection.subject.type !== 'document') {
          await exclusions.addExclusion(detection);
        }
        await detections.setAction([detectionId], 'ignored');
      });
    },

    undoIgnore: (detectionId) =>
      enqueueAction(async () => {
        const detection = await detections.getDetection(detectionId);
        if (detection.action === 'ignored') {
          await exclusions.removeExclusion(detection);
          await detections.reopenDetection(detectionId, detection.path);
        }
      }),

    async uninstallApp(detectionId) {
      const { subject } = await detections.getDetection(detectionId);
      if (subject.type !== 'app') {
        throw new Error(`Detection "${detectionId}" has subject "${subject.type}", expected "app"`);
      }
      await (subject.isSystem
        ? apps.openAppSettings(subject.packageName)
        : apps.requestUninstall(subject.packageName));
      if ((await apps.findApp(subject.packageName)) !== null) {
        return 'still_installed';
      }
      await enqueueAction(() => detections.setAction([detectionId], 'deleted'));
      // Detections in the app's other APKs went with it.
      await resolveStaleDetections();
      return 'uninstalled';
    },
  };
}
