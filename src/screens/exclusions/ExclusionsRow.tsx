import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount } from '../../i18n/format';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useStackNavigation } from '../routes';
import { useExclusions } from './useExclusions';

/** The link to the Exclusions screen. */
export function ExclusionsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useExclusions().data?.length;
  return (
    <ListRow
      leading={<IconTile icon={EyeOff} tone="neutral" />}
      title={t('exclusions.title')}
      subtitle={t('exclusions.subtitle')}
      trailing={count ? <Text color="secondary">{formatCount(count)}</Text> : null}
      onPress={() => navigation.navigate('Exclusions')}
    />
  );
}
