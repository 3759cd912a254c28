import { ParapetDevice } from '../../../modules/parapet-device';
import type { Clock } from '../clock';

export const clock: Clock = {
  getWallTime: () => Date.now(),
  getElapsedTime: () => ParapetDevice.getElapsedTime(),
  getBootId: () => ParapetDevice.getBootId(),
  // React Native runs timers only while an Activity is resumed or a headless task is active.
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
