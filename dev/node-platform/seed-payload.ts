import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import seed from '../../server/dev/seed.json';
import heuristicRules from '../../server/parapet/threatdb/heuristic_rules.json';
import { buildPayload } from '../threat-db/build-payload';

/** Writes a snapshot of the test signatures and the rules, and returns its path. */
export function writeSeedPayload(directory: string): string {
  const path = join(directory, 'seed.ptdb');
  const upserts = { ...seed, heuristic_rules: heuristicRules };
  writeFileSync(path, buildPayload({ fromVersion: null, version: 1, releasedAt: 0, upserts }));
  return path;
}
