import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { QuarantineItem } from '../../services/quarantine/quarantine-repository';
import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useQuarantineItems } from './useQuarantine';

function describeItems(items: QuarantineItem[], now: number): { value: string; caption: string } {
  if (items.length === 0) {
    return {
      value: i18n.t('quarantine.tile.empty'),
      caption: i18n.t('quarantine.tile.emptyCaption'),
    };
  }
  const oldestTime = items.reduce((time, { createdAt }) => Math.min(time, createdAt), now);
  return {
    value: i18n.t('common.itemCount', { count: items.length }),
    caption: i18n.t('quarantine.tile.since', { date: formatDate(oldestTime, now) }),
  };
}

export function QuarantineTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useCurrentTime();
  const items = useQuarantineItems().data;
  const summary = items && describeItems(items, now);
  return (
    <Tile
      icon={Archive}
      hue="neutral"
      title={t('quarantine.title')}
      value={summary?.value}
      caption={summary?.caption}
      onPress={() => navigation.navigate('Quarantine')}
    />
  );
}
