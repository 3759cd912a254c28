import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { i18n } from '../i18n/i18n';
import { PinRequestHost } from '../screens/parental-control/PinRequestHost';
import { ServicesContext } from '../screens/shared/services-context';
import type { Services } from '../services/create-services';
import { FocusManagerContext } from '../ui/focus/focus-context';
import { createFocusManager } from '../ui/focus/focus-manager';
import { ColorSchemeContext } from '../ui/theme';
import { createToastStore, ToastContext } from '../ui/toast-store';
import { createQueryClient } from './create-query-client';
import { RecoveryBoundary } from './RecoveryBoundary';

/** Creates what every React root is wrapped in. Call once per root component. */
export function createProviders(services: Services): ComponentType<PropsWithChildren> {
  const { device } = services.platform;
  const focusManager = device.kind === 'tv' ? createFocusManager() : null;
  const toasts = createToastStore();
  const queryClient = createQueryClient(services, toasts);

  return function Providers({ children }: PropsWithChildren): ReactElement {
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
                <FocusManagerContext value={focusManager}>
                  <SafeAreaProvider>
                    <StatusBar style={isDark ? 'light' : 'dark'} />
                    {/* For the PIN prompt, the navigator and the TV's alert, which lie outside every screen. */}
                    <RecoveryBoundary name="Root component">
                      <PinRequestHost />
                      {children}
                    </RecoveryBoundary>
                  </SafeAreaProvider>
                </FocusManagerContext>
              </ToastContext>
            </ColorSchemeContext>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
