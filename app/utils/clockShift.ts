import type { components } from '../api/schema.gen';

type ShiftSummary = components['schemas']['ShiftSummary'];

const HOUR_MS = 3_600_000;
/** How long before its start a shift decides the venue of a clock-in. */
const SHIFT_LEAD_TIME_MS = HOUR_MS;
/** How long an entry may stay open before its clock-out counts as missed. */
export const MAX_OPEN_DURATION_MS = 16 * HOUR_MS;

/** Returns the shifts that are running at `now` or start within an hour, the nearest start first. */
export function findClockInShifts(shifts: ShiftSummary[], now: Date): ShiftSummary[] {
  const getStartOffset = (shift: ShiftSummary) => Date.parse(shift.startAt) - now.getTime();
  return shifts
    .filter((shift) => getStartOffset(shift) <= SHIFT_LEAD_TIME_MS && Date.parse(shift.endAt) > now.getTime())
    .sort((first, second) => Math.abs(getStartOffset(first)) - Math.abs(getStartOffset(second)));
}

/** Returns the shift to clock in for now, or else the next one on `today`. `shifts` is in time order. */
export function findTodayShift(shifts: ShiftSummary[], now: Date, today: string): ShiftSummary | undefined {
  return (
    findClockInShifts(shifts, now)[0] ??
    shifts.find((shift) => shift.date === today && Date.parse(shift.startAt) > now.getTime())
  );
}

/** Returns the shift that an open entry is working: the one it began with, then any later one that has started. */
export function findEntryShift(
  shifts: ShiftSummary[],
  entry: { venueId: string; clockInAt: string },
  now: Date,
): ShiftSummary | undefined {
  const venueShifts = shifts.filter((shift) => shift.venueId === entry.venueId);
  const clockInAt = new Date(entry.clockInAt);
  const firstShift = findClockInShifts(venueShifts, clockInAt)[0];
  if (firstShift && Date.parse(firstShift.endAt) > now.getTime()) return firstShift;
  const runningShift = findClockInShifts(venueShifts, now).find((shift) => Date.parse(shift.startAt) <= now.getTime());
  return runningShift ?? firstShift;
}

/** Returns how much of `shift` has passed at `now`, from 0 to 1. */
export function getShiftProgress(shift: ShiftSummary, now: Date): number {
  const startTime = Date.parse(shift.startAt);
  return Math.min(1, Math.max(0, (now.getTime() - startTime) / (Date.parse(shift.endAt) - startTime)));
}

export function isClockOutMissed(clockInAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(clockInAt) >= MAX_OPEN_DURATION_MS;
}
