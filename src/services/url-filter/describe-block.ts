import { i18n } from '../../i18n/i18n';
import type { BlockReason } from './decide-access';
import type { Category } from './filter-settings';

/** Returns the short name of a reason, as the Block Page and the history show it. */
export function describeBlockReason(reason: BlockReason, category: Category | null): string {
  return reason === 'blocklist' || reason === 'not_allowed'
    ? i18n.t(`urlFilter.reasons.${reason}`)
    : i18n.t(`urlFilter.categories.${category ?? 'malware'}`);
}
