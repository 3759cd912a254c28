import type { WindowBounds } from '../../../src/platform/accessibility';
import { createEmitter } from '../emitter';
import {
  DEFAULT_BOUNDS,
  isAlwaysOnTop,
  LAUNCHER_PACKAGE,
  type OpenWindow,
  OWN_PACKAGE,
  type WindowMode,
} from './windows';

interface WindowOptions {
  mode?: WindowMode;
  bounds?: WindowBounds;
  isFocusable?: boolean;
}

export type ScreenInput =
  | { type: 'navigation' | 'window_change' }
  | { type: 'key'; key: 'volume_down' | 'volume_up' }
  | { type: 'screen'; isOn: boolean };

/** Android's window manager, and the user's hands on it. Parapet is open at first. */
export interface SimulatedScreen {
  /** The most recently opened window is first. The overlay Activity is not part of it. */
  readStack(): OpenWindow[];
  isOn(): boolean;
  openApp(packageName: string, options?: WindowOptions): void;
  closeApp(packageName: string): void;
  pressHome(): void;
  /** Opens Recents and picks the app that was used last. */
  pressRecents(): void;
  /** Closes the topmost app, unless a back handler takes the press. */
  pressBack(): void;
  pressKey(key: 'volume_down' | 'volume_up'): void;
  setOn(isOn: boolean): void;
  /** Handlers run in the order of registration, until one returns true. */
  addBackHandler(handler: (packageName: string) => boolean): void;
  subscribe(listener: (input: ScreenInput) => void): () => void;
}

export function createScreen(): SimulatedScreen {
  const inputs = createEmitter<ScreenInput>();
  const backHandlers: ((packageName: string) => boolean)[] = [];
  let stack: OpenWindow[] = [];
  let nextWindowId = 1;
  let isOn = true;

  function openApp(packageName: string, options: WindowOptions = {}): void {
    const { mode = 'fullscreen', bounds = DEFAULT_BOUNDS[mode] } = options;
    const { isFocusable = mode !== 'picture_in_picture' } = options;
    const previous = stack.find(
      (window) =>
        window.packageName === packageName && (window.mode === 'overlay') === (mode === 'overlay'),
    );
    const id = previous?.id ?? nextWindowId++;
    const opened = { id, packageName, mode, bounds, isFocusable };
    stack = [opened, ...stack.filter((window) => window !== previous)];
    inputs.emit({ type: isAlwaysOnTop(opened) ? 'window_change' : 'navigation' });
  }

  function closeApp(packageName: string): void {
    if (packageName !== LAUNCHER_PACKAGE) {
      stack = stack.filter((window) => window.packageName !== packageName);
      inputs.emit({ type: 'window_change' });
    }
  }

  const listActivityPackages = (): string[] =>
    stack.filter((window) => !isAlwaysOnTop(window)).map(({ packageName }) => packageName);

  openApp(LAUNCHER_PACKAGE);
  openApp(OWN_PACKAGE);

  return {
    openApp,
    closeApp,
    readStack: () => stack,
    isOn: () => isOn,
    pressHome: () => openApp(LAUNCHER_PACKAGE),
    pressRecents() {
      openApp(LAUNCHER_PACKAGE);
      openApp(listActivityPackages()[1] ?? LAUNCHER_PACKAGE);
    },
    pressBack() {
      const [packageName = LAUNCHER_PACKAGE] = listActivityPackages();
      if (!backHandlers.some((handler) => handler(packageName))) {
        closeApp(packageName);
      }
    },
    pressKey: (key) => inputs.emit({ type: 'key', key }),
    setOn(value) {
      isOn = value;
      inputs.emit({ type: 'screen', isOn });
    },
    addBackHandler: (handler) => void backHandlers.push(handler),
    subscribe: inputs.subscribe,
  };
}
