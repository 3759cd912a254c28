import signingKey from '../../server/dev/signing-key.json';
import type { HttpTransport } from '../../src/platform/http-transport';
import type { PermissionName, PermissionStatus } from '../../src/platform/permissions';
import type { DeviceInfo, Platform } from '../../src/platform/platform';
import { containsPath } from '../../src/services/files/paths';
import { type AccessibilityStandIns, createAccessibilityStandIns } from './accessibility';
import { createLifecycle, type SimulatedLifecycle } from './app-lifecycle';
import { type BackgroundStandIns, createBackgroundStandIns } from './background';
import { createInMemoryChangeSource } from './background/change-source';
import {
  type BillingRecord,
  createBilling,
  createBillingRecord,
  type SimulatedBilling,
} from './billing';
import { portableCodec } from './binary-codec';
import { createBrowsers, type SimulatedBrowsers } from './browsers';
import { createClipboard, type SimulatedClipboard } from './clipboard';
import { createManualClock, type SimulatedClock } from './clock';
import { createDocumentPicker, type SimulatedDocumentPicker } from './document-picker';
import { createEmitter } from './emitter';
import { InMemoryFileSystem } from './file-system';
import { createDirectoryNode, type DirectoryNode } from './file-tree';
import {
  createFirewall,
  createFirewallRecord,
  type FirewallRecord,
  type SimulatedFirewall,
} from './firewall';
import { createHaptics, type RecordingHaptics } from './haptics';
import {
  type AppRecords,
  createInstalledApps,
  type SimulatedInstalledApps,
} from './installed-apps';
import { createKeyValueStore, type InMemoryKeyValueStore } from './key-value-store';
import { createLockerMonitor, type SimulatedLockerMonitor } from './locker/monitor';
import { createLogger, type RecordingLogger } from './logger';
import { DOWNLOADS_PATH, PRIVATE_DIRECTORIES, SHARED_STORAGE_ROOT } from './paths';
import {
  createPermissions,
  type SimulatedPermissions,
  TV_UNAVAILABLE_PERMISSIONS,
} from './permissions';
import { createProcessTransport } from './process-transport';
import { createRecoveryStorage, type SimulatedRecoveryStorage } from './recovery-storage';
import { createSecretHasher } from './secret-hasher';
import {
  createSecuritySettings,
  type SecurityRecord,
  type SimulatedSecuritySettings,
} from './security-settings';
import { createSharedStorage, type SimulatedSharedStorage } from './shared-storage';
import { createSharing, type SimulatedSharing } from './sharing';
import { createSqlite, type InMemorySqlite } from './sqlite';
import { createPortableZipEntries } from './zip-entries';

export { DOWNLOADS_PATH, INTERNAL_STORAGE_PATH } from './paths';

/** What a device keeps while it is switched off. It can be passed to `structuredClone`. */
export interface DeviceState {
  rootDirectory: DirectoryNode;
  accessibilityConfigurations: Map<string, string>;
  apps: AppRecords;
  billing: BillingRecord;
  firewall: FirewallRecord;
  permissions: Map<PermissionName, PermissionStatus>;
  keyValueItems: Map<string, string>;
  secureItems: Map<string, string>;
  security: SecurityRecord;
  databaseImages: Map<string, Uint8Array>;
}

export interface SimulatedDevice
  extends
    Omit<Platform, keyof BackgroundStandIns | keyof AccessibilityStandIns>,
    BackgroundStandIns,
    AccessibilityStandIns {
  apps: SimulatedInstalledApps;
  billing: SimulatedBilling;
  browsers: SimulatedBrowsers;
  clipboard: SimulatedClipboard;
  clock: SimulatedClock;
  documentPicker: SimulatedDocumentPicker;
  files: InMemoryFileSystem;
  firewall: SimulatedFirewall;
  haptics: RecordingHaptics;
  keyValueStore: InMemoryKeyValueStore;
  lifecycle: SimulatedLifecycle;
  lockerMonitor: SimulatedLockerMonitor;
  logger: RecordingLogger;
  permissions: SimulatedPermissions;
  recoveryStorage: SimulatedRecoveryStorage;
  secureStore: InMemoryKeyValueStore;
  securitySettings: SimulatedSecuritySettings;
  sharedStorage: SimulatedSharedStorage;
  sharing: SimulatedSharing;
  sqlite: InMemorySqlite;
  /** Ends the app's process: drops its connections, timers and listeners. Stored data stays. */
  restart(): void;
  getState(): DeviceState;
  /** Returns a function that removes the listener. */
  onChange(listener: () => void): () => void;
}

