import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { Schemas } from '../../../api/types';
import { addDays, countMinutes, listDates } from '../../../utils/date';

export type Shift = Schemas['Shift'];
export type ScheduleWeek = Schemas['ScheduleWeek'];
export type Employee = Schemas['ScheduleEmployee'];

/** The version of an optimistic draft. Stored shifts start at 1. */
const UNSAVED_VERSION = 0;

/** `week` is a Monday's date. */
export function listWeekDates(week: string) {
  return listDates(week, addDays(week, 6));
}

/** Identifies a shift before it is stored, and again after undo has recreated it with a new id. */
export function getShiftKey(shift: Shift) {
  return shift.clientId ?? shift.id;
}

export function isUnsaved(shift: Shift) {
  return shift.version === UNSAVED_VERSION;
}

export function isDraft(shift: Shift) {
  return shift.status === 'draft';
}

export function hasConflict(shift: Shift) {
  return shift.conflicts.length > 0;
}

export function sortByStart(shifts: Shift[]) {
  return [...shifts].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

/** Counts grid cells, so that two shifts that overlap each other on one date are one conflict. */
export function countConflicts(shifts: Shift[]) {
  return new Set(shifts.filter(hasConflict).map((shift) => `${shift.userId} ${shift.date}`)).size;
}

/** Adds the shifts that `week` lacks, and their minutes. Cost, overtime and conflicts wait for the server. */
export function addShifts(week: ScheduleWeek, shifts: Shift[]): ScheduleWeek {
  const presentKeys = new Set(week.items.map(getShiftKey));
  const addedShifts = shifts.filter((shift) => !presentKeys.has(getShiftKey(shift)));
  if (addedShifts.length === 0) return week;

  const countAddedMinutes = (matches: (shift: Shift) => boolean) =>
    addedShifts.filter(matches).reduce((sum, shift) => sum + countMinutes(shift.startAt, shift.endAt), 0);
  return {
    ...week,
    items: sortByStart([...week.items, ...addedShifts]),
    employees: week.employees.map((employee) => ({
      ...employee,
      plannedMinutes: employee.plannedMinutes + countAddedMinutes((shift) => shift.userId === employee.id),
    })),
    totals: {
      ...week.totals,
      plannedMinutes: week.totals.plannedMinutes + countAddedMinutes((shift) => shift.userId !== undefined),
    },
  };
}

interface OptimisticDraftInput {
  clientId: string;
  venue: Schemas['Venue'];
  employee: Employee;
  position: Schemas['Position'];
  template: Schemas['ShiftTemplate'];
  date: string;
  timeZone: string;
}

/** Returns the draft to show until the server has stored it. */
export function buildOptimisticDraft(input: OptimisticDraftInput): Shift {
  const { clientId, venue, employee, position, template, date, timeZone } = input;
  const endDate = template.end < template.start ? addDays(date, 1) : date;
  return {
    id: clientId,
    clientId,
    venueId: venue.id,
    venueName: venue.name,
    userId: employee.id,
    userName: employee.displayName,
    positionId: position.id,
    positionName: position.name,
    templateId: template.id,
    templateName: template.name,
    date,
    startAt: fromZonedTime(`${date}T${template.start}`, timeZone).toISOString(),
    endAt: fromZonedTime(`${endDate}T${template.end}`, timeZone).toISOString(),
    status: 'draft',
    note: '',
    version: UNSAVED_VERSION,
    conflicts: [],
    warnings: [],
  };
}
