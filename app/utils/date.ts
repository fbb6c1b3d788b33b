import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

// A date is a YYYY-MM-DD string in the organization's timezone. Strings compare in date order.
// Arithmetic runs in UTC, so the phone's own timezone and its DST changes never affect a date.

const DAY_MS = 86_400_000;

export function toUtcMidnight(date: string) {
  return new Date(`${date}T00:00:00Z`);
}

export function addDays(date: string, dayCount: number) {
  return new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days in the inclusive range. */
export function countDays(from: string, to: string) {
  return (toUtcMidnight(to).getTime() - toUtcMidnight(from).getTime()) / DAY_MS + 1;
}

export function listDates(from: string, to: string) {
  return Array.from({ length: countDays(from, to) }, (_, index) => addDays(from, index));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string) {
  return addDays(date, -((toUtcMidnight(date).getUTCDay() + 6) % 7));
}

/** Returns the first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0) {
  const start = toUtcMidnight(date);
  start.setUTCMonth(start.getUTCMonth() + monthOffset, 1);
  return start.toISOString().slice(0, 10);
}

export function getMonthEnd(date: string) {
  return addDays(getMonthStart(date, 1), -1);
}

export type Instant = string | number | Date;

/** Returns the offset of `timeZone` at `instant` as ±HH:mm. */
export function getUtcOffset(instant: Instant, timeZone: string) {
  return formatInTimeZone(instant, timeZone, 'xxx');
}

export function getDateOf(instant: Instant, timeZone: string) {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Returns the wall-clock time as HH:mm. */
export function getTimeOfDayOf(instant: Instant, timeZone: string) {
  // formatInTimeZone's own HH:mm is an hour late when that time falls in a DST gap of the phone's timezone.
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${getUtcOffset(instant, timeZone)}`);
  return new Date(new Date(instant).getTime() + offsetMs).toISOString().slice(11, 16);
}

/** Returns the minutes from `start` to `end`, to the nearest minute. */
export function countMinutes(start: Instant, end: Instant) {
  return Math.round((new Date(end).getTime() - new Date(start).getTime()) / 60_000);
}

export interface DateRange {
  from: string;
  to: string;
}

/** Applies a tap on a range calendar: a later date extends a one-day range, and any other starts a new one. */
export function selectRangeDate(range: DateRange | undefined, date: string): DateRange {
  return range && range.from === range.to && date > range.from
    ? { from: range.from, to: date }
    : { from: date, to: date };
}
