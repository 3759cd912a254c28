import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '../haptics';

// These need no VIBRATE permission. Android 10 lacks `Confirm` and `Reject`.
const EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  key: AndroidHaptics.Virtual_Key,
  confirm: AndroidHaptics.Context_Click,
  reject: AndroidHaptics.Long_Press,
};

export const haptics: Haptics = {
  playEffect: (effect) => performAndroidHapticsAsync(EFFECTS[effect]),
};
