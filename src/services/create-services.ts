import type { StoreApi } from 'zustand/vanilla';

import { createApiClient } from '../api/api-client';
import type { Platform } from '../platform/platform';
import type { DamageKind } from '../storage/damage-report';
import { type AccountServices, createAccountServices } from './account/create-account-services';
import { createSession, type Session } from './account/session';
import { createSignIn, type SignIn } from './account/sign-in';
import { type Auditor, createAuditor } from './auditor/auditor';
import type { ChangeFeed } from './change-feed';
import { createFileRecovery, type FileRecovery } from './file-recovery/file-recovery';
import { createFileBrowser, type FileBrowser } from './files/file-browser';
import { createFirewallService, type FirewallService } from './firewall/firewall-service';
import { createUnlockAssistant, type UnlockAssistant } from './locker-detection/unlock-assistant';
import type { LogRegistry } from './logs/log-registry';
import type { Notifications } from './notifications/notifications';
import { createParentalControl, type ParentalControl } from './parental-control/parental-control';
import { createPermissionService, type PermissionService } from './permissions/permission-service';
import { createProtection, type Protection } from './protection/create-protection';
import { createQuarantine, type Quarantine } from './quarantine/quarantine';
import { createScanServices, type ScanServices } from './scanner/create-scan-services';
import { createServiceContext } from './service-context';
import { createStartup, type Startup } from './startup/startup';
import { watchDeviceState } from './startup/watch-device-state';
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
  quarantine: Quarantine;
  session: Session;
  signIn: SignIn;
  statistics: Statistics;
  threatDb: ThreatDatabase;
  unlockAssistant: UnlockAssistant;
  updater: Updater;
  damageKinds: StoreApi<readonly DamageKind[]>;
  dismissDamage(kind: DamageKind): Promise<void>;
  failedStartupSteps: StoreApi<readonly string[]>;
  /** Await it before any other call. Never rejects: each call repeats the steps that have failed. */
  start(): Promise<void>;
}

/** Call once per process: screens and background tasks share the instance. */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform, () => startup.runSteps());
  const { changes, damage, guard, logs, notifications } = context;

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
  const { recheck, scanner, threatActions } = scanServices;
  const quarantine = createQuarantine(context, scanServices);
  const protection = createProtection(context, {
    ...scanServices,
    quarantine,
    session,
    threatDb,
    updater,
  });
  const urlFilterServices = createUrlFilterServices(context, {
    threatDb,
    isParentalControlOn: parentalControl.isEnabled,
  });
  const unlockAssistant = createUnlockAssistant(context, parentalControl);
  const firewall = createFirewallService(context);
  const fileRecovery = createFileRecovery(context, protection);

  const startup: Startup = createStartup(platform.logger, {
    damageReport: damage.loadReport,
    // First to use the database, with a read, which a corrupt file does not fail.
    quarantine: quarantine.recoverItems,
    session: session.loadSession,
    threatDb: threatDb.openDatabase,
    scanner: scanner.recoverScans,
    parentalControl: parentalControl.start,
    unlockAssistant: unlockAssistant.start,
    ...protection.startupSteps,
    urlFilter: urlFilterServices.urlFilter.configureBrowsers,
    firewallRules: firewall.syncConfiguration,
    firewall: firewall.start,
    fileRecovery: fileRecovery.start,
    recheck: recheck.start,
    liveEvents: startLiveEvents,
    deviceState: () => watchDeviceState(context, threatActions),
  });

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
    quarantine,
    auditor: createAuditor(context, { fileRecovery, permissions, updater }),
    session,
    protection,
    signIn: createSignIn(context, api, session),
    threatDb,
    statistics: createStatistics(context, updateHistory),
    updater,
    unlockAssistant,
    damageKinds: damage.kinds,
    async dismissDamage(kind) {
      await guard.requireSettingsAccess();
      await damage.removeDamage(kind);
    },
    failedStartupSteps: startup.failedStepNames,
    start: startup.runSteps,
  };
}
