import type { SettingsChange } from '../../../src/services/settings/settings';
import { combineSteps, type Scenario } from './scenario';
import { runQuickScan, setUpDevice } from './steps';

function changeSettings(change: SettingsChange): Scenario {
  return ({ services }) => services.protection.settings.updateSettings(change);
}

export const backgroundScenarios: Record<string, Scenario> = {
  'realtime-off': combineSteps(
    setUpDevice,
    runQuickScan,
    changeSettings({ isRealtimeEnabled: false }),
  ),
  'service-stopped': combineSteps(setUpDevice, runQuickScan, async ({ device }) =>
    device.protectionService.setRestricted(true),
  ),
  scheduled: combineSteps(
    setUpDevice,
    changeSettings({ schedule: { frequency: 'weekly', scanType: 'full', requiresCharging: true } }),
  ),
};
