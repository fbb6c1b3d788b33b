import type { Schemas } from '../../app/api/types';
import { harborBar } from './account';
import type { FakeApi } from './FakeApi';

export function buildOpenEntry(clientId: string, clockInAt: string): Schemas['TimeEntry'] {
  return {
    id: 'entry-1',
    clientId,
    userId: 'user-1',
    userName: 'Ana Ruiz',
    venueId: harborBar.id,
    venueName: harborBar.name,
    workDate: clockInAt.slice(0, 10),
    clockInAt,
    status: 'open',
    flags: [],
    correctionReason: '',
    version: 1,
  };
}

/** Accepts every clock event, and reports the last clock-in as open until a clock-out follows. */
export function addClockRoutes(fakeApi: FakeApi, initialEntry?: Schemas['TimeEntry']) {
  let openEntry = initialEntry;
  fakeApi.on('get', '/me/clock', () => ({
    openEntry,
    hasPendingCorrection: fakeApi.listRequests('post', '/correction-requests').length > 0,
  }));
  fakeApi.on(
    'post',
    '/time-entries',
    ({ body }) => (openEntry = buildOpenEntry(body.clientId, body.deviceTime)),
  );
  fakeApi.on('post', '/time-entries/clock-out', ({ body }) => {
    openEntry = undefined;
    return { ...buildOpenEntry(body.entryClientId, body.deviceTime), status: 'closed' as const };
  });
  fakeApi.on('post', '/correction-requests', ({ body: { venueId, clockInAt, clockOutAt, reason } }) => ({
    id: 'request-1',
    userId: 'user-1',
    userName: 'Ana Ruiz',
    venueId,
    venueName: harborBar.name,
    workDate: clockInAt.slice(0, 10),
    clockInAt,
    clockOutAt,
    reason,
    status: 'pending' as const,
    comment: '',
    isPayrollLocked: false,
    createdAt: clockOutAt,
  }));
}
