import type { Detection } from '../../../src/services/detections/detection';
import { combineSteps, type Scenario } from './scenario';
import { addMalwareFile, runQuickScan, setUpDevice } from './steps';

async function throwFault(): Promise<never> {
  throw new Error('Simulated fault');
}

const detectThreat = combineSteps(setUpDevice, addMalwareFile, runQuickScan);

/** Each replaces one method or state of the services, because no stand-in can fail a single read. */
export const faultScenarios: Record<string, Scenario> = {
  'threats-loading': combineSteps(detectThreat, async ({ services }) => {
    services.detections.listPendingDetections = () => new Promise(() => {});
  }),
  'threats-load-failed': combineSteps(detectThreat, async ({ services }) => {
    services.detections.listPendingDetections = throwFault;
  }),
  // A detection without fields makes its card throw while rendering.
  'threats-render-failed': combineSteps(detectThreat, async ({ services }) => {
    services.detections.listPendingDetections = async () => [{ id: 'malformed' } as Detection];
  }),
  'start-failed': async ({ services }) => {
    services.start = throwFault;
  },
  'start-step-failed': combineSteps(setUpDevice, async ({ services }) => {
    const runSteps = services.start;
    services.start = async () => {
      await runSteps();
      services.failedStartupSteps.setState(['firewall'], true);
    };
  }),
  'data-lost': combineSteps(setUpDevice, async ({ services }) =>
    services.damageKinds.setState(['database', 'document'], true),
  ),
};
