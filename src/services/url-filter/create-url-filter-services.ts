import type { ServiceContext } from '../service-context';
import { type BlockHistory, createBlockHistory } from './block-history';
import { addSiteBlocker } from './site-blocker';
import { createUrlFilter, type UrlFilter, type UrlFilterDependencies } from './url-filter';

export interface UrlFilterServices {
  urlFilter: UrlFilter;
  blockHistory: BlockHistory;
}

export function createUrlFilterServices(
  context: ServiceContext,
  dependencies: UrlFilterDependencies,
): UrlFilterServices {
  const { changes } = context;
  const urlFilter = createUrlFilter(context, dependencies);
  const blockHistory = createBlockHistory(context);
  addSiteBlocker(context, urlFilter, blockHistory);

  // Parental control decides the default of `locksUnsupportedBrowsers`.
  changes.subscribe((topic) => {
    if (topic === 'parental-control') {
      changes.publishChange('url-filter');
    }
  });

  return { urlFilter, blockHistory };
}
