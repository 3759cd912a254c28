import type { AppLifecycle } from '../../src/platform/app-lifecycle';
import { createEmitter } from './emitter';

export interface SimulatedLifecycle extends AppLifecycle {
  setForeground(isInForeground: boolean): void;
  removeListeners(): void;
}

export function createLifecycle(): SimulatedLifecycle {
  const changes = createEmitter<boolean>();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    onForegroundChange: changes.subscribe,
    removeListeners: changes.removeListeners,
    setForeground(value) {
      if (value !== isInForeground) {
        isInForeground = value;
        changes.emit(value);
      }
    },
  };
}
