import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { StorageVolume } from '../../platform/shared-storage';
import { containsPath } from '../../services/files/paths';
import { useServiceQuery } from './useServiceQuery';

const VOLUME_POLL_INTERVAL_MS = 3000;

function useVolumes(): UseQueryResult<StorageVolume[]> {
  return useServiceQuery(['permissions', 'volumes'], ({ fileBrowser }) =>
    fileBrowser.listVolumes(),
  );
}

/** Follows drives as they are plugged in and removed, while the screen is in front. */
export function useRemovableVolumePaths(): string[] {
  const { data: volumes = [], refetch } = useVolumes();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => void refetch(), VOLUME_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  return volumes.filter(({ isRemovable }) => isRemovable).map(({ path }) => path);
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
