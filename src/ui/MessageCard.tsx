import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { Card } from './Card';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';
import { SPACING } from './tokens';

interface MessageCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

/** An empty, error or permission state that replaces a screen's content. */
export function MessageCard({
  icon,
  tone = 'muted',
  title,
  message,
  action,
}: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="section" isCentered>
          {title}
        </Text>
        {message !== undefined && <Text isCentered>{message}</Text>}
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  texts: { gap: SPACING.xs, maxWidth: 400 },
});
