import * as z from 'zod';

import type { PickedDocument } from '../../platform/document-picker';
import type { FileErrorCode, FileInfo } from '../../platform/file-system';
import type { ContentSkipReason } from '../analysis/facts';
import type { DetectionSubject } from '../detections/detection';

export type ScanRequest =
  | { type: 'quick' }
  | { type: 'full' }
  | { type: 'custom'; paths: readonly string[]; documents?: readonly PickedDocument[] };

export const scanSchema = z.object({
  id: z.string(),
  type: z.enum(['quick', 'full', 'custom']),
  /** The picked paths and document names of a custom scan. */
  paths: z.array(z.string()),
  state: z.enum(['running', 'completed', 'cancelled', 'failed']),
  /** Null unless `state` is `failed`. `interrupted`: the process ended during the scan. */
  failure: z
    .enum(['no_database', 'storage_unreadable', 'interrupted', 'disk_full', 'unknown'])
    .nullable(),
  /** True for a quick scan without the storage permission. */
  isAppsOnly: z.boolean(),
  filesChecked: z.int(),
  threatsFound: z.int(),
  /** Files and directories that could not be checked. */
  skippedCount: z.int(),
  /** Files and directories left out because of an exclusion. */
  excludedCount: z.int(),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
});

export type Scan = z.infer<typeof scanSchema>;
export type ScanFailure = NonNullable<Scan['failure']>;

/** Sections are checked in this order. */
export type ScanSectionName = 'apps' | 'downloads' | 'other';

export interface ScanTarget extends Pick<
  FileInfo,
  'path' | 'sizeBytes' | 'fingerprint' | 'changedAt'
> {
  subject: DetectionSubject;
}

/**
 * - `vanished`: it no longer exists.
 * - `restricted`: Android closes other apps' data directories to every app.
 * - `link`: a symbolic link, which could lead out of the scan's scope or into a loop.
 * - `special_file`: a device, socket or pipe.
 */
export type SkipReason = ContentSkipReason | 'vanished' | 'restricted' | 'link' | 'special_file';

export interface SkippedFile {
  path: string;
  reason: SkipReason;
}

const RESTRICTED_PATH_PATTERN = /\/Android\/(data|obb)(\/|$)/;

export function createSkippedFile(path: string, error: FileErrorCode): SkippedFile {
  if (error === 'not_found') {
    return { path, reason: 'vanished' };
  }
  return { path, reason: RESTRICTED_PATH_PATTERN.test(path) ? 'restricted' : 'unreadable' };
}
