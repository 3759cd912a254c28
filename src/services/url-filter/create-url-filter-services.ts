import { BROWSER_WINDOWS_TASK } from '../../platform/browsers';
import type { ServiceContext } from '../service-context';
import { type AddressBarHealth, createAddressBarHealth } from './address-bar-health';
import { type BlockHistory, createBlockHistory } from './block-history';
import { addSiteBlocker } from './site-blocker';
import { createUrlFilter, type UrlFilter, type UrlFilterDependencies } from './url-filter';

export interface UrlFilterServices {
  urlFilter: UrlFilter;
  blockHistory: BlockHistory;
  addressBarHealth: AddressBarHealth;
}

export function createUrlFilterServices(
  context: ServiceContext,
  dependencies: UrlFilterDependencies,
): UrlFilterServices {
  const { changes, tasks } = context;
  const urlFilter = createUrlFilter(context, dependencies);
  const blockHistory = createBlockHistory(context);
  const addressBarHealth = createAddressBarHealth(context);
  addSiteBlocker(context, urlFilter, blockHistory);
  tasks.addHandler(BROWSER_WINDOWS_TASK, ({ windows = '[]' }) =>
    addressBarHealth.recordWindows(JSON.parse(windows)),
  );

  // Parental control decides the default of `locksUnsupportedBrowsers`.
  changes.subscribe((topic) => {
    if (topic === 'parental-control') {
      changes.publishChange('url-filter');
    }
  });

  return { urlFilter, blockHistory, addressBarHealth };
}
