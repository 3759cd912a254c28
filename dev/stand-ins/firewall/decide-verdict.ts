import type { FirewallConfiguration, NetworkType } from '../../../src/platform/firewall';
import { containsPorts } from '../../../src/services/firewall/ports';
import { appliesToApp, isNetworkAllowed } from '../../../src/services/firewall/rules';
import { containsAddresses } from '../../../src/services/firewall/target';

export interface Flow {
  /** The packages of the owner's UID. Empty if the owner is unknown. */
  packageNames: readonly string[];
  /** In the form of an `AddressRange` bound. */
  address: string;
  port: number;
  network: NetworkType;
}

export interface Policy extends Pick<FirewallConfiguration, 'rules' | 'switches'> {
  exemptPackageName: string;
  /** The network's own /96, as 32 hexadecimal digits. */
  nat64Prefix: string | null;
}

export interface Verdict {
  action: 'allow' | 'block' | 'blockIncoming';
  ruleId: string | null;
}

const PREFIX_HEX_LENGTH = 24;
/** ::ffff:0:0/96 and 64:ff9b::/96. */
const EMBEDDED_IPV4_PREFIXES = ['00000000000000000000ffff', '0064ff9b0000000000000000'];

function listAddressForms(address: string, nat64Prefix: string | null): string[] {
  const prefixes = [...EMBEDDED_IPV4_PREFIXES, nat64Prefix?.slice(0, PREFIX_HEX_LENGTH)];
  return prefixes.includes(address.slice(0, PREFIX_HEX_LENGTH))
    ? [address, address.slice(PREFIX_HEX_LENGTH)]
    : [address];
}

/** Mirrors the Kotlin matcher. Both pass modules/parapet-firewall/verdict-cases.json. */
export function decideVerdict(policy: Policy, flow: Flow): Verdict {
  if (flow.packageNames.includes(policy.exemptPackageName)) {
    return { action: 'allow', ruleId: null };
  }
  const addresses = listAddressForms(flow.address, policy.nat64Prefix);
  const matches = policy.rules.filter(
    (rule) =>
      appliesToApp(rule, flow.packageNames) &&
      containsPorts(rule.ports, { first: flow.port, last: flow.port }) &&
      addresses.some((address) =>
        containsAddresses(rule.addresses, { first: address, last: address }),
      ),
  );
  const outgoingRule = matches.find(({ direction }) => direction !== 'in');
  const incomingRule = matches[0]?.direction === 'in' ? matches[0] : undefined;
  const isOutgoingAllowed = outgoingRule
    ? outgoingRule.action === 'allow'
    : isNetworkAllowed(policy.switches, flow.packageNames, flow.network);
  if (!isOutgoingAllowed) {
    return { action: 'block', ruleId: outgoingRule?.id ?? null };
  }
  return incomingRule?.action === 'block'
    ? { action: 'blockIncoming', ruleId: incomingRule.id }
    : { action: 'allow', ruleId: (outgoingRule ?? incomingRule)?.id ?? null };
}
