import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import { createApiClient } from '../api/api-client';
import type { Platform } from '../platform/platform';
import { createAppDatabase } from '../storage/app-database';
import { createDocumentStore } from '../storage/document-store';
import { createSession, type Session } from './account/session';
import { createSignIn, type SignIn } from './account/sign-in';
import { createTaskRegistry } from './background/task-registry';
import { type ChangeFeed, createChangeFeed } from './change-feed';
import {
  createDetectionRepository,
  type DetectionRepository,
} from './detections/detection-repository';
import { createThreatActions, type ThreatActions } from './detections/threat-actions';
import { createExclusions, type Exclusions } from './exclusions/exclusions';
import { createFileBrowser, type FileBrowser } from './files/file-browser';
import { createLogRegistry, type LogRegistry } from './logs/log-registry';
import { createNotifications, type Notifications } from './notifications/notifications';
import { createSettingsGuard } from './parental-control/settings-guard';
import { createPermissionService, type PermissionService } from './permissions/permission-service';
import { createQuarantine, type Quarantine } from './quarantine/quarantine';
import { createFileChecker } from './scanner/file-checker';
import { createScanHistory } from './scanner/scan-history';
import { createScanner, type Scanner } from './scanner/scanner';
import { createThreatDatabase, type ThreatDatabase } from './threat-db/threat-database';
import { createUpdateHistory } from './threat-db/update-history';
import { startUpdateScheduler } from './threat-db/update-scheduler';
import { createUpdater, type Updater } from './threat-db/updater';

export interface Services {
  /** The capabilities that screens use directly. */
  platform: Pick<
    Platform,
    'apps' | 'clipboard' | 'clock' | 'configuration' | 'device' | 'lifecycle' | 'logger'
  >;
  changes: ChangeFeed;
  detections: DetectionRepository;
  exclusions: Exclusions;
  fileBrowser: FileBrowser;
  logs: LogRegistry;
  notifications: Notifications;
  permissions: PermissionService;
  quarantine: Quarantine;
  scanner: Scanner;
  session: Session;
  signIn: SignIn;
  threatActions: ThreatActions;
  threatDb: ThreatDatabase;
  unreadableDocumentKeys: StoreApi<readonly string[]>;
  updater: Updater;
  /** Opens the stores and recovers from a crash. Await it before any other call. It runs once, or again after a failure. */
  start(): Promise<void>;
}

/** Call once per process: screens and background tasks share the instance. */
export function createServices(platform: Platform): Services {
  const changes = createChangeFeed();
  const documents = createDocumentStore(platform.keyValueStore, platform.logger);
  const database = createAppDatabase(platform.sqlite);
  const guard = createSettingsGuard();
  const logs = createLogRegistry(guard);
  const tasks = createTaskRegistry(platform, startServices);
  const notifications = createNotifications(platform, tasks);
  const context = { platform, changes, documents, database, guard, logs, notifications, tasks };

  const api = createApiClient(platform);
  const session = createSession(context);
  const threatDb = createThreatDatabase(context);
  const updateHistory = createUpdateHistory(context);
  const updater = createUpdater(context, { api, session, threatDb, updateHistory });

  const detections = createDetectionRepository(context);
  const exclusions = createExclusions(context);
  const actionDependencies = { detections, exclusions, enqueueAction: pLimit(1) };
  const threatActions = createThreatActions(context, actionDependencies);
  const quarantine = createQuarantine(context, actionDependencies);
  const scanHistory = createScanHistory(context);
  const fileChecker = createFileChecker(context, threatDb);
  const scanner = createScanner(context, {
    detections,
    exclusions,
    fileChecker,
    scanHistory,
    threatActions,
    threatDb,
  });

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
      scanHistory.failInterruptedScans(),
      quarantine.recoverItems(),
    ]);
    startUpdateScheduler(context, { session, threatDb, updater });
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
    platform,
    changes,
    detections,
    exclusions,
    fileBrowser: createFileBrowser(platform),
    logs,
    notifications,
    permissions: createPermissionService(context),
    quarantine,
    scanner,
    session,
    signIn: createSignIn(context, api, session),
    threatActions,
    threatDb,
    unreadableDocumentKeys: documents.unreadableKeys,
    updater,
    start: startServices,
  };
}
