import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { aboutRoutes } from '../screens/about/routes';
import { auditorRoutes } from '../screens/auditor/routes';
import { exclusionsRoutes } from '../screens/exclusions/routes';
import { fileBrowserRoutes } from '../screens/file-browser/routes';
import { fileRecoveryRoutes } from '../screens/file-recovery/routes';
import { firewallRoutes } from '../screens/firewall/routes';
import { homeRoutes } from '../screens/home/routes';
import { licenseRoutes } from '../screens/license/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { parentalControlRoutes } from '../screens/parental-control/routes';
import { quarantineRoutes } from '../screens/quarantine/routes';
import { type ParameterList, Stack } from '../screens/routes';
import { scanRoutes } from '../screens/scan/routes';
import { scannerRoutes } from '../screens/scanner/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { useSession } from '../screens/shared/useSession';
import { signInRoutes } from '../screens/sign-in/routes';
import { statisticsRoutes } from '../screens/statistics/routes';
import { threatsRoutes } from '../screens/threats/routes';
import { unlockAssistantRoutes } from '../screens/unlock-assistant/routes';
import { urlFilterRoutes } from '../screens/url-filter/routes';
import { useIsTv } from '../ui/focus/focus-context';
import { useColors } from '../ui/theme';
import { ScreenBoundary } from './ScreenBoundary';
import { TvThreatAlert } from './TvThreatAlert';
import { useRequestedScreen } from './useRequestedScreen';

export function Navigator({ initialRoute }: { initialRoute: 'Home' | 'Onboarding' }): ReactElement {
  const colors = useColors();
  const isTv = useIsTv();
  const isMotionReduced = useReducedMotion();
  const container = useNavigationContainerRef<ParameterList>();
  const [isReady, setIsReady] = useState(false);
  const isSessionExpired = useSession().status === 'expired';
  useRequestedScreen(container, isReady);

  useEffect(() => {
    if (isReady && isSessionExpired) {
      container.navigate('SignIn');
    }
  }, [container, isReady, isSessionExpired]);

  return (
    <NavigationContainer
      ref={container}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={initialRoute}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        {onboardingRoutes}
        {signInRoutes}
        {licenseRoutes}
        {homeRoutes}
        {scannerRoutes}
        {fileBrowserRoutes}
        {scanRoutes}
        {threatsRoutes}
        {quarantineRoutes}
        {fileRecoveryRoutes}
        {exclusionsRoutes}
        {urlFilterRoutes}
        {parentalControlRoutes}
        {firewallRoutes}
        {auditorRoutes}
        {statisticsRoutes}
        {settingsRoutes}
        {unlockAssistantRoutes}
        {aboutRoutes}
      </Stack.Navigator>
      {isTv && <TvThreatAlert container={container} />}
    </NavigationContainer>
  );
}
