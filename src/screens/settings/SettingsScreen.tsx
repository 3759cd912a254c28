import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import { useServices } from '../shared/services-context';
import { AccountSection } from './AccountSection';
import { DatabaseSection } from './DatabaseSection';
import { PermissionsSection } from './PermissionsSection';

/** Each section reads its own data. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform.configuration;
  return (
    <ScrollScreen title={t('settings.title')}>
      <AccountSection />
      <DatabaseSection />
      <ListGroup title={t('settings.scanning')}>
        <ExclusionsRow />
      </ListGroup>
      <PermissionsSection />
      <ListGroup title={t('settings.about')}>
        <ListRow
          title={t('settings.version')}
          trailing={<Text color="secondary">{appVersion}</Text>}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
