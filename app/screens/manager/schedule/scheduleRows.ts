import type { Schemas } from '../../../api/types';
import { listUnavailablePeriods, type UnavailablePeriod } from '../../../utils/availability';
import type { Employee, ScheduleWeek, Shift } from './scheduleWeek';

export const UNASSIGNED_ROW_ID = 'unassigned';

export interface ScheduleCell {
  date: string;
  shifts: Shift[];
  dayOff?: Schemas['ScheduleDayOff'];
  busyPeriods: Schemas['BusyPeriod'][];
  unavailablePeriods: UnavailablePeriod[];
}

export interface ScheduleRow {
  id: string;
  /** Undefined in the row of unassigned shifts. */
  employee?: Employee;
  cells: ScheduleCell[];
}

/**
 * Returns the row of unassigned shifts, then one row per employee. With `positionId` it keeps those who
 * hold or work that position, with all their shifts, so that a filter never makes someone look free.
 */
export function buildRows(week: ScheduleWeek, dates: string[], positionId?: string): ScheduleRow[] {
  const shiftsByRowId = new Map<string, Shift[]>();
  for (const shift of week.items) {
    const rowId = shift.userId ?? UNASSIGNED_ROW_ID;
    shiftsByRowId.set(rowId, [...(shiftsByRowId.get(rowId) ?? []), shift]);
  }
  const listShifts = (rowId: string) => shiftsByRowId.get(rowId) ?? [];
  const hasPosition = (shift: Shift) => !positionId || shift.positionId === positionId;
  const isListed = (employee: Employee) =>
    !positionId || employee.positionIds.includes(positionId) || listShifts(employee.id).some(hasPosition);

  return [
    { id: UNASSIGNED_ROW_ID, cells: buildCells(dates, listShifts(UNASSIGNED_ROW_ID).filter(hasPosition)) },
    ...week.employees.filter(isListed).map((employee) => ({
      id: employee.id,
      employee,
      cells: buildCells(dates, listShifts(employee.id), employee),
    })),
  ];
}

export function buildCells(dates: string[], shifts: Shift[], employee?: Employee): ScheduleCell[] {
  return dates.map((date) => ({
    date,
    shifts: shifts.filter((shift) => shift.date === date),
    dayOff: employee?.dayOffs.find(({ from, to }) => from <= date && date <= to),
    busyPeriods: employee?.busyPeriods.filter((period) => period.date === date) ?? [],
    unavailablePeriods: listUnavailablePeriods(employee?.availability, date),
  }));
}

/** Returns the number of distinct employees per position name, by name. Unassigned shifts do not count. */
export function countHeadsByPosition(shifts: Shift[]) {
  const userIdsByPosition = new Map<string, Set<string>>();
  for (const { userId, positionName } of shifts) {
    if (userId)
      userIdsByPosition.set(
        positionName,
        (userIdsByPosition.get(positionName) ?? new Set<string>()).add(userId),
      );
  }
  return [...userIdsByPosition]
    .map(([positionName, userIds]) => ({ positionName, headcount: userIds.size }))
    .sort((a, b) => a.positionName.localeCompare(b.positionName));
}
