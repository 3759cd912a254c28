import type { FileHash } from '../../platform/file-system';
import type { Platform } from '../../platform/platform';
import type { Analyzer } from '../analysis/analyzer';
import type { FileFacts } from '../analysis/facts';
import type { JudgedFile, Judgement } from '../analysis/judgement';
import { getFileContext } from '../detections/detection';
import { NoThreatDatabaseError } from '../threat-db/threat-database';
import type { FileCache, JudgedEntry } from './file-cache';
import { createSkippedFile, type ScanTarget, type SkippedFile } from './scan';

/**
 * FAT stores times in steps of 2 s, and some Android versions report whole seconds. A second write within one step
 * leaves the fingerprint as it was, so a fingerprint counts only once its step has passed.
 */
export const MIN_FINGERPRINT_AGE_MS = 3000;

export interface KnownFile extends JudgedFile {
  target: ScanTarget;
}

export interface ReadFile extends KnownFile {
  /** See `CacheEntry.fingerprint`. */
  stableFingerprint: string | null;
}

/** Gets the facts of files. The cache only saves time: a failure of it is logged, and the files are read. */
export interface FileReader {
  /** A target that is marked clean for the threat database's `revision` is in neither list. */
  findCachedFiles(
    targets: readonly ScanTarget[],
    revision: string | null,
  ): Promise<{ knownFiles: KnownFile[]; uncachedTargets: ScanTarget[] }>;
  /** See `FileCache.markClean`. */
  markClean(files: readonly KnownFile[], revision: string | null): Promise<void>;
  /** Reads the content. After `signal` aborts, unfinished files are in neither list. */
  readFiles(
    targets: readonly ScanTarget[],
    signal: AbortSignal,
  ): Promise<{ knownFiles: ReadFile[]; skippedFiles: SkippedFile[] }>;
  /** Writes the cache. `judgements` has one element per file, made after `revision` was taken. */
  storeFiles(
    files: readonly ReadFile[],
    judgements: readonly Judgement[],
    revision: string | null,
  ): Promise<void>;
}

export function createFileReader(
  { clock, files, logger }: Platform,
  analyzer: Analyzer,
  cache: FileCache,
): FileReader {
  /** A file that triggers a defect in a parser must not end the scan of all the others. */
  async function readArchive(
    { path, subject }: ScanTarget,
    hash: FileHash,
    signal: AbortSignal,
  ): Promise<FileFacts> {
    try {
      return await analyzer.readFacts(hash, getFileContext(path, subject), signal);
    } catch (error) {
      if (error instanceof NoThreatDatabaseError) {
        throw error;
      }
      logger.logError(`Cannot analyze the file at path "${path}"`, error);
      return { sha256: hash.sha256, skipReason: 'unreadable' };
    }
  }

  async function isUnchanged({ path, fingerprint }: ScanTarget): Promise<boolean> {
    const [info] = await files.resolvePaths([path]);
    return info !== undefined && 'fingerprint' in info && info.fingerprint === fingerprint;
  }

  function logWriteError(error: unknown): void {
    logger.logError('Cannot write to the file cache', error);
  }

  return {
    markClean: (knownFiles, revision) =>
      cache
        .markClean(
          knownFiles.map(({ target, facts }) => ({ path: target.path, facts })),
          revision,
        )
        .catch(logWriteError),

    async findCachedFiles(targets, revision) {
      const factsByIndex = await cache.findFacts(targets, revision).catch((error: unknown) => {
        logger.logError('Cannot read the file cache', error);
        return null;
      });
      const knownFiles: KnownFile[] = [];
      const uncachedTargets: ScanTarget[] = [];
      targets.forEach((target, index) => {
        const facts = factsByIndex?.[index];
        if (!facts) {
          uncachedTargets.push(target);
        } else if (facts !== true) {
          knownFiles.push({ target, facts, context: getFileContext(target.path, target.subject) });
        }
      });
      return { knownFiles, uncachedTargets };
    },

    async readFiles(targets, signal) {
      const startedAt = clock.getWallTime();
      const hashes = await files.hashFiles(
        targets.map(({ path }) => path),
        signal,
      );
      const knownFiles: ReadFile[] = [];
      const skippedFiles: SkippedFile[] = [];
      for (const [index, target] of targets.entries()) {
        const { path, subject, fingerprint, changedAt } = target;
        const hash = hashes[index] ?? { path, error: 'io_error' };
        if ('error' in hash) {
          skippedFiles.push(createSkippedFile(path, hash.error));
          continue;
        }
        const facts = hash.isZipCandidate
          ? await readArchive(target, hash, signal)
          : { sha256: hash.sha256 };
        const isComplete = facts.skipReason !== 'unreadable';
        if (!isComplete && signal.aborted) {
          continue;
        }
        // The facts belong to the fingerprint only if it was the same before the first read and after the last.
        const isStable =
          isComplete &&
          Math.abs(startedAt - changedAt) >= MIN_FINGERPRINT_AGE_MS &&
          hash.fingerprint === fingerprint &&
          (!hash.isZipCandidate || (await isUnchanged(target)));
        knownFiles.push({
          target:
            hash.sizeBytes === target.sizeBytes ? target : { ...target, sizeBytes: hash.sizeBytes },
          facts,
          context: getFileContext(path, subject),
          stableFingerprint: isStable ? fingerprint : null,
        });
      }
      return { knownFiles, skippedFiles: signal.aborted ? [] : skippedFiles };
    },

    async storeFiles(readFiles, judgements, revision) {
      const entries: JudgedEntry[] = [];
      readFiles.forEach(({ target: { path, subject }, facts, stableFingerprint }, index) => {
        if (subject.type !== 'document') {
          const isClean = judgements[index]?.threat === null;
          const isApp = subject.type === 'app';
          entries.push({ path, fingerprint: stableFingerprint, isApp, isClean, facts });
        }
      });
      await cache.storeEntries(entries, revision).catch(logWriteError);
    },
  };
}
