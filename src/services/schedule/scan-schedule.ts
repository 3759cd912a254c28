import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import * as z from 'zod';

export const FREQUENCIES = ['off', 'daily', 'weekly'] as const;
export const SCHEDULED_SCAN_TYPES = ['quick', 'full'] as const;

export const scanScheduleSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  /** 0 is Sunday. Only a weekly schedule uses it. */
  weekday: z.int().min(0).max(6),
  /** In local time. */
  minuteOfDay: z.int().min(0).lt(minutesInDay),
  scanType: z.enum(SCHEDULED_SCAN_TYPES),
  requiresCharging: z.boolean(),
});

export type ScanSchedule = z.infer<typeof scanScheduleSchema>;

type GetUtcOffset = (wallTime: number) => number;

/** 1 January 1970, day 0, was a Thursday. */
const EPOCH_WEEKDAY = 4;

function getPeriodInDays({ frequency }: ScanSchedule): number {
  return frequency === 'weekly' ? 7 : 1;
}

/**
 * Returns the local day, counted from the epoch, of the last occurrence at or before `wallTime`. An occurrence is
 * identified by its day, so a change of the UTC offset can move it but neither repeat nor remove it.
 */
export function getLastOccurrenceDay(
  schedule: ScanSchedule,
  wallTime: number,
  getUtcOffset: GetUtcOffset,
): number {
  const localTime = wallTime + getUtcOffset(wallTime);
  const day = Math.floor(
    (localTime - schedule.minuteOfDay * millisecondsInMinute) / millisecondsInDay,
  );
  return day - ((day + EPOCH_WEEKDAY + 7 - schedule.weekday) % getPeriodInDays(schedule));
}

/** Returns the first wall time after `now` at which the occurrence that follows `previousDay` is due. */
export function getNextOccurrenceTime(
  schedule: ScanSchedule,
  previousDay: number,
  now: number,
  getUtcOffset: GetUtcOffset,
): number {
  const day = previousDay + getPeriodInDays(schedule);
  const localTime = day * millisecondsInDay + schedule.minuteOfDay * millisecondsInMinute;
  // The two offsets differ if daylight saving time starts or ends near the occurrence.
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    (shiftMs) => localTime - getUtcOffset(localTime + shiftMs),
  );
  const earliest = Math.min(...candidates);
  const isEarliestValid = earliest > now && earliest + getUtcOffset(earliest) >= localTime;
  return isEarliestValid ? earliest : Math.max(...candidates);
}
