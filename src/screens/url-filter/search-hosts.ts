import { getUnicodeName } from '../../services/url-filter/domains';
import { normalizeHost } from '../../services/url-filter/normalize-host';

/** A pasted link is searched for by its host. */
export function normalizeSearch(search: string): string {
  return normalizeHost(search) ?? search.trim().toLowerCase();
}

export function searchHosts(hosts: readonly string[], search: string): string[] {
  const term = normalizeSearch(search);
  return hosts.filter((host) => host.includes(term) || getUnicodeName(host)?.includes(term));
}
