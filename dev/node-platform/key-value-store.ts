import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { KeyValueStore } from '../../src/platform/key-value-store';

/** Stores each item as a file in `directory`, which must exist. */
export function createFileStore(directory: string): KeyValueStore {
  const getPath = (key: string): string => join(directory, `${encodeURIComponent(key)}.item`);
  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null),
    async setItem(key, value) {
      writeFileSync(`${getPath(key)}.partial`, value);
      renameSync(`${getPath(key)}.partial`, getPath(key));
    },
    removeItem: async (key) => rmSync(getPath(key), { force: true }),
  };
}
