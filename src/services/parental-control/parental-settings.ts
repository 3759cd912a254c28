import { z } from 'zod';

import type { StoredDocument } from '../../storage/document-store';
import type { ServiceContext } from '../service-context';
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
export type SettingsDocument = StoredDocument<ParentalSettings>;

export function openParentalSettings({ documents, changes }: ServiceContext): SettingsDocument {
  return documents.openDocument(
    {
      key: 'parental-control',
      version: 1,
      schema: settingsSchema,
      createDefault: () => ({
        isEnabled: false,
        areSettingsLocked: true,
        lockedPackages: [],
        knownPackages: null,
        recoveryCode: null,
        owner: null,
      }),
    },
    () => changes.publishChange('parental-control'),
  );
}
