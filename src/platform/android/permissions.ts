import { ParapetDevice } from '../../../modules/parapet-device';
import type { Permissions } from '../permissions';

export const permissions: Permissions = {
  getStatus: (name) => ParapetDevice.getPermissionStatus(name),
  request: (name) => ParapetDevice.requestPermission(name),
};
