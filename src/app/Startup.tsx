import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../screens/shared/services-context';
import { getStorageFailure } from '../services/files/storage-failure';
import { FONT_ASSETS } from '../ui/font-assets';
import { Navigator } from './Navigator';
import { RecoveryScreen } from './RecoveryScreen';

/** Starts the services and loads the fonts behind the splash screen. */
export function Startup(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useQuery({
    queryKey: ['startup'],
    async queryFn() {
      await services.start();
      return services.permissions.isOnboardingComplete();
    },
    // The process can outlive its Activity, and a new Activity must not reuse the old answer.
    gcTime: 0,
  });
  // If the fonts fail to load, the system font takes their place.
  const isReady = (areFontsLoaded || fontError !== null) && startup.isFetched;

  useEffect(() => {
    if (fontError) {
      services.platform.logger.logError('Cannot load the fonts', fontError);
    }
  }, [fontError, services]);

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
