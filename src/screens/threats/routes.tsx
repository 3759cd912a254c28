import { Stack } from '../routes';
import { ThreatsScreen } from './ThreatsScreen';

declare module '../routes' {
  interface RouteParameters {
    Threats: undefined;
  }
}

export const threatsRoutes = <Stack.Screen name="Threats" component={ThreatsScreen} />;
