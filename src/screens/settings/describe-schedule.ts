import { format } from 'date-fns/format';

import { joinFacts } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { ScanSchedule } from '../../services/schedule/scan-schedule';

/** 2 January 2000 was a Sunday, in a week without a daylight saving change. */
function createReferenceDate(weekday: number, minuteOfDay = 0): Date {
  return new Date(2000, 0, 2 + weekday, 0, minuteOfDay);
}

export function formatWeekday(weekday: number, pattern: 'EEE' | 'EEEE'): string {
  return format(createReferenceDate(weekday), pattern);
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return format(createReferenceDate(0, minuteOfDay), i18n.t('format.time'));
}

export function describeSchedule({
  frequency,
  weekday,
  minuteOfDay,
  scanType,
}: ScanSchedule): string {
  if (frequency === 'off') {
    return i18n.t('settings.schedule.frequencies.off');
  }
  return joinFacts(
    i18n.t(`scanner.types.${scanType}`),
    i18n.t(`settings.schedule.summaries.${frequency}`, {
      weekday: formatWeekday(weekday, 'EEEE'),
      time: formatTimeOfDay(minuteOfDay),
    }),
  );
}
