import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { useColors } from './theme';
import { DURATIONS_MS, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const BORDER_WIDTH = 2;
const THUMB_SIZE = 20;

interface SwitchState {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const position = useAnimatedStyle(() => {
    const offset = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
    return {
      transform: [{ translateX: withTiming(offset, { duration: DURATIONS_MS.stateChange }) }],
    };
  });
  const trackColors = isOn
    ? { backgroundColor: colors.filled, borderColor: colors.filled }
    : { backgroundColor: colors.track, borderColor: colors.outline };
  const thumbColor = isOn ? colors.onFilled : colors.outline;
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, position]} />
    </View>
  );
}

/** A switch on its own, such as a module's master switch in the header. */
export function Switch({ label, isOn, onChange }: SwitchState & { label: string }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      // A repeated Select must not turn off the module that it has just opened.
      focusPriority="secondary"
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

type SwitchRowProps = SwitchState &
  Pick<ListRowProps, 'title' | 'subtitle' | 'untrusted' | 'leading' | 'focusPriority'>;

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      toggle={{ role: 'switch', isChecked: isOn }}
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADII.pill },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2 - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
