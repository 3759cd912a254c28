/** Receives errors that have no caller to propagate to. The log stays on the device. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
