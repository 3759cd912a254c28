import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useMemo, useSyncExternalStore } from 'react';

import type { Connection, FirewallState } from '../../platform/firewall';
import type { AppGroup } from '../../services/firewall/app-groups';
import type { SettingsSnapshot } from '../../services/firewall/settings-store';
import type { LogFilter, TrafficSummary } from '../../services/firewall/traffic-log';
import { getDayKey } from '../../services/statistics/daily-counters';
import { ScreenContext } from '../../ui/screen/screen-context';
import { useServices } from '../shared/services-context';
import { useCurrentTime } from '../shared/useCurrentTime';
import { type LogRows, useLogRows } from '../shared/useLogRows';
import { useServiceQuery } from '../shared/useServiceQuery';

const LIVE_REFRESH_MS = 1000;

/** Screens lower in the stack stay mounted, also while the app is in the background. */
function useIsVisible(): boolean {
  const { lifecycle } = useServices().platform;
  const isInForeground = useSyncExternalStore(
    lifecycle.onForegroundChange,
    lifecycle.isInForeground,
  );
  return use(ScreenContext).isFocused && isInForeground;
}

export function useFirewallSettings(): UseQueryResult<SettingsSnapshot> {
  return useServiceQuery(['firewall', 'settings'], ({ firewall }) => firewall.readSettings());
}

export function useFirewallState(): UseQueryResult<FirewallState> {
  return useServiceQuery(['firewall', 'state'], ({ firewall }) => firewall.getState());
}

export function useAppGroups(): UseQueryResult<AppGroup[]> {
  return useServiceQuery(['firewall-apps'], ({ firewall }) => firewall.listApps());
}

/** Returns a lookup by package. An app that is not installed is labelled with its package name. */
export function useAppLookup(): (packageName: string) => AppGroup {
  const groups = useAppGroups().data;
  return useMemo(() => {
    const groupsByPackage = new Map(
      groups?.flatMap((group) => group.packageNames.map((name) => [name, group])),
    );
    return (packageName) =>
      groupsByPackage.get(packageName) ?? {
        packageName,
        packageNames: [packageName],
        labels: [packageName],
        isSystem: false,
      };
  }, [groups]);
}

export function useTrafficSummary(): UseQueryResult<TrafficSummary> {
  const { firewall } = useServices();
  return useQuery({
    queryKey: ['firewall-log', 'summary', getDayKey(useCurrentTime())],
    queryFn: () => firewall.getSummary(),
    subscribed: useIsVisible(),
    placeholderData: keepPreviousData,
  });
}

export function useLiveConnections(isShown: boolean): UseQueryResult<Connection[]> {
  const { firewall } = useServices();
  return useQuery({
    queryKey: ['firewall', 'live'],
    queryFn: () => firewall.listLiveConnections(),
    subscribed: useIsVisible() && isShown,
    refetchInterval: LIVE_REFRESH_MS,
  });
}

export function useHistory(isShown: boolean, filter: LogFilter): LogRows<Connection> {
  const { firewall } = useServices();
  return useLogRows({
    queryKey: ['firewall-log', 'history', filter],
    readNewestRows: (rowLimit) => firewall.listHistory(filter, rowLimit),
    isSubscribed: useIsVisible() && isShown,
  });
}
