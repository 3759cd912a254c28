import pLimit from 'p-limit';

import type { InstalledApp } from '../../platform/installed-apps';
import { containsPath, joinPath } from '../files/paths';
import type { Protection } from '../protection/create-protection';
import type { ServiceContext } from '../service-context';
import {
  ALERT_NOTIFICATION_ID,
  clearAlert,
  findAlertTime,
  listLikelyApps,
  showAlertNotification,
} from './attack-alert';
import { getUsedBytes } from './file-records';
import { deleteUnusedCopies } from './prune-copies';
import { isInDirectories, listReadableVolumes, type RecoveryContext } from './recovery-context';
import { createRecoveryJobs } from './recovery-jobs';
import {
  type Coverage,
  type FailedRestore,
  getCoverage,
  getRestoreProgress,
  listFailedRestores,
  listUncoveredFiles,
  listVersions,
  type RestorableVersion,
  type RestoreProgress,
  type UncoveredFile,
  type VersionGroup,
} from './recovery-queries';
import {
  openRecoverySettings,
  PROPOSED_DIRECTORY_NAMES,
  type RecoverySettings,
} from './recovery-settings';
import { reindexCopies } from './reindex-copies';
import { queueVersions } from './restore-files';

export interface RecoveryStatus extends Coverage {
  isEnabled: boolean;
  isOfferDismissed: boolean;
  /** `isAvailable` is false while its volume is not mounted or not permitted. */
  directories: { path: string; isAvailable: boolean }[];
  budgetBytes: number;
  usedBytes: number;
  /** Null until the first sweep has ended. */
  checkedAt: number | null;
  alertRaisedAt: number | null;
  restore: RestoreProgress;
}

/** A method that changes a setting resolves once it is stored. The copies follow in the background. */
export interface FileRecovery {
  isEnabled(): Promise<boolean>;
  getStatus(): Promise<RecoveryStatus>;
  listVersions(group: VersionGroup): Promise<RestorableVersion[]>;
  listUncoveredFiles(): Promise<UncoveredFile[]>;
  listFailedRestores(): Promise<FailedRestore[]>;
  listLikelyApps(): Promise<InstalledApp[]>;
  /** Turning it off keeps the copies, which can still be restored. */
  setEnabled(isEnabled: boolean): Promise<void>;
  addDirectory(path: string): Promise<void>;
  /** Its copies are deleted, except those of damaged files. */
  removeDirectory(path: string): Promise<void>;
  /** A lower budget deletes nothing. */
  setBudget(budgetBytes: number): Promise<void>;
  dismissOffer(): Promise<void>;
  dismissAlert(): Promise<void>;
  uninstallApp(packageName: string): Promise<void>;
  /** Resolves once the versions are queued. The queue survives a restart. */
  startRestore(versionIds: readonly number[]): Promise<void>;
  /** Resolves when the queue is empty. */
  finishRestore(): Promise<void>;
  cancelRestore(): Promise<void>;
  /** A file that loses its newest version is copied again, even if it is damaged. If it is gone, so are its other versions. */
  deleteVersions(versionIds: readonly number[]): Promise<void>;
  deleteAllCopies(): Promise<void>;
  /** Checks the directories and resolves when the copies are up to date. Never rejects. */
  synchronize(): Promise<void>;
  /** Never rejects. */
  start(): Promise<void>;
}

