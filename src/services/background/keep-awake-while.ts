import type { StoreApi } from 'zustand/vanilla';

import type { TaskRegistry } from './task-registry';

/** Holds a task during each period in which `isBusy` is true of the store's state, and through its `finishWork`. */
export function keepAwakeWhile<State>(
  tasks: TaskRegistry,
  store: StoreApi<State>,
  isBusy: (state: State) => boolean,
  finishWork: () => Promise<void>,
): void {
  let endPeriod: (() => void) | null = null;
  store.subscribe((state) => {
    if (!isBusy(state)) {
      endPeriod?.();
      endPeriod = null;
    } else if (endPeriod === null) {
      const period = new Promise<void>((resolve) => {
        endPeriod = resolve;
      });
      tasks.keepAwake(period.then(finishWork));
    }
  });
}
