import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import seed from '../../server/dev/seed.json';
import heuristicRules from '../../server/parapet/threatdb/heuristic_rules.json';
import { MANIFEST_OFFSET, openPayload } from '../../src/services/threat-db/payload';
import { FILE_NAMES, type ThreatDatabase } from '../../src/services/threat-db/threat-database';
import { buildPayload } from '../threat-db/build-payload';
import type { NodePlatform } from './node-platform';

const IDENTITY_KEY = 'installed-payload';

function writeSeedPayload(directory: string): string {
  const path = join(directory, 'seed.ptdb');
  const upserts = { ...seed, heuristic_rules: heuristicRules };
  writeFileSync(path, buildPayload({ fromVersion: null, version: 1, releasedAt: 0, upserts }));
  return path;
}

/** The header holds the signature, which covers all content. Comparing it is much faster than verifying it again. */
async function readIdentity({ configuration, files }: NodePlatform, path: string): Promise<string> {
  const header = Buffer.from(await files.readRange(path, 0, MANIFEST_OFFSET)).toString('hex');
  return [header, statSync(path).size, ...configuration.threatDbPublicKeys].join(' ');
}

/**
 * Opens `threatDb` with the payload at `payloadPath` (default: the test signatures and the rules), which it
 * installs unless the previous run did.
 */
export async function selectThreatDb(
  platform: NodePlatform,
  threatDb: ThreatDatabase,
  payloadPath = writeSeedPayload(platform.privateDirectories.cache),
): Promise<void> {
  const { keyValueStore, sqlite } = platform;
  const identity = await readIdentity(platform, payloadPath);
  if ((await keyValueStore.getItem(IDENTITY_KEY)) === identity) {
    await threatDb.openDatabase();
  }
  if (threatDb.getInfo() !== null) {
    return;
  }
  const payload = await openPayload(platform, payloadPath);
  // The app refuses a version that is not newer, but here the caller's snapshot always applies.
  if (payload.manifest.fromVersion === null) {
    await keyValueStore.removeItem(IDENTITY_KEY);
    await Promise.all(FILE_NAMES.map((name) => sqlite.deleteDatabase(name)));
  }
  await threatDb.openDatabase();
  await threatDb.installPayload(payload);
  await keyValueStore.setItem(IDENTITY_KEY, identity);
}
