import { Stack } from '../routes';
import { OnboardingScreen } from './OnboardingScreen';

declare module '../routes' {
  interface RouteParameters {
    Onboarding: { stepIndex: number } | undefined;
  }
}

export const onboardingRoutes = (
  <Stack.Screen
    name="Onboarding"
    component={OnboardingScreen}
    getId={({ params }) => String(params?.stepIndex ?? 0)}
  />
);
