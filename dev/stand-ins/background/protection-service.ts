import type { Clock } from '../../../src/platform/clock';
import {
  DEVICE_EVENTS_TASK,
  DEVICE_STATE_TASK,
  type EventBatch,
  type ProtectionService,
  type ServiceConfiguration,
} from '../../../src/platform/protection-service';
import type { ChangeSource } from './change-source';

/** The quiet period of EventDebouncer.kt. Under a manual clock, events arrive only after `advance`. */
export const EVENT_DELAY_MS = 150;

export interface SimulatedProtectionService extends ProtectionService {
  /** Null while the service is not running. */
  readConfiguration(): ServiceConfiguration | null;
  countQueuedBatches(): number;
  /** Stops the service and refuses to start it, as Android's battery restriction does. */
  setRestricted(isRestricted: boolean): void;
  /** Ends the service with its process. Unacknowledged batches stay. */
  reset(): void;
}

interface ServiceOptions {
  clock: Clock;
  source: ChangeSource;
  runTask(name: string): Promise<void>;
  onChange(): void;
}

export function createProtectionService(options: ServiceOptions): SimulatedProtectionService {
  const { clock, source, runTask, onChange } = options;
  const batches = new Map<string, EventBatch>();
  const takenIds = new Set<string>();
  let configuration: ServiceConfiguration | null = null;
  let cancelTimer: (() => void) | null = null;
  let isRestricted = false;
  let batchCount = 0;

  function queueEvents(events: EventBatch['events']): void {
    if (events.length > 0) {
      batchCount += 1;
      batches.set(String(batchCount), { id: String(batchCount), events });
    }
    if (batches.size > takenIds.size) {
      void runTask(DEVICE_EVENTS_TASK);
    }
  }

  function scheduleDelivery(): void {
    if (configuration?.isMonitoring) {
      cancelTimer ??= clock.startTimer(EVENT_DELAY_MS, () => {
        cancelTimer = null;
        if (configuration?.isMonitoring) {
          queueEvents(source.takeEvents(configuration.volumePaths));
        }
      });
    }
  }

  function setConfiguration(newConfiguration: ServiceConfiguration | null): void {
    const wasRunning = configuration !== null;
    configuration = newConfiguration;
    if (wasRunning !== (configuration !== null)) {
      void runTask(DEVICE_STATE_TASK);
    }
    scheduleDelivery();
    onChange();
  }

  source.subscribe(scheduleDelivery);

  return {
    start: (newConfiguration) => setConfiguration(isRestricted ? null : newConfiguration),
    stop: () => setConfiguration(null),
    isRunning: () => configuration !== null,
    readConfiguration: () => configuration,
    countQueuedBatches: () => batches.size,
    async takeBatches() {
      const newBatches = [...batches.values()].filter(({ id }) => !takenIds.has(id));
      newBatches.forEach(({ id }) => takenIds.add(id));
      return newBatches;
    },
    async acknowledgeBatch(batchId) {
      batches.delete(batchId);
      takenIds.delete(batchId);
    },
    sweepChanges: async (since) => queueEvents(source.listChangesSince(since)),
    setRestricted(value) {
      isRestricted = value;
      setConfiguration(value ? null : configuration);
    },
    reset() {
      cancelTimer?.();
      cancelTimer = null;
      configuration = null;
      takenIds.clear();
    },
  };
}
