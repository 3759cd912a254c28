import type { WindowBounds, WindowInfo } from '../../../src/platform/accessibility';

export const OWN_PACKAGE = 'app.parapet';
export const LAUNCHER_PACKAGE = 'test.parapet.launcher';
export const PHONE_PACKAGE = 'test.parapet.phone';
export const SETTINGS_PACKAGE = 'test.parapet.settings';
export const UNINSTALLER_PACKAGE = 'test.parapet.packageinstaller';

export const DISPLAY_BOUNDS: WindowBounds = { left: 0, top: 0, right: 1080, bottom: 2400 };

/** `overlay` is a window that an app draws over other apps. It survives Home, as picture in picture does. */
export type WindowMode = 'fullscreen' | 'split' | 'floating' | 'picture_in_picture' | 'overlay';

export interface OpenWindow {
  id: number;
  packageName: string;
  mode: WindowMode;
  bounds: WindowBounds;
  isFocusable: boolean;
}

export const DEFAULT_BOUNDS: Record<WindowMode, WindowBounds> = {
  fullscreen: DISPLAY_BOUNDS,
  split: { ...DISPLAY_BOUNDS, top: 1200 },
  floating: { left: 140, top: 600, right: 940, bottom: 1800 },
  picture_in_picture: { left: 560, top: 150, right: 1040, bottom: 420 },
  overlay: DISPLAY_BOUNDS,
};

export function isAlwaysOnTop({ mode }: OpenWindow): boolean {
  return mode === 'overlay' || mode === 'picture_in_picture';
}

/** Returns what Android reports for `stack`, whose first window is the most recently opened. */
export function listVisibleWindows(
  stack: OpenWindow[],
  isSystemApp: (packageName: string) => boolean,
): WindowInfo[] {
  const activities = stack.filter((window) => !isAlwaysOnTop(window));
  const opaqueIndex = activities.findIndex(({ mode }) => mode === 'fullscreen');
  const visible = [...stack.filter(isAlwaysOnTop), ...activities.slice(0, opaqueIndex + 1)];
  const focused = visible.find(({ isFocusable }) => isFocusable);
  const splitTop = visible.find(({ mode }) => mode === 'split')?.bounds.top;
  return visible.map(({ id, packageName, mode, bounds }) => ({
    id,
    packageName,
    type: mode === 'overlay' ? 'system' : 'application',
    bounds: mode === 'fullscreen' ? { ...bounds, bottom: splitTop ?? bounds.bottom } : bounds,
    isActive: id === focused?.id,
    isFocused: id === focused?.id,
    isPictureInPicture: mode === 'picture_in_picture',
    isSystemApp: isSystemApp(packageName),
  }));
}
