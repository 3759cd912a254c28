import { formatSize, joinFacts } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { AddressRange, Connection, FirewallState } from '../../platform/firewall';
import type { AppGroup } from '../../services/firewall/app-groups';
import { formatPorts } from '../../services/firewall/ports';
import { RuleFileError } from '../../services/firewall/rule-file';
import { MAX_RULE_COUNT, type RuleContent, RuleLimitError } from '../../services/firewall/rules';
import { UnreadableSettingsError } from '../../services/firewall/settings-store';
import {
  countAddresses,
  formatAddress,
  formatTarget,
  isIpv4,
} from '../../services/firewall/target';
import type { Traffic } from '../../services/firewall/traffic-log';
import { describeError } from '../shared/describe-error';

export function describeState(state: FirewallState): string {
  return joinFacts(
    i18n.t(`firewall.status.${state.status}`),
    state.status === 'running' && i18n.t(`firewall.using.${state.network ?? 'none'}`),
  );
}

export function getGroupLabel({ labels: [label = '', ...otherLabels] }: AppGroup): string {
  return otherLabels.length === 0
    ? label
    : i18n.t('firewall.groupLabel', { label, count: otherLabels.length });
}

/** A line then breaks between the facts, not inside one. */
function joinUnbrokenFacts(...facts: (string | false)[]): string {
  return joinFacts(...facts.map((fact) => fact && fact.replaceAll(' ', '\u00a0')));
}

export function describeBytes({
  bytesIn,
  bytesOut,
}: Pick<Traffic, 'bytesIn' | 'bytesOut'>): string {
  return joinUnbrokenFacts(
    i18n.t('firewall.bytesIn', { size: formatSize(bytesIn) }),
    i18n.t('firewall.bytesOut', { size: formatSize(bytesOut) }),
  );
}

export function describeAppTraffic(traffic: Traffic, ruleCount = 0): string {
  const facts = joinFacts(
    traffic.bytesIn + traffic.bytesOut > 0 && describeBytes(traffic),
    joinUnbrokenFacts(
      traffic.blockedCount > 0 && i18n.t('firewall.blockedCount', { count: traffic.blockedCount }),
      ruleCount > 0 && i18n.t('firewall.ruleCount', { count: ruleCount }),
    ),
  );
  return facts || i18n.t('firewall.apps.noTraffic');
}

function getWholeFamilyKey({ first, last }: AddressRange): 'allIpv4' | 'allIpv6' | null {
  if (/[^0]/.test(first) || /[^f]/.test(last)) {
    return null;
  }
  return isIpv4(first) ? 'allIpv4' : 'allIpv6';
}

/** Spells out what the form understood. */
export function describeRange(range: AddressRange): string {
  const familyKey = getWholeFamilyKey(range);
  if (familyKey !== null) {
    return i18n.t(`firewall.form.${familyKey}`);
  }
  if (range.first === range.last) {
    return i18n.t('firewall.form.oneAddress', { address: formatAddress(range.first) });
  }
  return joinFacts(
    i18n.t('firewall.form.range', {
      first: formatAddress(range.first),
      last: formatAddress(range.last),
    }),
    isIpv4(range.first) &&
      i18n.t('firewall.form.addressCount', { count: Number(countAddresses(range)) }),
  );
}

export function summarizeRule({ action, addresses, ports }: RuleContent): string {
  const familyKey = getWholeFamilyKey(addresses);
  const target =
    familyKey === null ? formatTarget(addresses) : i18n.t(`firewall.rules.${familyKey}`);
  const portsKey = ports?.first === ports?.last ? 'port' : 'ports';
  return i18n.t(`firewall.rules.summary.${action}`, {
    target:
      ports === null
        ? target
        : i18n.t(`firewall.rules.${portsKey}`, { ports: formatPorts(ports), target }),
  });
}

export function formatEndpoint({ remoteAddress, remotePort }: Connection): string {
  return remoteAddress.includes(':')
    ? `[${remoteAddress}]:${remotePort}`
    : `${remoteAddress}:${remotePort}`;
}

export function describeVerdict({ verdict, ruleId, network }: Connection): string {
  if (ruleId !== null) {
    return i18n.t(`firewall.traffic.${verdict}ByRule`, { id: ruleId });
  }
  return verdict === 'allowed'
    ? i18n.t('firewall.traffic.verdicts.allowed')
    : i18n.t('firewall.traffic.blockedBySwitch', {
        network: i18n.t(`firewall.networks.${network}`),
      });
}

function describeFileProblem({ problem }: RuleFileError): string {
  if (problem.type !== 'invalid_target' && problem.type !== 'invalid_ports') {
    const values = { field: '', entryNumber: 0, maxCount: MAX_RULE_COUNT, ...problem };
    return i18n.t(`firewall.file.problems.${problem.type}`, values);
  }
  const cause =
    problem.type === 'invalid_target'
      ? i18n.t(`firewall.targetProblems.${problem.problem}`)
      : i18n.t(`firewall.portsProblems.${problem.problem}`);
  return i18n.t('firewall.file.problems.inRule', { entryNumber: problem.entryNumber, cause });
}

export function describeRuleError(error: unknown): string {
  if (error instanceof RuleFileError) {
    return describeFileProblem(error);
  }
  if (error instanceof RuleLimitError) {
    return i18n.t('firewall.rules.limit', { count: MAX_RULE_COUNT });
  }
  return error instanceof UnreadableSettingsError
    ? i18n.t('firewall.unreadable.title')
    : describeError(error);
}
