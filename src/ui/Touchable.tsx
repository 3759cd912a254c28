import { type ReactElement, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useColors } from './theme';
import { SIZES } from './tokens';

const FOCUS_RING_WIDTH = 3;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onFocus' | 'onBlur'> {
  style?: StyleProp<ViewStyle>;
  /** Draws the focus ring inside the bounds, for a control whose parent clips it. */
  hasInsetRing?: boolean;
}

/** The base of every control: a 48 dp target, a ripple, and a focus ring for the D-pad. */
export function Touchable({ style, hasInsetRing, ...props }: TouchableProps): ReactElement {
  const colors = useColors();
  const [isRingVisible, setIsRingVisible] = useState(false);
  const ring = { outlineColor: colors.text, outlineOffset: hasInsetRing ? -FOCUS_RING_WIDTH : 2 };
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      onFocus={() => setIsRingVisible(true)}
      onBlur={() => setIsRingVisible(false)}
      // A mouse click also moves the focus, but the ring is for key navigation only.
      onPointerUp={() => setIsRingVisible(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isRingVisible && [styles.ring, ring],
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // `overflow` clips the ripple to the corner radius.
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, overflow: 'hidden' },
  pressed: { opacity: 0.8 },
  ring: { outlineStyle: 'solid', outlineWidth: FOCUS_RING_WIDTH },
});
