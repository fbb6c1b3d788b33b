import { buildEmployee, buildScheduleShift } from '../../../../dev/fake-api/schedule';
import { buildRows, countHeadsByPosition, UNASSIGNED_ROW_ID } from './scheduleRows';

test('a position filter keeps employees who hold the position or work it this week', () => {
  const week = {
    employees: [
      buildEmployee({ id: 'holder', positionIds: ['position-2'] }),
      buildEmployee({ id: 'substitute' }),
      buildEmployee({ id: 'other' }),
    ],
    items: [buildScheduleShift({ userId: 'substitute', positionId: 'position-2' })],
    totals: { plannedMinutes: 0, overtimeMinutes: 0, costCents: 0 },
    previousWeekShiftCount: 0,
  };

  const rows = buildRows(week, ['2027-01-18'], 'position-2');

  expect(rows.map((row) => row.id)).toEqual([UNASSIGNED_ROW_ID, 'holder', 'substitute']);
});

test('headcount counts a split shift once and an unassigned shift not at all', () => {
  const shifts = [buildScheduleShift(), buildScheduleShift(), buildScheduleShift({ userId: undefined })];

  expect(countHeadsByPosition(shifts)).toEqual([{ positionName: 'Bartender', headcount: 1 }]);
});
