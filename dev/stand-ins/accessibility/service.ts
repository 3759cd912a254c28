import type {
  Accessibility,
  AccessibilityEvent,
  GlobalAction,
  WindowInfo,
  WindowSnapshot,
} from '../../../src/platform/accessibility';
import type { Clock } from '../../../src/platform/clock';
import type { InstalledApps } from '../../../src/platform/installed-apps';
import type { SimulatedLifecycle } from '../app-lifecycle';
import { type CloseReason, createOverlay, type SimulatedOverlay } from './overlay';
import type { SimulatedScreen } from './screen';
import {
  DISPLAY_BOUNDS,
  listVisibleWindows,
  type OpenWindow,
  OWN_PACKAGE,
  PHONE_PACKAGE,
} from './windows';

/** The twin of a Kotlin `AccessibilityFeature`. It is called only while it has a configuration. */
export interface SimulatedFeature<Configuration> {
  onEvent(event: AccessibilityEvent, configuration: Configuration): void;
  /** The feature's own request was closed. */
  onOverlayClosed?(reason: CloseReason): void;
  /** The feature was turned off, the service was disconnected, or the process ended. */
  onStop?(): void;
}

export interface SimulatedAccessibility extends Accessibility {
  addFeature<Configuration>(featureName: string, feature: SimulatedFeature<Configuration>): void;
  /** Null while the feature is off or the service is not connected. */
  readConfiguration<Configuration>(featureName: string): Configuration | null;
  /** What is on the display, with or without the service. */
  readSnapshot(): WindowSnapshot;
  /** Sends the current windows to every feature again. */
  publishWindows(): void;
  /** Call when the accessibility permission may have changed. */
  updateConnection(): void;
  /** Ends the process. Android binds the service again at once. */
  restart(): void;
}

export interface ServiceOptions {
  /** JSON by feature name. */
  configurations: Map<string, string>;
  apps: Pick<InstalledApps, 'requestUninstall'>;
  clock: Clock;
  lifecycle: SimulatedLifecycle;
  isPermitted(): boolean;
  isSystemApp(packageName: string): boolean;
  onChange(): void;
}

const OVERLAY_ACTIVITY: OpenWindow = {
  id: 0,
  packageName: OWN_PACKAGE,
  mode: 'fullscreen',
  bounds: DISPLAY_BOUNDS,
  isFocusable: true,
};

export function createAccessibilityService(
  screen: SimulatedScreen,
  options: ServiceOptions,
): { accessibility: SimulatedAccessibility; overlay: SimulatedOverlay } {
  const { configurations, apps, clock, lifecycle, isPermitted, isSystemApp, onChange } = options;
  const features = new Map<string, SimulatedFeature<never>>();
  let wasConnected = isPermitted();
  let publishedWindows = '';

  const overlay = createOverlay({
    isConnected: () => isPermitted() && screen.isOn(),
    runAction({ cover, packageName }) {
      if (cover.action !== 'uninstall') {
        pressButton(cover.action);
      } else if (packageName !== null) {
        void apps.requestUninstall(packageName);
      }
    },
    onClose: ({ featureName }, reason) => features.get(featureName)?.onOverlayClosed?.(reason),
    onChange: updateWindows,
  });

  function pressButton(action: GlobalAction): void {
    return action === 'home' ? screen.pressHome() : screen.pressBack();
  }

  function listWindows(): WindowInfo[] {
    const stack = overlay.isActivityOpen()
      ? [OVERLAY_ACTIVITY, ...screen.readStack().filter(({ mode }) => mode !== 'overlay')]
      : screen.readStack();
    return screen.isOn() ? listVisibleWindows(stack, isSystemApp) : [];
  }

  const readSnapshot = (): WindowSnapshot => ({
    windows: listWindows(),
    displayBounds: DISPLAY_BOUNDS,
  });

  function readConfiguration<Configuration>(featureName: string): Configuration | null {
    return JSON.parse((isPermitted() && configurations.get(featureName)) || 'null');
  }

  /** A feature can change the windows, so each one gets an event of its own. */
  function dispatchEvent(createEvent: (elapsedTime: number) => AccessibilityEvent): void {
    features.forEach((feature, featureName) => {
      const configuration = readConfiguration<never>(featureName);
      if (configuration !== null) {
        feature.onEvent(createEvent(clock.getElapsedTime()), configuration);
      }
    });
  }

  function publishWindows(): void {
    publishedWindows = JSON.stringify(listWindows());
    dispatchEvent((elapsedTime) => ({ type: 'windows', elapsedTime, ...readSnapshot() }));
    onChange();
  }

  function updateWindows(): void {
    if (JSON.stringify(listWindows()) !== publishedWindows) {
      lifecycle.setForeground(listWindows().some(({ packageName }) => packageName === OWN_PACKAGE));
      publishWindows();
    }
    onChange();
  }

  function reconnect(): void {
    features.forEach((feature) => feature.onStop?.());
    overlay.closeAll();
    publishWindows();
  }

  screen.addBackHandler(overlay.handleBack);
  screen.subscribe((input) => {
    if (input.type === 'navigation') {
      publishedWindows = '';
      overlay.handleLeave();
      if (screen.readStack()[0]?.packageName === PHONE_PACKAGE) {
        overlay.closeAll();
      }
    } else if (input.type === 'key' || input.type === 'screen') {
      dispatchEvent((elapsedTime) => ({ ...input, elapsedTime }));
    }
    if (!screen.isOn()) {
      overlay.closeAll();
    }
    updateWindows();
  });

  const accessibility: SimulatedAccessibility = {
    readConfiguration,
    readSnapshot,
    publishWindows,
    addFeature: (featureName, feature) => void features.set(featureName, feature),
    async configureFeature(featureName, configuration) {
      configurations.set(featureName, JSON.stringify(configuration));
      if (configuration === null) {
        features.get(featureName)?.onStop?.();
        await overlay.hide(featureName);
      }
      publishWindows();
    },
    getWindowSnapshot: async () => (isPermitted() ? readSnapshot() : null),
    async performGlobalAction(action) {
      if (isPermitted()) {
        pressButton(action);
      }
      return isPermitted();
    },
    updateConnection() {
      if (isPermitted() !== wasConnected) {
        wasConnected = isPermitted();
        reconnect();
      }
    },
    restart() {
      overlay.removeListeners();
      reconnect();
    },
  };
  return { accessibility, overlay };
}
