import type { HapticEffect } from '../../platform/haptics';
import { useServices } from '../shared/services-context';

export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics, logger } = useServices().platform;
  return (effect) => {
    haptics.playEffect(effect).catch((error: unknown) => {
      logger.logError(`Cannot play haptic effect "${effect}"`, error);
    });
  };
}
