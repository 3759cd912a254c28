import { ParapetArchives } from '../../../modules/parapet-archives';
import { FileError } from '../file-system';
import type { EntryLocation, ZipEntries } from '../zip-entries';
import { translateFileError } from './file-system';
import { runCancellable } from './run-cancellable';

async function runArchiveOperation<Result>(
  path: string,
  signal: AbortSignal,
  operation: (operationId: number) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) {
    throw new FileError('io_error', path);
  }
  return runCancellable(
    signal,
    (operationId) => translateFileError(path, () => operation(operationId)),
    (operationId) => ParapetArchives.cancelOperation(operationId),
  );
}

/** A flat array of numbers crosses into Kotlin much faster than objects do. */
function packEntries(entries: readonly EntryLocation[]): number[] {
  return entries.flatMap(({ headerOffset, compressedSizeBytes, sizeBytes, isDeflated }) => [
    headerOffset,
    compressedSizeBytes,
    sizeBytes,
    Number(isDeflated),
  ]);
}

export const zipEntries: ZipEntries = {
  readEntry: (path, entry, maxSizeBytes) =>
    translateFileError(path, () =>
      ParapetArchives.readEntry(path, packEntries([entry]), maxSizeBytes),
    ),

  readMagicNumbers: (path, entries) =>
    translateFileError(path, () => ParapetArchives.readMagicNumbers(path, packEntries(entries))),

  hashEntries: (path, entries, signal) =>
    runArchiveOperation(path, signal, (id) =>
      ParapetArchives.hashEntries(id, path, packEntries(entries)),
    ),

  extractEntry: (path, entry, targetPath, signal) =>
    runArchiveOperation(path, signal, (id) =>
      ParapetArchives.extractEntry(id, path, packEntries([entry]), targetPath),
    ),

  findStrings: (path, entries, strings, signal) =>
    runArchiveOperation(path, signal, (id) =>
      ParapetArchives.findStrings(id, path, packEntries(entries), strings),
    ),

  hashCertificate: (bytes) => ParapetArchives.hashCertificate(bytes),
};
