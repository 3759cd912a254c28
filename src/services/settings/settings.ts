import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { scanScheduleSchema } from '../schedule/scan-schedule';
import type { ServiceContext } from '../service-context';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  isRealtimeEnabled: z.boolean(),
  /** Applies to automatic update checks, not to "Update now". */
  isWifiOnly: z.boolean(),
  appearance: z.enum(APPEARANCES),
  schedule: scanScheduleSchema,
});

export type SettingValues = z.infer<typeof settingsSchema>;

export type SettingsChange = Partial<Omit<SettingValues, 'schedule'>> & {
  schedule?: Partial<SettingValues['schedule']>;
};

const DEFAULT_VALUES: SettingValues = {
  isRealtimeEnabled: true,
  isWifiOnly: false,
  appearance: 'system',
  schedule: {
    frequency: 'off',
    weekday: 0,
    minuteOfDay: 3 * 60,
    scanType: 'quick',
    requiresCharging: false,
  },
};

export interface Settings {
  /** Holds the defaults until `loadSettings` resolves, and changes only after a successful write. */
  values: StoreApi<SettingValues>;
  loadSettings(): Promise<void>;
  updateSettings(change: SettingsChange): Promise<void>;
}

function canWeakenProtection({ isRealtimeEnabled, isWifiOnly, schedule }: SettingsChange): boolean {
  return isRealtimeEnabled === false || isWifiOnly === true || schedule !== undefined;
}

export function createSettings({ documents, guard }: ServiceContext): Settings {
  const values = createStore(() => DEFAULT_VALUES);
  const document = documents.openDocument({
    key: 'settings',
    hasBackup: true,
    version: 1,
    schema: settingsSchema,
    createDefault: () => DEFAULT_VALUES,
  });

  return {
    values,
    loadSettings: async () => values.setState(await document.read()),
    async updateSettings(change) {
      if (canWeakenProtection(change)) {
        await guard.requireSettingsAccess();
      }
      const newValues = await document.update((current) =>
        settingsSchema.parse({
          ...current,
          ...change,
          schedule: { ...current.schedule, ...change.schedule },
        }),
      );
      values.setState(newValues);
    },
  };
}
