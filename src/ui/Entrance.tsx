import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, SPACING } from './tokens';

interface EntranceProps extends PropsWithChildren {
  /** The distance in dp that the content rises. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades its content in on mount. Reanimated skips every timing under reduced motion. */
export function Entrance({ offset = SPACING.md, style, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATIONS_MS.entrance, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
