import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';

/** The link to the About screen. */
export function AboutRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { appVersion } = useServices().platform.configuration;
  return (
    <ListRow
      leading={<IconTile icon={Info} tone="neutral" />}
      title={t('about.rowTitle')}
      subtitle={t('about.rowSubtitle', { version: appVersion })}
      onPress={() => navigation.navigate('About')}
    />
  );
}
