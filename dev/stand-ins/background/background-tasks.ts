import type {
  BackgroundTasks,
  TaskPayload,
  TaskTrigger,
} from '../../../src/platform/background-tasks';
import type { Clock } from '../../../src/platform/clock';

export interface SimulatedBackgroundTasks extends BackgroundTasks {
  /** The name of each started task, in start order. */
  readonly startedNames: string[];
  /** The number of tasks that hold a wake lock. */
  countRunningTasks(): number;
  /** Starts a task as native code does, and resolves when it ends. */
  runTask(name: string, payload?: TaskPayload): Promise<void>;
  /** Applies the triggers again, after the date or the network has changed. */
  reevaluateTriggers(): void;
  /** Forgets the handlers and triggers, as a reboot does. */
  reset(): void;
}

export function createBackgroundTasks(
  clock: Clock,
  isOnWifi: () => boolean,
): SimulatedBackgroundTasks {
  const startedNames: string[] = [];
  const runners = new Map<string, (payload: TaskPayload) => Promise<void>>();
  const runningTasks = new Set<Promise<void>>();
  const schedule = new Map<string, { trigger: TaskTrigger; cancelTimer: () => void }>();

  async function runTask(name: string, payload: TaskPayload = {}): Promise<void> {
    const runner = runners.get(name);
    if (runner !== undefined) {
      startedNames.push(name);
      const task = Promise.resolve(payload).then(runner);
      runningTasks.add(task);
      await task.finally(() => runningTasks.delete(task));
    }
  }

  function cancelScheduledTask(name: string): void {
    schedule.get(name)?.cancelTimer();
    schedule.delete(name);
  }

  function scheduleTask(name: string, trigger: TaskTrigger): void {
    cancelScheduledTask(name);
    const delayMs = Math.max(0, trigger.startAt - clock.getWallTime());
    const cancelTimer = clock.startTimer(delayMs, () => {
      if (trigger.network !== 'wifi' || isOnWifi()) {
        schedule.delete(name);
        void runTask(name);
      }
    });
    schedule.set(name, { trigger, cancelTimer });
  }

  return {
    startedNames,
    runTask,
    scheduleTask,
    cancelScheduledTask,
    registerTask: (name, runner) => void runners.set(name, runner),
    startTask: (name, payload) => void runTask(name, payload),
    countRunningTasks: () => runningTasks.size,
    reevaluateTriggers() {
      Array.from(schedule).forEach(([name, { trigger }]) => scheduleTask(name, trigger));
    },
    reset() {
      runners.clear();
      runningTasks.clear();
      schedule.forEach((_entry, name) => cancelScheduledTask(name));
    },
  };
}
