import { Stack } from '../routes';
import { AboutScreen } from './AboutScreen';

declare module '../routes' {
  interface RouteParameters {
    About: undefined;
  }
}

export const aboutRoutes = <Stack.Screen name="About" component={AboutScreen} />;
