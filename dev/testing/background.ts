import { EVENT_DELAY_MS } from '../stand-ins/background/protection-service';
import { createEicarBytes } from '../stand-ins/eicar';
import { DOWNLOADS_PATH } from '../stand-ins/paths';
import { createProtectedApp, type TestApp, THREAT_PATH } from './test-app';

/** Lets the service deliver the file and package changes made so far, and the tasks handle them. */
export function deliverEvents({ device }: TestApp) {
  return device.clock.advance(EVENT_DELAY_MS);
}

/** A protected app with the notification permission, and no screen open. */
export async function createClosedApp(): Promise<TestApp> {
  const app = await createProtectedApp();
  app.device.permissions.setStatus('notifications', 'granted');
  app.device.conditions.setFacts({ timeZone: 'UTC' });
  app.device.lifecycle.setForeground(false);
  await deliverEvents(app);
  return app;
}

export async function downloadThreat(app: TestApp, path = THREAT_PATH) {
  app.device.files.writeFile(path, createEicarBytes());
  await deliverEvents(app);
}

export function listShownTitles({ device }: TestApp) {
  return device.notifier.readShown().map(({ title }) => title);
}

export async function pressNotificationButton({ device }: TestApp, label: string) {
  const buttons = device.notifier.readShown().flatMap((notification) => notification.buttons);
  const button = buttons.find((candidate) => candidate.label === label);
  if (button === undefined) {
    throw new Error(`No shown notification has a button with label "${label}"`);
  }
  await device.notifier.pressAction(button);
}

export async function listPendingPaths({ services }: TestApp) {
  return (await services.detections.listPendingDetections()).map(({ path }) => path);
}

export function readWidgetTitle({ device }: TestApp) {
  return device.widget.readContent()?.title;
}

/** Moves the wall time as a user does in Android's settings, and lets the app handle the broadcast. */
export async function shiftDate(app: TestApp, offsetMs: number) {
  app.device.clock.setWallTime(app.device.clock.getWallTime() + offsetMs);
  app.device.conditions.broadcastChange();
  await deliverEvents(app);
}

/** Writes the files, which are named by their index, without delivering their events. */
export function writeThreats({ device }: TestApp, fileCount: number) {
  for (let index = 0; index < fileCount; index += 1) {
    device.files.writeFile(`${DOWNLOADS_PATH}/threats/${index}.com`, createEicarBytes());
  }
}

/** The scan takes over a minute, and real-time protection is off. */
export async function startSlowScan(app: TestApp, type: 'quick' | 'full' = 'full') {
  await app.services.protection.settings.updateSettings({ isRealtimeEnabled: false });
  for (let index = 0; index < 40; index += 1) {
    app.device.files.writeFile(`${DOWNLOADS_PATH}/${index}.txt`, `content ${index}`);
  }
  app.device.files.setHashDelay(2000);
  const scan = app.services.scanner.startScan({ type });
  await app.device.clock.advance(1000);
  return scan;
}
