import { useState } from 'react';

import type { Connection } from '../../platform/firewall';
import type { AppGroup } from '../../services/firewall/app-groups';
import type { LogFilter } from '../../services/firewall/traffic-log';
import type { ScreenQuery } from '../../ui/screen/QueryFallback';
import { useHistory, useLiveConnections } from './useFirewall';

const PAGE_SIZE = 100;

interface Traffic {
  query: ScreenQuery;
  connections: Connection[] | undefined;
  filter: LogFilter;
  setFilter: (filter: LogFilter) => void;
  /** Undefined if the list is complete. */
  showMore: (() => void) | undefined;
}

/** `group` narrows both views. `filter` narrows the history. */
export function useTraffic(isLive: boolean, group: AppGroup | null): Traffic {
  const [filter, setFilter] = useState<LogFilter>({});
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE);
  const live = useLiveConnections(isLive);
  // The extra row tells whether there are more.
  const history = useHistory(
    !isLive,
    { ...filter, packageNames: group?.packageNames },
    maxRowCount + 1,
  );
  const hasMore = !isLive && (history.data?.length ?? 0) > maxRowCount;
  return {
    query: isLive ? live : history,
    connections: isLive
      ? live.data?.filter(
          ({ packageName }) => group?.packageNames.includes(packageName ?? '') ?? true,
        )
      : history.data?.slice(0, maxRowCount),
    filter,
    setFilter(newFilter) {
      setFilter(newFilter);
      setMaxRowCount(PAGE_SIZE);
    },
    showMore: hasMore ? () => setMaxRowCount(maxRowCount + PAGE_SIZE) : undefined,
  };
}
