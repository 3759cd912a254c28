import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount, formatDate } from '../../i18n/format';
import { IconButton } from '../../ui/IconButton';
import { combineQueries } from '../../ui/screen/combine-queries';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Tile, TileGrid } from '../../ui/Tile';
import { useServices } from '../shared/services-context';
import { useCurrentTime } from '../shared/useCurrentTime';
import { DailyChart } from './DailyChart';
import { listMetrics, SCANS_METRIC } from './metrics';
import { UpdateList } from './UpdateList';
import {
  MONTH_DAY_COUNT,
  useLogExport,
  usePeriodCounts,
  useUpdateRecords,
  WEEK_DAY_COUNT,
} from './useStatistics';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isTv = useServices().platform.device.kind === 'tv';
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const [selectedMetric, setSelectedMetric] = useState(SCANS_METRIC);
  // Both periods are read at once, so that switching between them shows no skeleton.
  const week = usePeriodCounts(WEEK_DAY_COUNT);
  const month = usePeriodCounts(MONTH_DAY_COUNT);
  const updates = useUpdateRecords();
  const { exportLogs, isExporting } = useLogExport();
  const period = dayCount === WEEK_DAY_COUNT ? week.data : month.data;
  const dateRange = t('statistics.dateRange', {
    first: formatDate(period?.days[0]?.startTime ?? now, now),
    last: formatDate(now, now),
  });

  return (
    <ScrollScreen
      title={t('statistics.title')}
      subtitle={isExporting ? t('statistics.exporting') : period && dateRange}
      // A TV has no app to share a file with.
      headerActions={
        !isTv && (
          <IconButton
            variant="card"
            icon={Share2}
            label={t('statistics.export')}
            onPress={exportLogs}
          />
        )
      }
      query={combineQueries(week, month, updates)}
    >
      <SegmentedControl
        label={t('statistics.period')}
        options={[WEEK_DAY_COUNT, MONTH_DAY_COUNT].map((count) => ({
          value: count,
          label: t('statistics.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {period && (
        <>
          <TileGrid role="radiogroup" aria-label={t('statistics.chart')}>
            {listMetrics(isTv).map((metric) => (
              <Tile
                key={metric.counter}
                icon={metric.icon}
                hue={metric.hue}
                title={t(`statistics.metrics.${metric.counter}`)}
                value={formatCount(period.totals[metric.counter])}
                caption={metric.describeTotals(period.totals)}
                isSelected={metric === selectedMetric}
                onPress={() => setSelectedMetric(metric)}
              />
            ))}
          </TileGrid>
          <DailyChart key={dayCount} days={period.days} metric={selectedMetric} now={now} />
        </>
      )}
      {updates.data && <UpdateList updates={updates.data} now={now} />}
    </ScrollScreen>
  );
}
