import * as z from 'zod';

import { APP_LOCK_FEATURE } from '../../platform/app-lock';
import { type MirroredDocument, mirrorDocument } from '../../storage/mirrored-document';
import type { ServiceContext } from '../service-context';
import { createLockConfiguration } from './lock-configuration';
import { secretHashSchema } from './secret-hash';

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  areSettingsLocked: z.boolean(),
  lockedPackages: z.array(z.string()),
  /** Set while new apps are locked: the packages that do not count as new. */
  knownPackages: z.array(z.string()).nullable(),
  /** The means of recovery are kept outside the Keystore, so that they outlast the loss of its key. */
  recoveryCode: secretHashSchema.nullable(),
  /** The account that was signed in when the PIN was set. */
  owner: z.object({ accountId: z.string(), email: z.string() }).nullable(),
});

export type ParentalSettings = z.infer<typeof settingsSchema>;
export type SettingsDocument = MirroredDocument<ParentalSettings>;

const DEFAULT_SETTINGS: ParentalSettings = {
  isEnabled: false,
  areSettingsLocked: true,
  lockedPackages: [],
  knownPackages: null,
  recoveryCode: null,
  owner: null,
};

export function openParentalSettings(
  { changes, damage, documents, platform }: ServiceContext,
  hasPin: () => Promise<boolean>,
): SettingsDocument {
  /** A PIN without settings means that they were lost. Every installed app then counts as new, and so is locked. */
  async function createDefault(): Promise<ParentalSettings> {
    if (!(await hasPin())) {
      return DEFAULT_SETTINGS;
    }
    await damage.addDamage('document');
    return { ...DEFAULT_SETTINGS, isEnabled: true, knownPackages: [] };
  }

  const document = documents.openDocument(
    {
      key: 'parental-control',
      hasBackup: true,
      version: 1,
      schema: settingsSchema,
      createDefault,
    },
    () => changes.publishChange('parental-control'),
  );
  return mirrorDocument(document, {
    getConfiguration: (value) => (value.isEnabled ? createLockConfiguration(value) : null),
    setConfiguration: (configuration) =>
      platform.accessibility.configureFeature(APP_LOCK_FEATURE, configuration),
  });
}
