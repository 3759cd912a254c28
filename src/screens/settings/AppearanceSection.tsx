import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPEARANCES } from '../../services/settings/settings';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/tokens';
import { useServices } from '../shared/services-context';
import { useSettings, useSettingsUpdate } from './useSettings';

/** Renders nothing on a TV, which is always dark. */
export function AppearanceSection(): ReactElement | null {
  const { t } = useTranslation();
  const { kind } = useServices().platform.device;
  const { appearance } = useSettings();
  const updateSettings = useSettingsUpdate();
  if (kind === 'tv') {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{t('settings.appearance')}</SectionTitle>
      <SegmentedControl
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
