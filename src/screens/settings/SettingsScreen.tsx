import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { combineQueries } from '../../ui/screen/combine-queries';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { Text } from '../../ui/Text';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import { useServices } from '../shared/services-context';
import { usePermissions } from '../shared/usePermissions';
import { useThreatDbStatus } from '../updates/useThreatDb';
import { AccountSection, DatabaseSection, PermissionsSection } from './SettingsSections';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform.configuration;
  const threatDb = useThreatDbStatus();
  const permissions = usePermissions();
  return (
    <ScrollScreen title={t('settings.title')} query={combineQueries(threatDb, permissions)}>
      <AccountSection />
      {threatDb.data && <DatabaseSection {...threatDb.data} />}
      <ListGroup title={t('settings.scanning')}>
        <ExclusionsRow />
      </ListGroup>
      {permissions.data && <PermissionsSection states={permissions.data} />}
      <ListGroup title={t('settings.about')}>
        <ListRow
          title={t('settings.version')}
          trailing={<Text color="secondary">{appVersion}</Text>}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
