import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Exclusion } from '../../services/exclusions/exclusions';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';
import { useKeyedMutation } from '../shared/useKeyedMutation';
import { useServiceQuery } from '../shared/useServiceQuery';

export function useExclusions(): UseQueryResult<Exclusion[]> {
  return useServiceQuery(['exclusions', 'list'], ({ exclusions }) => exclusions.listExclusions());
}

export function useExclusionRemoval(): (exclusion: Exclusion) => void {
  const { t } = useTranslation();
  const { exclusions } = useServices();
  const showToast = useToast();
  const { runOperation } = useKeyedMutation();
  return (exclusion) =>
    runOperation(exclusion.id, async () => {
      await exclusions.removeExclusion(exclusion);
      showToast({
        message: t('exclusions.removed'),
        onUndo: () => runOperation(exclusion.id, () => exclusions.addExclusion(exclusion)),
      });
    });
}
