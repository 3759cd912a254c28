import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProtectionStatus } from '../../services/protection/protection-status';
import { Notice } from '../../ui/Notice';
import { RecoveryOffer } from '../file-recovery/RecoveryOffer';
import { LicenseNotice } from '../license/LicenseNotice';
import { PinResetNotice } from '../parental-control/PinResetNotice';
import { useStackNavigation } from '../routes';
import { StoragePermissionNotice } from '../shared/PermissionNotice';
import { useSession } from '../shared/useSession';
import { StorageNotices } from './StorageNotices';

export function HomeNotices({ status }: { status: ProtectionStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedOut = useSession().status !== 'signed_in';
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
      <StorageNotices />
      {/* The offer must not compete with a status that needs action. */}
      {status === 'protected' && <RecoveryOffer />}
    </>
  );
}
