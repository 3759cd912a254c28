import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatCount, formatDate } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { TextGroup } from '../../ui/TextGroup';
import { useColors } from '../../ui/theme';
import { type Hue, SPACING } from '../../ui/tokens';
import { WEEK_DAY_COUNT } from './useStatistics';

const CHART_HEIGHT = 132;
const EMPTY_BAR_HEIGHT = 4;

export interface DayValue {
  startTime: number;
  value: number;
}

interface DayBarsProps {
  days: readonly DayValue[];
  hue: Hue;
  now: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A screen reader hears the bars as one picture with every value. A tap selects a day. */
export function DayBars({ days, hue, now, selectedIndex, onSelect }: DayBarsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxValue = Math.max(1, ...days.map(({ value }) => value));
  const isWeek = days.length <= WEEK_DAY_COUNT;
  const labelledDays = days.filter(
    (_day, index) => isWeek || index === 0 || index === days.length - 1,
  );
  const description = days
    .map(({ startTime, value }) => `${formatDate(startTime, now)}: ${formatCount(value)}`)
    .join(', ');

  return (
    <TextGroup role="img" aria-label={description} style={styles.chart}>
      <View style={styles.bars}>
        {days.map(({ startTime, value }, index) => (
          <Pressable
            key={startTime}
            testID={`day-bar-${index}`}
            accessible={false}
            focusable={false}
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={[styles.column, { paddingHorizontal: isWeek ? SPACING.xs : 1 }]}
          >
            <View
              style={{
                height: EMPTY_BAR_HEIGHT + ((CHART_HEIGHT - EMPTY_BAR_HEIGHT) * value) / maxValue,
                borderRadius: SPACING.sm,
                backgroundColor: colors[hue],
                opacity: index === selectedIndex ? 1 : 0.3,
              }}
            />
          </Pressable>
        ))}
      </View>
      <View style={styles.labels}>
        {labelledDays.map(({ startTime }) => (
          <Text key={startTime} variant="secondary" isCentered style={isWeek && styles.weekday}>
            {isWeek
              ? format(startTime, t('statistics.weekdayPattern'))
              : formatDate(startTime, now)}
          </Text>
        ))}
      </View>
    </TextGroup>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  bars: { flexDirection: 'row', height: CHART_HEIGHT },
  column: { flex: 1, justifyContent: 'flex-end' },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
