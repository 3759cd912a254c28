import { v4 as createUuid } from 'uuid';
import * as z from 'zod';

import { requireStoragePermission } from '../permissions/storage-access';
import type { ServiceContext } from '../service-context';
import { createExclusionMatcher, type ExclusionMatcher } from './exclusion-matcher';
import { findTypedPath, listPathSuggestions, type PathSuggestion } from './typed-path';

const exclusionSchema = z.object({
  id: z.string(),
  path: z.string(),
  /** If set, only this content at `path` is excluded. If null, `path` and everything below it is. */
  sha256: z.string().nullable(),
});

export type Exclusion = z.infer<typeof exclusionSchema>;
export type ExclusionTarget = Omit<Exclusion, 'id'>;

/** `whole_storage`: the path is the root of internal storage, whose exclusion would silently end all file checks. */
type RefusalReason = 'not_found' | 'whole_storage' | 'already_excluded';

export class ExclusionRefusedError extends Error {
  override name = 'ExclusionRefusedError';
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, text: string) {
    super(`Cannot exclude text "${text}": ${reason}`);
    this.reason = reason;
  }
}

export interface Exclusions {
  /** Newest first. */
  listExclusions(): Promise<Exclusion[]>;
  addExclusion(target: ExclusionTarget): Promise<void>;
  /** Excludes the existing file or directory that the user typed. Rejects with `ExclusionRefusedError`. */
  addTypedExclusion(text: string): Promise<void>;
  listPathSuggestions(text: string): Promise<PathSuggestion[]>;
  removeExclusion(target: ExclusionTarget): Promise<void>;
  /** The matcher reflects the exclusions at the time of the call. */
  createMatcher(): Promise<ExclusionMatcher>;
}

function omitTarget(exclusions: Exclusion[], target: ExclusionTarget): Exclusion[] {
  return exclusions.filter(({ path, sha256 }) => path !== target.path || sha256 !== target.sha256);
}

export function createExclusions(context: ServiceContext): Exclusions {
  const { platform, documents, changes, guard } = context;
  const document = documents.openDocument(
    {
      key: 'exclusions',
      hasBackup: true,
      version: 1,
      schema: z.array(exclusionSchema),
      createDefault: () => [],
    },
    () => changes.publishChange('exclusions'),
  );

  let cache: { exclusions: Exclusion[]; matcher: ExclusionMatcher } | null = null;

  async function addExclusion({ path, sha256 }: ExclusionTarget): Promise<void> {
    await guard.requireSettingsAccess();
    await document.update((exclusions) => [
      { id: createUuid(), path, sha256 },
      ...omitTarget(exclusions, { path, sha256 }),
    ]);
  }

  async function createMatcher(): Promise<ExclusionMatcher> {
    const exclusions = await document.read();
    if (cache?.exclusions !== exclusions) {
      cache = { exclusions, matcher: createExclusionMatcher(exclusions) };
    }
    return cache.matcher;
  }

  return {
    addExclusion,
    createMatcher,
    listExclusions: () => document.read(),
    listPathSuggestions: (text) => listPathSuggestions(platform, text),

    async addTypedExclusion(text) {
      await requireStoragePermission(platform, text);
      const match = await findTypedPath(platform, text);
      if (match === null) {
        throw new ExclusionRefusedError('not_found', text);
      }
      if (match.path === match.volume.path && !match.volume.isRemovable) {
        throw new ExclusionRefusedError('whole_storage', text);
      }
      if ((await createMatcher()).isPathExcluded(match.path)) {
        throw new ExclusionRefusedError('already_excluded', text);
      }
      await addExclusion({ path: match.path, sha256: null });
    },

    async removeExclusion(target) {
      await document.update((exclusions) => omitTarget(exclusions, target));
    },
  };
}
