import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';

const MIN_CELL_WIDTH = 48;
const NARROW_COLUMN_COUNT = 4;

interface ChoiceGridProps {
  label: string;
  columnCount: number;
  options: readonly { value: number; label: string }[];
  value: number;
  onChange: (value: number) => void;
}

/** One choice among more options than fit in a segmented control. */
export function ChoiceGrid(props: ChoiceGridProps): ReactElement {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const { width } = useWindowDimensions();
  const fitsAllColumns =
    !hasLargeText && width >= props.columnCount * MIN_CELL_WIDTH + 2 * SPACING.xl;
  const columnCount = fitsAllColumns ? props.columnCount : NARROW_COLUMN_COUNT;
  return (
    <View style={styles.group}>
      <SectionTitle>{props.label}</SectionTitle>
      <View role="radiogroup" aria-label={props.label} style={styles.grid}>
        {props.options.map(({ value, label }) => {
          const isSelected = value === props.value;
          return (
            <View
              key={value}
              style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
            >
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => props.onChange(value)}
                style={[
                  styles.choice,
                  { backgroundColor: isSelected ? colors.filled : colors.card },
                ]}
              >
                <Text color={isSelected ? 'onFilled' : 'text'} isCentered isTabular>
                  {label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs / 2 },
  cell: { padding: SPACING.xs / 2 },
  choice: { justifyContent: 'center', borderRadius: RADII.field },
});
