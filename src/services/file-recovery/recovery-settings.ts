import * as z from 'zod';

import type { StoredDocument } from '../../storage/document-store';
import type { ServiceContext } from '../service-context';

/** Relative to internal storage. */
export const PROPOSED_DIRECTORY_NAMES = ['Documents', 'Pictures'];
export const BUDGET_OPTIONS_BYTES = [0.5e9, 1e9, 2e9, 5e9, 10e9, 25e9, 50e9, 100e9];

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  isOfferDismissed: z.boolean(),
  /** Null until the user accepts or changes the proposal. No member contains another. */
  directories: z.array(z.string()).nullable(),
  budgetBytes: z.number(),
  lastSweep: z.object({ endedAt: z.number(), unreadablePaths: z.array(z.string()) }).nullable(),
});

export type RecoverySettings = z.infer<typeof settingsSchema>;

export function openRecoverySettings({
  documents,
  changes,
}: ServiceContext): StoredDocument<RecoverySettings> {
  return documents.openDocument<RecoverySettings>(
    {
      key: 'file-recovery',
      hasBackup: true,
      version: 1,
      schema: settingsSchema,
      createDefault: () => ({
        isEnabled: false,
        isOfferDismissed: false,
        directories: null,
        budgetBytes: 2e9,
        lastSweep: null,
      }),
    },
    () => changes.publishChange('file-recovery'),
  );
}
