import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './tokens';

interface ButtonRowProps extends PropsWithChildren {
  /** Takes the width that the other buttons leave. */
  primary: ReactElement;
}

/** A card's actions. The other buttons move below the primary one when they do not fit beside it. */
export function ButtonRow({ primary, children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.primary}>{primary}</View>
      <View style={styles.others}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  primary: { flexGrow: 1, flexShrink: 1 },
  others: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'center' },
});
