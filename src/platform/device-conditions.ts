export interface BatteryStatus {
  /** From 0 to 1. */
  level: number;
  /** Also true on a device without a battery. */
  isPluggedIn: boolean;
}

/** The facts that decide when background work may run. */
export interface DeviceConditions {
  getBatteryStatus(): Promise<BatteryStatus>;
  /** Ethernet counts as Wi-Fi. */
  isOnWifi(): Promise<boolean>;
  /** Milliseconds to add to `wallTime` to get local time in the device's current time zone. */
  getUtcOffset(wallTime: number): number;
}
