import { isPublicSuffix } from './domains';
import type { ListName, SiteLists } from './filter-settings';
import type { ListItem } from './list-text';
import { extractHost, isSiteHost } from './normalize-host';

export const MAX_LIST_ENTRY_COUNT = 1000;

export type RejectionReason =
  | 'not_a_site'
  | 'unsupported_rule'
  | 'public_suffix'
  | 'duplicate'
  | 'on_other_list'
  | 'list_full';

export interface Rejection extends ListItem {
  reason: RejectionReason;
  /** Null if `text` names no host. */
  host: string | null;
}

export interface AdditionReport {
  addedHosts: string[];
  rejections: Rejection[];
}

export function getOtherList(list: ListName): ListName {
  return list === 'allow' ? 'block' : 'allow';
}

export function removeHost(lists: SiteLists, list: ListName, host: string): SiteLists {
  return { ...lists, [list]: lists[list].filter((entry) => entry !== host) };
}

/** Adds each valid item to `list`, in order, until the list is full. */
export function addItems(
  lists: SiteLists,
  list: ListName,
  items: readonly ListItem[],
): { lists: SiteLists; report: AdditionReport } {
  const entries = new Set(lists[list]);
  const otherEntries = new Set(lists[getOtherList(list)]);
  const report: AdditionReport = { addedHosts: [], rejections: [] };

  function findRejectionReason(host: string): RejectionReason | null {
    if (isPublicSuffix(host)) {
      return 'public_suffix';
    }
    if (!isSiteHost(host)) {
      return 'not_a_site';
    }
    if (entries.has(host)) {
      return 'duplicate';
    }
    if (entries.size >= MAX_LIST_ENTRY_COUNT) {
      return 'list_full';
    }
    return otherEntries.has(host) ? 'on_other_list' : null;
  }

  for (const item of items) {
    const host = item.isUnsupportedRule ? null : extractHost(item.text);
    if (host === null) {
      const reason = item.isUnsupportedRule ? 'unsupported_rule' : 'not_a_site';
      report.rejections.push({ ...item, host, reason });
      continue;
    }
    const reason = findRejectionReason(host);
    if (reason === null) {
      entries.add(host);
      report.addedHosts.push(host);
    } else {
      report.rejections.push({ ...item, host, reason });
    }
  }
  return { lists: { ...lists, [list]: [...entries].sort() }, report };
}
