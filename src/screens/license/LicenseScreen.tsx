import { useQuery } from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '../../ui/MessageCard';
import { QueryFallback } from '../../ui/screen/QueryFallback';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { StatusCardSkeleton } from '../../ui/StatusCard';
import { useStackNavigation } from '../routes';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { useSession } from '../shared/useSession';
import { AccountActions } from './AccountActions';
import { AccountDevices } from './AccountDevices';
import { LicenseCard } from './LicenseCard';
import { useLicense } from './useLicense';

/** Shows the device's copy of the license at once, and refreshes it from the server. */
function SignedInContent({ email }: { email: string }): ReactElement {
  const { license } = useServices();
  const summary = useLicense();
  const refresh = useQuery({
    queryKey: ['license-check', email],
    queryFn: () => license.checkLicense(),
  });
  return (
    <>
      {summary ? (
        <>
          <LicenseCard summary={summary} />
          <AccountDevices email={email} maxDevices={summary.check.maxDevices} />
        </>
      ) : (
        <QueryFallback
          query={refresh}
          errorMessage={describeError(refresh.error)}
          skeleton={<StatusCardSkeleton />}
        />
      )}
      <AccountActions email={email} />
    </>
  );
}

export function LicenseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  return (
    <ScrollScreen title={t('license.title')}>
      {session.status === 'signed_in' ? (
        <SignedInContent email={session.email} />
      ) : (
        <MessageCard
          icon={LogIn}
          title={t('license.signedOutTitle')}
          message={t('license.signedOutMessage')}
          action={{ label: t('signIn.submit'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </ScrollScreen>
  );
}
