import type { UseQueryResult } from '@tanstack/react-query';

import type { RecoveryStatus } from '../../services/file-recovery/file-recovery';
import type {
  RestorableVersion,
  VersionGroup,
} from '../../services/file-recovery/recovery-queries';
import { useStackNavigation } from '../routes';
import { useServiceAction } from '../shared/useServiceAction';
import { useServiceQuery } from '../shared/useServiceQuery';

export function useRecoveryStatus(): UseQueryResult<RecoveryStatus> {
  return useServiceQuery(['file-recovery', 'status'], ({ fileRecovery }) =>
    fileRecovery.getStatus(),
  );
}

export function useVersions(group: VersionGroup): UseQueryResult<RestorableVersion[]> {
  return useServiceQuery(['file-recovery', 'versions', group], ({ fileRecovery }) =>
    fileRecovery.listVersions(group),
  );
}

/** Returns a function that queues versions and shows the progress. */
export function useRestoreStart(): (versions: readonly { id: number }[]) => void {
  const navigation = useStackNavigation();
  const runAction = useServiceAction('fileRecovery');
  return (versions) =>
    runAction(
      (fileRecovery) => fileRecovery.startRestore(versions.map(({ id }) => id)),
      () => navigation.navigate('RestoreProgress'),
    );
}
