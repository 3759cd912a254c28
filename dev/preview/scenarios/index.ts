import { accountScenarios } from './account';
import { auditorScenarios } from './auditor';
import { backgroundScenarios } from './background';
import { faultScenarios } from './faults';
import { fileRecoveryScenarios } from './file-recovery';
import { firewallScenarios } from './firewall';
import { largeCountScenarios } from './large-counts';
import { licenseScenarios } from './license';
import { parentalControlScenarios } from './parental-control';
import { protectionScenarios } from './protection';
import { scannerScenarios } from './scanner';
import type { Scenario, ScenarioContext } from './scenario';
import { screenStateScenarios } from './screen-states';
import { sizedDeviceScenarios } from './sized-device';
import { statisticsScenarios } from './statistics';
import { tvScenarios } from './tv';
import { unlockAssistantScenarios } from './unlock-assistant';
import { urlFilterScenarios } from './url-filter';

const SCENARIOS = new Map<string, Scenario>(
  Object.entries({
    ...accountScenarios,
    ...auditorScenarios,
    ...faultScenarios,
    ...firewallScenarios,
    ...largeCountScenarios,
    ...licenseScenarios,
    ...backgroundScenarios,
    ...fileRecoveryScenarios,
    ...parentalControlScenarios,
    ...protectionScenarios,
    ...scannerScenarios,
    ...screenStateScenarios,
    ...sizedDeviceScenarios,
    ...statisticsScenarios,
    ...tvScenarios,
    ...unlockAssistantScenarios,
    ...urlFilterScenarios,
  }),
);

export const SCENARIO_NAMES = [...SCENARIOS.keys()];

export async function runScenario(name: string, context: ScenarioContext): Promise<void> {
  const scenario = SCENARIOS.get(name);
  if (!scenario) {
    throw new Error(`Unknown scenario "${name}". Expected one of: ${SCENARIO_NAMES.join(', ')}.`);
  }
  await context.services.start();
  await scenario(context);
}
