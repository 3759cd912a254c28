import pLimit from 'p-limit';
import * as z from 'zod';

import type { Analyzer } from '../analysis/analyzer';
import { type Detection, type DetectionSubject, getFileContext } from '../detections/detection';
import type { DetectionRepository } from '../detections/detection-repository';
import { hasStoragePermission } from '../permissions/storage-access';
import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from '../threat-db/threat-database';
import { checkRoots } from './check-roots';
import type { CheckDependencies } from './check-scope';
import type { CacheEntry } from './file-cache';
import { pruneEntries } from './prune-cache';
import { createAppRoots } from './scan-roots';

const DETECTION_PAGE_SIZE = 256;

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
  const { changes, database, documents, platform } = context;
  const { apps, files, logger } = platform;
  const { analyzer, detections, fileCache, threatDb } = dependencies;
  const enqueue = pLimit(1);
  const appliedRevision = documents.openDocument({
    key: 'rechecked-revision',
    version: 1,
    schema: z.string().nullable(),
    createDefault: () => null,
  });
  /** Keeps a run without the storage permission, which is incomplete, from being repeated until that is granted. */
  let revisionCheckedWithoutStorage: string | null = null;
  let rebuildCount = 0;
  let isStarted = false;

  // The pending detections are lost with the database, and a re-check finds them again from the cache.
  database.addRebuildHandler(async ({ transaction }) => {
    rebuildCount += 1;
    revisionCheckedWithoutStorage = null;
    const entryCount = await fileCache.countEntries('/').catch((error: unknown) => {
      logger.logError('Cannot count the entries of the file cache', error);
      return null;
    });
    if (entryCount !== 0) {
      await transaction.execute('INSERT INTO pending_recheck VALUES (1)');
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

  async function reviseDetections(pending: readonly Detection[]): Promise<void> {
    const factsById = await detections.findFacts(pending.map(({ id }) => id));
    const knownFiles = pending.flatMap(({ id, path, subject }) => {
      const facts = factsById.get(id);
      return facts ? [{ id, facts, context: getFileContext(path, subject) }] : [];
    });
    const judgements = await analyzer.judgeFiles(knownFiles);
    const verdicts = knownFiles.map(({ id }, index) => ({ id, threat: judgements[index]?.threat }));
    await detections.reviseThreats(
      verdicts.flatMap(({ id, threat }) => (threat ? [{ ...threat, id }] : [])),
    );
    await detections.dismissDetections(
      verdicts.filter(({ threat }) => threat === null).map(({ id }) => id),
      'withdrawn',
    );
  }

  async function recheckAll(canReadStorage: boolean): Promise<void> {
    const appSubjects = await listAppSubjects();
    await fileCache.forEachPage('/', async (page) => {
      const entries = page.filter(({ isApp }) => isApp || canReadStorage);
      await recheckEntries(entries, appSubjects);
      await pruneEntries(files, fileCache, entries);
    });
    // Last, so that a detection which now needs other facts has received them above.
    const pending = await detections.listPendingDetections();
    for (let start = 0; start < pending.length; start += DETECTION_PAGE_SIZE) {
      await reviseDetections(pending.slice(start, start + DETECTION_PAGE_SIZE));
    }
  }

  async function runRecheck(): Promise<void> {
    const revision = threatDb.getRevision();
    if (revision === null) {
      return;
    }
    const { isRecheckPending } = await detections.getPendingSummary();
    const initialRebuildCount = rebuildCount;
    const canReadStorage = await hasStoragePermission(platform);
    const isApplied = !isRecheckPending && revision === (await appliedRevision.read());
    if (isApplied || (!canReadStorage && revision === revisionCheckedWithoutStorage)) {
      return;
    }
    await recheckAll(canReadStorage);
    const isComplete = canReadStorage && (await hasStoragePermission(platform));
    if (rebuildCount !== initialRebuildCount) {
      return;
    }
    if (!isComplete) {
      revisionCheckedWithoutStorage = revision;
      return;
    }
    if (isRecheckPending) {
      await database.execute('DELETE FROM pending_recheck');
      changes.publishChange('detections');
    }
    await appliedRevision.update(() => revision);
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
