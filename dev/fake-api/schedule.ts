import type { Schemas } from '../../app/api/types';
import { harborBar } from './account';
import type { FakeApi } from './FakeApi';

export function buildEmployee(
  overrides: Partial<Schemas['ScheduleEmployee']> = {},
): Schemas['ScheduleEmployee'] {
  return {
    id: 'employee-1',
    displayName: 'Ben Keller',
    isSchedulable: true,
    positionIds: ['position-1'],
    plannedMinutes: 0,
    overtimeMinutes: 0,
    dayOffs: [],
    busyPeriods: [],
    ...overrides,
  };
}

/** Defaults to Ben Keller's evening draft in January 2027: 18:00 to 02:00 in Berlin. */
export function buildScheduleShift(overrides: Partial<Schemas['Shift']> = {}): Schemas['Shift'] {
  const date = overrides.date ?? '2027-01-18';
  const startAt = `${date}T17:00:00Z`;
  return {
    id: 'shift-1',
    venueId: harborBar.id,
    venueName: harborBar.name,
    userId: 'employee-1',
    userName: 'Ben Keller',
    positionId: 'position-1',
    positionName: 'Bartender',
    templateId: 'template-3',
    templateName: 'evening',
    date,
    startAt,
    endAt: new Date(Date.parse(startAt) + 8 * 3_600_000).toISOString(),
    status: 'draft',
    note: '',
    version: 1,
    conflicts: [],
    warnings: [],
    ...overrides,
  };
}

/** Serves one week for every request. Drafts can be added and deleted; each added one has the evening times. */
export function addScheduleRoutes(fakeApi: FakeApi, overrides: Partial<Schemas['ScheduleWeek']> = {}) {
  const week: Schemas['ScheduleWeek'] = {
    items: [],
    employees: [buildEmployee()],
    totals: { plannedMinutes: 0, overtimeMinutes: 0, costCents: 0 },
    previousWeekShiftCount: 0,
    ...overrides,
  };
  let createdCount = 0;

  fakeApi.on('get', '/shifts', () => week);
  fakeApi.on('post', '/shifts/batch', ({ body }) => {
    const items = body.items.map(({ clientId, userId, date }) =>
      buildScheduleShift({ id: `created-${++createdCount}`, clientId, userId, date }),
    );
    week.items = [...week.items, ...items];
    return { items };
  });
  fakeApi.on('post', '/shifts/clear', ({ body }) => {
    const keptShifts = week.items.filter((shift) => !body.shiftIds?.includes(shift.id));
    const deletedCount = week.items.length - keptShifts.length;
    week.items = keptShifts;
    return { deletedCount };
  });
  return week;
}
