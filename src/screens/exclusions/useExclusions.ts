import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type Exclusion, ExclusionRefusedError } from '../../services/exclusions/exclusions';
import type { PathSuggestion } from '../../services/exclusions/typed-path';
import { useToast } from '../../ui/toast-store';
import { useStackNavigation } from '../routes';
import { describeError } from '../shared/describe-error';
import { useServices } from '../shared/services-context';
import { type FieldForm, useFieldForm } from '../shared/useFieldForm';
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

export function useExclusionForm(): FieldForm {
  const { t } = useTranslation();
  const { exclusions } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  return useFieldForm({
    initialInput: '',
    parseInput: (input) => input.trim() || null,
    invalidMessage: t('exclusions.empty'),
    submitValue: (text) => exclusions.addTypedExclusion(text),
    describeFailure: (error) =>
      error instanceof ExclusionRefusedError
        ? t(`exclusions.refusals.${error.reason}`)
        : describeError(error),
    onSuccess() {
      navigation.goBack();
      showToast({ message: t('exclusions.added') });
    },
  });
}

export function usePathSuggestions(text: string): PathSuggestion[] {
  const { exclusions } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['permissions', 'path-suggestions', text],
    queryFn: () => exclusions.listPathSuggestions(text),
    placeholderData: keepPreviousData,
  });
  return data;
}
