import { Stack } from '../routes';
import { AppPrivacyScreen } from './AppPrivacyScreen';
import { AuditorScreen } from './AuditorScreen';

declare module '../routes' {
  interface RouteParameters {
    Auditor: undefined;
    AppPrivacy: undefined;
  }
}

export const auditorRoutes = (
  <>
    <Stack.Screen name="Auditor" component={AuditorScreen} />
    <Stack.Screen name="AppPrivacy" component={AppPrivacyScreen} />
  </>
);
