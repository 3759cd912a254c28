import { createEicarBytes } from '../../stand-ins/eicar';
import { DOWNLOADS_PATH } from '../../stand-ins/simulated-device';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { runQuickScan, setUpDevice } from './steps';

const DECEPTIVE_NAMES = [
  'holiday-photo\u202Egpj.apk',
  'two\nlines.apk',
  `${'Very long file name '.repeat(9)}.apk`,
];

async function addDeceptivelyNamedFiles({ device }: ScenarioContext): Promise<void> {
  for (const name of DECEPTIVE_NAMES) {
    device.files.writeFile(`${DOWNLOADS_PATH}/${name}`, createEicarBytes());
  }
}

async function ignoreThreats({ services }: ScenarioContext): Promise<void> {
  for (const { id } of await services.detections.listPendingDetections()) {
    await services.threatActions.ignoreDetection(id);
  }
}

const detectDeceptivelyNamedFiles = combineSteps(
  setUpDevice,
  addDeceptivelyNamedFiles,
  runQuickScan,
);

export const screenStateScenarios: Record<string, Scenario> = {
  'deceptive-names': detectDeceptivelyNamedFiles,
  excluded: combineSteps(detectDeceptivelyNamedFiles, ignoreThreats),
};
