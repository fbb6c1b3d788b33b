import { addDays, countDays, getMonthEnd, getMonthStart, getWeekStart, type DateRange } from './date';

export const MAX_PERIOD_DAY_COUNT = 366;

/** Every month has this day, so a pay period that starts on it or earlier can repeat monthly. */
const LAST_COMMON_DAY_OF_MONTH = 28;

export type PeriodKind = 'week' | 'month' | 'custom';

export function getWeekOf(date: string): DateRange {
  const from = getWeekStart(date);
  return { from, to: addDays(from, 6) };
}

export function getMonthOf(date: string): DateRange {
  return { from: getMonthStart(date), to: getMonthEnd(date) };
}

export function getPeriodKind({ from, to }: DateRange): PeriodKind {
  if (from === getWeekStart(from) && to === addDays(from, 6)) return 'week';
  return from === getMonthStart(from) && to === getMonthEnd(from) ? 'month' : 'custom';
}

export function clampDate(date: string, minDate: string, maxDate: string) {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/**
 * Returns the previous (`direction` -1) or next (1) period. A period of one month, such as the 26th to
 * the 25th, moves by a month; any other moves by its length.
 */
export function getAdjacentPeriod({ from, to }: DateRange, direction: -1 | 1): DateRange {
  const startDay = Number(from.slice(8));
  const getStart = (monthOffset: number) => addDays(getMonthStart(from, monthOffset), startDay - 1);
  if (startDay <= LAST_COMMON_DAY_OF_MONTH && addDays(to, 1) === getStart(1)) {
    return { from: getStart(direction), to: addDays(getStart(direction + 1), -1) };
  }
  const dayOffset = direction * countDays(from, to);
  return { from: addDays(from, dayOffset), to: addDays(to, dayOffset) };
}
