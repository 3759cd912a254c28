import { useMemo, useState } from 'react';

import type { AppGroup } from '../../services/firewall/app-groups';
import type { TrafficSummary } from '../../services/firewall/traffic-log';
import { type AppListOptions, arrangeApps } from './arrange-apps';

interface AppList {
  groups: AppGroup[];
  options: AppListOptions;
  setOptions: (options: AppListOptions) => void;
}

/** Sorts by the traffic at the time of sorting, so that no row moves just before its switch is pressed. */
export function useAppList(
  allGroups: AppGroup[] | undefined,
  summary: TrafficSummary | undefined,
): AppList {
  const [options, setOptions] = useState<AppListOptions>({ order: 'traffic', kind: 'all' });
  const [sortSummary, setSortSummary] = useState(summary);
  if (sortSummary === undefined && summary !== undefined) {
    setSortSummary(summary);
  }
  const groups = useMemo(
    () => arrangeApps(allGroups ?? [], options, sortSummary),
    [allGroups, options, sortSummary],
  );
  return {
    groups,
    options,
    setOptions(newOptions) {
      setOptions(newOptions);
      setSortSummary(summary);
    },
  };
}
