import type { FileSystem } from '../../src/platform/file-system';
import type { Sharing } from '../../src/platform/sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface SimulatedSharing extends Sharing {
  /** The file of each `shareFile` call, in call order. */
  readonly sharedFiles: SharedFile[];
}

export function createSharing(files: FileSystem, onChange = (): void => {}): SimulatedSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      const [file] = await files.resolvePaths([path]);
      if (file === undefined || 'error' in file) {
        throw new Error(`No file to share at path "${path}"`);
      }
      const bytes = await files.readRange(path, 0, file.sizeBytes);
      sharedFiles.push({ name: path.slice(path.lastIndexOf('/') + 1), mimeType, bytes });
      onChange();
    },
  };
}
