import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../screens/shared/services-context';
import { getStorageFailure } from '../services/files/storage-failure';
import { Navigator } from './Navigator';
import { RecoveryScreen } from './RecoveryScreen';
import { useStartup } from './useStartup';

/** Starts the services and loads the fonts behind the splash screen. */
export function Startup(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const startup = useStartup(() => permissions.isOnboardingComplete());
  const isReady = startup !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (!startup.isSuccess) {
    const isDiskFull = getStorageFailure(startup.error) === 'disk_full';
    return (
      <RecoveryScreen
        title={t('errors.startFailed')}
        message={t(isDiskFull ? 'errors.storage.disk_full' : 'errors.startFailedMessage')}
        onRetry={() => void startup.refetch()}
      />
    );
  }
  return <Navigator initialRoute={startup.data ? 'Home' : 'Onboarding'} />;
}
