import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

import { ACCESSIBILITY_SERVICE, buildSample } from '../../apk-builder/samples';
import { buildZip } from '../../apk-builder/zip';
import { createEicarBytes } from '../../stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../stand-ins/simulated-device';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { addMalwareFile, checkForUpdate, runQuickScan, setUpDevice } from './steps';

const SLOW_HASH_DELAY_MS = 400;

/** Adds harmless files and an app, and publishes their hashes under test names. */
async function addTestThreats({ api, device }: ScenarioContext): Promise<void> {
  const fileHashes: Record<string, [string, string]> = {};
  function createSample(verdict: string, threatName: string): Uint8Array {
    const bytes = strToU8(`${threatName}\n`.repeat(20_000));
    fileHashes[bytesToHex(sha256(bytes))] = [verdict, threatName];
    return bytes;
  }

  device.files.writeFile(
    `${DOWNLOADS_PATH}/Parcel tracking update (official) v12.4.1 final.apk`,
    createSample('malware', 'Test.Banker.A'),
  );
  device.files.writeFile(
    `${DOWNLOADS_PATH}/Games/coin-booster.apk`,
    createSample('suspicious', 'Test.Adware.B'),
  );
  device.apps.installApp({
    packageName: 'test.sideloaded.flashlight',
    label: 'Free Flashlight',
    apkBytes: createSample('malware', 'Test.Spyware.C'),
  });
  api.publishThreatDb({ upserts: { file_hashes: fileHashes } });
}

/** Adds inert apps and archives that only the analysis of their content can judge. */
async function addAnalysisSamples({ device }: ScenarioContext): Promise<void> {
  const label = 'System Sync';
  device.apps.installApp({
    packageName: 'test.parapet.stalkerware',
    label,
    apkBytes: buildSample('stalkerware', { label, components: [ACCESSIBILITY_SERVICE] }),
  });
  device.files.writeFile(
    `${DOWNLOADS_PATH}/wallpapers.zip`,
    buildZip([{ name: 'extras/installer.com', content: createEicarBytes() }]),
  );
  device.files.writeFile(
    `${DOWNLOADS_PATH}/tax-return.zip`,
    buildZip([{ name: 'return.pdf', content: 'Encrypted content', hasEncryptionFlag: true }]),
  );
}

async function pauseScan({ services }: ScenarioContext): Promise<void> {
  services.scanner.pauseScan('low_battery');
}

async function addUnreadableFiles({ device }: ScenarioContext): Promise<void> {
  for (const path of device.files.listFilePaths(DOWNLOADS_PATH).slice(0, 3)) {
    device.files.setPathError(path, 'permission_denied');
  }
}

async function quarantineFiles({ services }: ScenarioContext): Promise<void> {
  for (const { id, subject } of await services.detections.listPendingDetections()) {
    if (subject.type === 'file') {
      await services.quarantine.quarantineFile(id);
    }
  }
}

async function startSlowScan({ device, services }: ScenarioContext): Promise<void> {
  device.files.setHashDelay(SLOW_HASH_DELAY_MS);
  services.scanner.startScan({ type: 'quick' });
}

export const scannerScenarios: Record<string, Scenario> = {
  scanning: combineSteps(setUpDevice, addMalwareFile, startSlowScan),
  'scan-paused': combineSteps(setUpDevice, startSlowScan, pauseScan),
  'suspicious-app': combineSteps(setUpDevice, addAnalysisSamples, runQuickScan),
  'several-threats': combineSteps(
    setUpDevice,
    addMalwareFile,
    addTestThreats,
    checkForUpdate,
    runQuickScan,
  ),
  'skipped-files': combineSteps(setUpDevice, addUnreadableFiles, runQuickScan),
  quarantined: combineSteps(setUpDevice, addMalwareFile, runQuickScan, quarantineFiles),
};
