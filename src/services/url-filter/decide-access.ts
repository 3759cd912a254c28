import { listParentDomains } from './domains';
import { CATEGORIES, type Category, CATEGORY_BITS, type FilterSettings } from './filter-settings';

/** `entry` is the host or the parent domain that a list or the database names. */
export type BlockDecision = { isAllowed: false; host: string } & (
  | { reason: 'not_allowed' }
  | { reason: 'blocklist'; entry: string }
  | { reason: 'malware' | 'category'; entry: string; category: Category }
);

export type BlockReason = BlockDecision['reason'];

type AllowDecision = { isAllowed: true; host: string } & (
  | { reason: 'allowlist'; entry: string }
  | { reason: 'no_match' | 'no_database' }
);

export type Decision = AllowDecision | BlockDecision;

export interface FilterRules {
  isAllowListOnly: boolean;
  allowList: ReadonlySet<string>;
  blockList: ReadonlySet<string>;
  blockedCategories: readonly Category[];
}

/** Returns the category bits of the `hosts` that the database holds, or null without a database. */
export type CategoryLookup = (hosts: string[]) => Promise<ReadonlyMap<string, number> | null>;

export function compileRules(settings: FilterSettings): FilterRules {
  return {
    isAllowListOnly: settings.isAllowListOnly,
    allowList: new Set(settings.lists.allow),
    blockList: new Set(settings.lists.block),
    blockedCategories: CATEGORIES.filter((name) => settings.blockedCategories.includes(name)),
  };
}

/** Returns the longest entry of `list` that is `host` or one of its parents. */
export function findCoveringEntry(host: string, list: ReadonlySet<string>): string | undefined {
  return listParentDomains(host).find((domain) => list.has(domain));
}

/** `host` is normalized. The order is: allow list, "Allow list only", block list, malware, other categories. */
export async function decideAccess(
  host: string,
  rules: FilterRules,
  findCategoryBits: CategoryLookup,
): Promise<Decision> {
  const domains = listParentDomains(host);
  const allowedEntry = domains.find((domain) => rules.allowList.has(domain));
  if (allowedEntry !== undefined) {
    return { isAllowed: true, host, reason: 'allowlist', entry: allowedEntry };
  }
  if (rules.isAllowListOnly) {
    return { isAllowed: false, host, reason: 'not_allowed' };
  }
  const blockedEntry = domains.find((domain) => rules.blockList.has(domain));
  if (blockedEntry !== undefined) {
    return { isAllowed: false, host, reason: 'blocklist', entry: blockedEntry };
  }

  // Normalization removes `www.`, but a feed may list a site only with it.
  const keys = [...domains, `www.${host}`];
  const bitsByKey = await findCategoryBits(keys);
  if (bitsByKey === null) {
    return { isAllowed: true, host, reason: 'no_database' };
  }
  for (const category of rules.blockedCategories) {
    const entry = keys.find((key) => ((bitsByKey.get(key) ?? 0) & CATEGORY_BITS[category]) !== 0);
    if (entry !== undefined) {
      const reason = category === 'malware' ? 'malware' : 'category';
      return { isAllowed: false, host, reason, entry, category };
    }
  }
  return { isAllowed: true, host, reason: 'no_match' };
}
