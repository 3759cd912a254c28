import type { AppGroup } from '../../services/firewall/app-groups';
import { sumTraffic, type Traffic, type TrafficSummary } from '../../services/firewall/traffic-log';
import { normalizeSearchText } from '../shared/normalize-search-text';

export const APP_ORDERS = ['traffic', 'blocked', 'name'] as const;
export const APP_KINDS = ['all', 'installed', 'system'] as const;

export interface AppListOptions {
  order: (typeof APP_ORDERS)[number];
  kind: (typeof APP_KINDS)[number];
}

export function getGroupTraffic(group: AppGroup, summary: TrafficSummary | undefined): Traffic {
  return sumTraffic(group.packageNames.map((name) => summary?.todayByPackage.get(name)));
}

export function searchApps(groups: AppGroup[], searchText: string): AppGroup[] {
  const term = normalizeSearchText(searchText);
  return term === ''
    ? groups
    : groups.filter(({ labels, packageNames }) =>
        [...labels, ...packageNames].some((name) => normalizeSearchText(name).includes(term)),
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
        // A precomputed key: on Hermes, each `Intl.Collator` comparison is a JNI call.
        sortKey: normalizeSearchText(group.labels.join()),
      };
    })
    .sort(
      (left, right) =>
        right.weight - left.weight ||
        right.blockedCount - left.blockedCount ||
        (left.sortKey < right.sortKey ? -1 : 1),
    )
    .map(({ group }) => group);
}
