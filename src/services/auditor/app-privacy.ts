import type { InstalledApp } from '../../platform/installed-apps';
import type { Platform } from '../../platform/platform';
import type { AppGrants } from '../../platform/security-settings';

export const APP_RIGHTS = [
  'sms',
  'microphone',
  'camera',
  'location',
  'accessibility',
  'overlay',
] as const;

export type AppRight = (typeof APP_RIGHTS)[number];

export interface AppPrivacy {
  app: InstalledApp;
  rights: AppRight[];
  /** The label of the app that installed it. Its package name if that app is gone; null if Android does not know. */
  installerLabel: string | null;
}

function listRights(grants: AppGrants | undefined, hasAccessibility: boolean): AppRight[] {
  const isGranted = (...names: string[]): boolean =>
    names.some((name) => grants?.permissions.includes(`android.permission.${name}`));
  const isHeld: Record<AppRight, boolean> = {
    sms: isGranted('READ_SMS', 'RECEIVE_SMS', 'SEND_SMS'),
    microphone: isGranted('RECORD_AUDIO'),
    camera: isGranted('CAMERA'),
    location: isGranted('ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'),
    accessibility: hasAccessibility,
    overlay: grants?.canDrawOverlays ?? false,
  };
  return APP_RIGHTS.filter((right) => isHeld[right]);
}

/** Returns the apps that hold a sensitive right: the user's own first, and those with the most rights first. */
export async function listAppPrivacy({ apps, securitySettings }: Platform): Promise<AppPrivacy[]> {
  const [installedApps, appGrants, { accessibilityPackages }] = await Promise.all([
    apps.listApps(),
    securitySettings.listAppGrants(),
    securitySettings.readFacts(),
  ]);
  const grantsByPackage = new Map(appGrants.map((grants) => [grants.packageName, grants]));
  const labelsByPackage = new Map(installedApps.map((app) => [app.packageName, app.label]));
  return installedApps
    .map((app) => ({
      app,
      rights: listRights(
        grantsByPackage.get(app.packageName),
        accessibilityPackages?.includes(app.packageName) ?? false,
      ),
      installerLabel:
        labelsByPackage.get(app.installerPackageName ?? '') ?? app.installerPackageName,
    }))
    .filter(({ rights }) => rights.length > 0)
    .sort(
      (left, right) =>
        Number(left.app.isSystem) - Number(right.app.isSystem) ||
        right.rights.length - left.rights.length,
    );
}
