import type { Schemas } from '../../app/api/types';
import type { FakeApi } from './FakeApi';

/** An evening shift in Europe/Berlin, far enough ahead never to have started. */
export function buildUpcomingShift(
  overrides: Partial<Schemas['ShiftSummary']> = {},
): Schemas['ShiftSummary'] {
  return {
    id: 'shift-1',
    venueId: 'venue-1',
    venueName: 'Harbor Bar',
    positionId: 'position-1',
    positionName: 'Bartender',
    templateName: 'evening',
    date: '2099-01-16',
    startAt: '2099-01-16T17:00:00Z',
    endAt: '2099-01-17T01:00:00Z',
    status: 'published',
    note: '',
    ...overrides,
  };
}

/** The Monday of the week of buildUpcomingShift. */
export const UPCOMING_WEEK = '2099-01-12';

export function buildDayOff(overrides: Partial<Schemas['DayOff']> = {}): Schemas['DayOff'] {
  return {
    id: 'day-off-1',
    userId: 'user-1',
    userName: 'Ana Ruiz',
    venueIds: ['venue-1'],
    from: '2099-01-13',
    to: '2099-01-15',
    type: 'vacation',
    reason: '',
    status: 'pending',
    isRecorded: false,
    comment: '',
    createdAt: '2026-10-14T10:00:00Z',
    ...overrides,
  };
}

export function buildShiftTransfer(
  overrides: Partial<Schemas['ShiftTransfer']> = {},
): Schemas['ShiftTransfer'] {
  return {
    id: 'transfer-1',
    shift: buildUpcomingShift(),
    shiftVersion: 2,
    fromUserId: 'user-2',
    fromUserName: 'Ben Keller',
    toUserId: 'user-3',
    toUserName: 'Eva Moreau',
    status: 'pending',
    note: '',
    comment: '',
    createdAt: '2026-10-14T10:00:00Z',
    ...overrides,
  };
}

/** Serves every list of requests as empty. */
export function addRequestRoutes(fakeApi: FakeApi) {
  fakeApi.on('get', '/me/day-offs', () => ({ items: [] }));
  fakeApi.on('get', '/day-offs', () => ({ items: [] }));
  fakeApi.on('get', '/me/claimable-shifts', () => ({ items: [] }));
  fakeApi.on('get', '/me/shift-transfers', () => ({ items: [] }));
  fakeApi.on('get', '/shift-transfers', () => ({ items: [] }));
  fakeApi.on('get', '/correction-requests', () => ({ items: [] }));
}
