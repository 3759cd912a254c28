import { del, get, set } from 'idb-keyval';

import type { ApiState } from '../stand-ins/api/state';
import type { DeviceState } from '../stand-ins/simulated-device';
import type { PreviewOptions } from './options';

export interface SavedSession {
  device: DeviceState;
  api: ApiState;
  /** The simulated wall time minus the real one. */
  clockOffsetMs: number;
}

const RESTART_FLAG = 'parapet-preview-restart';

function getStorageKey({ profile, scenarioName, serverUrl }: PreviewOptions): string {
  return JSON.stringify([profile.id, scenarioName, serverUrl]);
}

/** A scenario starts anew on each page load, except after `markRestart` or with `isReadOnly`. */
export async function loadSession(options: PreviewOptions): Promise<SavedSession | undefined> {
  const isRestart = sessionStorage.getItem(RESTART_FLAG) !== null;
  sessionStorage.removeItem(RESTART_FLAG);
  return options.scenarioName === null || options.isReadOnly || isRestart
    ? get(getStorageKey(options))
    : undefined;
}

export function markRestart(): void {
  sessionStorage.setItem(RESTART_FLAG, '');
}

export function saveSession(options: PreviewOptions, session: SavedSession): Promise<void> {
  return set(getStorageKey(options), session);
}

export function deleteSession(options: PreviewOptions): Promise<void> {
  return del(getStorageKey(options));
}
