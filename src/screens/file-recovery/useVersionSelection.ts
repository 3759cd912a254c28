import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type {
  RestorableVersion,
  VersionGroup,
} from '../../services/file-recovery/recovery-queries';
import { normalizeSearchText } from '../shared/normalize-search-text';
import { usePathFormatter } from '../shared/useVolumes';
import { useVersions } from './useFileRecovery';

interface VersionSelection {
  group: VersionGroup;
  setGroup: (group: VersionGroup) => void;
  search: string;
  setSearch: (search: string) => void;
  query: UseQueryResult<RestorableVersion[]>;
  /** The versions that match `search`. */
  listedVersions: RestorableVersion[] | undefined;
  hasSelection: boolean;
  /** The selected versions, or else the listed ones. */
  targetVersions: RestorableVersion[];
  isSelected: (id: number) => boolean;
  toggleVersion: (id: number) => void;
}

export function useVersionSelection(): VersionSelection {
  const [group, setGroup] = useState<VersionGroup>('damaged');
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number>>(new Set());
  const formatPath = usePathFormatter();
  const query = useVersions(group);
  const searchText = normalizeSearchText(search);
  const listedVersions =
    searchText === ''
      ? query.data
      : query.data?.filter(({ path }) =>
          normalizeSearchText(formatPath(path)).includes(searchText),
        );
  const selectedVersions = query.data?.filter(({ id }) => selectedIds.has(id)) ?? [];
  const hasSelection = selectedVersions.length > 0;
  return {
    group,
    setGroup,
    search,
    setSearch,
    query,
    listedVersions,
    hasSelection,
    targetVersions: hasSelection ? selectedVersions : (listedVersions ?? []),
    isSelected: (id) => selectedIds.has(id),
    toggleVersion(id) {
      const ids = new Set(selectedIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      setSelectedIds(ids);
    },
  };
}
