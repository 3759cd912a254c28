import { Stack } from '../routes';
import { AddExclusionScreen } from './AddExclusionScreen';
import { ExclusionsScreen } from './ExclusionsScreen';

declare module '../routes' {
  interface RouteParameters {
    Exclusions: undefined;
    AddExclusion: undefined;
  }
}

export const exclusionsRoutes = (
  <>
    <Stack.Screen name="Exclusions" component={ExclusionsScreen} />
    <Stack.Screen name="AddExclusion" component={AddExclusionScreen} />
  </>
);
