import { millisecondsInHour } from 'date-fns/constants';

import type { TaskPayload } from '../../platform/background-tasks';
import type { Platform } from '../../platform/platform';

const KEEP_AWAKE_TASK = 'keep-awake';
const KEEP_AWAKE_TIMEOUT_MS = 6 * millisecondsInHour;

export type TaskHandler = (payload: TaskPayload) => Promise<void>;

/** Handlers of headless tasks. They run with no screen mounted, after the services have started. */
export interface TaskRegistry {
  /** Call from a feature's factory, not from its `start`. A task runs all its handlers, and logs their errors. */
  addHandler(name: string, handler: TaskHandler): void;
  /** Keeps the device awake and timers running until `work` settles. Errors of `work` are left to the caller. */
  keepAwake(work: Promise<unknown>): void;
  /** Waits for the services, runs `handler` and logs its error. Never rejects. */
  runHandler(name: string, handler: () => Promise<void>): Promise<void>;
}

export function createTaskRegistry(
  { backgroundTasks, logger }: Platform,
  startServices: () => Promise<void>,
): TaskRegistry {
  const handlersByName = new Map<string, TaskHandler[]>();
  const pendingWork: Promise<unknown>[] = [];

  async function runHandler(name: string, handler: () => Promise<void>): Promise<void> {
    try {
      await startServices();
      await handler();
    } catch (error) {
      logger.logError(`Background task "${name}" failed`, error);
    }
  }

  backgroundTasks.registerTask(KEEP_AWAKE_TASK, async () => {
    await pendingWork.shift();
  });

  return {
    runHandler,
    addHandler(name, handler) {
      const handlers = [...(handlersByName.get(name) ?? []), handler];
      handlersByName.set(name, handlers);
      if (handlers.length === 1) {
        backgroundTasks.registerTask(name, async (payload) => {
          const currentHandlers = handlersByName.get(name) ?? [];
          await Promise.all(currentHandlers.map((run) => runHandler(name, () => run(payload))));
        });
      }
    },
    keepAwake(work) {
      pendingWork.push(Promise.allSettled([work]));
      backgroundTasks.startTask(KEEP_AWAKE_TASK, {}, KEEP_AWAKE_TIMEOUT_MS);
    },
  };
}
