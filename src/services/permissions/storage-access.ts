import { FileError } from '../../platform/file-system';
import type { Platform } from '../../platform/platform';
import { compareContent, type ContentState } from '../files/file-checks';

/** Without the permission, Android reports an existing file in shared storage as missing. */
export async function hasStoragePermission({ permissions }: Platform): Promise<boolean> {
  return (await permissions.getStatus('storage')) === 'granted';
}

export async function requireStoragePermission(platform: Platform, path: string): Promise<void> {
  if (!(await hasStoragePermission(platform))) {
    throw new FileError('permission_denied', path);
  }
}

/** `compareContent` for shared storage. It reads the permission last, because a revocation can precede the hash. */
export async function compareSharedContent(
  platform: Platform,
  path: string,
  expectedSha256: string,
): Promise<ContentState> {
  const state = await compareContent(platform.files, path, expectedSha256);
  if (state === 'missing') {
    await requireStoragePermission(platform, path);
  }
  return state;
}
