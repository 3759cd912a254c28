import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../ui/Tile';
import { useStackNavigation } from '../routes';
import { usePeriodCounts, WEEK_DAY_COUNT } from './useStatistics';

export function StatisticsTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const totals = usePeriodCounts(WEEK_DAY_COUNT).data?.totals;
  return (
    <Tile
      icon={ChartColumn}
      hue="scanner"
      title={t('statistics.title')}
      value={totals && t('statistics.scanCount', { count: totals.scans })}
      caption={t('statistics.lastDays', { count: WEEK_DAY_COUNT })}
      onPress={() => navigation.navigate('Statistics')}
    />
  );
}
