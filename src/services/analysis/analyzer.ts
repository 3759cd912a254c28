import { loadRules, type Rule } from '../heuristics/rules';
import type { ThreatDatabase } from '../threat-db/threat-database';
import type { FileContext, FileFacts, HashedFile } from './facts';
import { judgeFiles } from './judge-files';
import type { JudgedFile, Judgement } from './judgement';
import { readFacts, type ReadingPlatform } from './read-facts';

export type ThreatLookup = Pick<ThreatDatabase, 'getInfo' | 'findEntries' | 'listEntries'>;

/** Both methods reject with `NoThreatDatabaseError` without a database. */
export interface Analyzer {
  /**
   * Reads nothing unless `file.isZipCandidate`. `context` and the rules only decide which code strings are searched
   * for. A file error or an aborted `signal` gives the `skipReason` `unreadable`.
   */
  readFacts(file: HashedFile, context: FileContext, signal: AbortSignal): Promise<FileFacts>;
  /** Returns one judgement per file, in order, and reads no content. */
  judgeFiles(files: readonly JudgedFile[]): Promise<Judgement[]>;
}

export function createAnalyzer(platform: ReadingPlatform, threatDb: ThreatLookup): Analyzer {
  let loaded: { version: number | undefined; rules: Rule[] } | null = null;

  async function getRules(): Promise<Rule[]> {
    const version = threatDb.getInfo()?.version;
    if (loaded === null || loaded.version !== version) {
      loaded = { version, rules: loadRules(await threatDb.listEntries('heuristic_rules')) };
    }
    return loaded.rules;
  }

  return {
    readFacts: (file, context, signal) => readFacts({ platform, getRules, signal }, file, context),
    judgeFiles: (files) => judgeFiles(files, threatDb, getRules),
  };
}
