import pLimit from 'p-limit';
import * as z from 'zod';

import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from '../threat-db/threat-database';
import { CATEGORIES, type Category, CATEGORY_BITS } from './filter-settings';

/** A decision waits for at most one page of this many rows. */
const PAGE_ROW_COUNT = 5000;

export type CategoryCounts = Partial<Record<Category, number>>;

const cacheSchema = z
  .object({ version: z.int(), counts: z.partialRecord(z.enum(CATEGORIES), z.int()) })
  .nullable();

async function countCategories(threatDb: ThreatDatabase): Promise<CategoryCounts> {
  const counts: CategoryCounts = {};
  let afterKey: string | undefined = '';
  while (afterKey !== undefined) {
    const groups = await threatDb.countDomains(afterKey, PAGE_ROW_COUNT);
    for (const { value, count } of groups) {
      for (const category of CATEGORIES.filter((name) => (value & CATEGORY_BITS[name]) !== 0)) {
        counts[category] = (counts[category] ?? 0) + count;
      }
    }
    afterKey = groups.at(-1)?.lastKey;
  }
  return counts;
}

/** Returns a function that counts once per database version, and resolves to null without a database. */
export function createCategoryCounter(
  { documents }: ServiceContext,
  threatDb: ThreatDatabase,
): () => Promise<CategoryCounts | null> {
  const enqueue = pLimit(1);
  const cache = documents.openDocument({
    key: 'url-filter-category-counts',
    version: 1,
    schema: cacheSchema,
    createDefault: () => null,
  });

  return () =>
    enqueue(async () => {
      const version = threatDb.getInfo()?.version;
      if (version === undefined) {
        return null;
      }
      const cached = await cache.read();
      if (cached?.version === version) {
        return cached.counts;
      }
      // If an update lands between two pages, the stored version is stale and the next call counts again.
      const counts = await countCategories(threatDb);
      await cache.update(() => ({ version, counts }));
      return counts;
    });
}
