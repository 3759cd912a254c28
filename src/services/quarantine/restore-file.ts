import { FileError } from '../../platform/file-system';
import { copyAndVerify, findFile, findUnusedPath } from '../files/file-checks';
import { getFileName, getParentDirectory, joinPath } from '../files/paths';
import { compareSharedContent, requireStoragePermission } from '../permissions/storage-access';
import type { QuarantineDependencies } from './quarantine-dependencies';
import type { QuarantineItem } from './quarantine-repository';
import { discardItem } from './store-file';

function getTemporaryPath(item: QuarantineItem, restorePath: string): string {
  return joinPath(getParentDirectory(restorePath), `.parapet-${item.id}.tmp`);
}

async function rollBackRestore(
  { platform, items, exclusions }: QuarantineDependencies,
  item: QuarantineItem,
  restorePath: string,
): Promise<void> {
  await exclusions.removeExclusion({ path: restorePath, sha256: item.sha256 });
  await platform.files.deleteFile(getTemporaryPath(item, restorePath));
  await items.setState([item.id], 'stored');
}

async function finishRestore(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
): Promise<void> {
  await dependencies.detections.setAction([item.detectionId], 'restored');
  await discardItem(dependencies, item);
}

/** The file appears at `restorePath` whole, verified and already excluded, or not at all. */
async function writeFile(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
  restorePath: string,
): Promise<void> {
  const { platform, items, exclusions } = dependencies;
  const temporaryPath = getTemporaryPath(item, restorePath);
  await items.setState([item.id], 'restoring', restorePath);
  try {
    await copyAndVerify(platform.files, item.storedPath, temporaryPath, item.sha256);
    await exclusions.addExclusion({ path: restorePath, sha256: item.sha256 });
    await platform.files.renameFile(temporaryPath, restorePath);
  } catch (error) {
    await rollBackRestore(dependencies, item, restorePath);
    throw error;
  }
}

async function writeToOriginalOrDownloads(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
): Promise<string> {
  const { files, sharedStorage } = dependencies.platform;
  try {
    if ((await findFile(files, item.originalPath)) === null) {
      await writeFile(dependencies, item, item.originalPath);
      return item.originalPath;
    }
  } catch (error) {
    // A `FileError` means that the original directory is gone, read-only or full.
    if (!(error instanceof FileError)) {
      throw error;
    }
  }
  const downloadsDirectory = await sharedStorage.getDownloadsDirectory();
  const path = await findUnusedPath(files, downloadsDirectory, getFileName(item.originalPath));
  await writeFile(dependencies, item, path);
  return path;
}

/** Returns the path at which the file now is. */
export async function restoreFile(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
): Promise<string> {
  await requireStoragePermission(dependencies.platform, item.originalPath);
  const restorePath = await writeToOriginalOrDownloads(dependencies, item);
  await finishRestore(dependencies, item);
  return restorePath;
}

/** Completes or rolls back an item in the state `restoring`. Safe to repeat. */
export async function recoverRestore(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
): Promise<void> {
  const { platform } = dependencies;
  const restorePath = item.restorePath ?? item.originalPath;
  if ((await compareSharedContent(platform, restorePath, item.sha256)) === 'unchanged') {
    await platform.files.deleteFile(getTemporaryPath(item, restorePath));
    await finishRestore(dependencies, item);
  } else {
    await rollBackRestore(dependencies, item, restorePath);
  }
}
