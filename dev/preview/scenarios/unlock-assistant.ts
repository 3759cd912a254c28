import type { AppStep } from '../../../src/services/locker-detection/assistant-request';
import {
  LOCKER_PACKAGE,
  performUnlockGesture,
  setLockerAdmin,
  startTestLocker,
} from '../../stand-ins/locker/test-locker';
import { combineSteps, type Scenario } from './scenario';
import { setUpDevice } from './steps';

const lockScreen = combineSteps(setUpDevice, async ({ device }) =>
  startTestLocker(device, 'overlay'),
);

function showLocker(facts: Pick<AppStep, 'evidence' | 'hasFailed'>): Scenario {
  return async ({ device, services }) => {
    const app = await device.apps.findApp(LOCKER_PACKAGE);
    if (app !== null) {
      await services.unlockAssistant.showStep({ type: 'app', app, ...facts });
    }
  };
}

const detectLocker = showLocker({ evidence: 'survives_home', hasFailed: false });

export const unlockAssistantScenarios: Record<string, Scenario> = {
  'locker-running': lockScreen,
  'locker-detected': combineSteps(lockScreen, detectLocker),
  'locker-admin': combineSteps(
    lockScreen,
    async ({ device }) => setLockerAdmin(device, true),
    detectLocker,
  ),
  'locker-removal-failed': combineSteps(
    lockScreen,
    showLocker({ evidence: 'forces_front', hasFailed: true }),
  ),
  'unlock-gesture': combineSteps(setUpDevice, async ({ device }) => {
    device.apps.installApp({ packageName: 'test.parapet.flashlight', label: 'Flashlight Pro' });
    device.screen.openApp('test.parapet.music');
    performUnlockGesture(device);
  }),
};
