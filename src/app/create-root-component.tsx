import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { i18n } from '../i18n/i18n';
import { ServicesContext } from '../screens/shared/services-context';
import type { Services } from '../services/create-services';
import { ColorSchemeContext } from '../ui/theme';
import { createToastStore, ToastContext } from '../ui/toast-store';
import { createQueryClient } from './create-query-client';
import { Startup } from './Startup';

/** Call once per process, before the first render. */
export function createRootComponent(services: Services): ComponentType {
  const { device, logger } = services.platform;
  const toasts = createToastStore();
  const queryClient = createQueryClient(services, toasts);
  preventAutoHideAsync().catch((error: unknown) => {
    logger.logError('Cannot hold the splash screen', error);
  });

  return function Root(): ReactElement {
    const systemScheme = useColorScheme();
    const { appearance } = useStore(services.protection.settings.values);
    const isDark =
      (appearance === 'system' ? systemScheme : appearance) === 'dark' || device.kind === 'tv';
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
              <ToastContext value={toasts}>
                <SafeAreaProvider>
                  <StatusBar style={isDark ? 'light' : 'dark'} />
                  <Startup />
                </SafeAreaProvider>
              </ToastContext>
            </ColorSchemeContext>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
