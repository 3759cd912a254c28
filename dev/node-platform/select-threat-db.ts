import { statSync } from 'node:fs';

import { MANIFEST_OFFSET } from '../../src/services/threat-db/payload';
import { FILE_NAMES, type ThreatDatabase } from '../../src/services/threat-db/threat-database';
import type { NodePlatform } from './node-platform';

const IDENTITY_KEY = 'installed-payload';

// This function and `selectThreatDb` import on demand: the cryptography library takes a tenth of the start-up time.
async function getSeedPayloadPath({ privateDirectories }: NodePlatform): Promise<string> {
  const { writeSeedPayload } = await import('./seed-payload');
  return writeSeedPayload(privateDirectories.cache);
}

/** The header holds the signature, which covers all content. Comparing it is much faster than verifying it again. */
async function readIdentity({ configuration, files }: NodePlatform, path: string): Promise<string> {
  const header = Buffer.from(await files.readRange(path, 0, MANIFEST_OFFSET)).toString('hex');
  return [header, statSync(path).size, ...configuration.threatDbPublicKeys].join(' ');
}

/**
 * Opens `threatDb` with the payload at `selectedPath` (default: the test signatures and the rules), which it
 * installs unless the previous run did.
 */
export async function selectThreatDb(
  platform: NodePlatform,
  threatDb: ThreatDatabase,
  selectedPath?: string,
): Promise<void> {
  const payloadPath = selectedPath ?? (await getSeedPayloadPath(platform));
  const { keyValueStore, sqlite } = platform;
  const identity = await readIdentity(platform, payloadPath);
  if ((await keyValueStore.getItem(IDENTITY_KEY)) === identity) {
    await threatDb.openDatabase();
  }
  if (threatDb.getInfo() !== null) {
    return;
  }
  const { openPayload } = await import('../../src/services/threat-db/open-payload');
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
