import { ApiError } from '../../api/api-error';
import { i18n } from '../../i18n/i18n';
import { getStorageFailure } from '../../services/files/storage-failure';
import { SettingsLockedError } from '../../services/parental-control/settings-guard';

/** Rounds up, so that a retry at the stated time succeeds. */
function formatDelay(delaySeconds: number): string {
  const minuteCount = Math.ceil(delaySeconds / 60);
  return minuteCount <= 90
    ? i18n.t('errors.minuteCount', { count: minuteCount })
    : i18n.t('errors.hourCount', { count: Math.ceil(minuteCount / 60) });
}

/** Returns the cause of `error` in the user's words, never the exception's own text. */
export function describeError(error: unknown): string {
  if (error instanceof SettingsLockedError) {
    return i18n.t('parentalControl.notChanged');
  }
  if (!(error instanceof ApiError)) {
    return i18n.t(`errors.storage.${getStorageFailure(error)}`);
  }
  switch (error.failure) {
    case 'offline':
    case 'timeout':
    case 'unauthorized':
      return i18n.t(`errors.${error.failure}`);
    case 'rate_limited':
      return i18n.t('errors.rateLimited', { delay: formatDelay(error.retryAfterSeconds ?? 60) });
    default:
      return i18n.t('errors.server');
  }
}
