import LogIn from 'lucide-react-native/icons/log-in';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ProtectionStatus } from '../../services/protection/protection-status';
import { Notice } from '../../ui/Notice';
import { RecoveryOffer } from '../file-recovery/RecoveryOffer';
import { LicenseNotice } from '../license/LicenseNotice';
import { PinResetNotice } from '../parental-control/PinResetNotice';
import { useStackNavigation } from '../routes';
import { StoragePermissionNotice } from '../shared/PermissionNotice';
import { useServices } from '../shared/services-context';
import { useSession } from '../shared/useSession';

export function HomeNotices({ status }: { status: ProtectionStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedOut = useSession().status !== 'signed_in';
  const hasUnreadableSettings = useStore(useServices().unreadableDocumentKeys).length > 0;
  const signInAction = { label: t('signIn.submit'), onPress: () => navigation.navigate('SignIn') };
  return (
    <>
      <PinResetNotice />
      <StoragePermissionNotice />
      {isSignedOut && (
        <Notice
          icon={LogIn}
          title={t('home.signedOutTitle')}
          message={t('home.signedOutMessage')}
          // While the database is outdated, the status card has this button.
          action={status === 'database_outdated' ? undefined : signInAction}
        />
      )}
      {/* While the database is outdated, the status card says why. */}
      {status !== 'database_outdated' && <LicenseNotice />}
      {hasUnreadableSettings && (
        <Notice
          icon={TriangleAlert}
          title={t('home.unreadableTitle')}
          message={t('home.unreadableMessage')}
          action={{ label: t('home.openSettings'), onPress: () => navigation.navigate('Settings') }}
        />
      )}
      <RecoveryOffer />
    </>
  );
}
