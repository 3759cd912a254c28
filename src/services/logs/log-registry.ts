import type { SettingsGuard } from '../parental-control/settings-guard';

export interface LogRegistry {
  /** Each feature that keeps a log or a history registers how to empty it. */
  addClearHandler(clearLog: () => Promise<void>): void;
  /** Quarantine, pending threats and settings stay. */
  clearLogs(): Promise<void>;
}

export function createLogRegistry(guard: SettingsGuard): LogRegistry {
  const handlers: (() => Promise<void>)[] = [];
  return {
    addClearHandler: (clearLog) => void handlers.push(clearLog),
    async clearLogs() {
      await guard.requireSettingsAccess();
      for (const clearLog of handlers) {
        await clearLog();
      }
    },
  };
}
