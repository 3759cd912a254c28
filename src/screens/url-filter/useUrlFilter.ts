import type { UseQueryResult } from '@tanstack/react-query';

import type { InstalledApp } from '../../platform/installed-apps';
import type { EffectiveSettings } from '../../services/url-filter/url-filter';
import { useServiceQuery } from '../shared/useServiceQuery';

export function useFilterSettings(): UseQueryResult<EffectiveSettings> {
  return useServiceQuery(['url-filter', 'settings'], ({ urlFilter }) => urlFilter.getSettings());
}

export function useUnreadableBrowsers(): InstalledApp[] {
  const query = useServiceQuery(['url-filter', 'unreadable-browsers'], ({ addressBarHealth }) =>
    addressBarHealth.listUnreadableBrowsers(),
  );
  return query.data ?? [];
}

/** False only once it is known that there is none. */
export function useHasThreatDb(): boolean {
  const query = useServiceQuery(
    ['threat-db', 'is-installed'],
    async ({ threatDb }) => threatDb.getInfo() !== null,
  );
  return query.data ?? true;
}
