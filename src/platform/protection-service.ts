import type { NotificationContent } from './notifier';

/** The task that starts when `takeBatches` has something new. */
export const DEVICE_EVENTS_TASK = 'device-events';

/**
 * The task that starts when the device boots, the service starts or stops, or the time, time zone, power supply or
 * set of volumes changes.
 */
export const DEVICE_STATE_TASK = 'device-state';

export type FileEvent =
  /** `discovered`: a sweep or a new directory revealed the file, which may have changed long before. */
  | { type: 'written' | 'deleted' | 'discovered'; path: string }
  | { type: 'renamed'; path: string; previousPath: string };

export interface PackageEvent {
  type: 'installed' | 'updated' | 'removed';
  packageName: string;
}

export interface EventBatch {
  id: string;
  /** Oldest first. */
  events: (FileEvent | PackageEvent)[];
}

export interface ServiceConfiguration {
  /** The service's ongoing notification. */
  notification: NotificationContent;
  /** Whether the service records events. Changes since it last did are found by a sweep. */
  isMonitoring: boolean;
  /** The root directories to monitor. Empty without the storage permission. */
  volumePaths: string[];
  startsAtBoot: boolean;
}

/** The foreground service, which keeps the process alive and records file and package events. */
export interface ProtectionService {
  /** Starts the service or updates it. Android may refuse a start from the background: see `isRunning`. */
  start(configuration: ServiceConfiguration): void;
  stop(): void;
  isRunning(): boolean;
  /** Returns each batch once per process. A batch stays queued on disk until it is acknowledged. */
  takeBatches(): Promise<EventBatch[]>;
  acknowledgeBatch(batchId: string): Promise<void>;
  /** Queues an event for each file and package that has changed at or after the wall time `since`. */
  sweepChanges(since: number): Promise<void>;
}
