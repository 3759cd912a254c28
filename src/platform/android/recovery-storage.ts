import { ParapetRecovery } from '../../../modules/parapet-recovery';
import type { RecoveryStorage } from '../recovery-storage';
import { translateFileError } from './file-system';

export function createRecoveryStorage(copyDirectory: string): RecoveryStorage {
  return {
    copyDirectory,
    getFreeBytes: () =>
      translateFileError(copyDirectory, () => ParapetRecovery.getFreeBytes(copyDirectory)),
    createDirectories: (path) =>
      translateFileError(path, () => ParapetRecovery.createDirectories(path)),
    listWriterPackages: () => ParapetRecovery.listWriterPackages(),
  };
}