export interface SimulatedDeviceOptions {
  http: HttpTransport;
  /** Default: a manual clock. */
  clock?: SimulatedClock;
  apiUrl?: string;
  kind?: DeviceInfo['kind'];
  name?: string;
  /** Default: empty storage, no apps and no permissions. */
  state?: DeviceState;
}

const DEFAULT_NAMES = { phone: 'Simulated phone', tv: 'Simulated TV' };

function createEmptyState(): DeviceState {
  return {
    rootDirectory: createDirectoryNode(0),
    accessibilityConfigurations: new Map(),
    apps: new Map(),
    billing: createBillingRecord(),
    firewall: createFirewallRecord(),
    permissions: new Map(),
    keyValueItems: new Map(),
    secureItems: new Map(),
    security: { facts: {}, appGrants: [] },
    databaseImages: new Map(),
  };
}

export async function createSimulatedDevice({
  http,
  clock = createManualClock(),
  apiUrl = 'https://api.parapet.test',
  kind = 'phone',
  name = DEFAULT_NAMES[kind],
  state = createEmptyState(),
}: SimulatedDeviceOptions): Promise<SimulatedDevice> {
  const changes = createEmitter();
  const onChange = changes.emit;
  const lifecycle = createLifecycle();
  const transport = createProcessTransport(http);
  const permissions = createPermissions(
    state.permissions,
    onChange,
    kind === 'tv' ? TV_UNAVAILABLE_PERMISSIONS : [],
  );
  const sqlite = await createSqlite(state.databaseImages, onChange);
  const files = new InMemoryFileSystem({
    root: state.rootDirectory,
    clock,
    isAccessible: (path) =>
      !containsPath(SHARED_STORAGE_ROOT, path) || permissions.readStatus('storage') === 'granted',
    onChange,
  });
  for (const directory of [DOWNLOADS_PATH, ...Object.values(PRIVATE_DIRECTORIES)]) {
    files.createDirectory(directory);
  }
  const source = createInMemoryChangeSource({ ...state, clock, subscribe: changes.subscribe });
  const background = createBackgroundStandIns({ clock, lifecycle, permissions, source, onChange });
  const apps = createInstalledApps({ records: state.apps, files, clock, onChange });
  const display = createAccessibilityStandIns({
    apps,
    clock,
    lifecycle,
    permissions,
    state,
    onChange,
  });
  changes.subscribe(display.accessibility.updateConnection);
  const firewall = createFirewall({
    ...background,
    clock,
    permissions,
    record: state.firewall,
    onChange,
  });
  changes.subscribe(firewall.refreshState);

  return {
    ...background,
    ...display,
    configuration: { apiUrl, threatDbPublicKeys: [signingKey.publicKey], appVersion: '0.0.0-dev' },
    device: { name, kind },
    privateDirectories: PRIVATE_DIRECTORIES,
    apps,
    billing: createBilling(state.billing, onChange),
    browsers: createBrowsers({ ...display, ...background, apps }),
    clipboard: createClipboard(onChange),
    clock,
    codec: portableCodec,
    documentPicker: createDocumentPicker(files),
    files,
    firewall,
    http: transport,
    haptics: createHaptics(),
    keyValueStore: createKeyValueStore(state.keyValueItems, onChange),
    lifecycle,
    lockerMonitor: createLockerMonitor({
      ...display,
      ...background,
      clock,
      isTv: kind === 'tv',
      onChange,
    }),
    logger: createLogger(onChange),
    permissions,
    recoveryStorage: createRecoveryStorage(files, apps),
    secretHasher: createSecretHasher(),
    secureStore: createKeyValueStore(state.secureItems, onChange),
    securitySettings: createSecuritySettings(state.security, clock.getWallTime(), onChange),
    sharedStorage: createSharedStorage(files, permissions),
    sharing: createSharing(files, onChange),
    sqlite,
    zipEntries: createPortableZipEntries(files),
    restart() {
      clock.cancelTimers();
      background.backgroundTasks.reset();
      background.protectionService.reset();
      lifecycle.removeListeners();
      firewall.removeListeners();
      sqlite.dropConnections();
      display.accessibility.restart();
      transport.closeSockets();
    },
    getState() {
      sqlite.updateImages();
      return state;
    },
    onChange: changes.subscribe,
  };
}
