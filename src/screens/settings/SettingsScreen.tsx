import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/ListGroup';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { AboutRow } from '../about/AboutRow';
import { useEntryPin } from '../parental-control/useEntryPin';
import { UnlockAssistantSection } from '../unlock-assistant/UnlockAssistantSection';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { DatabaseSection } from './DatabaseSection';
import { PermissionsSection } from './PermissionsSection';
import { PrivacySection } from './PrivacySection';
import { ProtectionSection } from './ProtectionSection';

/** Each section reads its own data. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  useEntryPin('requireSettingsAccess');
  return (
    <ScrollScreen title={t('settings.title')}>
      <AccountSection />
      <ProtectionSection />
      <UnlockAssistantSection />
      <DatabaseSection />
      <PermissionsSection />
      <AppearanceSection />
      <PrivacySection />
      <ListGroup title={t('settings.about')}>
        <AboutRow />
      </ListGroup>
    </ScrollScreen>
  );
}
