import type { Schemas } from '../../app/api/types';
import { harborBar } from './account';
import type { FakeApi } from './FakeApi';

/** Builds Ana's entry of 14 October 2026, 18:00 to 02:00 in Berlin. */
export function buildEntryDetail(
  entry: Partial<Schemas['TimeEntry']> = {},
  detail: Partial<Schemas['TimeEntryDetail']> = {},
): Schemas['TimeEntryDetail'] {
  return {
    entry: {
      id: 'entry-1',
      clientId: 'client-1',
      userId: 'user-1',
      userName: 'Ana Ruiz',
      venueId: harborBar.id,
      venueName: harborBar.name,
      workDate: '2026-10-14',
      clockInAt: '2026-10-14T16:00:00Z',
      clockOutAt: '2026-10-15T00:00:00Z',
      status: 'closed',
      flags: [],
      correctionReason: '',
      version: 1,
      ...entry,
    },
    history: [],
    isPayrollLocked: false,
    canChange: false,
    ...detail,
  };
}

/** Builds Ana's request for 14 October 2026, 17:30 to 02:00 in Berlin. */
export function buildCorrectionRequest(
  overrides: Partial<Schemas['CorrectionRequest']> = {},
): Schemas['CorrectionRequest'] {
  return {
    id: 'request-1',
    userId: 'user-1',
    userName: 'Ana Ruiz',
    venueId: harborBar.id,
    venueName: harborBar.name,
    workDate: '2026-10-14',
    clockInAt: '2026-10-14T15:30:00Z',
    clockOutAt: '2026-10-15T00:00:00Z',
    reason: 'I helped with the delivery',
    status: 'pending',
    comment: '',
    isPayrollLocked: false,
    createdAt: '2026-10-15T08:00:00Z',
    ...overrides,
  };
}

/** Builds the board of 14 October 2026 at 18:14 in Berlin. */
export function buildLiveBoard(overrides: Partial<Schemas['LiveBoard']> = {}): Schemas['LiveBoard'] {
  return { generatedAt: '2026-10-14T16:14:00Z', working: [], missing: [], upcoming: [], ...overrides };
}

export const workingEntry: Schemas['LiveBoardEntry'] = {
  entryId: 'entry-1',
  userId: 'user-1',
  userName: 'Ana Ruiz',
  venueId: harborBar.id,
  venueName: harborBar.name,
  clockInAt: '2026-10-14T15:56:00Z',
  shiftId: 'shift-1',
  positionName: 'Bartender',
  flags: [],
  isOverdue: false,
};

export const lateShift: Schemas['LiveBoardShift'] = {
  shiftId: 'shift-2',
  userId: 'user-2',
  userName: 'Filip Sikora',
  venueId: harborBar.id,
  venueName: harborBar.name,
  positionName: 'Waiter',
  startAt: '2026-10-14T16:00:00Z',
  endAt: '2026-10-15T00:00:00Z',
  lateMinutes: 14,
  hasDayOff: false,
};

export const missedShift: Schemas['LiveBoardShift'] = {
  ...lateShift,
  shiftId: 'shift-3',
  startAt: '2026-10-13T16:00:00Z',
  endAt: '2026-10-14T00:00:00Z',
  lateMinutes: 0,
};

export const noPendingActions: Schemas['PendingActions'] = {
  dayOffs: { count: 0 },
  reports: { count: 0, titles: [] },
  flaggedEntries: { count: 0, flags: [] },
  corrections: { count: 0, userNames: [] },
  shiftTransferCount: 0,
  unpublishedWeeks: [],
};

/** Serves an empty manager Home. */
export function addOverviewRoutes(fakeApi: FakeApi) {
  fakeApi.on('get', '/live-board', () => buildLiveBoard());
  fakeApi.on('get', '/pending-actions', () => noPendingActions);
}
