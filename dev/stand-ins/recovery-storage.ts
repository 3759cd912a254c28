import type { RecoveryStorage } from '../../src/platform/recovery-storage';
import type { InMemoryFileSystem } from './file-system';
import type { SimulatedInstalledApps } from './installed-apps';

const COPY_DIRECTORY = '/data/user/0/app.parapet/no_backup/recovery';

export interface SimulatedRecoveryStorage extends RecoveryStorage {
  setFreeBytes(freeBytes: number): void;
}

/** On the simulated device, the apps that no store installed are the ones with file access. */
export function createRecoveryStorage(
  files: InMemoryFileSystem,
  apps: SimulatedInstalledApps,
): SimulatedRecoveryStorage {
  let freeBytes = 40e9;
  files.createDirectory(COPY_DIRECTORY);
  return {
    copyDirectory: COPY_DIRECTORY,
    getFreeBytes: async () => freeBytes,
    createDirectories: async (path) => files.createDirectory(path),
    listWriterPackages: async () =>
      apps
        .readApps()
        .filter(({ installerPackageName }) => installerPackageName === null)
        .map(({ packageName }) => packageName),
    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}
