import type { Platform } from '../platform/platform';
import { createAppDatabase } from '../storage/app-database';
import type { Database } from '../storage/database';
import { createDocumentStore, type DocumentStore } from '../storage/document-store';
import { createTaskRegistry, type TaskRegistry } from './background/task-registry';
import { createChangeFeed, type ChangeFeed } from './change-feed';
import { createLogRegistry, type LogRegistry } from './logs/log-registry';
import { createNotifications, type Notifications } from './notifications/notifications';
import { createSettingsGuard, type SettingsGuard } from './parental-control/settings-guard';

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

/** A background task awaits `startServices` before it runs. */
export function createServiceContext(
  platform: Platform,
  startServices: () => Promise<void>,
): ServiceContext {
  const changes = createChangeFeed();
  const documents = createDocumentStore(platform.keyValueStore, platform.logger);
  const database = createAppDatabase(platform.sqlite);
  const guard = createSettingsGuard();
  const logs = createLogRegistry(guard);
  const tasks = createTaskRegistry(platform, startServices);
  const notifications = createNotifications(platform, tasks);
  return { platform, changes, documents, database, guard, logs, notifications, tasks };
}
