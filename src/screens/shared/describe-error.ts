import { ApiError } from '../../api/api-error';
import { i18n } from '../../i18n/i18n';
import { getStorageFailure } from '../../services/files/storage-failure';

/** Returns the cause of `error` in the user's words, never the exception's own text. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t(`errors.storage.${getStorageFailure(error)}`);
  }
  switch (error.failure) {
    case 'offline':
    case 'timeout':
    case 'unauthorized':
      return i18n.t(`errors.${error.failure}`);
    default:
      return i18n.t('errors.server');
  }
}
