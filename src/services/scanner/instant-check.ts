import type { ServiceContext } from '../service-context';
import { incrementCounters } from '../statistics/daily-counters';
import { checkRoots, type RootCheckResult } from './check-roots';
import type { CheckDependencies } from './check-scope';
import { createAppRoots, createPathRoots, type ScanRoot } from './scan-roots';

/**
 * Checks files at once, beside any running scan. It honors exclusions, records threats, and rejects with
 * `NoThreatDatabaseError` if there is a file to judge and no database.
 */
export interface InstantCheck {
  /** A directory is checked with everything below it. With `useCache`, only new and changed files are read. */
  checkPaths(
    paths: readonly string[],
    signal?: AbortSignal,
    options?: { useCache: boolean },
  ): Promise<RootCheckResult>;
  /** The result is empty if the app is not installed. */
  checkApp(packageName: string): Promise<RootCheckResult>;
}

export function createInstantCheck(
  { database, platform }: ServiceContext,
  dependencies: CheckDependencies,
): InstantCheck {
  const { apps, clock, files, logger } = platform;

  async function checkAndCount(
    roots: readonly ScanRoot[],
    signal = new AbortController().signal,
    useCache = false,
  ): Promise<RootCheckResult> {
    const options = { origin: 'instant_check', useCache, signal } as const;
    const result = await checkRoots(files, dependencies, roots, options);
    // A sweep through the cache passes over the same files again and again.
    if (!useCache && result.checkedCount > 0) {
      await incrementCounters(database, clock.getWallTime(), {
        files_checked: result.checkedCount,
      }).catch((error: unknown) => logger.logError('Cannot count the checked files', error));
    }
    return result;
  }

  return {
    checkPaths: (paths, signal, options) =>
      checkAndCount(createPathRoots(paths), signal, options?.useCache),

    async checkApp(packageName) {
      const app = await apps.findApp(packageName);
      return checkAndCount(app ? createAppRoots(app) : []);
    },
  };
}
