import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SettingsChange, SettingValues } from '../../services/settings/settings';
import { useServices } from '../shared/services-context';

export function useSettings(): SettingValues {
  return useStore(useServices().protection.settings.values);
}

/** A control keeps its old value until the change is stored, so a failure or a refused PIN needs no rollback. */
export function useSettingsUpdate(): (change: SettingsChange) => void {
  const { settings } = useServices().protection;
  return useMutation({ mutationFn: (change: SettingsChange) => settings.updateSettings(change) })
    .mutate;
}
