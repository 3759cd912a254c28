import { type ReactElement, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useIsTv } from './focus/focus-context';
import type { FocusPriority } from './focus/focus-manager';
import { getFocusRing } from './focus/focus-ring';
import { useFocusTarget } from './focus/useFocusTarget';
import { useColors } from './theme';
import { SIZES } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onFocus' | 'onBlur'> {
  style?: StyleProp<ViewStyle>;
  /** Draws the focus ring inside the bounds, for a control whose parent clips it. */
  hasInsetRing?: boolean;
  focusPriority?: FocusPriority;
}

/** The base of every control: a 48 dp target, a ripple, and a focus ring for the D-pad. */
export function Touchable({
  style,
  hasInsetRing = false,
  focusPriority = 'control',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const colors = useColors();
  const isTv = useIsTv();
  const focus = useFocusTarget(focusPriority, props.disabled === true);
  const [isClicked, setIsClicked] = useState(false);
  const isRingVisible = focus.isFocused && (isTv || !isClicked);
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      hasTVPreferredFocus={focus.isFocusRequested}
      onFocus={() => {
        setIsClicked(false);
        focus.onFocus();
      }}
      onBlur={focus.onBlur}
      // A mouse click also moves the focus, but the ring is for key navigation only.
      onPointerUp={() => setIsClicked(true)}
      onPress={(event) => {
        focus.reportPress();
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isRingVisible && getFocusRing(colors.text, hasInsetRing),
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // `overflow` clips the ripple to the corner radius.
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, overflow: 'hidden' },
  pressed: { opacity: 0.8 },
});
