import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ExclusionsScreen } from '../screens/exclusions/ExclusionsScreen';
import { FileBrowserScreen } from '../screens/file-browser/FileBrowserScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { QuarantineScreen } from '../screens/quarantine/QuarantineScreen';
import type { RouteParameters } from '../screens/routes';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SkippedFilesScreen } from '../screens/scan/SkippedFilesScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useSession } from '../screens/shared/useSession';
import { DeviceLimitScreen } from '../screens/sign-in/DeviceLimitScreen';
import { SignInCodeScreen } from '../screens/sign-in/SignInCodeScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { ThreatsScreen } from '../screens/threats/ThreatsScreen';
import { useColors } from '../ui/theme';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator<RouteParameters>();

export function Navigator({ initialRoute }: { initialRoute: 'Home' | 'Onboarding' }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const container = useNavigationContainerRef<RouteParameters>();
  const [isReady, setIsReady] = useState(false);
  const isSessionExpired = useSession().status === 'expired';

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
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          getId={({ params }) => String(params?.stepIndex ?? 0)}
        />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="DeviceLimit" component={DeviceLimitScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="FileBrowser" component={FileBrowserScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="SkippedFiles" component={SkippedFilesScreen} />
        <Stack.Screen name="Threats" component={ThreatsScreen} />
        <Stack.Screen name="Quarantine" component={QuarantineScreen} />
        <Stack.Screen name="Exclusions" component={ExclusionsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
