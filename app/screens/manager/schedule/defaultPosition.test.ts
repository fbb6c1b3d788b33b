import { buildProfile } from '../../../../dev/fake-api/account';
import { buildEmployee, buildScheduleShift } from '../../../../dev/fake-api/schedule';
import { findMostCommonPositionId, getEmployeePosition } from './defaultPosition';

const { positions } = buildProfile();
const mostlyWaiterIds = ['position-1', 'position-2', 'position-2'];

test.each([
  { positionIds: ['position-1', 'position-2'], expected: 'Waiter' },
  { positionIds: ['position-1'], expected: 'Bartender' },
])('with a Waiter filter, a holder of $positionIds defaults to $expected', ({ positionIds, expected }) => {
  expect(getEmployeePosition(positions, buildEmployee({ positionIds }), 'position-2')?.name).toBe(expected);
});

test('the most common position is the one with the most shifts', () => {
  const items = mostlyWaiterIds.map((positionId) => buildScheduleShift({ positionId }));

  expect(findMostCommonPositionId({ items, employees: [buildEmployee()] })).toBe('position-2');
});

test('the most common position of an empty week is the usual one of most employees', () => {
  const employees = mostlyWaiterIds.map((id) => buildEmployee({ positionIds: [id, 'position-1'] }));

  expect(findMostCommonPositionId({ items: [], employees })).toBe('position-2');
});
