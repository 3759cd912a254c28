import { createEicarBytes } from '../../stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../stand-ins/simulated-device';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { runQuickScan, setUpDevice } from './steps';

const APP_COUNT = 500;
const SITE_COUNT = 1000;
const DETECTION_COUNT = 5000;

async function installApps({ device }: ScenarioContext): Promise<void> {
  for (let index = device.apps.readApps().length; index < APP_COUNT; index += 1) {
    device.apps.installApp({
      packageName: `test.parapet.generated${index}`,
      label: `Arcade ${index}: Legends of the Very Long App Name`,
    });
  }
}

async function fillBlockList({ services }: ScenarioContext): Promise<void> {
  const hosts = Array.from(
    { length: SITE_COUNT },
    (_, index) => `a-very-long-subdomain-name.site-${index}.test`,
  );
  await services.urlFilter.addSites('block', hosts.join('\n'));
}

async function addMalwareFiles({ device }: ScenarioContext): Promise<void> {
  const bytes = createEicarBytes();
  for (let index = 0; index < DETECTION_COUNT; index += 1) {
    device.files.writeFile(`${DOWNLOADS_PATH}/Samples/sample-${index}.com`, bytes);
  }
}

export const largeCountScenarios: Record<string, Scenario> = {
  'many-apps': combineSteps(installApps, setUpDevice),
  'many-sites': combineSteps(setUpDevice, fillBlockList),
  'many-threats': combineSteps(setUpDevice, addMalwareFiles, runQuickScan),
};
