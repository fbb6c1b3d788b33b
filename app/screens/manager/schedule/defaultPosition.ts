import type { Schemas } from '../../../api/types';
import type { Employee, ScheduleWeek } from './scheduleWeek';

/** Returns `preferredId` if the employee holds it, otherwise their usual position, or undefined if they hold none. */
export function getEmployeePosition(
  positions: Schemas['Position'][],
  employee: Employee,
  preferredId?: string,
) {
  const positionId = employee.positionIds.find((id) => id === preferredId) ?? employee.positionIds[0];
  return positions.find((position) => position.id === positionId);
}

/** Returns the most common position of the week's shifts or, in an empty week, of the employees' usual positions. */
export function findMostCommonPositionId({ items, employees }: Pick<ScheduleWeek, 'items' | 'employees'>) {
  const positionIds =
    items.length > 0
      ? items.map((shift) => shift.positionId)
      : employees.flatMap((employee) => employee.positionIds.slice(0, 1));
  const countsById = new Map<string, number>();
  for (const id of positionIds) countsById.set(id, (countsById.get(id) ?? 0) + 1);
  return [...countsById].sort(([, countA], [, countB]) => countB - countA)[0]?.[0];
}
