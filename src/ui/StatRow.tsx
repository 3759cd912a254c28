import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { TextGroup } from './TextGroup';
import { SPACING } from './tokens';

/** At font scale 1, three figures fit in a card of a 320 dp window. */
const STAT_MIN_WIDTH = 76;

/** A few figures side by side, each with its label below. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  const minWidth = STAT_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <TextGroup key={label} style={[styles.stat, { minWidth }]}>
          <Text variant="value" isCentered>
            {value}
          </Text>
          <Text variant="secondary" isCentered>
            {label}
          </Text>
        </TextGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stat: { flex: 1 },
});
