import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PIN_MIN_LENGTH } from '../../services/parental-control/pin-store';
import { useIsTv } from '../../ui/focus/focus-context';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const SHAKE_OFFSETS = [-12, 10, -6, 4, 0];
const SHAKE_STEP_MS = 56;

interface PinDotsProps {
  digitCount: number;
  /** The dots shake each time this grows. */
  rejectionCount: number;
}

/** The empty dots show the minimum length, never the length of the stored PIN. */
export function PinDots({ digitCount, rejectionCount }: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isTv = useIsTv();
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount > 0) {
      const steps = SHAKE_OFFSETS.map((step) => withTiming(step, { duration: SHAKE_STEP_MS }));
      offset.set(withSequence(...steps));
    }
  }, [offset, rejectionCount]);

  const filled = { backgroundColor: colors.text, borderColor: colors.text };
  return (
    <Animated.View
      accessible={!isTv}
      role="img"
      aria-label={t('parentalControl.prompt.digitCount', { count: digitCount })}
      style={[styles.dots, shake]}
    >
      {Array.from({ length: Math.max(digitCount, PIN_MIN_LENGTH) }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filled : { borderColor: colors.outline }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.lg, marginBottom: SPACING.sm },
  dot: { width: 14, height: 14, borderWidth: 1.5, borderRadius: RADII.pill },
});
