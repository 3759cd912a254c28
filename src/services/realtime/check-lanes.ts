import pLimit from 'p-limit';

import type { FileInfo } from '../../platform/file-system';

const EXECUTABLE_NAME = /\.(apk|apks|apkm|xapk|dex|jar|so|sh|exe|com|dll|scr|bat|js|vbs)$/i;

/** A file takes the first lane that accepts it. */
const LANES: { acceptsFile(file: FileInfo): boolean; filesPerCheck: number }[] = [
  { acceptsFile: ({ path }) => EXECUTABLE_NAME.test(path), filesPerCheck: 8 },
  { acceptsFile: ({ sizeBytes }) => sizeBytes <= 256 * 1024, filesPerCheck: 128 },
  { acceptsFile: ({ sizeBytes }) => sizeBytes <= 16 * 1024 * 1024, filesPerCheck: 8 },
  { acceptsFile: () => true, filesPerCheck: 1 },
];

const CHECKS_PER_LANE = 2;

export type CheckPaths = (paths: string[]) => Promise<unknown>;

export interface CheckLanes {
  /** Resolves when all `files` are checked, or rejects with the first error. */
  checkFiles(files: readonly FileInfo[], checkPaths: CheckPaths): Promise<void>;
}

/** Lanes run side by side, so an APK never waits behind a burst of photos, nor a document behind a video. */
export function createCheckLanes(): CheckLanes {
  const lanes = LANES.map((lane) => ({ ...lane, enqueue: pLimit(CHECKS_PER_LANE) }));
  return {
    async checkFiles(files, checkPaths) {
      const checks: Promise<unknown>[] = [];
      let remainingFiles = files;
      for (const { acceptsFile, filesPerCheck, enqueue } of lanes) {
        const paths = remainingFiles.filter(acceptsFile).map(({ path }) => path);
        remainingFiles = remainingFiles.filter((file) => !acceptsFile(file));
        for (let index = 0; index < paths.length; index += filesPerCheck) {
          checks.push(enqueue(checkPaths, paths.slice(index, index + filesPerCheck)));
        }
      }
      await Promise.all(checks);
    },
  };
}
