import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatSize } from '../../i18n/format';
import type { TrafficSummary } from '../../services/firewall/traffic-log';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;

function DailyChart({ dailyBytes }: Pick<TrafficSummary, 'dailyBytes'>): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const byteCounts = dailyBytes.map(({ byteCount }) => byteCount);
  const maxByteCount = Math.max(...byteCounts);
  if (maxByteCount === 0) {
    return null;
  }
  const count = dailyBytes.length;
  const size = formatSize(byteCounts.reduce((total, byteCount) => total + byteCount));
  return (
    <View
      accessible
      role="img"
      aria-label={t('firewall.today.chartLabel', { count, size })}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {dailyBytes.map(({ day, byteCount }, index) => (
          <View
            key={day}
            style={[
              styles.bar,
              index < count - 1 && styles.pastBar,
              {
                backgroundColor: colors.firewall,
                height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * byteCount) / maxByteCount),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="secondary">{t('firewall.today.chart', { count })}</Text>
        <Text variant="secondary">{t('format.today')}</Text>
      </View>
    </View>
  );
}

export function TodayCard({
  summary: { today, dailyBytes },
}: {
  summary: TrafficSummary;
}): ReactElement {
  const { t } = useTranslation();
  const figures = [
    { label: t('firewall.today.received'), value: formatSize(today.bytesIn) },
    { label: t('firewall.today.sent'), value: formatSize(today.bytesOut) },
    { label: t('firewall.today.blocked'), value: formatCount(today.blockedCount) },
  ];
  return (
    <Card>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="secondary">{label}</Text>
            <Text variant="section" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <DailyChart dailyBytes={dailyBytes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
  chart: { gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: SPACING.xs },
  pastBar: { opacity: 0.25 },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
