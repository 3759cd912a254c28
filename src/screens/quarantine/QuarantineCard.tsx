import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDayAndTime, formatSize } from '../../i18n/format';
import { getFileName } from '../../services/files/paths';
import type { QuarantineItem } from '../../services/quarantine/quarantine-repository';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { TextGroup } from '../../ui/TextGroup';
import { SPACING } from '../../ui/tokens';
import { UntrustedText } from '../../ui/UntrustedText';
import { useCurrentTime } from '../shared/useCurrentTime';
import { usePathFormatter } from '../shared/useVolumes';
import { ThreatHeading } from '../threats/ThreatHeading';
import { VERDICT_ICONS } from '../threats/verdicts';

interface QuarantineCardProps {
  item: QuarantineItem;
  isBusy: boolean;
  onRestore: () => void;
  onDelete: () => void;
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <TextGroup style={styles.fact}>
      <Text color="secondary">{label}</Text>
      <UntrustedText color="text" style={styles.value}>
        {value}
      </UntrustedText>
    </TextGroup>
  );
}

export function QuarantineCard({
  item,
  isBusy,
  onRestore,
  onDelete,
}: QuarantineCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const formatPath = usePathFormatter();
  const { icon, tone } = VERDICT_ICONS[item.verdict];
  return (
    <Card>
      <ThreatHeading
        picture={<IconTile icon={icon} tone="neutral" />}
        title={getFileName(item.originalPath)}
        subtitle={formatSize(item.sizeBytes)}
        badge={<Badge status={tone} label={t(`threats.verdicts.${item.verdict}`)} />}
      />
      <Divider />
      <View style={styles.facts}>
        <Fact label={t('quarantine.threat')} value={item.threatName} />
        <Fact label={t('quarantine.origin')} value={formatPath(item.originalPath)} />
        <Fact label={t('quarantine.date')} value={formatDayAndTime(item.createdAt, now)} />
      </View>
      <ButtonRow
        primary={
          <Button
            size="small"
            variant="tonal"
            label={t('quarantine.restore')}
            isBusy={isBusy}
            onPress={onRestore}
          />
        }
      >
        <Button
          size="small"
          variant="text"
          label={t('threats.deletePermanently')}
          isDisabled={isBusy}
          onPress={onDelete}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6, marginBottom: SPACING.xs },
  fact: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.lg },
  value: { flexShrink: 1 },
});
