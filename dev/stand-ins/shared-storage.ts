import type { SharedStorage, StorageVolume } from '../../src/platform/shared-storage';
import type { InMemoryFileSystem } from './file-system';
import { DOWNLOADS_PATH, INTERNAL_STORAGE_PATH, SHARED_STORAGE_ROOT } from './paths';
import type { SimulatedPermissions } from './permissions';

export interface SimulatedSharedStorage extends SharedStorage {
  /** `volume.path` must be below /storage, as in /storage/1A2B-3C4D. */
  mountVolume(volume: StorageVolume): void;
}

const MEDIA_EXTENSION = /\.(jpe?g|png|gif|webp|heic|mp4|mkv|webm|mp3|m4a|ogg|opus|flac|wav)$/i;

export function createSharedStorage(
  files: InMemoryFileSystem,
  permissions: SimulatedPermissions,
): SimulatedSharedStorage {
  const volumes: StorageVolume[] = [
    { path: INTERNAL_STORAGE_PATH, label: 'Internal storage', isRemovable: false },
  ];
  const isPermitted = (): boolean => permissions.readStatus('storage') === 'granted';

  return {
    listVolumes: async () => [...volumes],
    async getDownloadsDirectory() {
      if (isPermitted()) {
        files.createDirectory(DOWNLOADS_PATH);
      }
      return DOWNLOADS_PATH;
    },
    async listMediaPaths() {
      const paths = isPermitted() ? files.listFilePaths(SHARED_STORAGE_ROOT) : [];
      return paths.filter((path) => MEDIA_EXTENSION.test(path));
    },
    mountVolume(volume) {
      files.createDirectory(volume.path);
      if (!volumes.some(({ path }) => path === volume.path)) {
        volumes.push(volume);
      }
    },
  };
}
