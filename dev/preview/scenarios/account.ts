import { combineSteps, type Scenario } from './scenario';
import { checkForUpdate, completeOnboarding, setUpDevice } from './steps';

export const accountScenarios: Record<string, Scenario> = {
  fresh: combineSteps(),
  'signed-out': completeOnboarding,
  'device-limit': combineSteps(completeOnboarding, async ({ api }) =>
    api.setDeviceLimitForced(true),
  ),
  'session-expired': combineSteps(
    setUpDevice,
    async ({ api }) => api.revokeSessions(),
    checkForUpdate,
  ),
};
