import { useMutation } from '@tanstack/react-query';

import type { ShownOverlay } from '../../platform/overlay';
import type { Action } from '../../ui/Button';
import { useServices } from './services-context';

/** The action that closes an overlay screen, which is also the native cover's button. */
export function useCoverAction({ cover }: ShownOverlay): Action {
  const { overlay } = useServices().platform;
  const { mutate, isPending } = useMutation({ mutationFn: () => overlay.runCoverAction() });
  return { label: cover.actionLabel, isBusy: isPending, onPress: () => mutate() };
}
