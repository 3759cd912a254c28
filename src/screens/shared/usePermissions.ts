import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PermissionName } from '../../platform/permissions';
import type { PermissionState } from '../../services/permissions/permission-service';
import { useToast } from '../../ui/toast-store';
import { useServices } from './services-context';
import { useServiceQuery } from './useServiceQuery';

/** Leaves out the permissions that this device does not have. */
export function usePermissions(): UseQueryResult<PermissionState[]> {
  return useServiceQuery(['permissions', 'list'], async ({ permissions }) =>
    (await permissions.listPermissions()).filter(({ status }) => status !== 'unavailable'),
  );
}

export function useIsPermissionDenied(name: PermissionName): boolean {
  const permissions = usePermissions().data ?? [];
  return permissions.some((state) => state.name === name && state.status === 'denied');
}

/** Returns a function that asks for a permission, and says so if it stays off. */
export function usePermissionRequest(): (name: PermissionName) => void {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (name: PermissionName) => permissions.requestPermission(name),
    onSuccess(status, name) {
      if (status !== 'granted') {
        const message =
          name === 'accessibility'
            ? `${t('permissions.restrictedTitle')} ${t('permissions.restrictedMessage')}`
            : t('permissions.stillOff');
        showToast({ message });
      }
    },
  }).mutate;
}
