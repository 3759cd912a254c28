import type { Detection } from '../detections/detection';
import { copyAndVerify } from '../files/file-checks';
import { compareSharedContent } from '../permissions/storage-access';
import type { QuarantineDependencies } from './quarantine-dependencies';
import type { QuarantineItem } from './quarantine-repository';

export async function discardItem(
  { platform, items }: QuarantineDependencies,
  item: QuarantineItem,
): Promise<void> {
  await items.setState(item.id, 'discarding');
  await platform.files.deleteFile(item.storedPath);
  await items.deleteItem(item.id);
}

async function removeOriginal(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
): Promise<void> {
  const { platform } = dependencies;
  const isOriginalPresent = async (): Promise<boolean> =>
    (await compareSharedContent(platform, item.originalPath, item.sha256)) === 'unchanged';

  if (!(await isOriginalPresent())) {
    return;
  }
  try {
    await platform.files.deleteFile(item.originalPath);
  } catch (error) {
    // The copy is discarded only while the original is known to be whole, as on a read-only volume.
    if (await isOriginalPresent()) {
      await discardItem(dependencies, item);
    }
    throw error;
  }
}

/** Completes an item in the state `removing_original`. Safe to repeat. */
export async function finishStoring(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
): Promise<void> {
  const { items, detections } = dependencies;
  // After an interrupted attempt the user may have chosen Ignore; the original then stays.
  const { action } = await detections.getDetection(item.detectionId);
  if (action !== 'ignored') {
    await removeOriginal(dependencies, item);
    await detections.setAction(item.detectionId, 'quarantined');
  }
  await items.setState(item.id, 'stored');
}

/** Copies, syncs, verifies and records the file, and only then removes the original. */
export async function storeFile(
  dependencies: QuarantineDependencies,
  detection: Detection,
): Promise<QuarantineItem> {
  const { platform, items } = dependencies;
  const item = await items.createItem(detection.id, detection.path);
  try {
    await copyAndVerify(platform.files, item.originalPath, item.storedPath, item.sha256);
  } catch (error) {
    await discardItem(dependencies, item);
    throw error;
  }
  await items.setState(item.id, 'removing_original');
  await finishStoring(dependencies, item);
  return item;
}
