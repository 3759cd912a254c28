import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/ListGroup';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { AboutRow } from '../about/AboutRow';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import { AccountSection } from './AccountSection';
import { DatabaseSection } from './DatabaseSection';
import { PermissionsSection } from './PermissionsSection';

/** Each section reads its own data. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('settings.title')}>
      <AccountSection />
      <DatabaseSection />
      <ListGroup title={t('settings.scanning')}>
        <ExclusionsRow />
      </ListGroup>
      <PermissionsSection />
      <ListGroup title={t('settings.about')}>
        <AboutRow />
      </ListGroup>
    </ScrollScreen>
  );
}
