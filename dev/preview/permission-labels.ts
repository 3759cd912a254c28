import type { PermissionName } from '../../src/platform/permissions';

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  storage: 'All files access',
  deviceAdmin: 'Device administrator',
  accessibility: 'Accessibility service',
  vpn: 'VPN connection',
  notifications: 'Notifications',
};
