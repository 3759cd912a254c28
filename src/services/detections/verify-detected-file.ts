import type { Platform } from '../../platform/platform';
import { compareSharedContent } from '../permissions/storage-access';
import type { Detection } from './detection';
import type { DetectionRepository } from './detection-repository';

export type RefusalReason = 'already_resolved' | 'file_changed' | 'file_missing';

/**
 * Returns null if the detected content is still at its path, and otherwise the reason not to touch that path.
 * A detection whose content is no longer there becomes `gone`.
 */
export async function verifyDetectedFile(
  platform: Platform,
  detections: DetectionRepository,
  { id, action, subject, path, sha256 }: Detection,
): Promise<RefusalReason | null> {
  if (subject.type !== 'file') {
    throw new Error(`Detection "${id}" has subject "${subject.type}", expected "file"`);
  }
  if (action !== 'pending') {
    return 'already_resolved';
  }
  const contentState = await compareSharedContent(platform, path, sha256);
  if (contentState === 'unchanged') {
    return null;
  }
  await detections.setAction([id], 'gone');
  return contentState === 'changed' ? 'file_changed' : 'file_missing';
}
