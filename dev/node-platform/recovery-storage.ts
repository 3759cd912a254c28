import { mkdir, statfs } from 'node:fs/promises';

import type { RecoveryStorage } from '../../src/platform/recovery-storage';
import { translateErrors } from './file-errors';

export function createNodeRecoveryStorage(copyDirectory: string): RecoveryStorage {
  return {
    copyDirectory,
    async getFreeBytes() {
      const { bavail, bsize } = await translateErrors(copyDirectory, () => statfs(copyDirectory));
      return bavail * bsize;
    },
    async createDirectories(path) {
      await translateErrors(path, () => mkdir(path, { recursive: true }));
    },
    listWriterPackages: async () => [],
  };
}
