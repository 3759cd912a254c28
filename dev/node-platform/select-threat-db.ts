import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import seed from '../../server/dev/seed.json';
import heuristicRules from '../../server/parapet/threatdb/heuristic_rules.json';
import { openPayload } from '../../src/services/threat-db/payload';
import { FILE_NAMES, type ThreatDatabase } from '../../src/services/threat-db/threat-database';
import { buildPayload } from '../threat-db/build-payload';
import type { NodePlatform } from './node-platform';

const MANIFEST_KEY = 'installed-manifest';

function writeSeedPayload(directory: string): string {
  const path = join(directory, 'seed.ptdb');
  const upserts = { ...seed, heuristic_rules: heuristicRules };
  writeFileSync(path, buildPayload({ fromVersion: null, version: 1, releasedAt: 0, upserts }));
  return path;
}

/**
 * Verifies the payload at `payloadPath` (default: the test signatures and the rules), and returns the function
 * that installs it once the threat database is open. Call it before any database is open.
 */
export async function selectThreatDb(
  platform: NodePlatform,
  payloadPath = writeSeedPayload(platform.privateDirectories.cache),
): Promise<(threatDb: ThreatDatabase) => Promise<void>> {
  const payload = await openPayload(platform, payloadPath);
  const manifest = JSON.stringify(payload.manifest);
  const isInstalled = (await platform.keyValueStore.getItem(MANIFEST_KEY)) === manifest;
  // The app refuses a version that is not newer, but here the caller's snapshot always applies.
  if (!isInstalled && payload.manifest.fromVersion === null) {
    await platform.keyValueStore.removeItem(MANIFEST_KEY);
    await Promise.all(FILE_NAMES.map((name) => platform.sqlite.deleteDatabase(name)));
  }

  return async (threatDb) => {
    if (!isInstalled || threatDb.getInfo() === null) {
      await threatDb.installPayload(payload);
      await platform.keyValueStore.setItem(MANIFEST_KEY, manifest);
    }
  };
}
