import type { Clock } from '../../src/platform/clock';
import type { InstalledApp, InstalledApps } from '../../src/platform/installed-apps';
import type { InMemoryFileSystem } from './file-system';

interface AppInstallation extends Partial<Omit<InstalledApp, 'apkPaths'>> {
  packageName: string;
  /** Default: bytes that are unique to the package. */
  apkBytes?: Uint8Array | string;
  splitApkBytes?: (Uint8Array | string)[];
  iconUri?: string;
}

export interface SimulatedInstalledApps extends InstalledApps {
  /** The package passed to each `requestUninstall`, in call order. */
  readonly uninstallRequests: string[];
  /** The package passed to each `openAppSettings`, in call order. */
  readonly openedAppSettings: string[];
  readApps(): InstalledApp[];
  /** Installs the app, or replaces the one with the same package name. */
  installApp(installation: AppInstallation): InstalledApp;
  uninstallApp(packageName: string): void;
  /** Sets how the user answers the uninstall dialog. By default the user confirms. */
  setUninstallHandler(handler: (app: InstalledApp) => boolean | Promise<boolean>): void;
}

export type AppRecords = Map<string, { app: InstalledApp; iconUri: string | null }>;

interface InstalledAppsOptions {
  records: AppRecords;
  files: InMemoryFileSystem;
  clock: Clock;
  onChange: () => void;
}

const getAppDirectory = (packageName: string): string => `/data/app/${packageName}`;

export function createInstalledApps(options: InstalledAppsOptions): SimulatedInstalledApps {
  const { records, files, clock, onChange } = options;
  const uninstallRequests: string[] = [];
  const openedAppSettings: string[] = [];
  let askUser: (app: InstalledApp) => boolean | Promise<boolean> = () => true;

  const readApps = (): InstalledApp[] => [...records.values()].map(({ app }) => app);

  function uninstallApp(packageName: string): void {
    records.delete(packageName);
    files.removePath(getAppDirectory(packageName));
  }

  function installApp(installation: AppInstallation): InstalledApp {
    const { apkBytes, splitApkBytes = [], iconUri = null, ...facts } = installation;
    const { packageName } = facts;
    uninstallApp(packageName);
    const apkPaths = [apkBytes ?? `APK of ${packageName}`, ...splitApkBytes].map((bytes, index) => {
      const path = `${getAppDirectory(packageName)}/${index === 0 ? 'base' : `split_${index}`}.apk`;
      files.writeFile(path, bytes);
      return path;
    });
    const app: InstalledApp = {
      label: packageName,
      isSystem: false,
      installerPackageName: null,
      installedAt: clock.getWallTime(),
      ...facts,
      apkPaths,
    };
    records.set(packageName, { app, iconUri });
    onChange();
    return app;
  }

  return {
    uninstallRequests,
    openedAppSettings,
    readApps,
    installApp,
    uninstallApp,
    listApps: async () => readApps(),
    findApp: async (packageName) => records.get(packageName)?.app ?? null,
    getIconUri: async (packageName) => records.get(packageName)?.iconUri ?? null,
    async requestUninstall(packageName) {
      uninstallRequests.push(packageName);
      const app = records.get(packageName)?.app;
      if (app && !app.isSystem && (await askUser(app))) {
        uninstallApp(packageName);
      }
    },
    async openAppSettings(packageName) {
      openedAppSettings.push(packageName);
      onChange();
    },
    setUninstallHandler(handler) {
      askUser = handler;
    },
  };
}
