import { ParapetFiles } from '../../../modules/parapet-files';
import type { SharedStorage } from '../shared-storage';

export const sharedStorage: SharedStorage = {
  listVolumes: () => ParapetFiles.listVolumes(),
  getDownloadsDirectory: () => ParapetFiles.getDownloadsDirectory(),
  listMediaPaths: () => ParapetFiles.listMediaPaths(),
};
