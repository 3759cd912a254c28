import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/permissions';

export interface SimulatedPermissions extends Permissions {
  /** The name passed to each `request`, in call order. */
  readonly requestedNames: PermissionName[];
  readStatus(name: PermissionName): PermissionStatus;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets how the user answers a request. By default the user grants it. */
  setRequestHandler(handler: (name: PermissionName) => boolean | Promise<boolean>): void;
}

/** Android's adapter reports the first two as unavailable on every TV, and the third on a TV without that feature. */
export const TV_UNAVAILABLE_PERMISSIONS: PermissionName[] = ['vpn', 'notifications', 'deviceAdmin'];

/** A permission that is missing from `statuses` is denied. */
export function createPermissions(
  statuses = new Map<PermissionName, PermissionStatus>(),
  onChange = (): void => {},
  unavailableNames: readonly PermissionName[] = [],
): SimulatedPermissions {
  const requestedNames: PermissionName[] = [];
  let askUser: (name: PermissionName) => boolean | Promise<boolean> = () => true;

  const readStatus = (name: PermissionName): PermissionStatus =>
    unavailableNames.includes(name) ? 'unavailable' : (statuses.get(name) ?? 'denied');

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    statuses.set(name, status);
    onChange();
  }

  return {
    requestedNames,
    readStatus,
    setStatus,
    getStatus: async (name) => readStatus(name),
    async request(name) {
      requestedNames.push(name);
      if (readStatus(name) === 'denied' && (await askUser(name))) {
        setStatus(name, 'granted');
      }
      return readStatus(name);
    },
    setRequestHandler(handler) {
      askUser = handler;
    },
  };
}
