import * as z from 'zod';

import type { BrowserWindow } from '../../platform/browsers';
import type { InstalledApp } from '../../platform/installed-apps';
import type { ServiceContext } from '../service-context';
import { isSupportedBrowser } from './address-bars';

/** A shorter session may show only the start page, which has no address. */
export const MIN_SESSION_MS = 30_000;
/** An installed web app has no address bar either, so a few sessions without an address prove nothing. */
export const MISSED_SESSION_LIMIT = 10;

/** A session lasts while a browser is on screen. It is missed if native code reads no address during it. */
export interface AddressBarHealth {
  /** Pass every report of the address bar feature, in order. */
  recordWindows(windows: readonly BrowserWindow[]): Promise<void>;
  /** The supported browsers whose last `MISSED_SESSION_LIMIT` sessions were all missed. */
  listUnreadableBrowsers(): Promise<InstalledApp[]>;
}

interface Session {
  startedAt: number;
  hasAddress: boolean;
}

export function createAddressBarHealth(context: ServiceContext): AddressBarHealth {
  const { changes, documents, platform } = context;
  const missedCounts = documents.openDocument<Record<string, number>>(
    {
      key: 'missed-browser-sessions',
      version: 1,
      schema: z.record(z.string(), z.int()),
      createDefault: () => ({}),
    },
    () => changes.publishChange('url-filter'),
  );
  let sessions = new Map<string, Session>();

  /** Returns the browsers whose session has just ended as missed. */
  function updateSessions(windows: readonly BrowserWindow[]): string[] {
    const now = platform.clock.getElapsedTime();
    const previousSessions = sessions;
    sessions = new Map();
    for (const { packageName, address } of windows) {
      const session = sessions.get(packageName) ?? previousSessions.get(packageName);
      sessions.set(packageName, {
        startedAt: session?.startedAt ?? now,
        hasAddress: address !== null || session?.hasAddress === true,
      });
    }
    return [...previousSessions]
      .filter(([packageName]) => !sessions.has(packageName))
      .filter(([, { startedAt, hasAddress }]) => !hasAddress && now - startedAt >= MIN_SESSION_MS)
      .map(([packageName]) => packageName);
  }

  return {
    async recordWindows(windows) {
      const supportedWindows = windows.filter(({ packageName }) => isSupportedBrowser(packageName));
      for (const name of updateSessions(supportedWindows)) {
        await missedCounts.update((counts) => ({ ...counts, [name]: (counts[name] ?? 0) + 1 }));
      }
      for (const { packageName, address } of supportedWindows) {
        if (address !== null && ((await missedCounts.read())[packageName] ?? 0) > 0) {
          await missedCounts.update((counts) => ({ ...counts, [packageName]: 0 }));
        }
      }
    },

    async listUnreadableBrowsers() {
      const apps = await Promise.all(
        Object.entries(await missedCounts.read())
          .filter(([, missedCount]) => missedCount >= MISSED_SESSION_LIMIT)
          .map(([packageName]) => platform.apps.findApp(packageName)),
      );
      return apps.filter((app) => app !== null);
    },
  };
}
