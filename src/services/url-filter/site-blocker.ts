import pLimit from 'p-limit';

import type { TaskPayload } from '../../platform/background-tasks';
import {
  ADDRESS_BAR_FEATURE,
  BROWSER_WINDOWS_TASK,
  type BrowserWindow,
} from '../../platform/browsers';
import type { OverlayRequest } from '../../platform/overlay';
import { waitForDelay } from '../background/wait-for-delay';
import type { ServiceContext } from '../service-context';
import { isSupportedBrowser } from './address-bars';
import type { BlockHistory } from './block-history';
import { createBrowserRequest, createSiteRequest } from './block-page-request';
import type { UrlFilter } from './url-filter';
import { type BlockedWindow, createVisitTracker } from './visit-tracker';

/** The time that a browser gets to show the result of Back or of opening a blank page. */
export const NAVIGATION_TIMEOUT_MS = 1000;

/** A site that is blocked again this soon after Back is taken to come from a redirect on the previous page. */
const REDIRECT_INTERVAL_MS = 10_000;

interface ShownSite {
  packageName: string;
  host: string;
  isRedirectTarget: boolean;
}

/** Handles the reports of the address bar feature: shows the Block Page, logs the visit, and leaves the site. */
export function addSiteBlocker(
  { platform, tasks }: ServiceContext,
  urlFilter: UrlFilter,
  history: BlockHistory,
): void {
  const { accessibility, browsers, clock, overlay } = platform;
  const enqueue = pLimit(1);
  const visits = createVisitTracker();
  const leaveTimesByHost = new Map<string, number>();
  let latestWindows: BrowserWindow[] = [];
  let shownSite: ShownSite | null = null;

  async function findBlockedWindows(windows: BrowserWindow[]): Promise<BlockedWindow[]> {
    const blockedWindows: BlockedWindow[] = [];
    for (const window of windows) {
      const decision = await urlFilter.checkAddress(window.address ?? '');
      if (decision?.isAllowed === false) {
        blockedWindows.push({ window, decision });
      }
    }
    return blockedWindows;
  }

  /** JavaScript may have started long after the report, when the user is in another app. */
  async function showOverWindow({ id }: BrowserWindow, request: OverlayRequest): Promise<void> {
    const snapshot = await accessibility.getWindowSnapshot();
    if (snapshot?.windows.some((window) => window.id === id)) {
      await overlay.show(request);
    }
  }

  function wasLeftRecently(host: string): boolean {
    for (const [leftHost, leftAt] of leaveTimesByHost) {
      if (clock.getElapsedTime() - leftAt > REDIRECT_INTERVAL_MS) {
        leaveTimesByHost.delete(leftHost);
      }
    }
    return leaveTimesByHost.has(host);
  }

  async function updateBlockPage(
    windows: BrowserWindow[],
    blockedWindows: BlockedWindow[],
  ): Promise<void> {
    const site = blockedWindows.find(({ window }) => !window.isPictureInPicture);
    const unsupportedWindow = windows.find(
      (window) => !isSupportedBrowser(window.packageName) && !window.isPictureInPicture,
    );
    if (site !== undefined) {
      const { packageName } = site.window;
      const { host } = site.decision;
      shownSite = { packageName, host, isRedirectTarget: wasLeftRecently(host) };
      await showOverWindow(site.window, createSiteRequest(packageName, site.decision));
    } else if (unsupportedWindow && (await urlFilter.getSettings()).locksUnsupportedBrowsers) {
      shownSite = null;
      await showOverWindow(unsupportedWindow, createBrowserRequest(unsupportedWindow.packageName));
    } else if (
      windows.some((window) => window.packageName === shownSite?.packageName && window.address)
    ) {
      shownSite = null;
      await overlay.hide(ADDRESS_BAR_FEATURE);
    }
  }

  async function isSiteOpenAfterTimeout({ packageName, host }: ShownSite): Promise<boolean> {
    await waitForDelay(clock, NAVIGATION_TIMEOUT_MS);
    return (await findBlockedWindows(latestWindows)).some(
      ({ window, decision }) => window.packageName === packageName && decision.host === host,
    );
  }

  /**
   * Native code has already sent Back to the browser. If the site traps Back in its history, or the previous page
   * redirects to it, a blank page follows, and then the home screen.
   */
  async function leaveSite(site: ShownSite): Promise<void> {
    leaveTimesByHost.set(site.host, clock.getElapsedTime());
    const isStillOpen = await isSiteOpenAfterTimeout(site);
    const isBrowserOpen = latestWindows.some(({ packageName }) => packageName === site.packageName);
    if (isStillOpen || (site.isRedirectTarget && isBrowserOpen)) {
      const isOpening = await browsers.openBlankPage(site.packageName);
      if (!isOpening || (await isSiteOpenAfterTimeout(site))) {
        await accessibility.performGlobalAction('home');
      }
    }
  }

  /** Returns the visits that began with this report. */
  async function applyLatestWindows(isBackPressed: boolean): Promise<BlockedWindow[]> {
    if (isBackPressed && shownSite !== null) {
      await leaveSite(shownSite);
    }
    const windows = latestWindows;
    const blockedWindows = await findBlockedWindows(windows);
    await updateBlockPage(windows, blockedWindows);
    const newVisits = visits.updateVisits(windows, blockedWindows);
    // A Block Page cannot close a picture-in-picture window, but opening a page in its browser does.
    for (const { window } of newVisits.filter((visit) => visit.window.isPictureInPicture)) {
      await browsers.openBlankPage(window.packageName);
    }
    return newVisits;
  }

  tasks.addHandler(BROWSER_WINDOWS_TASK, async ({ windows = '[]', cause }: TaskPayload) => {
    latestWindows = JSON.parse(windows);
    // The log is written outside the queue, so a slow or full disk delays no Block Page.
    for (const { decision } of await enqueue(() => applyLatestWindows(cause === 'back'))) {
      await history.recordBlock(decision);
    }
  });
}
