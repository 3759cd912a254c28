export interface InstalledApp {
  packageName: string;
  label: string;
  isSystem: boolean;
  /** The base APK, then its splits. */
  apkPaths: string[];
  /** Null if the app was preinstalled or installed over ADB. */
  installerPackageName: string | null;
  /** Milliseconds since the Unix epoch. */
  installedAt: number;
}

export interface InstalledApps {
  /** Every installed app except Parapet. */
  listApps(): Promise<InstalledApp[]>;
  findApp(packageName: string): Promise<InstalledApp | null>;
  /** Returns an image URI, or null if the app is not installed. */
  getIconUri(packageName: string): Promise<string | null>;
  /** Shows the system's uninstall dialog and resolves when it closes, whatever the user chose. */
  requestUninstall(packageName: string): Promise<void>;
  /** Opens the system's App info page, where a system app can be disabled. */
  openAppSettings(packageName: string): Promise<void>;
}
