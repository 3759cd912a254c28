import { Stack } from '../routes';
import { ExclusionsScreen } from './ExclusionsScreen';

declare module '../routes' {
  interface RouteParameters {
    Exclusions: undefined;
  }
}

export const exclusionsRoutes = <Stack.Screen name="Exclusions" component={ExclusionsScreen} />;
