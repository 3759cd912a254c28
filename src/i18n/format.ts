import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './i18n';

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes', 'terabytes'] as const;

export function formatCount(count: number): string {
  return i18n.t('format.count', { value: count });
}

/** Rounds down, so that 100% means finished. */
export function formatPercent(fraction: number): string {
  // The epsilon absorbs binary rounding: 0.29 * 100 is 28.999999999999996.
  return i18n.t('format.percent', { value: Math.floor(fraction * 100 + 1e-9) });
}

/** Uses decimal units, as Android's own storage screens do. */
export function formatSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return i18n.t(`format.${SIZE_UNITS[unitIndex] ?? 'bytes'}`, {
    value: Number(value.toFixed(value < 10 ? 1 : 0)),
  });
}

/** Returns at least one second. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(1, Math.round(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  if (hours > 0) {
    return i18n.t('format.hoursMinutes', { hours, minutes });
  }
  return minutes > 0
    ? i18n.t('format.minutesSeconds', { minutes, seconds })
    : i18n.t('format.seconds', { seconds });
}

/** Returns "4 Jan", with the year if it differs from the year of `now`. */
export function formatDate(time: number, now: number): string {
  return format(time, i18n.t(isSameYear(time, now) ? 'format.date' : 'format.dateWithYear'));
}

/** Returns "Today", "Yesterday" or the date, in local days. */
export function formatDay(time: number, now: number): string {
  switch (differenceInCalendarDays(now, time)) {
    case 0:
      return i18n.t('format.today');
    case 1:
      return i18n.t('format.yesterday');
    default:
      return formatDate(time, now);
  }
}

export function formatDayAndTime(time: number, now: number): string {
  return i18n.t('format.dayAndTime', {
    day: formatDay(time, now),
    time: format(time, i18n.t('format.time')),
  });
}

/** Returns "Just now", "5 min ago" or "2 h ago" within 24 hours before `now`, and otherwise the day. */
export function formatAge(time: number, now: number): string {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 0 || minutes >= 24 * 60) {
    return formatDay(time, now);
  }
  if (minutes >= 60) {
    return i18n.t('format.hoursAgo', { hours: Math.floor(minutes / 60) });
  }
  return minutes > 0 ? i18n.t('format.minutesAgo', { minutes }) : i18n.t('format.justNow');
}

/** Joins the facts of one line, leaving out the absent ones. */
export function joinFacts(...facts: (string | undefined | false)[]): string {
  return facts.filter(Boolean).join(i18n.t('format.factSeparator'));
}