export function createFileRecovery(
  serviceContext: ServiceContext,
  protection: Protection,
): FileRecovery {
  const { changes, database, guard, notifications, platform } = serviceContext;
  const settings = openRecoverySettings(serviceContext);
  const context: RecoveryContext = {
    ...serviceContext,
    settings,
    runExclusively: pLimit(1),
  };
  const jobs = createRecoveryJobs(context, protection.realtime);
  database.addRebuildHandler((rebuild) => reindexCopies(platform, rebuild));

  async function listDirectories(): Promise<string[]> {
    const { directories } = await settings.read();
    if (directories !== null) {
      return directories;
    }
    const [volume] = await platform.sharedStorage.listVolumes();
    return volume ? PROPOSED_DIRECTORY_NAMES.map((name) => joinPath(volume.path, name)) : [];
  }

  async function updateSettings(
    getChange: (directories: string[]) => Partial<RecoverySettings>,
  ): Promise<void> {
    const proposal = await listDirectories();
    await settings.update((values) => {
      const directories = values.directories ?? proposal;
      return { ...values, directories, lastSweep: null, ...getChange(directories) };
    });
    void jobs.synchronize();
  }

  async function runGuarded(operation: () => Promise<unknown>): Promise<void> {
    await guard.requireSettingsAccess();
    try {
      await context.runExclusively(operation);
    } finally {
      changes.publishChange('file-recovery');
    }
    void jobs.synchronize();
  }

  async function getStatus(): Promise<RecoveryStatus> {
    const { isEnabled, isOfferDismissed, budgetBytes, lastSweep } = await settings.read();
    const volumes = await listReadableVolumes(platform);
    const coverage = await getCoverage(database);
    return {
      ...coverage,
      uncoveredCount: coverage.uncoveredCount + (lastSweep?.unreadablePaths.length ?? 0),
      isEnabled,
      isOfferDismissed,
      directories: (await listDirectories()).map((path) => ({
        path,
        isAvailable: isInDirectories(volumes, path),
      })),
      budgetBytes,
      usedBytes: await getUsedBytes(database),
      checkedAt: lastSweep?.endedAt ?? null,
      alertRaisedAt: await findAlertTime(database),
      restore: await getRestoreProgress(database),
    };
  }

  async function deleteVersions(versionIds: readonly number[]): Promise<void> {
    const isSelected = 'id IN (SELECT value FROM json_each(?))';
    const parameters = [JSON.stringify(versionIds)];
    await database.runTransaction(async (transaction) => {
      await transaction.query(
        `UPDATE recovery_files SET status = 'pending', evidence_at = NULL, fingerprint = ''
         WHERE path IN (SELECT path FROM recovery_versions WHERE ${isSelected} AND replaced_at IS NULL)`,
        parameters,
      );
      await transaction.query(`DELETE FROM recovery_versions WHERE ${isSelected}`, parameters);
    });
    await deleteUnusedCopies(context);
  }

  function logFailure(error: unknown): void {
    platform.logger.logError('Cannot resume File recovery', error);
  }

  async function resumeWork(): Promise<void> {
    const isAlertShown = (await notifications.listShownIds()).includes(ALERT_NOTIFICATION_ID);
    if (!isAlertShown && (await findAlertTime(database)) !== null) {
      showAlertNotification(context);
    }
    if ((await getRestoreProgress(database)).queuedCount > 0) {
      void jobs.restore();
    }
    if ((await settings.read()).isEnabled) {
      void jobs.synchronize();
    }
  }

  return {
    getStatus,
    synchronize: jobs.synchronize,
    finishRestore: jobs.restore,
    isEnabled: async () => (await settings.read()).isEnabled,
    listVersions: (group) => listVersions(database, group),
    listFailedRestores: () => listFailedRestores(database),
    listLikelyApps: () => listLikelyApps(platform),
    async listUncoveredFiles() {
      const paths = (await settings.read()).lastSweep?.unreadablePaths ?? [];
      const directories = paths.map((path) => ({ path, reason: 'unreadable' as const }));
      return [...directories, ...(await listUncoveredFiles(database))];
    },

    async setEnabled(isEnabled) {
      if (!isEnabled) {
        await guard.requireSettingsAccess();
      }
      await updateSettings(() => ({ isEnabled, isOfferDismissed: true }));
    },
    addDirectory: (path) =>
      updateSettings((directories) => ({
        directories: isInDirectories(directories, path)
          ? directories
          : [...directories.filter((directory) => !containsPath(path, directory)), path],
      })),
    async removeDirectory(path) {
      await guard.requireSettingsAccess();
      await updateSettings((directories) => ({
        directories: directories.filter((directory) => directory !== path),
      }));
    },
    async setBudget(budgetBytes) {
      if (budgetBytes < (await settings.read()).budgetBytes) {
        await guard.requireSettingsAccess();
      }
      await updateSettings(() => ({ budgetBytes }));
    },
    async dismissOffer() {
      await settings.update((values) => ({ ...values, isOfferDismissed: true }));
    },

    dismissAlert: () =>
      runGuarded(async () => {
        await database.runTransaction(clearAlert);
        notifications.cancel(ALERT_NOTIFICATION_ID);
        changes.publishChange('attack-alert');
      }),
    async uninstallApp(packageName) {
      await guard.requireSettingsAccess();
      await platform.apps.requestUninstall(packageName);
      changes.publishChange('file-recovery');
    },
    deleteVersions: (versionIds) => runGuarded(() => deleteVersions(versionIds)),
    deleteAllCopies: () =>
      runGuarded(async () => {
        await database.execute('DELETE FROM recovery_files');
        await deleteUnusedCopies(context);
      }),

    async startRestore(versionIds) {
      await queueVersions(context, versionIds);
      changes.publishChange('file-recovery');
      void jobs.restore();
    },
    async cancelRestore() {
      await context.runExclusively(() =>
        database.execute(`DELETE FROM recovery_restores WHERE state = 'queued'`),
      );
      changes.publishChange('file-recovery');
    },

    async start() {
      changes.subscribe((topic) => {
        if (topic === 'permissions') {
          changes.publishChange('file-recovery');
          jobs.synchronizeIfVolumesChanged().catch(logFailure);
        }
      });
      platform.lifecycle.onForegroundChange((isInForeground) => {
        if (isInForeground && protection.realtimeState.getState() !== 'running') {
          resumeWork().catch(logFailure);
        }
      });
      await resumeWork().catch(logFailure);
    },
  };
}
