import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import {
  createClosedApp,
  deliverEvents,
  downloadThreat,
  listPendingPaths,
  listShownTitles,
  startSlowScan,
} from '../../../dev/testing/background';
import { restartApp, runScan } from '../../../dev/testing/test-app';
import { DEVICE_STATE_TASK } from '../../platform/protection-service';
import { createServices } from '../create-services';

const readNotification = ({ device }) => device.protectionService.readConfiguration().notification;

describe('the service', () => {
  it('monitors after a boot with no screen opened', async () => {
    const app = await createClosedApp();
    app.device.restart();
    app.services = createServices(app.device);

    await app.device.backgroundTasks.runTask(DEVICE_STATE_TASK);
    await downloadThreat(app);

    expect(listShownTitles(app)).toEqual(['Malware found']);
  });

  it('counts as stopped when Android ends it', async () => {
    const app = await createClosedApp();

    app.device.protectionService.setRestricted(true);
    await deliverEvents(app);

    expect(app.services.protection.realtimeState.getState()).toBe('stopped');
    expect(app.device.widget.readContent()).toMatchObject({ title: 'At risk', tone: 'danger' });
  });

  it('catches up when a revoked permission is granted again', async () => {
    const app = await createClosedApp();
    app.device.permissions.setStatus('storage', 'denied');
    await restartApp(app);
    await downloadThreat(app);
    expect(app.services.protection.realtimeState.getState()).toBe('permission_needed');

    await app.services.permissions.requestPermission('storage');
    await deliverEvents(app);

    expect(app.services.protection.realtimeState.getState()).toBe('running');
    expect(await listPendingPaths(app)).toHaveLength(1);
  });

  it('wakes only for four update checks in 24 idle hours', async () => {
    const app = await createClosedApp();
    const { api, device } = app;
    // The stand-ins keep the original clock, so this one counts the timers of the services alone.
    const firedTimers = jest.fn();
    const startTimer = (delayMs, callback) =>
      device.clock.startTimer(delayMs, () => (firedTimers(), callback()));
    device.restart();
    await createServices({ ...device, clock: { ...device.clock, startTimer } }).start();
    await deliverEvents(app);
    const taskCount = device.backgroundTasks.startedNames.length;
    const requestCount = api.requests.length;

    await device.clock.advance(millisecondsInDay);

    const wakeUps = device.backgroundTasks.startedNames
      .slice(taskCount)
      .filter((name) => name !== 'keep-awake');
    const paths = api.requests.slice(requestCount).map(({ path }) => path);
    expect(wakeUps).toEqual(Array(4).fill('update-check'));
    expect(paths.filter((path) => path.startsWith('/threatdb'))).toHaveLength(4);
    expect(paths.length).toBeLessThanOrEqual(8);
    expect(firedTimers).not.toHaveBeenCalled();
    expect(device.backgroundTasks.countRunningTasks()).toBe(0);
  });
});

describe('a scan', () => {
  it('holds the service and a task only while it runs', async () => {
    const app = await createClosedApp();
    const { backgroundTasks, clock, protectionService } = app.device;

    await startSlowScan(app);
    expect(readNotification(app)).toMatchObject({ title: 'Full scan', progressPercent: 0 });
    expect(backgroundTasks.countRunningTasks()).toBe(1);
    await clock.advance(millisecondsInHour);

    expect(protectionService.isRunning()).toBe(false);
    expect(backgroundTasks.countRunningTasks()).toBe(0);
  });

  it('is cancelled from its notification', async () => {
    const app = await createClosedApp();
    const { finished } = await startSlowScan(app);

    await app.device.notifier.pressAction(readNotification(app).buttons[0]);

    expect((await finished).state).toBe('cancelled');
  });
});

describe('the widget', () => {
  it('shows the status and the date of the last scan', async () => {
    const app = await createClosedApp();
    expect(app.device.widget.readContent()).toMatchObject({
      title: 'Protected',
      text: 'No scan yet',
    });

    await runScan(app);
    await deliverEvents(app);

    expect(app.device.widget.readContent().text).toMatch(/^Last scan: 1[01] Jan$/);
  });

  it('turns outdated after 72 h offline, with one notification', async () => {
    const app = await createClosedApp();
    app.api.setFailure('offline');

    await app.device.clock.advance(73 * millisecondsInHour);
    await restartApp(app);

    expect(app.device.widget.readContent().title).toBe('Database outdated');
    expect(app.device.notifier.showCalls).toMatchObject([
      { channel: 'updates', title: 'Database outdated' },
    ]);
  });
});
