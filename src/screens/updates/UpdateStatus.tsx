import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent, joinFacts } from '../../i18n/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useUpdateState } from './useThreatDb';

/** The progress of a download, or the cause of the last update's failure. A routine check shows nothing. */
export function UpdateStatus({ isCentered }: { isCentered?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const state = useUpdateState();
  if (state.phase === 'idle' || state.phase === 'checking') {
    return null;
  }
  if (state.phase === 'failed') {
    return (
      <Text role="alert" aria-live="polite" color="warning" isCentered={isCentered}>
        {t(`updates.failures.${state.failure}`)}
      </Text>
    );
  }
  const label = t(`updates.${state.phase}`);
  const percent = state.phase === 'downloading' ? state.percent : 100;
  const hasPercent = state.phase === 'downloading' && percent !== null;
  return (
    <View style={styles.progress}>
      {percent !== null && <ProgressBar label={label} fraction={percent / 100} />}
      <Text variant="secondary" isCentered={isCentered} isTabular>
        {joinFacts(label, hasPercent && formatPercent(percent / 100))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
