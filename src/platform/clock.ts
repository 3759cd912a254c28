export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move it in either direction. */
  getWallTime(): number;
  /** Milliseconds since boot, including sleep. Monotonic within one boot id. */
  getElapsedTime(): number;
  getBootId(): string;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}
