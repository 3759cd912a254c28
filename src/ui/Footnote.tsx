import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';
import { SPACING } from './tokens';

/** A remark on the card or control above it, aligned with `SectionTitle`. */
export function Footnote(props: Pick<TextProps, 'children'>): ReactElement {
  return <Text variant="secondary" style={styles.text} {...props} />;
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } });
