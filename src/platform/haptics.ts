export type HapticEffect = 'key' | 'confirm' | 'reject';

export interface Haptics {
  /** Follows the system's touch feedback setting. */
  playEffect(effect: HapticEffect): Promise<void>;
}
