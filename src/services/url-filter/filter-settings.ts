import * as z from 'zod';

import type { DocumentDefinition } from '../../storage/document-store';

/** In the order of the screen. A site in several blocked categories is reported under the first. */
export const CATEGORIES = ['malware', 'adult', 'drugs', 'gambling', 'violence', 'weapons'] as const;

export type Category = (typeof CATEGORIES)[number];

/** See docs/threat-database-format.md. */
export const CATEGORY_BITS: Record<Category, number> = {
  drugs: 1,
  violence: 2,
  adult: 4,
  gambling: 8,
  weapons: 16,
  malware: 32,
};

export type ListName = 'allow' | 'block';

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  isAllowListOnly: z.boolean(),
  blockedCategories: z.array(z.enum(CATEGORIES)),
  /** Null until the user chooses: the browsers are then locked while parental control is on. */
  locksUnsupportedBrowsers: z.boolean().nullable(),
  /** Normalized hosts in ascending order. A host is on at most one list. */
  lists: z.object({ allow: z.array(z.string()), block: z.array(z.string()) }),
});

export type FilterSettings = z.infer<typeof settingsSchema>;
export type SiteLists = FilterSettings['lists'];

export const SETTINGS_DOCUMENT: DocumentDefinition<FilterSettings> = {
  key: 'url-filter',
  hasBackup: true,
  version: 1,
  schema: settingsSchema,
  createDefault: () => ({
    isEnabled: true,
    isAllowListOnly: false,
    blockedCategories: ['malware'],
    locksUnsupportedBrowsers: null,
    lists: { allow: [], block: [] },
  }),
};
