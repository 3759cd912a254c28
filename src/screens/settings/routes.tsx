import { Stack } from '../routes';
import { SettingsScreen } from './SettingsScreen';

declare module '../routes' {
  interface RouteParameters {
    Settings: undefined;
  }
}

export const settingsRoutes = <Stack.Screen name="Settings" component={SettingsScreen} />;
