import { ParapetAccessibility } from '../../../modules/parapet-accessibility';
import type { AppLock } from '../app-lock';

export const appLock: AppLock = {
  getPackageRoles: () => ParapetAccessibility.getPackageRoles(),
  unlockPackages: (packageNames) => ParapetAccessibility.unlockPackages(packageNames),
};
