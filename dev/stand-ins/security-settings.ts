import { lightFormat } from 'date-fns/lightFormat';

import type {
  AppGrants,
  SecurityFacts,
  SecuritySettings,
  SettingsPage,
} from '../../src/platform/security-settings';

export interface SecurityRecord {
  /** The facts that differ from a safely configured device's. */
  facts: Partial<SecurityFacts>;
  appGrants: AppGrants[];
}

export interface SimulatedSecuritySettings extends SecuritySettings {
  /** The page of each `openPage` call, in call order. */
  readonly openedPages: SettingsPage[];
  getFacts(): SecurityFacts;
  setFacts(facts: Partial<SecurityFacts>): void;
  addAppGrants(packageName: string, grants: Partial<AppGrants>): void;
  /** Sets what the user does on a settings page. By default the user changes nothing. */
  setPageHandler(handler: (page: SettingsPage) => void): void;
}

export function createSecuritySettings(
  record: SecurityRecord = { facts: {}, appGrants: [] },
  createdAt = Date.now(),
  onChange = (): void => {},
): SimulatedSecuritySettings {
  const openedPages: SettingsPage[] = [];
  let handlePage = (_page: SettingsPage): void => {};

  const getFacts = (): SecurityFacts => ({
    apiLevel: 36,
    isDeveloperModeOn: false,
    isUsbDebuggingOn: false,
    isWirelessDebuggingOn: false,
    hasScreenLock: true,
    securityPatchDate: lightFormat(createdAt, "yyyy-MM-'01'"),
    installerPackages: [],
    deviceAdminPackages: [],
    accessibilityPackages: [],
    notificationListenerPackages: [],
    userCertificates: [],
    hasSuBinary: false,
    buildTags: 'release-keys',
    batteryMode: 'unrestricted',
    ...record.facts,
  });

  return {
    openedPages,
    getFacts,
    readFacts: async () => getFacts(),
    listAppGrants: async () => record.appGrants,
    async openPage(page) {
      openedPages.push(page);
      handlePage(page);
    },
    setFacts(facts) {
      Object.assign(record.facts, facts);
      onChange();
    },
    addAppGrants(packageName, grants) {
      record.appGrants.push({ packageName, permissions: [], canDrawOverlays: false, ...grants });
      onChange();
    },
    setPageHandler(handler) {
      handlePage = handler;
    },
  };
}
