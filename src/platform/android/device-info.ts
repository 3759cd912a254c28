import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../platform';

export function readDeviceInfo(): DeviceInfo {
  return { name: deviceName || modelName || 'Android', kind: Platform.isTV ? 'tv' : 'phone' };
}
