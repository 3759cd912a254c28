import type { LimitFunction } from 'p-limit';

import type { Platform } from '../../platform/platform';
import type { StoredDocument } from '../../storage/document-store';
import { containsPath, joinPath } from '../files/paths';
import { hasStoragePermission } from '../permissions/storage-access';
import type { ServiceContext } from '../service-context';
import type { RecoverySettings } from './recovery-settings';

export interface RecoveryContext extends ServiceContext {
  settings: StoredDocument<RecoverySettings>;
  /** Serializes all changes to copies and their records. Held for one batch, so that detection never waits long. */
  runExclusively: LimitFunction;
}

export function getCopyPath({ recoveryStorage }: Platform, sha256: string): string {
  return joinPath(recoveryStorage.copyDirectory, sha256);
}

export function isInDirectories(directories: readonly string[], path: string): boolean {
  return directories.some((directory) => containsPath(directory, path));
}

/** Empty without the storage permission. */
export async function listReadableVolumes(platform: Platform): Promise<string[]> {
  if (!(await hasStoragePermission(platform))) {
    return [];
  }
  return (await platform.sharedStorage.listVolumes()).map(({ path }) => path);
}

/** The selected directories whose content can be seen now. Empty while File recovery is off. */
export async function listActiveDirectories(context: RecoveryContext): Promise<string[]> {
  const { isEnabled, directories } = await context.settings.read();
  if (!isEnabled) {
    return [];
  }
  const volumes = await listReadableVolumes(context.platform);
  return (directories ?? []).filter((directory) => isInDirectories(volumes, directory));
}
