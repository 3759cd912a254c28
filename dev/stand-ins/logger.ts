import type { Logger } from '../../src/platform/logger';

export interface RecordingLogger extends Logger {
  readonly entries: { message: string; error: unknown }[];
}

export function createLogger(onChange: () => void): RecordingLogger {
  const entries: RecordingLogger['entries'] = [];
  return {
    entries,
    logError(message, error) {
      entries.push({ message, error });
      onChange();
    },
  };
}
