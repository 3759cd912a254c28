import { Stack } from '../routes';
import { UnlockGuideScreen } from './UnlockGuideScreen';

declare module '../routes' {
  interface RouteParameters {
    UnlockGuide: undefined;
  }
}

export const unlockAssistantRoutes = (
  <Stack.Screen name="UnlockGuide" component={UnlockGuideScreen} />
);
