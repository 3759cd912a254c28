import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mark } from './Mark';
import { Text } from './Text';
import { SPACING } from './tokens';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Mark size={28} />
      <Text variant="section" style={styles.name}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { fontSize: 22, lineHeight: 28 },
});
