import { ParapetDevice } from '../../../modules/parapet-device';
import type { InstalledApps } from '../installed-apps';

export const apps: InstalledApps = {
  listApps: () => ParapetDevice.listApps(),
  findApp: (packageName) => ParapetDevice.findApp(packageName),
  getIconUri: (packageName) => ParapetDevice.getIconUri(packageName),
  requestUninstall: (packageName) => ParapetDevice.requestUninstall(packageName),
  openAppSettings: (packageName) => ParapetDevice.openAppSettings(packageName),
};
