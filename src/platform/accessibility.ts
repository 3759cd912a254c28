/** In physical pixels. */
export interface WindowBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A window that the user can see or touch. Parapet's own native overlays are not reported. */
export interface WindowInfo {
  id: number;
  /** Null if the window's content cannot be read. */
  packageName: string | null;
  /** Another app's overlay is a `system` window. */
  type: 'application' | 'system' | 'input_method' | 'other';
  bounds: WindowBounds;
  isActive: boolean;
  isFocused: boolean;
  isPictureInPicture: boolean;
  /** Whether `packageName` is part of the system image. */
  isSystemApp: boolean;
}

export interface WindowSnapshot {
  /** Topmost first. */
  windows: WindowInfo[];
  displayBounds: WindowBounds;
}

/** What a native feature receives. `elapsedTime` is on the scale of `Clock.getElapsedTime`. */
export type AccessibilityEvent = { elapsedTime: number } & (
  | ({ type: 'windows' } & WindowSnapshot)
  /** An initial press: holding a key does not repeat it. Never sent on TV. */
  | { type: 'key'; key: 'volume_down' | 'volume_up' }
  | { type: 'screen'; isOn: boolean }
);

export type GlobalAction = 'back' | 'home';

/**
 * The accessibility service. Each feature has a native listener, which decides from its configuration whether an
 * event starts a headless task. Without any configuration the service subscribes to no event.
 */
export interface Accessibility {
  /**
   * Stores `configuration` natively as JSON, where it outlives the process. Null turns the feature off. If the write
   * fails, it rejects and the previous configuration stays in force.
   */
  configureFeature(featureName: string, configuration: object | null): Promise<void>;
  /** Null while the service is not connected. */
  getWindowSnapshot(): Promise<WindowSnapshot | null>;
  /** Resolves to false if the service is not connected or Android refused. */
  performGlobalAction(action: GlobalAction): Promise<boolean>;
}
