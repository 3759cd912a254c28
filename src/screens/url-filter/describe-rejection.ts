import { formatCount, formatSize } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { ListName } from '../../services/url-filter/filter-settings';
import {
  ImportError,
  MAX_IMPORT_ITEM_COUNT,
  MAX_IMPORT_SIZE,
} from '../../services/url-filter/list-editor';
import { MAX_LIST_ENTRY_COUNT, type Rejection } from '../../services/url-filter/site-lists';
import { describeError } from '../shared/describe-error';

/** `list` is the list that refused the entry. */
export function describeRejection(rejection: Rejection, list: ListName): string {
  const values = { host: rejection.host ?? '', limit: formatCount(MAX_LIST_ENTRY_COUNT) };
  return rejection.reason === 'on_other_list'
    ? i18n.t(`urlFilter.rejections.on_other_list.${list}`, values)
    : i18n.t(`urlFilter.rejections.${rejection.reason}`, values);
}

export function describeAdditionError(error: unknown): string {
  return error instanceof ImportError
    ? i18n.t(`urlFilter.import.${error.code}`, {
        size: formatSize(MAX_IMPORT_SIZE),
        entryCount: MAX_IMPORT_ITEM_COUNT,
        limit: formatCount(MAX_LIST_ENTRY_COUNT),
      })
    : describeError(error);
}
