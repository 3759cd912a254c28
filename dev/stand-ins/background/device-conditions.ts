import type { BatteryStatus, DeviceConditions } from '../../../src/platform/device-conditions';

export type NetworkType = 'wifi' | 'mobile';

export interface ConditionFacts extends BatteryStatus {
  network: NetworkType;
  /** An IANA name. Undefined means this computer's zone. */
  timeZone: string | undefined;
}

export interface SimulatedConditions extends DeviceConditions {
  readFacts(): ConditionFacts;
  setFacts(facts: Partial<ConditionFacts>): void;
  /** Sends the broadcast that follows a change. `setFacts` does so itself, but the clock's `setWallTime` does not. */
  broadcastChange(): void;
}

function getZoneOffset(wallTime: number, timeZone: string): number {
  // The Swedish locale writes dates as "2027-01-11 09:30:00".
  const localText = new Date(wallTime).toLocaleString('sv-SE', { timeZone });
  return Date.parse(`${localText.replace(' ', 'T')}Z`) - Math.floor(wallTime / 1000) * 1000;
}

export function createConditions(onChange: () => void): SimulatedConditions {
  let facts: ConditionFacts = {
    level: 0.8,
    isPluggedIn: false,
    network: 'wifi',
    timeZone: undefined,
  };

  return {
    broadcastChange: onChange,
    readFacts: () => facts,
    setFacts(changedFacts) {
      facts = { ...facts, ...changedFacts };
      onChange();
    },
    getBatteryStatus: async () => ({ level: facts.level, isPluggedIn: facts.isPluggedIn }),
    isOnWifi: async () => facts.network === 'wifi',
    getUtcOffset: (wallTime) =>
      facts.timeZone === undefined
        ? -new Date(wallTime).getTimezoneOffset() * 60_000
        : getZoneOffset(wallTime, facts.timeZone),
  };
}
