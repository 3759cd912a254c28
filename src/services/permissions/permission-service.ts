import * as z from 'zod';

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../platform/permissions';
import type { ServiceContext } from '../service-context';

export interface PermissionState {
  name: PermissionName;
  status: PermissionStatus;
}

export interface PermissionService {
  /** In onboarding order. */
  listPermissions(): Promise<PermissionState[]>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  isOnboardingComplete(): Promise<boolean>;
  completeOnboarding(): Promise<void>;
}

export function createPermissionService(context: ServiceContext): PermissionService {
  const { platform, documents, changes } = context;
  const onboarding = documents.openDocument(
    {
      key: 'onboarding',
      hasBackup: true,
      version: 1,
      schema: z.object({ isComplete: z.boolean() }),
      createDefault: () => ({ isComplete: false }),
    },
    () => changes.publishChange('permissions'),
  );

  return {
    listPermissions: () =>
      Promise.all(
        PERMISSION_NAMES.map(async (name) => ({
          name,
          status: await platform.permissions.getStatus(name),
        })),
      ),

    async requestPermission(name) {
      const status = await platform.permissions.request(name);
      changes.publishChange('permissions');
      return status;
    },

    isOnboardingComplete: async () => (await onboarding.read()).isComplete,

    async completeOnboarding() {
      await onboarding.update(() => ({ isComplete: true }));
    },
  };
}
