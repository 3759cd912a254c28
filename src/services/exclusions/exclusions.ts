import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { containsPath } from '../files/paths';
import type { ServiceContext } from '../service-context';

const exclusionSchema = z.object({
  id: z.string(),
  path: z.string(),
  /** If set, only this content at `path` is excluded. If null, `path` and everything below it is. */
  sha256: z.string().nullable(),
});

export type Exclusion = z.infer<typeof exclusionSchema>;
export type ExclusionTarget = Omit<Exclusion, 'id'>;

export interface ExclusionMatcher {
  isPathExcluded(path: string): boolean;
  isContentExcluded(path: string, sha256: string): boolean;
}

export interface Exclusions {
  /** Newest first. */
  listExclusions(): Promise<Exclusion[]>;
  addExclusion(target: ExclusionTarget): Promise<void>;
  removeExclusion(target: ExclusionTarget): Promise<void>;
  /** The matcher reflects the exclusions at the time of the call. */
  createMatcher(): Promise<ExclusionMatcher>;
}

function omitTarget(exclusions: Exclusion[], target: ExclusionTarget): Exclusion[] {
  return exclusions.filter(({ path, sha256 }) => path !== target.path || sha256 !== target.sha256);
}

export function createExclusions({ documents, changes, guard }: ServiceContext): Exclusions {
  const document = documents.openDocument(
    { key: 'exclusions', version: 1, schema: z.array(exclusionSchema), createDefault: () => [] },
    () => changes.publishChange('exclusions'),
  );

  return {
    listExclusions: () => document.read(),

    async addExclusion({ path, sha256 }) {
      await guard.requireSettingsAccess();
      await document.update((exclusions) => [
        { id: createUuid(), path, sha256 },
        ...omitTarget(exclusions, { path, sha256 }),
      ]);
    },

    async removeExclusion(target) {
      await document.update((exclusions) => omitTarget(exclusions, target));
    },

    async createMatcher() {
      const exclusions = await document.read();
      const pathExclusions = exclusions.filter(({ sha256 }) => sha256 === null);
      return {
        isPathExcluded: (path) =>
          pathExclusions.some((exclusion) => containsPath(exclusion.path, path)),
        isContentExcluded: (path, sha256) =>
          exclusions.some((exclusion) => exclusion.path === path && exclusion.sha256 === sha256),
      };
    },
  };
}
