import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { ParapetBackground } from '../../../modules/parapet-background';
import type { DeviceConditions } from '../device-conditions';

export const conditions: DeviceConditions = {
  async getBatteryStatus() {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    // A TV reports the state UNKNOWN, and an unknown level is -1.
    return { level: level < 0 ? 1 : level, isPluggedIn: state !== BatteryState.UNPLUGGED };
  },
  async isOnWifi() {
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  },
  // The process outlives time zone changes, and a JavaScript engine may cache the zone that it started with.
  getUtcOffset: (wallTime) => ParapetBackground.getUtcOffset(wallTime),
};
