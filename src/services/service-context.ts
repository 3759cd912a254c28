import type { Platform } from '../platform/platform';
import type { Database } from '../storage/database';
import type { DocumentStore } from '../storage/document-store';
import type { TaskRegistry } from './background/task-registry';
import type { ChangeFeed } from './change-feed';
import type { LogRegistry } from './logs/log-registry';
import type { Notifications } from './notifications/notifications';
import type { SettingsGuard } from './parental-control/settings-guard';

/** What every service is built on. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  documents: DocumentStore;
  changes: ChangeFeed;
  guard: SettingsGuard;
  logs: LogRegistry;
  notifications: Notifications;
  tasks: TaskRegistry;
}
