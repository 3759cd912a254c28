import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { Card } from './Card';
import { DashboardContext } from './dashboard-context';
import { useIsTv } from './focus/focus-context';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';
import { TextGroup } from './TextGroup';
import { SPACING } from './tokens';
import { useLayout } from './useLayout';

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
  const isDashboard = use(DashboardContext);
  const isInline = useIsTv() && (isDashboard || !children);
  const { needsFullWidth } = useLayout();
  return (
    <Card style={isInline && styles.inlineCard}>
      <TextGroup
        style={[styles.row, isInline && styles.inlineRow, needsFullWidth && styles.column]}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={[styles.texts, !needsFullWidth && styles.besideIcon]}>
          <Text variant="heading">{title}</Text>
          <Text>{message}</Text>
        </View>
      </TextGroup>
      {children}
      {action && <Button variant="tonal" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineRow: { flex: 1 },
  column: { flexDirection: 'column' },
  texts: { gap: 2 },
  besideIcon: { flex: 1 },
});
