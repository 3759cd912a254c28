import { DEVICE_PROFILES, type DeviceProfile } from './device-profiles';

export interface PreviewOptions {
  profile: DeviceProfile;
  scenarioName: string | null;
  hasPanel: boolean;
  hasLargeText: boolean;
  /** Opens the saved device, also a scenario's, and saves no change to it. */
  isReadOnly: boolean;
  /** The development server's address, or null to use the API stand-in. */
  serverUrl: string | null;
}

export function parseOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);
  const deviceName = parameters.get('device') ?? 'phone';
  const profile = DEVICE_PROFILES.find(({ id }) => id === deviceName);
  if (!profile) {
    const ids = DEVICE_PROFILES.map(({ id }) => id).join(', ');
    throw new Error(`Unknown device "${deviceName}". Expected one of: ${ids}.`);
  }
  const scenarioName = parameters.get('scenario') || null;
  return {
    profile,
    scenarioName,
    hasPanel: parameters.get('panel') !== '0',
    hasLargeText: parameters.get('text') === 'large',
    isReadOnly: parameters.get('save') === '0',
    serverUrl: scenarioName === null ? process.env.EXPO_PUBLIC_API_URL || null : null,
  };
}

/** Reloads the whole page with one query parameter changed. An empty `value` removes it. */
export function navigateWithOption(name: 'device' | 'scenario', value: string): void {
  const url = new URL(window.parent.location.href);
  if (value) {
    url.searchParams.set(name, value);
  } else {
    url.searchParams.delete(name);
  }
  window.parent.location.assign(url);
}
