import { Stack } from '../routes';
import { QuarantineScreen } from './QuarantineScreen';

declare module '../routes' {
  interface RouteParameters {
    Quarantine: undefined;
  }
}

export const quarantineRoutes = <Stack.Screen name="Quarantine" component={QuarantineScreen} />;
