/** A fact is null if Android refused to reveal it. */
export interface SecurityFacts {
  apiLevel: number;
  isDeveloperModeOn: boolean | null;
  isUsbDebuggingOn: boolean | null;
  isWirelessDebuggingOn: boolean | null;
  hasScreenLock: boolean | null;
  /** As YYYY-MM-DD, if the vendor filled it in. */
  securityPatchDate: string | null;
  /** The packages that the user has allowed to install apps. */
  installerPackages: string[] | null;
  deviceAdminPackages: string[] | null;
  accessibilityPackages: string[] | null;
  notificationListenerPackages: string[] | null;
  /** The aliases of the certificate authorities that the user added. */
  userCertificates: string[] | null;
  hasSuBinary: boolean | null;
  /** `Build.TAGS`, such as `release-keys`. */
  buildTags: string | null;
  /** How Android limits Parapet in the background. */
  batteryMode: 'unrestricted' | 'optimized' | 'restricted' | null;
}

export interface AppGrants {
  packageName: string;
  /** The granted permissions, such as `android.permission.CAMERA`. */
  permissions: string[];
  canDrawOverlays: boolean;
}

export type SettingsPage =
  | 'developer_options'
  | 'screen_lock'
  | 'system_update'
  | 'unknown_sources'
  | 'device_admins'
  | 'accessibility'
  | 'notification_listeners'
  | 'user_certificates'
  | 'battery';

export interface SecuritySettings {
  readFacts(): Promise<SecurityFacts>;
  listAppGrants(): Promise<AppGrants[]>;
  /** Falls back to the security settings, then to Settings, if the device lacks the page. */
  openPage(page: SettingsPage): Promise<void>;
}
