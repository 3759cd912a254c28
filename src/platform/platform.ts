import type { Accessibility } from './accessibility';
import type { AppLifecycle } from './app-lifecycle';
import type { AppLock } from './app-lock';
import type { BackgroundTasks } from './background-tasks';
import type { Billing } from './billing';
import type { BinaryCodec } from './binary-codec';
import type { Browsers } from './browsers';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeviceConditions } from './device-conditions';
import type { DocumentPicker } from './document-picker';
import type { FileSystem } from './file-system';
import type { Firewall } from './firewall';
import type { Haptics } from './haptics';
import type { HttpTransport } from './http-transport';
import type { InstalledApps } from './installed-apps';
import type { KeyValueStore } from './key-value-store';
import type { Logger } from './logger';
import type { Notifier } from './notifier';
import type { Overlay } from './overlay';
import type { Permissions } from './permissions';
import type { ProtectionService } from './protection-service';
import type { RecoveryStorage } from './recovery-storage';
import type { SecretHasher } from './secret-hasher';
import type { SecuritySettings } from './security-settings';
import type { SharedStorage } from './shared-storage';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';
import type { Widget } from './widget';
import type { ZipEntries } from './zip-entries';

/** Values fixed at build time. */
export interface BuildConfiguration {
  apiUrl: string;
  /** Hex-encoded Ed25519 keys. A threat database payload must be signed by one of them. */
  threatDbPublicKeys: readonly string[];
  appVersion: string;
}

export interface DeviceInfo {
  name: string;
  kind: 'phone' | 'tv';
}

/** Existing app-private directories, excluded from backups. */
export interface PrivateDirectories {
  quarantine: string;
  /** The system may delete its content at any time. */
  cache: string;
}

/** Every device capability that the services use. Entry points supply the implementation. */
export interface Platform {
  configuration: BuildConfiguration;
  device: DeviceInfo;
  privateDirectories: PrivateDirectories;
  accessibility: Accessibility;
  appLock: AppLock;
  apps: InstalledApps;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  browsers: Browsers;
  clipboard: Clipboard;
  clock: Clock;
  codec: BinaryCodec;
  conditions: DeviceConditions;
  documentPicker: DocumentPicker;
  files: FileSystem;
  firewall: Firewall;
  haptics: Haptics;
  http: HttpTransport;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  logger: Logger;
  notifier: Notifier;
  overlay: Overlay;
  permissions: Permissions;
  protectionService: ProtectionService;
  recoveryStorage: RecoveryStorage;
  secretHasher: SecretHasher;
  secureStore: KeyValueStore;
  securitySettings: SecuritySettings;
  sharedStorage: SharedStorage;
  sharing: Sharing;
  sqlite: Sqlite;
  widget: Widget;
  zipEntries: ZipEntries;
}
