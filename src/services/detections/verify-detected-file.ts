import { FileError } from '../../platform/file-system';
import type { Platform } from '../../platform/platform';
import { compareContent } from '../files/file-checks';
import type { Detection } from './detection';
import type { DetectionRepository } from './detection-repository';

export type RefusalReason = 'already_resolved' | 'file_changed' | 'file_missing';

/** Without the permission, Android reports an existing file in shared storage as missing. */
export async function requireStoragePermission(platform: Platform, path: string): Promise<void> {
  if ((await platform.permissions.getStatus('storage')) !== 'granted') {
    throw new FileError('permission_denied', path);
  }
}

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
  await requireStoragePermission(platform, path);
  const contentState = await compareContent(platform.files, path, sha256);
  if (contentState === 'unchanged') {
    return null;
  }
  await detections.setAction(id, 'gone');
  return contentState === 'changed' ? 'file_changed' : 'file_missing';
}
