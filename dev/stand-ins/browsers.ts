import {
  ADDRESS_BAR_FEATURE,
  type AddressBar,
  BROWSER_WINDOWS_TASK,
  type Browsers,
  type BrowserWindow,
  type ReportCause,
} from '../../src/platform/browsers';
import type { InstalledApps } from '../../src/platform/installed-apps';
import type { AccessibilityStandIns } from './accessibility';
import type { SimulatedBackgroundTasks } from './background/background-tasks';

/** Has an address bar adapter. */
export const CHROME_PACKAGE = 'com.android.chrome';
export const BLANK_PAGE = 'about:blank';

/** A simulated app is a browser if it is Chrome or its package name ends in `browser`. */
export function isBrowserPackage(packageName: string): boolean {
  return packageName === CHROME_PACKAGE || packageName.endsWith('browser');
}

export interface SimulatedBrowsers extends Browsers {
  /** Loads `address` in the browser's one tab. Opens the browser unless it is visible. */
  visit(address: string, packageName?: string): void;
  /** The address of the current page, or an empty string on the start page. */
  readAddress(packageName?: string): string;
  setQuirks(quirks: BrowserQuirks): void;
}

interface BrowserQuirks {
  /** As on a site that fills its history. */
  ignoresBack?: boolean;
  refusesBlankPage?: boolean;
  /** As after an update that renames the address bar. */
  hidesAddressBar?: boolean;
}

interface BrowserOptions extends Pick<AccessibilityStandIns, 'accessibility' | 'screen'> {
  apps: Pick<InstalledApps, 'listApps'>;
  backgroundTasks: SimulatedBackgroundTasks;
}

export function createBrowsers(options: BrowserOptions): SimulatedBrowsers {
  const { accessibility, apps, backgroundTasks, screen } = options;
  const historyByPackage = new Map<string, string[]>();
  let quirks: BrowserQuirks = {};
  let reportedWindows = '[]';

  const readAddress = (packageName = CHROME_PACKAGE): string =>
    historyByPackage.get(packageName)?.at(-1) ?? '';

  function listWindows(addressBars: AddressBar[]): BrowserWindow[] {
    return accessibility
      .readSnapshot()
      .windows.flatMap(({ id, packageName, isPictureInPicture }) => {
        if (packageName === null || !isBrowserPackage(packageName)) {
          return [];
        }
        const isReadable = addressBars.some((bar) => bar.packageName === packageName);
        const address = isReadable && !quirks.hidesAddressBar ? readAddress(packageName) : null;
        return [{ id, packageName, address, isPictureInPicture }];
      });
  }

  function reportWindows(cause: ReportCause, windows: string): void {
    reportedWindows = windows;
    void backgroundTasks.runTask(BROWSER_WINDOWS_TASK, { windows, cause });
  }

  function visit(address: string, packageName = CHROME_PACKAGE): void {
    historyByPackage.set(packageName, [...(historyByPackage.get(packageName) ?? []), address]);
    const window = accessibility.readSnapshot().windows.find((w) => w.packageName === packageName);
    if (window === undefined) {
      screen.openApp(packageName);
    }
    accessibility.publishWindows();
  }

  accessibility.addFeature<{ addressBars: AddressBar[] }>(ADDRESS_BAR_FEATURE, {
    onEvent(_event, { addressBars }) {
      const windows = JSON.stringify(listWindows(addressBars));
      if (windows !== reportedWindows) {
        reportWindows('change', windows);
      }
    },
    onOverlayClosed(reason) {
      if (reason === 'action') {
        reportWindows('back', '[]');
      }
      reportedWindows = '[]';
    },
    onStop() {
      reportedWindows = '[]';
    },
  });

  screen.addBackHandler((packageName) => {
    const history = historyByPackage.get(packageName) ?? [];
    if (history.length === 0) {
      return false;
    }
    if (!quirks.ignoresBack) {
      history.pop();
    }
    accessibility.publishWindows();
    return true;
  });

  return {
    visit,
    readAddress,
    setQuirks(value) {
      quirks = value;
    },
    listBrowserPackages: async () =>
      (await apps.listApps()).map(({ packageName }) => packageName).filter(isBrowserPackage),
    async openBlankPage(packageName) {
      if (!quirks.refusesBlankPage) {
        visit(BLANK_PAGE, packageName);
        screen.openApp(packageName);
      }
      return !quirks.refusesBlankPage;
    },
  };
}
