import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './tokens';
import { useLayout } from './useLayout';

interface HeroProps {
  /** Left out where the text and the form need the space. */
  picture: ReactNode;
  title: string;
  message: string;
}

/** The opening of a screen that asks one question, such as an onboarding or sign-in step. */
export function Hero({ picture, title, message }: HeroProps): ReactElement {
  const { isCompact } = useLayout();
  return (
    <View style={styles.hero}>
      {!isCompact && <View style={styles.picture}>{picture}</View>}
      <Text role="heading" aria-live="polite" variant={isCompact ? 'title' : 'display'}>
        {title}
      </Text>
      <Text variant="lead">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.md, marginBottom: SPACING.xs },
  picture: { alignSelf: 'flex-start', marginBottom: SPACING.sm },
});
