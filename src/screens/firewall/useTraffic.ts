import { useState } from 'react';

import type { Connection } from '../../platform/firewall';
import type { AppGroup } from '../../services/firewall/app-groups';
import type { LogFilter } from '../../services/firewall/traffic-log';
import type { ScreenQuery } from '../../ui/screen/QueryFallback';
import { useHistory, useLiveConnections } from './useFirewall';

interface Traffic {
  query: ScreenQuery;
  connections: Connection[] | undefined;
  filter: LogFilter;
  setFilter: (filter: LogFilter) => void;
  loadOlderRows: (() => void) | undefined;
}

/** `group` narrows both views. `filter` narrows the history. */
export function useTraffic(isLive: boolean, group: AppGroup | null): Traffic {
  const [filter, setFilter] = useState<LogFilter>({});
  const live = useLiveConnections(isLive);
  const history = useHistory(!isLive, { ...filter, packageNames: group?.packageNames });
  return {
    query: isLive ? live : history.query,
    connections: isLive
      ? live.data?.filter(
          ({ packageName }) => group?.packageNames.includes(packageName ?? '') ?? true,
        )
      : history.query.data,
    filter,
    setFilter,
    loadOlderRows: isLive ? undefined : history.loadOlderRows,
  };
}
