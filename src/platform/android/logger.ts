import type { Logger } from '../logger';

/** Writes to logcat, under the tag ReactNativeJS. */
export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
