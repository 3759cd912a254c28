import type { Platform } from '../../platform/platform';
import type { Exclusions } from '../exclusions/exclusions';
import {
  createDirectoryWalker,
  type ListingPage,
  type PageReader,
  type WalkOptions,
} from './directory-walker';
import type { FileCache } from './file-cache';
import type { FileChecker } from './file-checker';
import type { PauseGate } from './pause-gate';
import { processBatches } from './process-batches';
import { pruneDirectories } from './prune-cache';
import type { ScanSectionName } from './scan';
import { createRootResolver, type ResolvedRoot } from './scan-roots';
import type { ScopeSection } from './scan-scope';
import type { ScanTracker } from './scan-tracker';

/** About 6 MB. A larger section is listed twice, which keeps memory flat. */
export const MAX_RETAINED_TARGET_COUNT = 20_000;

export interface CheckDependencies {
  exclusions: Exclusions;
  fileCache: FileCache;
  fileChecker: FileChecker;
}

export interface ScanRun {
  scanId: string;
  tracker: ScanTracker;
  gate: PauseGate;
  signal: AbortSignal;
}

interface CountedSection {
  name: ScanSectionName;
  /** The number of targets that were found by listing a directory. */
  childFileCount: number;
  /** Starts at the first page again. */
  readPage: PageReader;
}

async function countSection(
  name: ScanSectionName,
  roots: readonly ResolvedRoot[],
  options: WalkOptions,
  { tracker, gate, signal }: ScanRun,
): Promise<CountedSection> {
  const readPage = createDirectoryWalker(roots, options);
  let retainedPages: ListingPage[] | null = [];
  let rootFileCount: number | null = null;
  let fileCount = 0;
  for (let page = await readPage(); page && !signal.aborted; page = await readPage()) {
    tracker.addToEstimate(page.targets);
    fileCount += page.targets.length;
    rootFileCount ??= fileCount;
    retainedPages?.push(page);
    retainedPages = fileCount > MAX_RETAINED_TARGET_COUNT ? null : retainedPages;
    await gate.waitUntilResumed();
  }
  const pages = retainedPages;
  return {
    name,
    childFileCount: fileCount - (rootFileCount ?? 0),
    readPage: pages
      ? () => Promise.resolve(pages.shift() ?? null)
      : createDirectoryWalker(roots, options),
  };
}

function checkSection(
  fileChecker: FileChecker,
  { name, readPage }: CountedSection,
  { scanId, tracker, gate, signal }: ScanRun,
): Promise<void> {
  async function readAndTrackPage(): Promise<ListingPage | null> {
    const page = await readPage();
    if (page !== null) {
      tracker.addOmissions(page);
    }
    return page;
  }

  return processBatches(readAndTrackPage, signal, async (batch) => {
    await gate.waitUntilResumed();
    if (!signal.aborted) {
      tracker.startBatch(name, batch);
      const options = { origin: 'scan', scanId, useCache: true, signal } as const;
      tracker.finishBatch(batch, await fileChecker.checkFiles(batch, options));
    }
  });
}

/** Counts the files of every section, so that progress has a total, then checks the sections in order. */
export async function checkScope(
  { files, logger }: Platform,
  { exclusions, fileCache, fileChecker }: CheckDependencies,
  scope: readonly ScopeSection[],
  run: ScanRun,
): Promise<void> {
  const { tracker, signal } = run;
  tracker.setSections(scope.map(({ name }) => name));
  const { rootPaths, directoryPaths, resolveRoots } = createRootResolver(files);
  const options = { files, rootPaths, matcher: await exclusions.createMatcher() };
  const sections: CountedSection[] = [];
  for (const { name, listRoots } of scope) {
    if (!signal.aborted) {
      const roots = await resolveRoots(await listRoots(), signal);
      sections.push(await countSection(name, roots, options, run));
    }
  }
  for (const section of sections) {
    await checkSection(fileChecker, section, run);
  }
  if (!signal.aborted) {
    const fileCount = sections.reduce((sum, { childFileCount }) => sum + childFileCount, 0);
    await pruneDirectories(files, fileCache, directoryPaths, fileCount, signal).catch(
      (error: unknown) => logger.logError('Cannot prune the file cache', error),
    );
  }
}
