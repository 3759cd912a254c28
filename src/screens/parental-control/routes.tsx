import { Stack } from '../routes';
import { LockedAppsScreen } from './LockedAppsScreen';
import { ParentalControlScreen } from './ParentalControlScreen';
import { ChangePinScreen, RecoveryCodeScreen, SetPinScreen } from './PinScreens';

declare module '../routes' {
  interface RouteParameters {
    ParentalControl: undefined;
    LockedApps: undefined;
    SetPin: undefined;
    ChangePin: undefined;
    RecoveryCode: { code: string };
  }
}

export const parentalControlRoutes = (
  <>
    <Stack.Screen name="ParentalControl" component={ParentalControlScreen} />
    <Stack.Screen name="LockedApps" component={LockedAppsScreen} />
    <Stack.Screen name="SetPin" component={SetPinScreen} />
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
  </>
);
