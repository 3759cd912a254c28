import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { Card } from './Card';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';
import { SPACING } from './tokens';

interface NoticeProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

/** A condition that the user should know about, shown beside a screen's content. */
export function Notice({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card>
      <View accessible style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text>{message}</Text>
        </View>
      </View>
      {children}
      {action && <Button variant="tonal" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
