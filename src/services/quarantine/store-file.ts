import { mapConcurrently } from '../background/file-batches';
import type { Detection } from '../detections/detection';
import { copyAndVerify } from '../files/file-checks';
import { compareSharedContent } from '../permissions/storage-access';
import type { QuarantineDependencies } from './quarantine-dependencies';
import type { QuarantineItem } from './quarantine-repository';

export async function discardItem(
  { platform, items }: QuarantineDependencies,
  item: QuarantineItem,
): Promise<void> {
  await items.setState([item.id], 'discarding');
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
    await detections.setAction([item.detectionId], 'quarantined');
  }
  await items.setState([item.id], 'stored');
}

async function copyOriginal(
  dependencies: QuarantineDependencies,
  item: QuarantineItem,
): Promise<void> {
  try {
    await copyAndVerify(
      dependencies.platform.files,
      item.originalPath,
      item.storedPath,
      item.sha256,
    );
  } catch (error) {
    await discardItem(dependencies, item);
    throw error;
  }
}

/**
 * Copies, syncs, verifies and records the files, and only then removes the originals. Returns the stored items, and
 * passes the error of each other file to `onError`. Rejects if the database fails.
 */
export async function storeFiles(
  dependencies: QuarantineDependencies,
  pending: readonly Detection[],
  onError: (error: unknown) => void,
): Promise<QuarantineItem[]> {
  const { items, detections } = dependencies;

  async function runStep(
    stepItems: readonly QuarantineItem[],
    step: typeof copyOriginal,
  ): Promise<QuarantineItem[]> {
    const results = await mapConcurrently(stepItems, (item) =>
      step(dependencies, item).then(
        () => [item],
        (error: unknown) => {
          onError(error);
          return [];
        },
      ),
    );
    return results.flat();
  }

  const copiedItems = await runStep(await items.createItems(pending), copyOriginal);
  await items.setState(
    copiedItems.map(({ id }) => id),
    'removing_original',
  );
  const storedItems = await runStep(copiedItems, removeOriginal);
  await detections.setAction(
    storedItems.map(({ detectionId }) => detectionId),
    'quarantined',
  );
  await items.setState(
    storedItems.map(({ id }) => id),
    'stored',
  );
  return storedItems;
}
