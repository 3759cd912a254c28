import type { AddressBar } from '../../platform/browsers';
import configuration from './address-bars.json';

/** The browsers that can be filtered. The Kotlin tests read the same file. */
export const ADDRESS_BARS: readonly AddressBar[] = configuration.addressBars;

export function isSupportedBrowser(packageName: string): boolean {
  return ADDRESS_BARS.some((addressBar) => addressBar.packageName === packageName);
}
