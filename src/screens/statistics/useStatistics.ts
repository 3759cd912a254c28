import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { getDayKey } from '../../services/statistics/daily-counters';
import type { PeriodCounts } from '../../services/statistics/statistics';
import type { UpdateRecord } from '../../services/threat-db/update-history';
import { useServices } from '../shared/services-context';
import { useCurrentTime } from '../shared/useCurrentTime';
import { useServiceQuery } from '../shared/useServiceQuery';

export const WEEK_DAY_COUNT = 7;
export const MONTH_DAY_COUNT = 30;

export function usePeriodCounts(dayCount: number): UseQueryResult<PeriodCounts> {
  // The day in the key makes the period move on at midnight.
  const today = getDayKey(useCurrentTime());
  return useServiceQuery(['statistics', String(dayCount), today], ({ statistics }) =>
    statistics.readPeriod(dayCount),
  );
}

export function useUpdateRecords(): UseQueryResult<UpdateRecord[]> {
  return useServiceQuery(['statistics', 'updates'], ({ statistics }) => statistics.listUpdates());
}

export function useLogExport(): { exportLogs: () => void; isExporting: boolean } {
  const { statistics } = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: statistics.exportLogs });
  return { exportLogs: () => (isPending ? undefined : mutate()), isExporting: isPending };
}
