import { ADDRESS_BAR_FEATURE } from '../../platform/browsers';
import type { InstalledApp } from '../../platform/installed-apps';
import { mirrorDocument } from '../../storage/mirrored-document';
import type { ServiceContext } from '../service-context';
import { NoThreatDatabaseError, type ThreatDatabase } from '../threat-db/threat-database';
import { ADDRESS_BARS, isSupportedBrowser } from './address-bars';
import { type CategoryCounts, createCategoryCounter } from './category-counts';
import { compileRules, decideAccess, type Decision, type FilterRules } from './decide-access';
import { type Category, type FilterSettings, SETTINGS_DOCUMENT } from './filter-settings';
import { createListEditor, type ListEditor } from './list-editor';
import { normalizeHost } from './normalize-host';

export interface EffectiveSettings extends FilterSettings {
  locksUnsupportedBrowsers: boolean;
}

export interface UrlFilter extends ListEditor {
  getSettings(): Promise<EffectiveSettings>;
  setEnabled(isEnabled: boolean): Promise<void>;
  setAllowListOnly(isAllowListOnly: boolean): Promise<void>;
  setCategoryBlocked(category: Category, isBlocked: boolean): Promise<void>;
  setUnsupportedBrowsersLocked(isLocked: boolean): Promise<void>;
  /** Applies the rules also while the filter is off, and logs nothing. Null if `address` is not a site. */
  checkAddress(address: string): Promise<Decision | null>;
  /** Null without a threat database. */
  getCategoryCounts(): Promise<CategoryCounts | null>;
  listUnsupportedBrowsers(): Promise<InstalledApp[]>;
  /** Tells native code which address bars to read. */
  configureBrowsers(): Promise<void>;
}

export interface UrlFilterDependencies {
  threatDb: ThreatDatabase;
  isParentalControlOn(): Promise<boolean>;
}

export function createUrlFilter(
  context: ServiceContext,
  { threatDb, isParentalControlOn }: UrlFilterDependencies,
): UrlFilter {
  const { platform, documents, changes, guard } = context;
  const document = mirrorDocument(
    documents.openDocument(SETTINGS_DOCUMENT, () => changes.publishChange('url-filter')),
    {
      getConfiguration: ({ isEnabled }) => (isEnabled ? { addressBars: ADDRESS_BARS } : null),
      setConfiguration: (configuration) =>
        platform.accessibility.configureFeature(ADDRESS_BAR_FEATURE, configuration),
    },
  );
  let rulesCache: { settings: FilterSettings; rules: FilterRules } | null = null;

  async function getRules(): Promise<FilterRules> {
    const settings = await document.read();
    if (rulesCache?.settings !== settings) {
      rulesCache = { settings, rules: compileRules(settings) };
    }
    return rulesCache.rules;
  }

  async function findCategoryBits(hosts: string[]): Promise<Map<string, number> | null> {
    try {
      return await threatDb.findEntries<number>('domains', hosts);
    } catch (error) {
      if (error instanceof NoThreatDatabaseError) {
        return null;
      }
      throw error;
    }
  }

  async function updateSettings(
    getChanges: (settings: FilterSettings) => Partial<FilterSettings>,
  ): Promise<void> {
    await guard.requireSettingsAccess();
    await document.update((settings) => ({ ...settings, ...getChanges(settings) }));
  }

  return {
    ...createListEditor(context, document),
    configureBrowsers: document.syncMirror,
    getCategoryCounts: createCategoryCounter(context, threatDb),

    async getSettings() {
      const settings = await document.read();
      const isLocked = settings.locksUnsupportedBrowsers ?? (await isParentalControlOn());
      return { ...settings, locksUnsupportedBrowsers: isLocked };
    },

    setEnabled: (isEnabled) => updateSettings(() => ({ isEnabled })),
    setAllowListOnly: (isAllowListOnly) => updateSettings(() => ({ isAllowListOnly })),

    setCategoryBlocked: (category, isBlocked) =>
      updateSettings(({ blockedCategories }) => {
        const others = blockedCategories.filter((name) => name !== category);
        return { blockedCategories: isBlocked ? [...others, category] : others };
      }),

    setUnsupportedBrowsersLocked: (isLocked) =>
      updateSettings(() => ({ locksUnsupportedBrowsers: isLocked })),

    async checkAddress(address) {
      const host = normalizeHost(address);
      return host === null ? null : decideAccess(host, await getRules(), findCategoryBits);
    },

    async listUnsupportedBrowsers() {
      const packageNames = await platform.browsers.listBrowserPackages();
      const apps = await Promise.all(
        packageNames
          .filter((packageName) => !isSupportedBrowser(packageName))
          .map((packageName) => platform.apps.findApp(packageName)),
      );
      return apps.filter((app) => app !== null);
    },
  };
}
