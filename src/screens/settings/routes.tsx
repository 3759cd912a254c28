import { Stack } from '../routes';
import { ScheduleScreen } from './ScheduleScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../routes' {
  interface RouteParameters {
    Settings: undefined;
    Schedule: undefined;
  }
}

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Schedule" component={ScheduleScreen} />
  </>
);
