import type {
  CompiledRule,
  FirewallConfiguration,
  NetworkSwitches,
  NetworkType,
} from '../../platform/firewall';
import { containsPorts, formatPorts } from './ports';
import { containsAddresses } from './target';

export const MAX_RULE_COUNT = 2000;
export const NETWORK_TYPES = ['wifi', 'mobile'] as const;
export const RULE_ACTIONS = ['block', 'allow'] as const;
export const RULE_DIRECTIONS = ['both', 'out', 'in'] as const;

export type Rule = CompiledRule;
export type RuleContent = Omit<Rule, 'id'>;

export interface FirewallSettings extends FirewallConfiguration {
  /** Ids are never reused, so a log row cannot point to a later rule. */
  nextRuleNumber: number;
}

export interface RuleSet {
  rules: RuleContent[];
  switches: NetworkSwitches[];
}

export type ImportMode = 'add' | 'replace';

export class RuleLimitError extends Error {
  override name = 'RuleLimitError';
}

function setRules(settings: FirewallSettings, rules: (Rule | RuleContent)[]): FirewallSettings {
  if (rules.length > MAX_RULE_COUNT) {
    throw new RuleLimitError(`Rule count ${rules.length} exceeds the limit of ${MAX_RULE_COUNT}`);
  }
  let { nextRuleNumber } = settings;
  const numberedRules = rules.map((rule) =>
    'id' in rule ? rule : { id: `R${nextRuleNumber++}`, ...rule },
  );
  return { ...settings, rules: numberedRules, nextRuleNumber };
}

/**
 * Adds a rule, or replaces the one with the same id. It goes before the rule `beforeId` if that exists. Otherwise a
 * replaced rule keeps its index and a new one goes last.
 */
export function putRule(
  settings: FirewallSettings,
  rule: Rule | RuleContent,
  beforeId?: string,
): FirewallSettings {
  const ruleId = 'id' in rule ? rule.id : undefined;
  const rules: (Rule | RuleContent)[] = settings.rules.filter(({ id }) => id !== ruleId);
  const beforeIndex = rules.findIndex((other) => 'id' in other && other.id === beforeId);
  const currentIndex = settings.rules.findIndex(({ id }) => id === ruleId);
  rules.splice([beforeIndex, currentIndex].find((index) => index >= 0) ?? rules.length, 0, rule);
  return setRules(settings, rules);
}

/** Moves the rule `ruleId` to the other side of the rule `neighborId`. All other rules keep their order. */
export function moveRule(
  settings: FirewallSettings,
  ruleId: string,
  neighborId: string,
): FirewallSettings {
  const rule = settings.rules.find(({ id }) => id === ruleId);
  const neighborIndex = settings.rules.findIndex(({ id }) => id === neighborId);
  if (rule === undefined || neighborIndex < 0) {
    return settings;
  }
  const rules = settings.rules.filter((other) => other !== rule);
  rules.splice(neighborIndex, 0, rule);
  return { ...settings, rules };
}

const SWITCH_FIELDS = { wifi: 'isWifiAllowed', mobile: 'isMobileAllowed' } as const;

/** One switch that is off blocks all the packages of a UID. */
export function isNetworkAllowed(
  switches: readonly NetworkSwitches[],
  packageNames: readonly string[],
  network: NetworkType,
): boolean {
  return switches.every(
    (entry) => entry[SWITCH_FIELDS[network]] || !packageNames.includes(entry.packageName),
  );
}

/** The last entry of a package wins. Entries that allow both networks are dropped. */
function mergeSwitches(switches: NetworkSwitches[]): NetworkSwitches[] {
  return [...new Map(switches.map((entry) => [entry.packageName, entry])).values()].filter(
    (entry) => !entry.isWifiAllowed || !entry.isMobileAllowed,
  );
}

export function setNetworkAllowed(
  settings: FirewallSettings,
  packageNames: readonly string[],
  network: NetworkType,
  isAllowed: boolean,
): FirewallSettings {
  const changedEntries = packageNames.map((packageName) => ({
    packageName,
    isWifiAllowed: true,
    isMobileAllowed: true,
    ...settings.switches.find((entry) => entry.packageName === packageName),
    [SWITCH_FIELDS[network]]: isAllowed,
  }));
  return { ...settings, switches: mergeSwitches([...settings.switches, ...changedEntries]) };
}

function getContentKey({ packageName, action, addresses, ports, direction }: RuleContent): string {
  return [
    packageName,
    action,
    addresses.first,
    addresses.last,
    formatPorts(ports),
    direction,
  ].join();
}

/** A rule that already exists keeps its id, and is not added twice. */
export function importRuleSet(
  settings: FirewallSettings,
  ruleSet: RuleSet,
  mode: ImportMode,
): FirewallSettings {
  const existingRules = new Map(settings.rules.map((rule) => [getContentKey(rule), rule]));
  const importedRules = [...new Map(ruleSet.rules.map((rule) => [getContentKey(rule), rule]))].map(
    ([key, rule]) => existingRules.get(key) ?? rule,
  );
  const keptSettings = mode === 'add' ? settings : { rules: [], switches: [] };
  return setRules(
    { ...settings, switches: mergeSwitches([...keptSettings.switches, ...ruleSet.switches]) },
    [...new Set([...keptSettings.rules, ...importedRules])],
  );
}

/** `packageNames` are the packages of one UID, or none for an unknown app. */
export function appliesToApp(rule: RuleContent, packageNames: readonly string[]): boolean {
  return rule.packageName === null || packageNames.includes(rule.packageName);
}

/**
 * Returns the first earlier rule that matches every flow of `rule`, which therefore never decides one. A rule that is
 * not in `rules` counts as last. `packageNames` are the packages that share the UID of `rule.packageName`.
 */
export function findHidingRule(
  rules: readonly Rule[],
  rule: RuleContent & { id?: string },
  packageNames: readonly string[],
): Rule | undefined {
  const firstMatch = rules.find(
    (other) =>
      other.id === rule.id ||
      (appliesToApp(other, packageNames) &&
        (other.direction !== 'in' || rule.direction === 'in') &&
        containsAddresses(other.addresses, rule.addresses) &&
        containsPorts(other.ports, rule.ports)),
  );
  return firstMatch?.id === rule.id ? undefined : firstMatch;
}
