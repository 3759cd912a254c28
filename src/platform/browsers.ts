/** The accessibility feature that reads address bars. Its configuration is `{ addressBars: AddressBar[] }`. */
export const ADDRESS_BAR_FEATURE = 'address-bars';

/**
 * The feature starts this task when a browser window or its address changes, and when the Block Page closes. In the
 * payload, `windows` is a JSON array of `BrowserWindow`, topmost first, and `cause` is a `ReportCause`.
 */
export const BROWSER_WINDOWS_TASK = 'browser-windows';

/** `back`: the user pressed the Block Page's button or Android's Back. */
export type ReportCause = 'change' | 'back';

/** Where a browser shows its address. */
export interface AddressBar {
  packageName: string;
  /** Full resource names of views whose text is the address. */
  viewIds: string[];
  /** Compose test tags of nodes whose content description starts with the address. */
  tags: string[];
}

export interface BrowserWindow {
  id: number;
  packageName: string;
  /**
   * The last text that the address bar showed while it was not being edited. Null if it has shown none, and in a
   * browser without an `AddressBar`.
   */
  address: string | null;
  isPictureInPicture: boolean;
}

export interface Browsers {
  /** The apps that offer to open any web address. */
  listBrowserPackages(): Promise<string[]>;
  /** Brings the browser to the front on `about:blank`. Resolves to false if it does not accept that address. */
  openBlankPage(packageName: string): Promise<boolean>;
}
