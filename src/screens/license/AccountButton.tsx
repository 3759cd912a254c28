import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';
import { useStackNavigation } from '../routes';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      variant="card"
      icon={User}
      label={t('license.open')}
      onPress={() => navigation.navigate('License')}
    />
  );
}
