import type { StoreApi } from 'zustand/vanilla';

import { createApiClient } from '../api/api-client';
import type { Platform } from '../platform/platform';
import { type AccountServices, createAccountServices } from './account/create-account-services';
import { createSession, type Session } from './account/session';
import { createSignIn, type SignIn } from './account/sign-in';
import { type Auditor, createAuditor } from './auditor/auditor';
import type { ChangeFeed } from './change-feed';
import { createFileRecovery, type FileRecovery } from './file-recovery/file-recovery';
import { createFileBrowser, type FileBrowser } from './files/file-browser';
import { createFirewallService, type FirewallService } from './firewall/firewall-service';
import type { LogRegistry } from './logs/log-registry';
import type { Notifications } from './notifications/notifications';
import { createParentalControl, type ParentalControl } from './parental-control/parental-control';
import { createPermissionService, type PermissionService } from './permissions/permission-service';
import { createProtection, type Protection } from './protection/create-protection';
import { createScanServices, type ScanServices } from './scanner/create-scan-services';
import { createServiceContext } from './service-context';
import { createStatistics, type Statistics } from './statistics/statistics';
import { createThreatDatabase, type ThreatDatabase } from './threat-db/threat-database';
import { createUpdateHistory } from './threat-db/update-history';
import { createUpdater, type Updater } from './threat-db/updater';
import {
  createUrlFilterServices,
  type UrlFilterServices,
} from './url-filter/create-url-filter-services';

export interface Services extends UrlFilterServices, AccountServices, ScanServices {
  /** The capabilities that screens use directly. */
  platform: Pick<
    Platform,
    | 'apps'
    | 'clipboard'
    | 'clock'
    | 'configuration'
    | 'device'
    | 'lifecycle'
    | 'logger'
    | 'haptics'
    | 'overlay'
  >;
  auditor: Auditor;
  changes: ChangeFeed;
  fileBrowser: FileBrowser;
  fileRecovery: FileRecovery;
  firewall: FirewallService;
  logs: LogRegistry;
  notifications: Notifications;
  parentalControl: ParentalControl;
  permissions: PermissionService;
  protection: Protection;
  session: Session;
  signIn: SignIn;
  statistics: Statistics;
  threatDb: ThreatDatabase;
  unreadableDocumentKeys: StoreApi<readonly string[]>;
  updater: Updater;
  /** Opens the stores and recovers from a crash. Await it before any other call. It runs once, or again after a failure. */
  start(): Promise<void>;
}

/** Call once per process: screens and background tasks share the instance. */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform, startServices);
  const { changes, documents, logs, notifications } = context;

  const permissions = createPermissionService(context);
  const api = createApiClient(platform);
  const session = createSession(context);
  const parentalControl = createParentalControl(context, { api, session });
  const threatDb = createThreatDatabase(context);
  const updateHistory = createUpdateHistory(context);
  const { account, license, startLiveEvents } = createAccountServices(context, {
    api,
    session,
    threatDb,
  });
  const updater = createUpdater(context, { api, license, session, threatDb, updateHistory });

  const scanServices = createScanServices(context, threatDb);
  const { quarantine, recheck, scanner, threatActions } = scanServices;
  const protection = createProtection(context, { ...scanServices, session, threatDb, updater });
  const { startUrlFilter, ...urlFilterServices } = createUrlFilterServices(context, {
    threatDb,
    isParentalControlOn: parentalControl.isEnabled,
  });
  const firewall = createFirewallService(context);
  const fileRecovery = createFileRecovery(context, protection);

  /** Permissions and files can change while the user is in another app. */
  function refreshDeviceState(): void {
    changes.publishChange('permissions');
    threatActions.resolveStaleDetections().catch((error: unknown) => {
      platform.logger.logError('Cannot check the pending detections', error);
    });
  }

  async function runStartup(): Promise<void> {
    await Promise.all([
      session.loadSession(),
      threatDb.openDatabase(),
      scanner.recoverScans(),
      quarantine.recoverItems(),
    ]);
    await parentalControl.start();
    await protection.start();
    await startUrlFilter();
    await firewall.start();
    await fileRecovery.start();
    recheck.start();
    startLiveEvents();
    platform.lifecycle.onForegroundChange((isInForeground) => {
      if (isInForeground) {
        refreshDeviceState();
      }
    });
    refreshDeviceState();
  }

  let startup: Promise<void> | null = null;

  function startServices(): Promise<void> {
    startup ??= runStartup().catch((error: unknown) => {
      startup = null;
      throw error;
    });
    return startup;
  }

  return {
    ...scanServices,
    ...urlFilterServices,
    platform,
    account,
    license,
    changes,
    fileBrowser: createFileBrowser(platform),
    fileRecovery,
    firewall,
    logs,
    notifications,
    parentalControl,
    permissions,
    auditor: createAuditor(context, { fileRecovery, permissions, updater }),
    session,
    protection,
    signIn: createSignIn(context, api, session),
    threatDb,
    statistics: createStatistics(context, updateHistory),
    unreadableDocumentKeys: documents.unreadableKeys,
    updater,
    start: startServices,
  };
}
