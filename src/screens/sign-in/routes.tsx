import type { Device } from '../../services/account/devices';
import { Stack } from '../routes';
import { DeviceLimitScreen } from './DeviceLimitScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

declare module '../routes' {
  interface RouteParameters {
    SignIn: undefined;
    SignInCode: { email: string };
    DeviceLimit: { devices: Device[] };
  }
}

export const signInRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    <Stack.Screen name="DeviceLimit" component={DeviceLimitScreen} />
  </>
);
