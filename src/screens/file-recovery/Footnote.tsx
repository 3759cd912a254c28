import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="secondary" style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.lg } });
