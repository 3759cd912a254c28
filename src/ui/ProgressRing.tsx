import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { getProgressAccessibilityProps, type ProgressProps } from './progress';
import { TextGroup } from './TextGroup';
import { useColors } from './theme';
import { DURATIONS_MS, SPACING } from './tokens';

const SIZE = 220;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing(props: PropsWithChildren<ProgressProps>): ReactElement {
  const { fraction, children } = props;
  const colors = useColors();
  const animatedFraction = useDerivedValue(() =>
    withTiming(fraction, { duration: DURATIONS_MS.entrance, easing: Easing.linear }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));
  return (
    <TextGroup {...getProgressAccessibilityProps(props)} style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={colors.track} />
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.scanner}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <View style={styles.content}>{children}</View>
    </TextGroup>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center' },
  content: {
    position: 'absolute',
    inset: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
