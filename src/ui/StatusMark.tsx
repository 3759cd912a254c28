import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Mark } from './Mark';
import { useColors } from './theme';
import { DURATIONS_MS, RADII, type Status } from './tokens';

/** Each status has its own glyph, so that color is not the only signal. */
const GLYPHS: { status: Status; path: string }[] = [
  { status: 'success', path: 'M35 56l11 11 20-22' },
  { status: 'warning', path: 'M38 56h24' },
  { status: 'danger', path: 'M50 42v16M50 72v.1' },
];

interface StatusMarkProps {
  status: Status;
  size?: number;
}

interface LayerProps extends Required<StatusMarkProps> {
  path: string;
  isVisible: boolean;
}

function Layer({ status, size, path, isVisible }: LayerProps): ReactElement {
  const colors = useColors();
  const tint = { backgroundColor: colors[`${status}Tint`] };
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: DURATIONS_MS.entrance }),
  }));
  return (
    <Animated.View style={[styles.layer, fade]}>
      <View style={[styles.halo, styles.outerHalo, tint]} />
      <View style={[styles.halo, styles.innerHalo, tint]} />
      <Mark size={size / 2} color={`${status}Fill`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.onStatusFill}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Mark>
    </Animated.View>
  );
}

/** The shield in a status color. It cross-fades when `status` changes. */
export function StatusMark({ status, size = 112 }: StatusMarkProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {GLYPHS.map((glyph) => (
        <Layer key={glyph.status} {...glyph} size={size} isVisible={glyph.status === status} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: RADII.pill },
  outerHalo: { width: '100%', height: '100%', opacity: 0.5 },
  innerHalo: { width: '78%', height: '78%' },
});
