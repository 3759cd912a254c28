import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatDay } from '../../i18n/format';
import type { DayCounts } from '../../services/statistics/statistics';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { DayBars } from './DayBars';
import type { Metric } from './metrics';

interface DailyChartProps {
  days: readonly DayCounts[];
  metric: Metric;
  now: number;
}

export function DailyChart({ days, metric, now }: DailyChartProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const values = days.map(({ startTime, counts }) => ({
    startTime,
    value: counts[metric.counter],
  }));
  const { startTime = now, value = 0 } = values[selectedIndex] ?? {};

  /** A bar of a month is narrower than a touch target, and is no D-pad focus target. */
  function moveSelection(offset: number): void {
    setSelectedIndex((selectedIndex + offset + days.length) % days.length);
  }

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="label">{t(`statistics.charts.${metric.counter}`)}</Text>
          <Text variant="heading" aria-live="polite">
            {t('statistics.dayValue', {
              day: formatDay(startTime, now),
              value: formatCount(value),
            })}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('statistics.previousDay')}
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('statistics.nextDay')}
          onPress={() => moveSelection(1)}
        />
      </View>
      <DayBars
        days={values}
        hue={metric.hue}
        now={now}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
