import pLimit from 'p-limit';
import * as z from 'zod';

import { mirrorDocument } from '../../storage/mirrored-document';
import type { ServiceContext } from '../service-context';
import { MAX_PORT, MIN_PORT } from './ports';
import { type FirewallSettings, RULE_ACTIONS, RULE_DIRECTIONS } from './rules';

const DEFAULT_SETTINGS: FirewallSettings = {
  isEnabled: false,
  rules: [],
  switches: [],
  nextRuleNumber: 1,
};

const addressSchema = z.string().regex(/^([\da-f]{8}|[\da-f]{32})$/);
const portSchema = z.int().min(MIN_PORT).max(MAX_PORT);
const settingsSchema: z.ZodType<FirewallSettings> = z.object({
  isEnabled: z.boolean(),
  nextRuleNumber: z.int(),
  rules: z.array(
    z.object({
      id: z.string(),
      packageName: z.string().nullable(),
      action: z.enum(RULE_ACTIONS),
      addresses: z.object({ first: addressSchema, last: addressSchema }),
      ports: z.object({ first: portSchema, last: portSchema }).nullable(),
      direction: z.enum(RULE_DIRECTIONS),
    }),
  ),
  switches: z.array(
    z.object({ packageName: z.string(), isWifiAllowed: z.boolean(), isMobileAllowed: z.boolean() }),
  ),
});

export interface SettingsSnapshot extends FirewallSettings {
  /** The document is missing or corrupt, and native code still enforces its own copy. `rules` and `switches` are then empty. */
  isUnreadable: boolean;
}

export class UnreadableSettingsError extends Error {
  override name = 'UnreadableSettingsError';
}

export interface SettingsStore {
  readSettings(): Promise<SettingsSnapshot>;
  /**
   * Stores the result of `transform` and sends it to native code, or does neither. While the settings are unreadable,
   * rejects with `UnreadableSettingsError` unless `replacesUnreadable` is set.
   */
  updateSettings(
    transform: (settings: FirewallSettings) => FirewallSettings,
    options?: { replacesUnreadable: boolean },
  ): Promise<void>;
  /** Repairs a crash between storing the settings and sending them. */
  syncConfiguration(): Promise<void>;
}

export function createSettingsStore(
  { platform, documents, changes, guard }: ServiceContext,
  getLastLoggedRuleNumber: () => Promise<number>,
): SettingsStore {
  const enqueue = pLimit(1);
  // The default is null, so that an absent or unreadable document is never mistaken for an empty rule list.
  const storedDocument = documents.openDocument<FirewallSettings | null>({
    key: 'firewall',
    hasBackup: true,
    version: 1,
    schema: settingsSchema.nullable(),
    createDefault: () => null,
  });
  const document = mirrorDocument(storedDocument, {
    getConfiguration: (value) =>
      value && { isEnabled: value.isEnabled, rules: value.rules, switches: value.switches },
    async setConfiguration(configuration) {
      if (configuration !== null) {
        await platform.firewall.setConfiguration(configuration);
      }
    },
  });

  async function readSettings(): Promise<SettingsSnapshot> {
    const settings = await document.read();
    if (settings !== null) {
      return { ...settings, isUnreadable: false };
    }
    const isEnabled = (await platform.firewall.getState()).status !== 'off';
    return { ...DEFAULT_SETTINGS, isEnabled, isUnreadable: isEnabled };
  }

  return {
    readSettings: () => enqueue(readSettings),

    async updateSettings(transform, options) {
      await guard.requireSettingsAccess();
      await enqueue(async () => {
        const storedSettings = await document.read();
        const { isUnreadable, ...currentSettings } = await readSettings();
        if (isUnreadable && !options?.replacesUnreadable) {
          throw new UnreadableSettingsError('The firewall document is unreadable');
        }
        if (storedSettings === null) {
          currentSettings.nextRuleNumber = (await getLastLoggedRuleNumber()) + 1;
        }
        await document.update(() => transform(currentSettings));
        changes.publishChange('firewall');
      });
    },

    syncConfiguration: document.syncMirror,
  };
}
