import pLimit from 'p-limit';

import { FileError, type FileInfo, type FileSystem } from '../../platform/file-system';

const EXECUTABLE_NAME = /\.(apk|apks|apkm|xapk|dex|jar|so|sh|exe|com|dll|scr|bat|js|vbs)$/i;
/** The first bytes of a ZIP or APK, DEX, ELF or Windows executable, or of a script. */
const EXECUTABLE_SIGNATURES = ['PK', 'dex\n', '\x7fELF', 'MZ', '#!'];
const SIGNATURE_SIZE_BYTES = 4;
const CONCURRENT_READ_COUNT = 8;
const CHECKS_PER_QUEUE = 2;
const SMALL_FILE_SIZE_BYTES = 256 * 1024;

/** In ascending order. Each class has one queue for executables and one for other files. */
const SIZE_CLASSES = [
  { maxSizeBytes: SMALL_FILE_SIZE_BYTES, filesPerCheck: 64 },
  { maxSizeBytes: 16 * 1024 * 1024, filesPerCheck: 8 },
  { maxSizeBytes: 256 * 1024 * 1024, filesPerCheck: 1 },
  { maxSizeBytes: Infinity, filesPerCheck: 1 },
];

type Check = () => Promise<unknown>;
type CheckPaths = (paths: string[]) => Promise<unknown>;

export interface CheckQueues {
  /** Resolves when all `changedFiles` are checked, or rejects with the first error. */
  checkFiles(changedFiles: readonly FileInfo[], checkPaths: CheckPaths): Promise<void>;
}

/** Starts the newest and the oldest waiting check in turn, so that neither end of a burst waits for all of it. */
function createDoubleEndedQueue(): (check: Check) => Promise<unknown> {
  const enqueue = pLimit(CHECKS_PER_QUEUE);
  const waitingChecks: Check[] = [];
  let isTakingNewest = false;

  function runNextCheck(): Promise<unknown> | undefined {
    isTakingNewest = !isTakingNewest;
    return (isTakingNewest ? waitingChecks.pop() : waitingChecks.shift())?.();
  }

  return (check) =>
    new Promise((resolve, reject) => {
      waitingChecks.push(() => check().then(resolve, reject));
      void enqueue(runNextCheck);
    });
}

/** Returns a function that checks each file in the queue of its size class. */
function createSizeQueues(): CheckQueues['checkFiles'] {
  const queues = SIZE_CLASSES.map((sizeClass) => ({
    ...sizeClass,
    addCheck: createDoubleEndedQueue(),
  }));
  return async (changedFiles, checkPaths) => {
    const checks: Promise<unknown>[] = [];
    let minSizeBytes = 0;
    for (const { maxSizeBytes, filesPerCheck, addCheck } of queues) {
      const paths = changedFiles
        .filter(({ sizeBytes }) => sizeBytes >= minSizeBytes && sizeBytes <= maxSizeBytes)
        .map(({ path }) => path);
      for (let start = 0; start < paths.length; start += filesPerCheck) {
        checks.push(addCheck(() => checkPaths(paths.slice(start, start + filesPerCheck))));
      }
      minSizeBytes = maxSizeBytes + 1;
    }
    await Promise.all(checks);
  };
}

async function hasExecutableSignature(files: FileSystem, path: string): Promise<boolean> {
  try {
    const head = String.fromCharCode(...(await files.readRange(path, 0, SIGNATURE_SIZE_BYTES)));
    return EXECUTABLE_SIGNATURES.some((signature) => head.startsWith(signature));
  } catch (error) {
    // The check reads the file again and handles the failure.
    if (error instanceof FileError) {
      return false;
    }
    throw error;
  }
}

/** The queues run in parallel, so an APK, whatever its name, never waits behind photos, nor a document behind a video. */
export function createCheckQueues(files: FileSystem): CheckQueues {
  const checkExecutables = createSizeQueues();
  const checkOtherFiles = createSizeQueues();

  async function checkBySignature(
    changedFiles: readonly FileInfo[],
    checkPaths: CheckPaths,
  ): Promise<void> {
    const matches = await pLimit(CONCURRENT_READ_COUNT).map(changedFiles, ({ path }) =>
      hasExecutableSignature(files, path),
    );
    const executables = changedFiles.filter((_file, index) => matches[index]);
    const otherFiles = changedFiles.filter((_file, index) => !matches[index]);
    await Promise.all([
      checkExecutables(executables, checkPaths),
      checkOtherFiles(otherFiles, checkPaths),
    ]);
  }

  return {
    async checkFiles(changedFiles, checkPaths) {
      const executables = changedFiles.filter(({ path }) => EXECUTABLE_NAME.test(path));
      const otherFiles = changedFiles.filter(({ path }) => !EXECUTABLE_NAME.test(path));
      // Reading the signature of a small file would cost as much as checking it.
      const smallFiles = otherFiles.filter(({ sizeBytes }) => sizeBytes <= SMALL_FILE_SIZE_BYTES);
      const largerFiles = otherFiles.filter(({ sizeBytes }) => sizeBytes > SMALL_FILE_SIZE_BYTES);
      await Promise.all([
        checkExecutables(executables, checkPaths),
        checkOtherFiles(smallFiles, checkPaths),
        checkBySignature(largerFiles, checkPaths),
      ]);
    },
  };
}
