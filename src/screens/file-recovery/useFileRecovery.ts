import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import type { FileRecovery, RecoveryStatus } from '../../services/file-recovery/file-recovery';
import type {
  RestorableVersion,
  VersionGroup,
} from '../../services/file-recovery/recovery-queries';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';

type RecoveryAction = (fileRecovery: FileRecovery) => Promise<unknown>;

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

/** Returns a function that runs an action. A failure is shown as a toast. */
export function useRecoveryAction(): (action: RecoveryAction, onSuccess?: () => void) => void {
  const { fileRecovery } = useServices();
  const { mutate } = useMutation({ mutationFn: (action: RecoveryAction) => action(fileRecovery) });
  return (action, onSuccess) => mutate(action, { onSuccess });
}

/** Returns a function that queues versions and shows the progress. */
export function useRestoreStart(): (versions: readonly { id: number }[]) => void {
  const navigation = useStackNavigation();
  const runAction = useRecoveryAction();
  return (versions) =>
    runAction(
      (fileRecovery) => fileRecovery.startRestore(versions.map(({ id }) => id)),
      () => navigation.navigate('RestoreProgress'),
    );
}
