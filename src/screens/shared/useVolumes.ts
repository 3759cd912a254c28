import type { UseQueryResult } from '@tanstack/react-query';

import type { StorageVolume } from '../../platform/shared-storage';
import { containsPath } from '../../services/files/paths';
import { useServiceQuery } from './useServiceQuery';

function useVolumes(): UseQueryResult<StorageVolume[]> {
  return useServiceQuery(['permissions', 'volumes'], ({ fileBrowser }) =>
    fileBrowser.listVolumes(),
  );
}

/** Returns a function that shortens a path as a file manager does: "Download/a.apk", "SD card/a.apk". */
export function usePathFormatter(): (path: string) => string {
  const volumes = useVolumes().data;
  return (path) => {
    const volume = volumes?.find((candidate) => containsPath(candidate.path, path));
    if (volume === undefined) {
      return path;
    }
    const suffix = path.slice(volume.path.length);
    return volume.isRemovable || suffix === '' ? volume.label + suffix : suffix.slice(1);
  };
}
