import { Stack } from '../routes';
import { HomeScreen } from './HomeScreen';

declare module '../routes' {
  interface RouteParameters {
    Home: undefined;
  }
}

export const homeRoutes = <Stack.Screen name="Home" component={HomeScreen} />;
