import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import type { InstalledApp } from '../../platform/installed-apps';
import type { EffectiveSettings, UrlFilter } from '../../services/url-filter/url-filter';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';

export function useFilterSettings(): UseQueryResult<EffectiveSettings> {
  return useServiceQuery(['url-filter', 'settings'], ({ urlFilter }) => urlFilter.getSettings());
}

/** Returns a function that runs a change. A failure is shown as a toast. */
export function useFilterChange(): (change: (urlFilter: UrlFilter) => Promise<unknown>) => void {
  const { urlFilter } = useServices();
  return useMutation({
    mutationFn: (change: (filter: UrlFilter) => Promise<unknown>) => change(urlFilter),
  }).mutate;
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
