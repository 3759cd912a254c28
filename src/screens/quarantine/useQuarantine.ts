import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { QuarantineItem } from '../../services/quarantine/quarantine-repository';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';
import { useKeyedMutation } from '../shared/useKeyedMutation';
import { useServiceQuery } from '../shared/useServiceQuery';
import { usePathFormatter } from '../shared/useVolumes';
import { describeRestoreResult } from './describe-restore-result';

interface QuarantineActions {
  isBusy: (item: QuarantineItem) => boolean;
  restoreItem: (item: QuarantineItem) => void;
  deleteItem: (item: QuarantineItem) => void;
}

export function useQuarantineItems(): UseQueryResult<QuarantineItem[]> {
  return useServiceQuery(['quarantine', 'items'], ({ quarantine }) => quarantine.listItems());
}

export function useQuarantineActions(): QuarantineActions {
  const { t } = useTranslation();
  const { quarantine } = useServices();
  const showToast = useToast();
  const formatPath = usePathFormatter();
  const { runOperation, isRunning } = useKeyedMutation();

  async function undoRestore(detectionId: string, path: string): Promise<void> {
    const result = await quarantine.undoRestore(detectionId, path);
    showToast({ message: t(`threats.results.${result.type}`) });
  }

  return {
    isBusy: ({ id }) => isRunning(id),
    restoreItem: ({ id }) =>
      runOperation(id, async () => {
        const result = await quarantine.restoreItem(id);
        showToast({
          ...describeRestoreResult(result, formatPath),
          onUndo:
            result.type === 'restored'
              ? () => runOperation(id, () => undoRestore(result.detectionId, result.path))
              : undefined,
        });
      }),
    deleteItem: ({ id }) =>
      runOperation(id, async () => {
        await quarantine.deleteItem(id);
        showToast({ message: t('threats.results.deleted') });
      }),
  };
}
