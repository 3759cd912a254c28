import { useTranslation } from 'react-i18next';

import type { Detection } from '../../services/detections/detection';
import { useToast } from '../../ui/toast-store';
import { describeRestoreResult } from '../quarantine/describe-restore-result';
import { useServices } from '../shared/services-context';
import { useKeyedMutation } from '../shared/useKeyedMutation';
import { usePathFormatter } from '../shared/useVolumes';

export type ThreatAction = 'quarantine' | 'delete' | 'ignore' | 'uninstall';

interface ThreatActions {
  runAction: (action: ThreatAction, detection: Detection) => void;
  isBusy: (detection: Detection) => boolean;
}

export function useThreatActions(): ThreatActions {
  const { t } = useTranslation();
  const { quarantine, threatActions } = useServices();
  const showToast = useToast();
  const formatPath = usePathFormatter();
  const { runOperation, isRunning } = useKeyedMutation();

  async function undoQuarantine(itemId: string): Promise<void> {
    showToast(describeRestoreResult(await quarantine.undoQuarantine(itemId), formatPath));
  }

  const operations: Record<ThreatAction, (detection: Detection) => Promise<void>> = {
    async quarantine({ id }) {
      const result = await quarantine.quarantineFile(id);
      showToast({
        message: t(`threats.results.${result.type}`),
        onUndo:
          result.type === 'quarantined'
            ? () => runOperation(id, () => undoQuarantine(result.itemId))
            : undefined,
      });
    },
    async delete({ id }) {
      showToast({ message: t(`threats.results.${await threatActions.deleteFile(id)}`) });
    },
    async ignore({ id, subject }) {
      await threatActions.ignoreDetection(id);
      showToast({
        message: t(
          `threats.results.${subject.type === 'document' ? 'documentIgnored' : 'ignored'}`,
        ),
        onUndo: () => runOperation(id, () => threatActions.undoIgnore(id)),
      });
    },
    async uninstall({ id }) {
      showToast({ message: t(`threats.results.${await threatActions.uninstallApp(id)}`) });
    },
  };

  return {
    runAction: (action, detection) =>
      runOperation(detection.id, () => operations[action](detection)),
    isBusy: (detection) => isRunning(detection.id),
  };
}
