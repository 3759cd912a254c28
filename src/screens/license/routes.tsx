import { Stack } from '../routes';
import { DesktopKeyScreen } from './DesktopKeyScreen';
import { LicenseScreen } from './LicenseScreen';

declare module '../routes' {
  interface RouteParameters {
    License: undefined;
    DesktopKey: undefined;
  }
}

export const licenseRoutes = (
  <>
    <Stack.Screen name="License" component={LicenseScreen} />
    <Stack.Screen name="DesktopKey" component={DesktopKeyScreen} />
  </>
);
