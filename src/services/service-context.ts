import type { Platform } from '../platform/platform';
import { type AppDatabase, createAppDatabase } from '../storage/app-database';
import { createDamageReport, type DamageReport } from '../storage/damage-report';
import { createDocumentBackups } from '../storage/document-backups';
import { createDocumentStore, type DocumentStore } from '../storage/document-store';
import { createTaskRegistry, type TaskRegistry } from './background/task-registry';
import { createChangeFeed, type ChangeFeed, type ChangeTopic } from './change-feed';
import { createExpiryClock, type ExpiryClock } from './clock/expiry-clock';
import { createLogRegistry, type LogRegistry } from './logs/log-registry';
import { createNotifications, type Notifications } from './notifications/notifications';
import { createSettingsGuard, type SettingsGuard } from './parental-control/settings-guard';

const DATABASE_TOPICS: readonly ChangeTopic[] = [
  'blocked-sites',
  'detections',
  'file-recovery',
  'firewall-log',
  'quarantine',
  'statistics',
];

/** What every service is built on. */
export interface ServiceContext {
  platform: Platform;
  damage: DamageReport;
  database: AppDatabase;
  documents: DocumentStore;
  changes: ChangeFeed;
  expiryClock: ExpiryClock;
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
  const { keyValueStore, logger, sqlite } = platform;
  const damage = createDamageReport(keyValueStore, logger);
  const database = createAppDatabase(sqlite, {
    logger,
    onCorruption: () => damage.addDamage('database'),
  });
  const documents = createDocumentStore(keyValueStore, logger, {
    backups: createDocumentBackups(database),
    onReset: () => damage.addDamage('document'),
  });
  database.addRebuildHandler(async () => {
    // The statements that these two start are queued behind the rebuild, so neither is awaited.
    void documents.refreshBackups();
    DATABASE_TOPICS.forEach((topic) => changes.publishChange(topic));
  });
  const guard = createSettingsGuard();
  const logs = createLogRegistry(guard);
  const tasks = createTaskRegistry(platform, startServices);
  const notifications = createNotifications(platform, tasks);
  const expiryClock = createExpiryClock(platform, documents, tasks);
  return {
    platform,
    changes,
    damage,
    documents,
    database,
    expiryClock,
    guard,
    logs,
    notifications,
    tasks,
  };
}
