import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { SPACING } from './tokens';

/** Tonal buttons of equal rank, which wrap when they do not fit. */
export function ActionBar({
  actions,
}: {
  actions: (Action & { icon: LucideIcon; isDisabled?: boolean })[];
}): ReactElement {
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} variant="tonal" size="small" style={styles.action} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
