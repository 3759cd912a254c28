import type { FileSystem } from '../../platform/file-system';
import type { Detection } from '../detections/detection';
import type { CheckDependencies } from './check-scope';
import { createDirectoryWalker, type ListingPage } from './directory-walker';
import type { CheckOptions } from './file-checker';
import { processBatches } from './process-batches';
import type { SkippedFile } from './scan';
import { createRootResolver, type ScanRoot } from './scan-roots';

export interface RootCheckResult {
  /** The threats that were not pending before. */
  detections: Detection[];
  skippedFiles: SkippedFile[];
  checkedCount: number;
}

/** Checks the files at and below `roots` outside any scan. */
export async function checkRoots(
  files: FileSystem,
  { exclusions, fileChecker }: CheckDependencies,
  roots: readonly ScanRoot[],
  options: CheckOptions,
): Promise<RootCheckResult> {
  const { rootPaths, resolveRoots } = createRootResolver(files);
  const readPage = createDirectoryWalker(await resolveRoots(roots, options.signal), {
    files,
    rootPaths,
    matcher: await exclusions.createMatcher(),
  });
  const result: RootCheckResult = { detections: [], skippedFiles: [], checkedCount: 0 };

  async function readAndRecordPage(): Promise<ListingPage | null> {
    const page = await readPage();
    page?.skippedFiles.forEach((skippedFile) => result.skippedFiles.push(skippedFile));
    return page;
  }

  await processBatches(readAndRecordPage, options.signal, async (batch) => {
    const { newDetections, skippedFiles, checkedCount } = await fileChecker.checkFiles(
      batch,
      options,
    );
    result.detections.push(...newDetections);
    result.skippedFiles.push(...skippedFiles);
    result.checkedCount += checkedCount;
  });
  return result;
}
