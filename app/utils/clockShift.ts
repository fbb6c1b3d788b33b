import type { Schemas } from '../api/types';

type ShiftSummary = Schemas['ShiftSummary'];

const HOUR_MS = 3_600_000;
/** How long before its start a shift decides the venue of a clock-in. */
const SHIFT_LEAD_TIME_MS = HOUR_MS;
/** How long an entry may stay open before its clock-out counts as missed. */
const MAX_OPEN_DURATION_MS = 16 * HOUR_MS;

/** Returns the shifts that are running at `now` or start within an hour, the nearest start first. */
export function findClockInShifts(shifts: ShiftSummary[], now: number): ShiftSummary[] {
  const getStartOffset = (shift: ShiftSummary) => Date.parse(shift.startAt) - now;
  return shifts
    .filter((shift) => getStartOffset(shift) <= SHIFT_LEAD_TIME_MS && Date.parse(shift.endAt) > now)
    .sort((first, second) => Math.abs(getStartOffset(first)) - Math.abs(getStartOffset(second)));
}

/** Returns the venues of the shifts to clock in for now, or else all active ones. With several, the user chooses. */
export function listClockInVenues(venues: Schemas['Venue'][], shifts: ShiftSummary[], now: number) {
  const activeVenues = venues.filter((venue) => venue.active);
  const shiftVenueIds = findClockInShifts(shifts, now).map((shift) => shift.venueId);
  const shiftVenues = activeVenues.filter((venue) => shiftVenueIds.includes(venue.id));
  return shiftVenues.length > 0 ? shiftVenues : activeVenues;
}

/** Returns the shift to clock in for now, or else the next one on `today`. `shifts` is in time order. */
export function findTodayShift(shifts: ShiftSummary[], now: number, today: string): ShiftSummary | undefined {
  return (
    findClockInShifts(shifts, now)[0] ??
    shifts.find((shift) => shift.date === today && Date.parse(shift.startAt) > now)
  );
}

/** Returns the shift that an open entry is working: the one it began with, then any later one that has started. */
export function findEntryShift(
  shifts: ShiftSummary[],
  entry: { venueId: string; clockInAt: string },
  now: number,
): ShiftSummary | undefined {
  const venueShifts = shifts.filter((shift) => shift.venueId === entry.venueId);
  const firstShift = findClockInShifts(venueShifts, Date.parse(entry.clockInAt))[0];
  if (firstShift && Date.parse(firstShift.endAt) > now) return firstShift;
  const runningShift = findClockInShifts(venueShifts, now).find((shift) => Date.parse(shift.startAt) <= now);
  return runningShift ?? firstShift;
}

/** Returns how much of `shift` has passed at `now`, from 0 to 1. */
export function getShiftProgress(shift: ShiftSummary, now: number): number {
  const startTime = Date.parse(shift.startAt);
  return Math.min(1, Math.max(0, (now - startTime) / (Date.parse(shift.endAt) - startTime)));
}

export function isClockOutMissed(clockInAt: string, now: number): boolean {
  return now - Date.parse(clockInAt) >= MAX_OPEN_DURATION_MS;
}

/** Returns whether the employee is still working `entry`, so that its clock-out is not known yet. */
export function isEntryRunning(entry: Schemas['TimeEntry'], now: number): boolean {
  return entry.status === 'open' && !isClockOutMissed(entry.clockInAt, now);
}
