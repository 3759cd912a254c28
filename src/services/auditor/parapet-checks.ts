import type { PermissionName } from '../../platform/permissions';
import type { PermissionState } from '../permissions/permission-service';
import { type AuditCheck, createCheck, type Severity } from './audit-check';

const PERMISSION_SEVERITIES: Record<PermissionName, Severity> = {
  storage: 'high',
  accessibility: 'medium',
  notifications: 'medium',
  deviceAdmin: 'low',
  vpn: 'low',
};

export interface ParapetState {
  permissions: readonly PermissionState[];
  isDatabaseCurrent: boolean;
  isFileRecoveryOn: boolean;
}

/** Checks what keeps Parapet itself from protecting the device. */
export function checkParapet(state: ParapetState): AuditCheck[] {
  return [
    createCheck('database', 'high', !state.isDatabaseCurrent, {
      fix: { type: 'screen', name: 'Settings' },
    }),
    ...state.permissions
      .filter(({ status }) => status !== 'unavailable')
      .map(({ name, status }) =>
        createCheck(`permission_${name}`, PERMISSION_SEVERITIES[name], status === 'denied', {
          fix: { type: 'permission', name },
        }),
      ),
    createCheck('file_recovery', 'low', !state.isFileRecoveryOn, {
      fix: { type: 'screen', name: 'FileRecovery' },
    }),
  ];
}
