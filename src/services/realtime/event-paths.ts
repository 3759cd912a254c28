import type { FileEvent } from '../../platform/protection-service';

/** Includes the previous path of a renamed file. */
export function listEventPaths(events: readonly FileEvent[]): string[] {
  return events.flatMap((event) =>
    event.type === 'renamed' ? [event.previousPath, event.path] : event.path,
  );
}
