/** In the order in which onboarding asks for them. */
export const PERMISSION_NAMES = [
  'storage',
  'deviceAdmin',
  'accessibility',
  'vpn',
  'notifications',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `unavailable`: this device has no such permission, as on many TVs. */
export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system dialog or settings page, and resolves to the status when the user returns. */
  request(name: PermissionName): Promise<PermissionStatus>;
}
