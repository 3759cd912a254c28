export type TaskPayload = Readonly<Record<string, string>>;

export interface TaskTrigger {
  /** The earliest wall time. Android may defer the task to save battery. */
  startAt: number;
  /** If set, the task also waits for such a connection. `wifi` includes Ethernet. */
  network?: 'any' | 'wifi';
}

/** Headless JavaScript tasks. While one runs, the device stays awake and JavaScript timers fire. */
export interface BackgroundTasks {
  /** Call while the bundle loads: native code can start the task right after. `runTask` must not reject. */
  registerTask(name: string, runTask: (payload: TaskPayload) => Promise<void>): void;
  /** The task ends when its promise resolves, or after `timeoutMs`. */
  startTask(name: string, payload: TaskPayload, timeoutMs: number): void;
  /** Starts the task once, with an empty payload. Replaces its previous trigger. A reboot clears all triggers. */
  scheduleTask(name: string, trigger: TaskTrigger): void;
  cancelScheduledTask(name: string): void;
}
