import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { RealtimeState } from '../../services/protection/protection-status';
import { useToast } from '../../ui/toast-store';
import { useServices } from '../shared/services-context';
import { usePermissionRequest } from '../shared/usePermissions';
import { useSettingsUpdate } from './useSettings';

export function useRealtimeState(): RealtimeState {
  return useStore(useServices().protection.realtimeState);
}

/** Returns a function that removes whatever keeps real-time protection from running. */
export function useRealtimeFix(): () => void {
  const { t } = useTranslation();
  const { protection } = useServices();
  const state = useRealtimeState();
  const updateSettings = useSettingsUpdate();
  const requestPermission = usePermissionRequest();
  const showToast = useToast();
  const restart = useMutation({
    mutationFn: protection.refreshState,
    onSuccess() {
      if (protection.realtimeState.getState() === 'stopped') {
        showToast({ message: t('settings.batteryRestriction') });
      }
    },
  });
  return () => {
    if (state === 'off') {
      updateSettings({ isRealtimeEnabled: true });
    } else if (state === 'permission_needed') {
      requestPermission('storage');
    } else {
      restart.mutate();
    }
  };
}
