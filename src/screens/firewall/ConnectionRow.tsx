import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAge } from '../../i18n/format';
import type { Connection } from '../../platform/firewall';
import { Badge } from '../../ui/Badge';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { UntrustedText } from '../../ui/UntrustedText';
import { useLayout } from '../../ui/useLayout';
import { AppIcon } from '../shared/AppIcon';
import { describeBytes, describeVerdict, formatEndpoint } from './describe-firewall';

interface ConnectionRowProps {
  connection: Connection;
  appLabel: string;
  now: number;
  onPress: () => void;
}

export function ConnectionRow({
  connection,
  appLabel,
  now,
  onPress,
}: ConnectionRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const { packageName, hostName, verdict, startedAt } = connection;
  const icon =
    packageName === null ? (
      <IconTile icon={CircleQuestionMark} tone="muted" />
    ) : (
      <AppIcon packageName={packageName} label={appLabel} />
    );
  return (
    <Touchable hasInsetRing onPress={onPress} style={styles.row}>
      {!hasLargeText && icon}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <UntrustedText variant="row" style={styles.app}>
            {appLabel}
          </UntrustedText>
          <Text variant="secondary">{formatAge(startedAt, now)}</Text>
        </View>
        {hostName !== null && <UntrustedText>{hostName}</UntrustedText>}
        <Text variant={hostName === null ? 'body' : 'secondary'}>{formatEndpoint(connection)}</Text>
        {verdict === 'blocked' ? (
          <View style={styles.badge}>
            <Badge status="danger" label={describeVerdict(connection)} />
          </View>
        ) : (
          <Text variant="secondary" isTabular>
            {describeBytes(connection)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.list,
  },
  texts: { flex: 1, gap: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  app: { flex: 1 },
  badge: { alignItems: 'flex-start', paddingTop: SPACING.xs },
});
