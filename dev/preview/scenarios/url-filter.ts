import { millisecondsInHour } from 'date-fns/constants';

import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { checkForUpdate, setUpDevice } from './steps';

const VISITED_ADDRESSES = ['gambling.test', 'example-bad.test', 'free-prizes.malware.test'];

async function configureFilter({ api, services }: ScenarioContext): Promise<void> {
  const { urlFilter } = services;
  api.publishThreatDb({ deletes: { domains: ['weapons.test'] } });
  await urlFilter.setCategoryBlocked('gambling', true);
  await urlFilter.setCategoryBlocked('weapons', true);
  await urlFilter.addSites('allow', 'news.test school.test');
  await urlFilter.addSites('block', 'example-bad.test bücher.test games.news.test 203.0.113.5');
}

async function recordVisits({ device, services }: ScenarioContext): Promise<void> {
  for (const address of VISITED_ADDRESSES) {
    const decision = await services.urlFilter.checkAddress(address);
    if (decision?.isAllowed === false) {
      device.clock.skipTime(millisecondsInHour);
      await services.blockHistory.recordBlock(decision);
    }
  }
}

const setUpFilter = combineSteps(setUpDevice, configureFilter, checkForUpdate, recordVisits);

export const urlFilterScenarios: Record<string, Scenario> = {
  'url-filter': setUpFilter,
  'blocked-site': combineSteps(setUpFilter, async ({ device }) =>
    device.browsers.visit('free-prizes.malware.test'),
  ),
  'locked-browser': combineSteps(setUpFilter, async ({ device, services }) => {
    await services.urlFilter.setUnsupportedBrowsersLocked(true);
    device.screen.openApp('test.parapet.browser');
  }),
};
