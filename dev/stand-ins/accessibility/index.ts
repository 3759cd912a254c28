import type { Clock } from '../../../src/platform/clock';
import type { InstalledApps } from '../../../src/platform/installed-apps';
import type { SimulatedLifecycle } from '../app-lifecycle';
import type { AppRecords } from '../installed-apps';
import type { SimulatedPermissions } from '../permissions';
import { createAppLock, type SimulatedAppLock } from './app-lock';
import type { SimulatedOverlay } from './overlay';
import { createScreen, type SimulatedScreen } from './screen';
import { createAccessibilityService, type SimulatedAccessibility } from './service';
import { OWN_PACKAGE } from './windows';

export interface AccessibilityStandIns {
  accessibility: SimulatedAccessibility;
  appLock: SimulatedAppLock;
  overlay: SimulatedOverlay;
  screen: SimulatedScreen;
}

interface AccessibilityOptions {
  apps: InstalledApps;
  clock: Clock;
  lifecycle: SimulatedLifecycle;
  permissions: SimulatedPermissions;
  state?: { apps: AppRecords; accessibilityConfigurations: Map<string, string> };
  onChange?: () => void;
}

export function createAccessibilityStandIns({
  apps,
  clock,
  lifecycle,
  permissions,
  state = { apps: new Map(), accessibilityConfigurations: new Map() },
  onChange = () => {},
}: AccessibilityOptions): AccessibilityStandIns {
  const screen = createScreen();
  const { accessibility, overlay } = createAccessibilityService(screen, {
    configurations: state.accessibilityConfigurations,
    apps,
    clock,
    lifecycle,
    isPermitted: () => permissions.readStatus('accessibility') === 'granted',
    isSystemApp: (packageName) =>
      state.apps.get(packageName)?.app.isSystem ?? packageName !== OWN_PACKAGE,
    onChange,
  });
  const appLock = createAppLock({ accessibility, apps, clock, overlay });
  return { accessibility, appLock, overlay, screen };
}
