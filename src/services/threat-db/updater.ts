import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../../api/api-client';
import { ApiError, isApiError } from '../../api/api-error';
import type { Session } from '../account/session';
import { joinPath } from '../files/paths';
import { getStorageFailure } from '../files/storage-failure';
import { type LicenseService, LicenseUnverifiedError } from '../license/license-service';
import type { ServiceContext } from '../service-context';
import { EntryCountMismatchError, type ThreatDbInfo } from './apply-payload';
import { saveDownload } from './download-payload';
import { openPayload } from './open-payload';
import { InvalidPayloadError } from './payload';
import { NoThreatDatabaseError, type ThreatDatabase } from './threat-database';
import type { UpdateHistory, UpdateRecord } from './update-history';

export type UpdateFailure =
  | 'offline'
  | 'timeout'
  | 'server_error'
  | 'unauthorized'
  | 'license_required'
  | 'license_unverified'
  | 'invalid_payload'
  | 'disk_full'
  | 'unknown';

export type UpdateState =
  | { phase: 'idle' }
  | { phase: 'checking' }
  /** `percent` is null if the size is unknown. */
  | { phase: 'downloading'; percent: number | null }
  | { phase: 'installing' }
  | { phase: 'failed'; failure: UpdateFailure };

export type UpdateResult = 'updated' | 'current' | UpdateFailure;

export interface ThreatDbStatus {
  info: ThreatDbInfo | null;
  lastCheckedAt: number | null;
}

export interface Updater {
  state: StoreApi<UpdateState>;
  getStatus(): Promise<ThreatDbStatus>;
  /** Never rejects. A failure keeps the installed database. Concurrent calls share one check. */
  checkForUpdate(): Promise<UpdateResult>;
}

interface Dependencies {
  api: ApiClient;
  license: LicenseService;
  session: Session;
  threatDb: ThreatDatabase;
  updateHistory: UpdateHistory;
}

function getUpdateFailure(error: unknown): UpdateFailure {
  if (error instanceof ApiError) {
    const { failure } = error;
    const isSpecific =
      failure === 'offline' ||
      failure === 'timeout' ||
      failure === 'unauthorized' ||
      failure === 'license_required';
    return isSpecific ? failure : 'server_error';
  }
  if (error instanceof LicenseUnverifiedError) {
    return 'license_unverified';
  }
  if (error instanceof InvalidPayloadError || error instanceof EntryCountMismatchError) {
    return 'invalid_payload';
  }
  return getStorageFailure(error) === 'disk_full' ? 'disk_full' : 'unknown';
}

export function createUpdater(
  { platform }: ServiceContext,
  { api, license, session, threatDb, updateHistory }: Dependencies,
): Updater {
  const { files, clock, logger } = platform;
  const payloadPath = joinPath(platform.privateDirectories.cache, 'threat-db.download');
  const state = createStore<UpdateState>(() => ({ phase: 'idle' }));
  let runningCheck: Promise<UpdateResult> | null = null;

  function reportDownloadProgress(receivedBytes: number, sizeBytes: number | null): void {
    const percent = sizeBytes === null ? null : Math.floor((100 * receivedBytes) / sizeBytes);
    const current = state.getState();
    if (current.phase !== 'downloading' || current.percent !== percent) {
      state.setState({ phase: 'downloading', percent }, true);
    }
  }

  /** Resolves to null if `fromVersion` is the newest version. */
  async function installUpdate(fromVersion: number | undefined): Promise<UpdateRecord | null> {
    const download = await session.runAuthorized((token) =>
      api.download(token, (client, options) =>
        client.GET('/threatdb', {
          ...options,
          params: { query: { from: fromVersion } },
          parseAs: 'stream',
        }),
      ),
    );
    if (download === null) {
      return null;
    }
    try {
      const sizeBytes = await saveDownload(files, download, payloadPath, (receivedBytes) =>
        reportDownloadProgress(receivedBytes, download.sizeBytes),
      );
      state.setState({ phase: 'installing' }, true);
      const { version, signatureCount } = await threatDb.installPayload(
        await openPayload(platform, payloadPath),
      );
      return { version, signatureCount, sizeBytes, installedAt: clock.getWallTime() };
    } finally {
      download.close();
      await files.deleteFile(payloadPath);
    }
  }

  async function installDeltaOrSnapshot(): Promise<UpdateRecord | null> {
    const installedVersion = threatDb.getInfo()?.version;
    try {
      return await installUpdate(installedVersion);
    } catch (error) {
      const isInstalledDatabaseUnusable =
        error instanceof EntryCountMismatchError || error instanceof NoThreatDatabaseError;
      if (installedVersion === undefined || !isInstalledDatabaseUnusable) {
        throw error;
      }
      logger.logError(`Cannot apply a delta to version ${installedVersion}`, error);
      return installUpdate(undefined);
    }
  }

  async function installIfLicensed(): Promise<UpdateRecord | null> {
    await license.requireUpdateAccess();
    try {
      return await installDeltaOrSnapshot();
    } catch (error) {
      if (isApiError(error, 'license_required')) {
        // The device's copy of the license is stale, and the screens explain the refusal from it.
        await license.checkLicense();
      }
      throw error;
    }
  }

  async function runCheck(): Promise<UpdateResult> {
    state.setState({ phase: 'checking' }, true);
    try {
      const update = await installIfLicensed();
      await updateHistory.recordCheck(update);
      state.setState({ phase: 'idle' }, true);
      return update === null ? 'current' : 'updated';
    } catch (error) {
      const failure = getUpdateFailure(error);
      if (!(error instanceof ApiError || error instanceof LicenseUnverifiedError)) {
        logger.logError('Threat database update failed', error);
      }
      state.setState({ phase: 'failed', failure }, true);
      return failure;
    }
  }

  return {
    state,
    async getStatus() {
      const { lastCheckedAt } = await updateHistory.readHistory();
      return { info: threatDb.getInfo(), lastCheckedAt };
    },
    checkForUpdate() {
      runningCheck ??= runCheck().finally(() => {
        runningCheck = null;
      });
      return runningCheck;
    },
  };
}
