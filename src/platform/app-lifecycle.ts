export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns a function that removes the listener. */
  onForegroundChange(listener: (isInForeground: boolean) => void): () => void;
}
