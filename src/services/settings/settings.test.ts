import { createFreshApp } from '../../../dev/testing/test-app';
import { SettingsLockedError } from '../parental-control/settings-guard';
import { createServiceContext } from '../service-context';
import { createSettings } from './settings';

it.each([{ isRealtimeEnabled: false }, { isWifiOnly: true }, { schedule: { weekday: 3 } }])(
  'refuses the change %j while the settings are locked',
  async (change) => {
    const { device } = await createFreshApp();
    device.restart();
    const context = createServiceContext(device, async () => {});
    context.guard.addAccessCheck(async () => false);
    const settings = createSettings(context);
    const values = settings.values.getState();

    await expect(settings.updateSettings(change)).rejects.toThrow(SettingsLockedError);
    expect(settings.values.getState()).toEqual(values);
  },
);
