import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { createServices, type Services } from '../../src/services/create-services';
import type { ScanRequest } from '../../src/services/scanner/scan';
import { type ApiStandIn, createApiStandIn } from '../stand-ins/api-stand-in';
import type { ThreatDbChanges } from '../stand-ins/api/threat-db-routes';
import { createManualClock } from '../stand-ins/clock';
import { createEicarBytes } from '../stand-ins/eicar';
import { DOWNLOADS_PATH } from '../stand-ins/paths';
import { createSimulatedDevice, type SimulatedDevice } from '../stand-ins/simulated-device';
import { TEST_EMAIL } from '../stand-ins/test-login';

export const THREAT_PATH = `${DOWNLOADS_PATH}/invoice.apk`;

export interface TestApp {
  api: ApiStandIn;
  device: SimulatedDevice;
  services: Services;
}

/** Ends the app's process and starts it again on the same device. Replaces `app.services`. */
export async function restartApp(app: TestApp): Promise<void> {
  app.device.restart();
  app.services = createServices(app.device);
  await app.services.start();
}

/** A started app on a new device: no permissions, no account, no threat database. */
export async function createFreshApp(): Promise<TestApp> {
  const clock = createManualClock();
  const api = createApiStandIn({ clock });
  const device = await createSimulatedDevice({ http: api, clock });
  const services = createServices(device);
  await services.start();
  return { api, device, services };
}

export async function signIn({ api, services }: TestApp) {
  await services.signIn.requestCode(TEST_EMAIL);
  return services.signIn.verifyCode(TEST_EMAIL, api.getLatestCode(TEST_EMAIL));
}

/** An onboarded, signed-in app with the storage permission and the seed threat database. */
export async function createProtectedApp(): Promise<TestApp> {
  const app = await createFreshApp();
  app.device.permissions.setStatus('storage', 'granted');
  await app.services.permissions.completeOnboarding();
  await signIn(app);
  await app.services.updater.checkForUpdate();
  return app;
}

/** Publishes the next database version, installs it, and waits for the re-check that follows. */
export async function publishUpdate({ api, services }: TestApp, changes: ThreatDbChanges) {
  api.publishThreatDb(changes);
  await services.updater.checkForUpdate();
  await services.recheck.runIfNeeded();
}

export function runScan({ services }: TestApp, request: ScanRequest = { type: 'quick' }) {
  return services.scanner.startScan(request).finished;
}

/** Writes the test file to `path`, scans it, and returns its pending detection. */
export async function detectThreat(app: TestApp, path = THREAT_PATH) {
  app.device.files.writeFile(path, createEicarBytes());
  const scan = await runScan(app, { type: 'custom', paths: [path] });
  const [detection] = await app.services.detections.listScanDetections(scan.id);
  if (detection === undefined) {
    throw new Error(`The scan of path "${path}" has no detection`);
  }
  return detection;
}

/** Detects and quarantines the test file, and returns its quarantine item. */
export async function quarantineThreat(app: TestApp, path = THREAT_PATH) {
  const detection = await detectThreat(app, path);
  await app.services.quarantine.quarantineFile(detection.id);
  const [item] = await app.services.quarantine.listItems();
  if (item === undefined) {
    throw new Error(`The file at path "${path}" was not quarantined`);
  }
  return item;
}

export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
