import { i18n } from '../../i18n/i18n';
import type { RestoreResult } from '../../services/quarantine/quarantine';
import type { Toast } from '../../ui/toast-store';

export function describeRestoreResult(
  result: RestoreResult,
  formatPath: (path: string) => string,
): Toast {
  switch (result.type) {
    case 'restored': {
      const key = result.isOriginalPath ? 'quarantine.restored' : 'quarantine.restoredElsewhere';
      return { message: i18n.t(key, { path: formatPath(result.path) }) };
    }
    case 'copy_damaged':
      return { message: i18n.t('quarantine.copyDamaged'), isError: true };
    case 'already_resolved':
      return { message: i18n.t('threats.results.already_resolved') };
  }
}
