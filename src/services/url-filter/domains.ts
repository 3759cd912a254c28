import { parse } from 'tldts';
import { toUnicode } from 'tr46';

// Private suffixes count as domains, so that a list can name all of `github.io`.
const NORMALIZED_HOST_OPTIONS = { extractHostname: false, allowPrivateDomains: false };

/** Returns `host` and its parents, longest first, down to the registrable domain. An IP address has no parents. */
export function listParentDomains(host: string): string[] {
  const { domain } = parse(host, NORMALIZED_HOST_OPTIONS);
  const labels = host.split('.');
  const parentCount = domain === null ? 0 : labels.length - domain.split('.').length;
  return Array.from({ length: parentCount + 1 }, (_, index) => labels.slice(index).join('.'));
}

export function isPublicSuffix(host: string): boolean {
  const { isIcann, publicSuffix } = parse(host, NORMALIZED_HOST_OPTIONS);
  return isIcann === true && publicSuffix === host;
}

/** Returns the Unicode spelling of a punycode `host`, or undefined if it has none. */
export function getUnicodeName(host: string): string | undefined {
  const result = host.includes('xn--') ? toUnicode(host) : undefined;
  return result?.error === false ? result.domain : undefined;
}
