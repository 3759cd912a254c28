import { Stack } from '../routes';
import { StatisticsScreen } from './StatisticsScreen';

declare module '../routes' {
  interface RouteParameters {
    Statistics: undefined;
  }
}

export const statisticsRoutes = <Stack.Screen name="Statistics" component={StatisticsScreen} />;
