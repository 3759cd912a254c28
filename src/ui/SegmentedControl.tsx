import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const SEGMENT_BORDER_WIDTH = 3;

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { isCompact } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        const backgroundColor = isSelected ? colors.selectedSegment : colors.track;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            hasInsetRing
            onPress={() => props.onChange(value)}
            style={[
              styles.segment,
              isCompact ? styles.fittedSegment : styles.equalSegment,
              { backgroundColor, borderColor: colors.track },
            ]}
          >
            <Text variant={isSelected ? 'value' : 'body'} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.field },
  // A border, not a margin, so that the touch target is as high as the track.
  segment: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: SEGMENT_BORDER_WIDTH,
    borderRadius: RADII.field,
  },
  equalSegment: { flex: 1 },
  // As wide as its label, so that a segment moves to the next line before a word breaks.
  fittedSegment: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
