import type { BrowserWindow } from '../../platform/browsers';
import type { BlockDecision } from './decide-access';

export interface BlockedWindow {
  window: BrowserWindow;
  decision: BlockDecision;
}

export interface VisitTracker {
  /** `blockedWindows` is a subset of `windows`. Returns those of its windows with which a visit begins. */
  updateVisits(windows: BrowserWindow[], blockedWindows: BlockedWindow[]): BlockedWindow[];
}

/** A visit lasts until its browser shows other addresses only. Covering or leaving the browser does not end it. */
export function createVisitTracker(): VisitTracker {
  const hostsByPackage = new Map<string, Set<string>>();
  return {
    updateVisits(windows, blockedWindows) {
      const previousHosts = new Map(hostsByPackage);
      for (const { packageName } of windows.filter(({ address }) => address !== null)) {
        hostsByPackage.set(packageName, new Set());
      }
      const newVisits: BlockedWindow[] = [];
      for (const visit of blockedWindows) {
        const { packageName } = visit.window;
        const { host } = visit.decision;
        const hosts = hostsByPackage.get(packageName);
        if (!previousHosts.get(packageName)?.has(host) && !hosts?.has(host)) {
          newVisits.push(visit);
        }
        hosts?.add(host);
      }
      return newVisits;
    },
  };
}
