import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextGroup } from '../../ui/TextGroup';
import { SPACING } from '../../ui/tokens';
import { UntrustedText } from '../../ui/UntrustedText';
import { useLayout } from '../../ui/useLayout';

interface ThreatHeadingProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  badge: ReactNode;
}

export function ThreatHeading({
  picture,
  title,
  subtitle,
  badge,
}: ThreatHeadingProps): ReactElement {
  const { isCompact } = useLayout();
  return (
    <TextGroup style={styles.heading}>
      {picture}
      <View style={styles.texts}>
        <View style={isCompact ? styles.titleColumn : styles.titleRow}>
          <UntrustedText
            variant="heading"
            numberOfLines={2}
            ellipsizeMode="tail"
            style={styles.title}
          >
            {title}
          </UntrustedText>
          {badge}
        </View>
        <UntrustedText variant="secondary">{subtitle}</UntrustedText>
      </View>
    </TextGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  titleColumn: { flexDirection: 'column-reverse', alignItems: 'flex-start', gap: SPACING.xs },
  title: { flexShrink: 1, maxWidth: '100%' },
});
