import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCES } from '../../services/settings/settings';
import { ChoiceField } from '../../ui/ChoiceField';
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
    <ChoiceField
      label={t('settings.appearance')}
      values={APPEARANCES}
      value={appearance}
      getLabel={(value) => t(`settings.appearances.${value}`)}
      onChange={(value) => updateSettings({ appearance: value })}
    />
  );
}
