import { millisecondsInDay } from 'date-fns/constants';

import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { addMalwareFile, checkForUpdate, runQuickScan, setUpDevice } from './steps';

/** Oldest day first. */
const DAILY_SCAN_COUNTS = [1, 0, 2, 1, 2, 0, 3, 4, 1, 2];

async function runDailyScans(context: ScenarioContext): Promise<void> {
  const { api, device } = context;
  const now = device.clock.getWallTime();
  for (const [index, scanCount] of DAILY_SCAN_COUNTS.entries()) {
    device.clock.setWallTime(now - (DAILY_SCAN_COUNTS.length - 1 - index) * millisecondsInDay);
    api.publishThreatDb({
      upserts: { packages: { [`test.app${index}`]: ['suspicious', 'Test'] } },
    });
    await checkForUpdate(context);
    for (let scanIndex = 0; scanIndex < scanCount; scanIndex += 1) {
      await runQuickScan(context);
    }
  }
}

export const statisticsScenarios: Record<string, Scenario> = {
  statistics: combineSteps(setUpDevice, addMalwareFile, runDailyScans),
};
