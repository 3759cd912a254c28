import { millisecondsInSecond } from 'date-fns/constants';

import type { Connection } from '../../../src/platform/firewall';
import { parseRuleFile } from '../../../src/services/firewall/rule-file';
import { MAX_LOG_ROW_COUNT } from '../../../src/services/logs/log-retention';
import { createEicarBytes } from '../../stand-ins/eicar';
import { DOCUMENTS_PATH } from '../../stand-ins/file-attack';
import { DOWNLOADS_PATH, INTERNAL_STORAGE_PATH } from '../../stand-ins/simulated-device';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { setUpDevice, TEST_PIN } from './steps';

/** The lengths of the lists on a device in heavy use. Ten times as many sites, rules and log rows are their limits. */
export const USUAL_COUNTS = {
  apps: 150,
  sites: 100,
  rules: 200,
  logRows: 5000,
  threats: 50,
  deletedFiles: 200,
  directoryEntries: 2000,
};

const ONLINE_APP_COUNT = 100;
const LOG_BATCH_SIZE = 1000;
const LOG_INTERVAL_MS = 40 * millisecondsInSecond;

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function installApps(count: number): Scenario {
  return async ({ device }) => {
    for (const index of listIndexes(count)) {
      device.apps.installApp({ packageName: `test.parapet.app${index}`, label: `Arcade ${index}` });
    }
  };
}

function blockSites(count: number): Scenario {
  return async ({ services }) => {
    const hosts = listIndexes(count).map((index) => `www${index % 7}.site-${index}.test`);
    await services.urlFilter.addSites('block', hosts.join('\n'));
  };
}

function importRules(count: number): Scenario {
  return async ({ services }) => {
    const rules = listIndexes(count).map((index) => ({
      action: 'block',
      target: `10.${index >> 8}.${index % 256}.0/24`,
    }));
    const text = JSON.stringify({ format: 'parapet-firewall-rules', version: 1, rules });
    await services.firewall.importRules(parseRuleFile(new TextEncoder().encode(text)), 'replace');
  };
}

function fillTrafficLog(rowCount: number): Scenario {
  return async ({ device, services }) => {
    await services.firewall.setEnabled(true);
    const apps = device.apps.readApps().slice(0, ONLINE_APP_COUNT);
    const now = device.clock.getWallTime();
    const connections = listIndexes(rowCount).map((index): Connection => {
      const isBlocked = index % 9 === 7;
      return {
        id: `generated-${index}`,
        packageName: apps[(index * 31) % apps.length]?.packageName ?? null,
        protocol: 'tcp',
        remoteAddress: `198.51.100.${index % 250}`,
        remotePort: 443,
        hostName: `cdn${index}.example.test`,
        network: 'wifi',
        verdict: isBlocked ? 'blocked' : 'allowed',
        ruleId: null,
        bytesIn: isBlocked ? 0 : (index * 7919) % 4e6,
        bytesOut: isBlocked ? 0 : (index * 613) % 9e4,
        startedAt: now - (rowCount - index) * LOG_INTERVAL_MS,
      };
    });
    for (let start = 0; start < rowCount; start += LOG_BATCH_SIZE) {
      device.firewall.record.batches.push({
        id: `generated-${start}`,
        connections: connections.slice(start, start + LOG_BATCH_SIZE),
        trafficCounts: [],
      });
    }
    await services.firewall.drainJournal();
  };
}

/** Leaves `count` pending threats, `count` quarantined files and `count` exclusions. */
function detectThreats(count: number): Scenario {
  return async ({ device, services }) => {
    const directory = `${DOWNLOADS_PATH}/Samples`;
    for (const index of listIndexes(3 * count)) {
      device.files.writeFile(`${directory}/sample-${index}.com`, createEicarBytes());
    }
    await services.scanner.startScan({ type: 'custom', paths: [directory] }).finished;
    const detections = await services.detections.listPendingDetections();
    for (const { id } of detections.slice(0, count)) {
      await services.quarantine.quarantineFile(id);
    }
    for (const { id } of detections.slice(count, 2 * count)) {
      await services.threatActions.ignoreDetection(id);
    }
  };
}

function deleteCopiedFiles(count: number): Scenario {
  return async ({ device, services }) => {
    const directory = `${DOCUMENTS_PATH}/Letters`;
    for (const index of listIndexes(count)) {
      device.files.writeFile(`${directory}/Letter ${index}.txt`, `Letter ${index}`);
    }
    await services.fileRecovery.setEnabled(true);
    await services.fileRecovery.synchronize();
    device.files.removePath(directory);
    await services.fileRecovery.synchronize();
  };
}

function fillDirectory(count: number): Scenario {
  return async ({ device }) => {
    for (const index of listIndexes(count)) {
      device.files.writeFile(`${INTERNAL_STORAGE_PATH}/Archive/Photo ${index}.jpg`, String(index));
    }
  };
}

async function turnOnParentalControl({ services }: ScenarioContext): Promise<void> {
  await services.parentalControl.turnOn(TEST_PIN);
}

function createSizedDevice(factor: number): Scenario {
  return combineSteps(
    installApps(factor * USUAL_COUNTS.apps),
    fillDirectory(factor * USUAL_COUNTS.directoryEntries),
    setUpDevice,
    blockSites(factor * USUAL_COUNTS.sites),
    importRules(factor * USUAL_COUNTS.rules),
    fillTrafficLog(factor * USUAL_COUNTS.logRows),
    detectThreats(factor * USUAL_COUNTS.threats),
    deleteCopiedFiles(factor * USUAL_COUNTS.deletedFiles),
    turnOnParentalControl,
  );
}

export const sizedDeviceScenarios: Record<string, Scenario> = {
  'usual-size': createSizedDevice(1),
  'tenfold-size': createSizedDevice(10),
  'full-traffic-log': combineSteps(setUpDevice, fillTrafficLog(MAX_LOG_ROW_COUNT)),
};
