import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SegmentedControlProps } from './SegmentedControl';
import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/** One choice among more options than fit in a segmented control. */
export function ChipGroup<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.filled : colors.track }]}
          >
            <Text variant="value" color={isSelected ? 'onFilled' : 'text'} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { justifyContent: 'center', paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
});
