import pLimit from 'p-limit';
import * as z from 'zod';

import type { Analyzer } from '../analysis/analyzer';
import { type DetectionSubject, getFileContext } from '../detections/detection';
import type { DetectionRepository } from '../detections/detection-repository';
import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from '../threat-db/threat-database';
import { checkRoots } from './check-roots';
import type { CheckDependencies } from './check-scope';
import type { CacheEntry } from './file-cache';
import { pruneEntries } from './prune-cache';
import { createAppRoots } from './scan-roots';

/** Applies a new database version to the files and apps that were checked before, and to the pending detections. */
export interface Recheck {
  /** Never rejects. A failed or interrupted re-check is repeated by the next call. */
  runIfNeeded(): Promise<void>;
  /** Runs now, and after each change to the threat database. */
  start(): void;
}

interface Dependencies extends CheckDependencies {
  analyzer: Analyzer;
  detections: DetectionRepository;
  threatDb: ThreatDatabase;
}

export function createRecheck(context: ServiceContext, dependencies: Dependencies): Recheck {
  const { changes, documents, platform } = context;
  const { apps, files, logger, permissions } = platform;
  const { analyzer, detections, fileCache, threatDb } = dependencies;
  const enqueue = pLimit(1);
  const appliedRevision = documents.openDocument({
    key: 'rechecked-revision',
    version: 1,
    schema: z.string().nullable(),
    createDefault: () => null,
  });
  /** Also set by a run without the storage permission, which the next process repeats. */
  let attemptedRevision: string | null = null;
  let rebuildCount = 0;
  let isStarted = false;

  // The pending detections are lost with the database, and a re-check finds them again from the cache.
  context.database.addRebuildHandler(async () => {
    rebuildCount += 1;
    attemptedRevision = null;
    if ((await appliedRevision.read()) !== null) {
      await appliedRevision.update(() => null);
    }
    if (isStarted) {
      void runIfNeeded();
    }
  });

  async function listAppSubjects(): Promise<Map<string, DetectionSubject | undefined>> {
    const roots = (await apps.listApps()).flatMap(createAppRoots);
    const entries = await files.resolvePaths(roots.map(({ path }) => path));
    return new Map(entries.map(({ path }, index) => [path, roots[index]?.subject]));
  }

  /** Only the files that the cached facts flag, or leave in doubt, get a regular check. */
  async function recheckEntries(
    entries: readonly CacheEntry[],
    appSubjects: Map<string, DetectionSubject | undefined>,
  ): Promise<void> {
    const knownFiles = entries.flatMap(({ path, isApp, facts }) => {
      const subject = isApp ? appSubjects.get(path) : ({ type: 'file' } as const);
      return subject ? [{ path, subject, facts, context: getFileContext(path, subject) }] : [];
    });
    const revision = threatDb.getRevision();
    const judgements = await analyzer.judgeFiles(knownFiles);
    const isClean = (index: number): boolean =>
      judgements[index]?.threat === null && !judgements[index].needsReading;
    const roots = knownFiles.filter((_file, index) => !isClean(index));
    const { signal } = new AbortController();
    await checkRoots(files, dependencies, roots, { origin: 'recheck', useCache: true, signal });
    await fileCache
      .markClean(
        knownFiles.filter((_file, index) => isClean(index)),
        revision,
      )
      .catch((error: unknown) => logger.logError('Cannot mark clean files in the cache', error));
  }

  async function revisePendingDetections(): Promise<void> {
    for (const { id, path, subject } of await detections.listPendingDetections()) {
      const facts = await detections.findFacts(id);
      const [judgement] = await analyzer.judgeFiles(
        facts ? [{ facts, context: getFileContext(path, subject) }] : [],
      );
      if (judgement) {
        await detections.reviseThreat(id, judgement.threat);
      }
    }
  }

  async function runRecheck(): Promise<void> {
    const revision = threatDb.getRevision();
    if (revision === null || [attemptedRevision, await appliedRevision.read()].includes(revision)) {
      return;
    }
    const initialRebuildCount = rebuildCount;
    // Without the permission, Android reports an existing file in shared storage as missing.
    const canReadStorage = (await permissions.getStatus('storage')) === 'granted';
    const appSubjects = await listAppSubjects();
    await fileCache.forEachPage('/', async (page) => {
      const entries = page.filter(({ isApp }) => isApp || canReadStorage);
      await recheckEntries(entries, appSubjects);
      await pruneEntries(files, fileCache, entries);
    });
    // Last, so that a detection which now needs other facts has received them above.
    await revisePendingDetections();
    if (rebuildCount !== initialRebuildCount) {
      return;
    }
    if (canReadStorage) {
      await appliedRevision.update(() => revision);
    }
    attemptedRevision = revision;
  }

  function runIfNeeded(): Promise<void> {
    return enqueue(runRecheck).catch((error: unknown) =>
      logger.logError('The re-check against the threat database failed', error),
    );
  }

  return {
    runIfNeeded,
    start() {
      isStarted = true;
      changes.subscribe((topic) => {
        if (topic === 'threat-db') {
          void runIfNeeded();
        }
      });
      void runIfNeeded();
    },
  };
}
