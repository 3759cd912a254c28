import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getProgressAccessibilityProps, type ProgressProps } from './progress';
import { TextGroup } from './TextGroup';
import { useColors } from './theme';
import { DURATIONS_MS, RADII } from './tokens';

export function ProgressBar(props: ProgressProps): ReactElement {
  const { fraction } = props;
  const colors = useColors();
  const fill = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: DURATIONS_MS.stateChange }) }],
  }));
  return (
    <TextGroup
      {...getProgressAccessibilityProps(props)}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.filled }, fill]} />
    </TextGroup>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
