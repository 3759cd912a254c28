import type { HapticEffect, Haptics } from '../../src/platform/haptics';

export interface RecordingHaptics extends Haptics {
  readonly playedEffects: HapticEffect[];
}

export function createHaptics(): RecordingHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: async (effect) => void playedEffects.push(effect) };
}
