/** The name under which the entry point registers the root component of the overlay Activity. */
export const OVERLAY_COMPONENT_NAME = 'overlay';

/** Of several requests, the one with the highest priority is shown. */
export const OVERLAY_PRIORITIES = { blockPage: 1, pinPrompt: 2, unlockAssistant: 3 } as const;

/** What the native cover shows until the React screen is drawn, and permanently if that fails. */
export interface OverlayCover {
  title: string;
  message: string;
  /** Replaces `message` once the cover has stayed for 10 s, which means that the screen has failed. */
  failureMessage?: string;
  actionLabel: string;
  /** Closes the request and runs without JavaScript. `uninstall` opens the dialog for `packageName`. */
  action: 'back' | 'home' | 'uninstall';
}

export interface OverlayRequest {
  /** A feature has one request at a time. */
  featureName: string;
  priority: number;
  /** A key of `OVERLAY_ROUTES`. */
  route: string;
  parameters: Readonly<Record<string, string>>;
  /** The app that the request is about. */
  packageName: string | null;
  cover: OverlayCover;
  /**
   * False: the request closes when the user leaves for another app, Back runs `cover.action`, and each window of
   * `packageName` that stays visible beside the screen is masked.
   * True: the cover returns when another app displaces the screen, and Back only closes the request. A dialer
   * or an emergency app closes it too, and so does the launcher on TV.
   */
  isPersistent: boolean;
}

export interface ShownOverlay extends OverlayRequest {
  /** Differs for each request that is shown. */
  id: number;
}

/** Shows a React screen over other apps. It needs the accessibility service. Screen-off closes every request. */
export interface Overlay {
  /** Replaces the feature's previous request, unless both are equal. Resolves to false without the service. */
  show(request: OverlayRequest): Promise<boolean>;
  /** Resolves once the screen is gone, so that a global action reaches the app beneath. */
  hide(featureName: string): Promise<void>;
  /** Closes the current request and runs its `cover.action`, as the cover's button does. */
  runCoverAction(): Promise<void>;
  getCurrent(): ShownOverlay | null;
  /** Returns a function that removes the listener. */
  onChange(listener: () => void): () => void;
  /** Tells native code that the screen for request `id` is laid out, which lets it remove the cover. */
  reportDrawn(id: number): void;
}
