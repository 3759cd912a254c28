import type { RuleContent } from '../../src/services/firewall/rules';
import { parseTarget } from '../../src/services/firewall/target';
import { createFreshApp, type TestApp } from './test-app';

export const BROWSER = 'test.browser';
export const MAPS = 'test.maps';

/** Blocks `target` for all apps, unless `fields` says otherwise. */
export function createRule(target: string, fields: Partial<RuleContent> = {}): RuleContent {
  const addresses = parseTarget(target);
  if (!addresses.isValid) {
    throw new Error(`target "${target}" is invalid: ${addresses.problem}`);
  }
  return {
    packageName: null,
    action: 'block',
    addresses: addresses.value,
    ports: null,
    direction: 'both',
    ...fields,
  };
}

export function createRuleFile(content: object): string {
  return JSON.stringify({ format: 'parapet-firewall-rules', version: 1, ...content });
}

/** An onboarded app with a running firewall, a system browser and a maps app. */
export async function createFirewallApp(): Promise<TestApp> {
  const app = await createFreshApp();
  app.device.apps.installApp({ packageName: BROWSER, label: 'Browser', isSystem: true });
  app.device.apps.installApp({ packageName: MAPS, label: 'Maps' });
  await app.services.permissions.completeOnboarding();
  await app.services.firewall.setEnabled(true);
  return app;
}
