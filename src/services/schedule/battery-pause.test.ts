import { millisecondsInHour } from 'date-fns/constants';

import { createClosedApp, deliverEvents, startSlowScan } from '../../../dev/testing/background';
import { BATTERY_READ_INTERVAL_MS } from './battery-pause';

describe('a scan', () => {
  it('pauses on low battery without a wake lock, and resumes on the charger', async () => {
    const app = await createClosedApp();
    app.device.conditions.setFacts({ level: 0.1 });
    const { finished } = await startSlowScan(app);
    await app.device.clock.advance(millisecondsInHour);
    expect(app.device.protectionService.readConfiguration().notification.text).toMatch(
      /battery is low/,
    );
    expect(app.device.backgroundTasks.countRunningTasks()).toBe(0);

    app.device.conditions.setFacts({ isPluggedIn: true });
    await app.device.clock.advance(millisecondsInHour);

    expect(await finished).toMatchObject({ state: 'completed', filesChecked: 40 });
  });

  it('notices a battery that runs low without a broadcast', async () => {
    const app = await createClosedApp();
    await startSlowScan(app);
    jest
      .spyOn(app.device.conditions, 'getBatteryStatus')
      .mockResolvedValue({ level: 0.1, isPluggedIn: false });
    app.device.clock.skipTime(BATTERY_READ_INTERVAL_MS);

    app.services.scanner.progress.setState({ filesChecked: 1 });
    await deliverEvents(app);

    expect(app.services.scanner.progress.getState().pauseReason).toBe('low_battery');
  });

  it('is not paused if it is a quick one', async () => {
    const app = await createClosedApp();
    app.device.conditions.setFacts({ level: 0.1 });

    await startSlowScan(app, 'quick');

    expect(app.services.scanner.progress.getState().pauseReason).toBeNull();
  });
});
