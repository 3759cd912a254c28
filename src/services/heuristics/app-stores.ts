import type { InstalledApp } from '../../platform/installed-apps';

/** Stores that review their apps. The system's package installer, browsers and file managers are not among them. */
const STORE_PACKAGE_NAMES = new Set([
  'com.amazon.venezia',
  'com.android.vending',
  'com.heytap.market',
  'com.huawei.appmarket',
  'com.sec.android.app.samsungapps',
  'com.xiaomi.market',
  'com.xiaomi.mipicks',
  'org.fdroid.basic',
  'org.fdroid.fdroid',
]);

export function isFromStore(
  app: Pick<InstalledApp, 'installerPackageName'> | null | undefined,
): boolean {
  return STORE_PACKAGE_NAMES.has(app?.installerPackageName ?? '');
}
