import { addDays, getDateOf, getTimeOfDayOf, getUtcOffset } from './date';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** An entry's times as a form holds them: wall-clock values in the organization's timezone. */
export interface EntryTimes {
  /** The date of the clock-in. */
  date: string;
  /** HH:mm, or empty until chosen. */
  clockInTime: string;
  clockOutTime: string;
  /** Which occurrence is meant when a DST change repeats the time: 0 or 1. */
  clockInIndex: number;
  clockOutIndex: number;
}

export interface EntryInstants {
  clockInAt?: string;
  clockOutAt?: string;
}

function truncateToMinute(instant: string) {
  return Math.floor(Date.parse(instant) / MINUTE_MS) * MINUTE_MS;
}

/**
 * Returns the epoch milliseconds at which the wall clock shows `timeOfDay` on `date`, in order. There are
 * two if the time is ambiguous. A time in a DST gap moves forward by the gap, as on the server.
 */
export function listOccurrences(date: string, timeOfDay: string, timeZone: string) {
  const parseWithOffset = (offset: string) => Date.parse(`${date}T${timeOfDay}:00${offset}`);
  const offsetBefore = getUtcOffset(parseWithOffset('Z') - DAY_MS, timeZone);
  const offsetAfter = getUtcOffset(parseWithOffset('Z') + DAY_MS, timeZone);
  const validOffsets = [...new Set([offsetBefore, offsetAfter])].filter(
    (offset) => getUtcOffset(parseWithOffset(offset), timeZone) === offset,
  );
  return validOffsets.length > 0 ? validOffsets.map(parseWithOffset) : [parseWithOffset(offsetBefore)];
}

/** A clock-out time that cannot follow the clock-in on the same date is on the next date. */
function listClockOutOccurrences({ date, clockOutTime }: EntryTimes, clockIn: number, timeZone: string) {
  const sameDateOccurrences = listOccurrences(date, clockOutTime, timeZone).filter(
    (instant) => instant >= clockIn,
  );
  return sameDateOccurrences.length > 0
    ? sameDateOccurrences
    : listOccurrences(addDays(date, 1), clockOutTime, timeZone);
}

/** Returns the possible instants of each time, and the selected ones. Both are empty while a time is missing. */
export function resolveOccurrences(times: EntryTimes, timeZone: string) {
  const clockInOccurrences = times.clockInTime
    ? listOccurrences(times.date, times.clockInTime, timeZone)
    : [];
  const clockIn = clockInOccurrences[times.clockInIndex] ?? clockInOccurrences[0];
  const clockOutOccurrences =
    clockIn !== undefined && times.clockOutTime ? listClockOutOccurrences(times, clockIn, timeZone) : [];
  const clockOut = clockOutOccurrences[times.clockOutIndex] ?? clockOutOccurrences[0];
  return { clockInOccurrences, clockIn, clockOutOccurrences, clockOut };
}

/** Converts form values to instants. A time that is unchanged from `original` keeps its seconds. */
export function toEntryInstants(
  times: EntryTimes,
  timeZone: string,
  original?: EntryInstants,
): EntryInstants {
  const { clockIn, clockOut } = resolveOccurrences(times, timeZone);

  function formatInstant(instant: number | undefined, originalInstant: string | undefined) {
    if (instant === undefined) return undefined;
    const isUnchanged = originalInstant !== undefined && truncateToMinute(originalInstant) === instant;
    return isUnchanged ? originalInstant : new Date(instant).toISOString();
  }

  return {
    clockInAt: formatInstant(clockIn, original?.clockInAt),
    clockOutAt: formatInstant(clockOut, original?.clockOutAt),
  };
}

export function createEmptyEntryTimes(date: string): EntryTimes {
  return { date, clockInTime: '', clockOutTime: '', clockInIndex: 0, clockOutIndex: 0 };
}

/** Converts instants to form values. An entry closed at zero minutes has no real clock-out, so it gets none. */
export function toEntryTimes(
  clockInAt: string,
  clockOutAt: string | undefined,
  timeZone: string,
): EntryTimes {
  const times = createEmptyEntryTimes(getDateOf(clockInAt, timeZone));
  times.clockInTime = getTimeOfDayOf(clockInAt, timeZone);
  times.clockInIndex = resolveOccurrences(times, timeZone).clockInOccurrences.indexOf(
    truncateToMinute(clockInAt),
  );
  if (!clockOutAt || Date.parse(clockOutAt) <= Date.parse(clockInAt)) return times;

  times.clockOutTime = getTimeOfDayOf(clockOutAt, timeZone);
  times.clockOutIndex = resolveOccurrences(times, timeZone).clockOutOccurrences.indexOf(
    truncateToMinute(clockOutAt),
  );
  return times;
}
