import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { homedir, hostname } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import signingKey from '../../server/dev/signing-key.json';
import type { BinaryCodec } from '../../src/platform/binary-codec';
import type { InstalledApps } from '../../src/platform/installed-apps';
import type { Platform } from '../../src/platform/platform';
import { createAccessibilityStandIns } from '../stand-ins/accessibility';
import { createLifecycle } from '../stand-ins/app-lifecycle';
import { createBackgroundStandIns } from '../stand-ins/background';
import { createBilling } from '../stand-ins/billing';
import { createClipboard } from '../stand-ins/clipboard';
import { createRunningClock } from '../stand-ins/clock';
import { createFirewall } from '../stand-ins/firewall';
import { createHaptics } from '../stand-ins/haptics';
import { createKeyValueStore } from '../stand-ins/key-value-store';
import { createPermissions } from '../stand-ins/permissions';
import { createSecretHasher } from '../stand-ins/secret-hasher';
import { createSecuritySettings } from '../stand-ins/security-settings';
import { createSharing } from '../stand-ins/sharing';
import { createNodeFileSystem } from './file-system';
import { createFileStore } from './key-value-store';
import { createNodeRecoveryStorage } from './recovery-storage';
import { createNodeSqlite, type NodeSqlite } from './sqlite';
import { createNodeZipEntries } from './zip-entries';

export interface NodePlatform extends Platform {
  sqlite: NodeSqlite;
}

const codec: BinaryCodec = {
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  async decompressText(bytes, maxOutputLength) {
    // With one output chunk, libuv's pool needs no turn of the main thread until it has finished.
    const options = { maxOutputLength, chunkSize: maxOutputLength };
    return (await promisify(gunzip)(bytes, options)).toString();
  },
};

const noApps: InstalledApps = {
  listApps: async () => [],
  findApp: async () => null,
  getIconUri: async () => null,
  requestUninstall: async () => {},
  openAppSettings: async () => {},
};

function throwNoNetwork(): never {
  throw new TypeError('The Node platform has no network');
}

function listPublicKeys(): string[] {
  const configuredKeys = process.env.PARAPET_THREATDB_PUBLIC_KEYS?.match(/[^\s,]+/g);
  return [signingKey.publicKey, ...(configuredKeys ?? [])];
}

/** This computer as a device: its real files, no apps and no network. */
export function createNodePlatform(stateDirectory: string): NodePlatform {
  // The subdirectory keeps the caller's own files in `stateDirectory` apart from ours.
  function createDirectory(name: string): string {
    const path = join(stateDirectory, 'parapet', name);
    mkdirSync(path, { recursive: true });
    return path;
  }

  const files = createNodeFileSystem();
  const clock = createRunningClock();
  const lifecycle = createLifecycle();
  const permissions = createPermissions(new Map([['storage', 'granted']]));
  const background = createBackgroundStandIns({ clock, lifecycle, permissions });
  return {
    ...background,
    ...createAccessibilityStandIns({ apps: noApps, clock, lifecycle, permissions }),
    configuration: { apiUrl: '', threatDbPublicKeys: listPublicKeys(), appVersion: '0.0.0-dev' },
    device: { name: hostname(), kind: 'phone' },
    privateDirectories: {
      quarantine: createDirectory('quarantine'),
      cache: createDirectory('cache'),
    },
    apps: noApps,
    billing: createBilling(),
    browsers: { listBrowserPackages: async () => [], openBlankPage: async () => false },
    clipboard: createClipboard(),
    clock,
    codec,
    documentPicker: { pickDocuments: async () => [] },
    files,
    firewall: createFirewall({ ...background, clock, permissions }),
    zipEntries: createNodeZipEntries(files),
    http: { fetch: async () => throwNoNetwork(), openSocket: throwNoNetwork },
    haptics: createHaptics(),
    keyValueStore: createFileStore(createDirectory('documents')),
    lifecycle,
    logger: { logError: (message, error) => console.error(message, error) },
    permissions,
    recoveryStorage: createNodeRecoveryStorage(createDirectory('recovery')),
    secretHasher: createSecretHasher(),
    secureStore: createKeyValueStore(),
    securitySettings: createSecuritySettings(),
    sharedStorage: {
      listVolumes: async () => [{ path: homedir(), label: 'Home', isRemovable: false }],
      getDownloadsDirectory: async () => join(homedir(), 'Downloads'),
      listMediaPaths: async () => [],
    },
    sharing: createSharing(files),
    sqlite: createNodeSqlite(createDirectory('databases')),
  };
}
