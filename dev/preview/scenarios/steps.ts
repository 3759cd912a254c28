import { PERMISSION_NAMES } from '../../../src/platform/permissions';
import { createEicarBytes } from '../../stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../stand-ins/simulated-device';
import { TEST_EMAIL } from '../../stand-ins/test-login';
import { combineSteps, type ScenarioContext } from './scenario';

export const TEST_PIN = '2580';

export async function completeOnboarding({ device, services }: ScenarioContext): Promise<void> {
  PERMISSION_NAMES.forEach((name) => device.permissions.setStatus(name, 'granted'));
  await services.permissions.completeOnboarding();
}

export async function signIn({ api, services }: ScenarioContext): Promise<void> {
  await services.signIn.requestCode(TEST_EMAIL);
  await services.signIn.verifyCode(TEST_EMAIL, api.getLatestCode(TEST_EMAIL));
}

export async function checkForUpdate({ services }: ScenarioContext): Promise<void> {
  await services.updater.checkForUpdate();
}

export async function goOffline({ api }: ScenarioContext): Promise<void> {
  api.setFailure('offline');
}

export async function addMalwareFile({ device }: ScenarioContext): Promise<void> {
  device.files.writeFile(`${DOWNLOADS_PATH}/eicar.com`, createEicarBytes());
}

export async function runQuickScan({ services }: ScenarioContext): Promise<void> {
  await services.scanner.startScan({ type: 'quick' }).finished;
}

/** Onboarded, signed in and up to date, with no scan yet. */
export const setUpDevice = combineSteps(completeOnboarding, signIn, checkForUpdate);
