import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SPACING, type Status } from './tokens';

export function Badge({ label, status }: { label: string; status: Status }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${status}Tint`] }]}>
      <Text variant="badge" color={status}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.badge },
});
