import { useMutation } from '@tanstack/react-query';

import type { PermissionName } from '../../platform/permissions';
import type { PermissionState } from '../../services/permissions/permission-service';
import type { ScreenQuery } from '../../ui/screen/QueryFallback';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/services-context';
import { usePermissions } from '../shared/usePermissions';

interface Onboarding {
  query: ScreenQuery;
  permission: PermissionState | undefined;
  stepCount: number;
  isRequesting: boolean;
  wasRefused: boolean;
  requestPermission: (name: PermissionName) => void;
  goToNextStep: () => void;
}

/** Each step is a route, so Back returns to the previous one. */
export function useOnboarding(stepIndex: number): Onboarding {
  const { permissions } = useServices();
  const navigation = useStackNavigation();
  const query = usePermissions();
  const stepCount = query.data?.length ?? 0;

  const completion = useMutation({
    mutationFn: () => permissions.completeOnboarding(),
    // A failed write is reported, and only means that onboarding shows again at the next launch.
    onSettled: () => navigation.reset({ routes: [{ name: 'SignIn' }] }),
  });

  function goToNextStep(): void {
    if (stepIndex + 1 < stepCount) {
      navigation.navigate('Onboarding', { stepIndex: stepIndex + 1 });
    } else {
      completion.mutate();
    }
  }

  const request = useMutation({
    mutationFn: (name: PermissionName) => permissions.requestPermission(name),
    onSuccess(status) {
      if (status !== 'denied' && navigation.isFocused()) {
        goToNextStep();
      }
    },
  });

  return {
    query,
    permission: query.data?.[stepIndex],
    stepCount,
    isRequesting: request.isPending,
    wasRefused: request.data === 'denied',
    requestPermission: request.mutate,
    goToNextStep,
  };
}
