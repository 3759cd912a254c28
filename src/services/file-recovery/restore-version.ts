import { compareContent, copyAndVerify, findFile, findUnusedPath } from '../files/file-checks';
import { getFileName, getParentDirectory, joinPath } from '../files/paths';
import { getCopyPath, type RecoveryContext } from './recovery-context';

/** A name has at most 255 bytes, and a character at most 4. */
const MAX_KEPT_NAME_LENGTH = 60;

export interface QueuedRestore {
  versionId: number;
  path: string;
  sha256: string;
  sizeBytes: number;
  isDamaged: number;
  /** The `RestorePlan.targetPath` of an earlier attempt. */
  targetPath: string | null;
}

export interface RestorePlan extends QueuedRestore {
  /** The original path, unless an intact file is there. */
  targetPath: string;
  /** The new path and the size of the damaged file that is at the original path. */
  damagedFile?: { path: string; sizeBytes: number };
}

/** Chooses paths that no file has, and writes nothing. Returns null if an earlier attempt has restored the version. */
export async function planRestore(
  { platform: { files } }: RecoveryContext,
  item: QueuedRestore,
): Promise<RestorePlan | null> {
  const [hash] = await files.hashFiles([item.targetPath ?? item.path]);
  if (hash !== undefined && 'sha256' in hash && hash.sha256 === item.sha256) {
    return null;
  }
  const currentFile = await findFile(files, item.path);
  if (currentFile === null) {
    return { ...item, targetPath: item.path };
  }
  const directory = getParentDirectory(item.path);
  const name = getFileName(item.path);
  if (item.isDamaged && currentFile.type === 'file' && currentFile.path === item.path) {
    const keptName = Array.from(name).slice(-MAX_KEPT_NAME_LENGTH).join('');
    const path = await findUnusedPath(files, directory, `${keptName}.damaged`);
    return {
      ...item,
      targetPath: item.path,
      damagedFile: { path, sizeBytes: currentFile.sizeBytes },
    };
  }
  return { ...item, targetPath: await findUnusedPath(files, directory, name) };
}

/** The file appears whole and verified, or not at all. After a crash at any step, plan it again. */
export async function writeVersion(
  { platform }: RecoveryContext,
  { versionId, path, sha256, targetPath, damagedFile }: RestorePlan,
): Promise<'restored' | 'copy_damaged'> {
  const { files, recoveryStorage } = platform;
  const directory = getParentDirectory(path);
  const temporaryPath = joinPath(directory, `.parapet-recovery-${versionId}.tmp`);
  const copyPath = getCopyPath(platform, sha256);
  await recoveryStorage.createDirectories(directory);
  await files.deleteFile(temporaryPath);
  try {
    await copyAndVerify(files, copyPath, temporaryPath, sha256);
    if (damagedFile !== undefined) {
      await files.renameFile(path, damagedFile.path);
    }
    await files.renameFile(temporaryPath, targetPath);
    return 'restored';
  } catch (error) {
    await files.deleteFile(temporaryPath);
    if ((await compareContent(files, copyPath, sha256)) !== 'unchanged') {
      return 'copy_damaged';
    }
    throw error;
  }
}
