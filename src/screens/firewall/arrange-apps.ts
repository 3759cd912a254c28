import type { AppGroup } from '../../services/firewall/app-groups';
import { sumTraffic, type Traffic, type TrafficSummary } from '../../services/firewall/traffic-log';

export const APP_ORDERS = ['traffic', 'blocked', 'name'] as const;
export const APP_KINDS = ['all', 'installed', 'system'] as const;

export interface AppListOptions {
  order: (typeof APP_ORDERS)[number];
  kind: (typeof APP_KINDS)[number];
}

const collator = new Intl.Collator();

export function getGroupTraffic(group: AppGroup, summary: TrafficSummary | undefined): Traffic {
  return sumTraffic(group.packageNames.map((name) => summary?.todayByPackage.get(name)));
}

/** Ignores case and accents. */
function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

export function searchApps(groups: AppGroup[], searchText: string): AppGroup[] {
  const term = normalizeName(searchText);
  return term === ''
    ? groups
    : groups.filter(({ labels, packageNames }) =>
        [...labels, ...packageNames].some((name) => normalizeName(name).includes(term)),
      );
}

export function arrangeApps(
  groups: AppGroup[],
  { order, kind }: AppListOptions,
  summary?: TrafficSummary,
): AppGroup[] {
  return groups
    .filter(({ isSystem }) => kind === 'all' || isSystem === (kind === 'system'))
    .map((group) => {
      const { bytesIn, bytesOut, blockedCount } = getGroupTraffic(group, summary);
      const weights = { traffic: bytesIn + bytesOut, blocked: blockedCount, name: 0 };
      return {
        group,
        weight: weights[order],
        blockedCount: order === 'name' ? 0 : blockedCount,
        label: group.labels.join(),
      };
    })
    .sort(
      (left, right) =>
        right.weight - left.weight ||
        right.blockedCount - left.blockedCount ||
        collator.compare(left.label, right.label),
    )
    .map(({ group }) => group);
}
