import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Logger } from '../../platform/logger';

/** By name, in the order in which they run. A step that can reject must register its listeners last. */
export type StartupSteps = Record<string, () => Promise<void> | void>;

export interface Startup {
  failedStepNames: StoreApi<readonly string[]>;
  /** Runs each step that has not yet succeeded, whatever happens to the others. Never rejects. */
  runSteps(): Promise<void>;
}

export function createStartup(logger: Logger, steps: StartupSteps): Startup {
  const remainingSteps = new Map(Object.entries(steps));
  const failedStepNames = createStore<readonly string[]>(() => []);
  let currentRun: Promise<void> | null = null;

  async function runRemainingSteps(): Promise<void> {
    for (const [name, runStep] of remainingSteps) {
      try {
        await runStep();
        remainingSteps.delete(name);
      } catch (error) {
        logger.logError(`Startup step "${name}" failed`, error);
      }
    }
    if (remainingSteps.size !== failedStepNames.getState().length) {
      failedStepNames.setState([...remainingSteps.keys()], true);
    }
  }

  return {
    failedStepNames,
    runSteps() {
      currentRun ??= runRemainingSteps().finally(() => {
        currentRun = null;
      });
      return currentRun;
    },
  };
}
