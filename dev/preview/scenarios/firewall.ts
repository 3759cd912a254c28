import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { parseRuleFile } from '../../../src/services/firewall/rule-file';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { runQuickScan, setUpDevice } from './steps';

const getPackageName = (name: string): string => `test.parapet.${name}`;

const RULE_FILE = {
  format: 'parapet-firewall-rules',
  version: 1,
  rules: [
    { app: getPackageName('browser'), action: 'block', target: '203.0.113.0/24' },
    {
      app: getPackageName('bank'),
      action: 'allow',
      target: '198.51.100.10-198.51.100.40',
      ports: '443',
    },
    { action: 'block', target: '0.0.0.0/0', ports: '23', direction: 'out' },
    { action: 'block', target: '2001:db8:bad::/48' },
    { app: getPackageName('browser'), action: 'allow', target: '203.0.113.80' },
  ],
  apps: [
    { app: getPackageName('music'), wifi: true, mobile: false },
    { app: getPackageName('puzzle'), wifi: false, mobile: false },
  ],
};

/** App, address, host name, bytes in, bytes out. The addresses are reserved for documentation. */
const CONNECTIONS = [
  ['music', '198.51.100.7', 'stream.music.test', 812e6, 9e6],
  ['weather', '192.0.2.14', null, 240e3, 12e3],
  ['puzzle', '192.0.2.200', 'ads.puzzle.test', 0, 0],
  ['maps', '2001:db8:40::17', 'tiles.maps.test', 6e6, 1e6],
  ['bank', '198.51.100.12', 'api.bank.test', 1.4e6, 310e3],
  ['browser', '192.0.2.80', 'news.example.test', 204e6, 6e6],
  ['puzzle', '192.0.2.201', 'ads.puzzle.test', 0, 0],
  ['browser', '203.0.113.5', 'tracker.example.test', 0, 0],
  ['messenger', '198.51.100.90', 'chat.messenger.test', 18e6, 96e6],
] as const;

async function enableFirewall({ services }: ScenarioContext): Promise<void> {
  await services.firewall.setEnabled(true);
}

async function addRulesAndTraffic({ device, services }: ScenarioContext): Promise<void> {
  const { firewall, clock } = device;
  const now = clock.getWallTime();
  firewall.record.sharedUidGroups = [[getPackageName('phone'), getPackageName('settings')]];
  const ruleSet = parseRuleFile(new TextEncoder().encode(JSON.stringify(RULE_FILE)));
  await services.firewall.importRules(ruleSet, 'replace');
  for (let dayCount = 20; dayCount > 0; dayCount -= 1) {
    firewall.openConnection({
      packageName: getPackageName('music'),
      remoteAddress: '198.51.100.7',
      bytesIn: (2 + ((dayCount * 5) % 9)) * 90e6,
      startedAt: now - dayCount * millisecondsInDay,
    });
  }
  firewall.closeConnections();
  CONNECTIONS.forEach(([name, remoteAddress, hostName, bytesIn, bytesOut], index) => {
    const startedAt = now - (CONNECTIONS.length - 1 - index) * 2 * millisecondsInMinute;
    firewall.openConnection({
      packageName: getPackageName(name),
      remoteAddress,
      hostName,
      bytesIn,
      bytesOut,
      startedAt,
    });
  });
  await services.firewall.drainJournal();
}

const firewallOn = combineSteps(setUpDevice, runQuickScan, enableFirewall);
const firewallInUse = combineSteps(firewallOn, addRulesAndTraffic);

export const firewallScenarios: Record<string, Scenario> = {
  'firewall-on': firewallOn,
  'firewall-in-use': firewallInUse,
  'firewall-paused': combineSteps(firewallInUse, async ({ device }) =>
    device.firewall.interruptTunnel({ status: 'paused' }),
  ),
  'firewall-failed': combineSteps(firewallInUse, async ({ device }) =>
    device.firewall.interruptTunnel({ status: 'failed', detail: 'Simulated' }),
  ),
  'firewall-no-permission': combineSteps(firewallOn, async ({ device }) => {
    device.permissions.setStatus('vpn', 'denied');
    await device.firewall.resume();
  }),
  // Native code has a configuration, and the app has no document.
  'firewall-unreadable': combineSteps(setUpDevice, ({ device }) =>
    device.firewall.setConfiguration({ isEnabled: true, rules: [], switches: [] }),
  ),
};
