import { millisecondsInDay } from 'date-fns/constants';

import { fillDevices } from '../../stand-ins/api/device-routes';
import type { BillingMode } from '../../stand-ins/billing';
import { TEST_EMAIL } from '../../stand-ins/test-login';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { checkForUpdate, goOffline, setUpDevice } from './steps';

export async function revokeCurrentLicense({ api, services }: ScenarioContext): Promise<void> {
  const identity = await services.session.getIdentity();
  if (identity !== null) {
    api.revokeLicense(identity.email);
  }
}

async function addDevices({ api, device }: ScenarioContext): Promise<void> {
  fillDevices(api.state, TEST_EMAIL, 3, device.clock.getWallTime());
}

async function purchaseLicense({ services }: ScenarioContext): Promise<void> {
  await services.license.purchaseLicense();
}

async function checkLicense({ services }: ScenarioContext): Promise<void> {
  await services.license.checkLicense();
}

function setBillingMode(mode: BillingMode): Scenario {
  return async ({ device }) => device.billing.setMode(mode);
}

function skipDays(dayCount: number): Scenario {
  return combineSteps(
    async ({ device }) => device.clock.skipTime(dayCount * millisecondsInDay),
    checkForUpdate,
  );
}

const licensed = combineSteps(setUpDevice, purchaseLicense, addDevices);

export const licenseScenarios: Record<string, Scenario> = {
  'license-active': licensed,
  'license-no-store': combineSteps(setUpDevice, setBillingMode('unavailable')),
  'license-purchase-fails': combineSteps(setUpDevice, setBillingMode('fail')),
  'license-purchase-pending': combineSteps(setUpDevice, goOffline, purchaseLicense),
  'license-revoked': combineSteps(licensed, revokeCurrentLicense, checkLicense),
  'license-unverified': combineSteps(licensed, goOffline, skipDays(31)),
  'trial-ending': combineSteps(setUpDevice, skipDays(27), addDevices),
  'trial-ended': combineSteps(setUpDevice, skipDays(31)),
};
