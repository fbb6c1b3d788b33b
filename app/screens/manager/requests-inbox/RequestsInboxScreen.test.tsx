import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeApi } from '../../../../dev/fake-api/FakeApi';
import { buildDayOff, buildShiftTransfer, buildUpcomingShift } from '../../../../dev/fake-api/requests';
import type { Schemas } from '../../../api/types';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import { pressSheetButton, startRequestsApi } from '../../../../dev/testing/requests';

const transferImpact: Schemas['ShiftTransferImpact'] = {
  plannedMinutes: 44 * 60,
  addedOvertimeMinutes: 4 * 60,
  removedOvertimeMinutes: 0,
  hasConflict: false,
  hasShortRest: false,
};

async function startInboxApi(...pendingDayOffs: Schemas['DayOff'][]) {
  const fakeApi = await startRequestsApi({ id: 'manager-1', role: 'manager' });
  fakeApi.on('get', '/day-offs', ({ query }) => ({
    items: query.status === 'pending' ? pendingDayOffs : [],
  }));
  return fakeApi;
}

function servePendingTransfer(fakeApi: FakeApi, transfer: Schemas['ShiftTransfer']) {
  fakeApi.on('get', '/shift-transfers', ({ query }) => ({
    items: query.status === 'pending' ? [transfer] : [],
  }));
}

async function openInbox(fakeApi: FakeApi) {
  await renderApp(fakeApi);
  await navigateTo('Tabs', { screen: 'Inbox', params: { section: 'requests' } });
}

test('shows the affected shifts and who else is off', async () => {
  const colleague = {
    ...buildDayOff({ userName: 'Ben Keller', status: 'approved' }),
    dayOffId: 'day-off-2',
    sharesPosition: true,
  };
  const impact = { shifts: [buildUpcomingShift()], otherVenueShiftCount: 1, absentColleagues: [colleague] };

  await openInbox(await startInboxApi(buildDayOff({ impact })));

  expect(await screen.findByText('2 shifts fall on these days. Also off: Ben Keller.')).toBeOnTheScreen();
});

test('sends a rejection with its comment', async () => {
  const fakeApi = await startInboxApi(buildDayOff());
  fakeApi.on('patch', '/day-offs/{id}', () => buildDayOff({ status: 'rejected' }));
  await openInbox(fakeApi);
  fireEvent.press(await screen.findByRole('button', { name: 'Reject' }));
  fireEvent.changeText(await screen.findByLabelText('Comment (optional)'), 'Fully booked.');

  await pressSheetButton('Reject this request?', 'Reject');

  await screen.findByText('Request rejected');
  expect(fakeApi.listRequests('patch', '/day-offs/{id}')[0]?.body).toEqual({
    status: 'rejected',
    comment: 'Fully booked.',
  });
});

test('shows the reason when another manager decided first', async () => {
  const fakeApi = await startInboxApi(buildDayOff());
  fakeApi.fail('patch', '/day-offs/{id}', 409, { code: 'day_off_not_pending', message: 'Already decided.' });
  await openInbox(fakeApi);
  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  await pressSheetButton('Approve this request?', 'Approve');

  expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
});

test('shows the overtime that a transfer adds', async () => {
  const fakeApi = await startInboxApi();
  servePendingTransfer(fakeApi, buildShiftTransfer({ impact: transferImpact }));

  await openInbox(fakeApi);

  expect(
    await screen.findByText('Eva would work 44:00 h that week. Adds 4:00 h of overtime.'),
  ).toBeOnTheScreen();
});

test('disables approval of a transfer whose claimant has a conflict', async () => {
  const fakeApi = await startInboxApi();
  servePendingTransfer(fakeApi, buildShiftTransfer({ impact: { ...transferImpact, hasConflict: true } }));

  await openInbox(fakeApi);

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('shows an error instead of an empty inbox if one list fails', async () => {
  const fakeApi = await startInboxApi();
  fakeApi.fail('get', '/correction-requests', 400, { code: 'invalid_cursor', message: 'List failure.' });

  await openInbox(fakeApi);

  expect(await screen.findByText('List failure.')).toBeOnTheScreen();
});

/** Serves one page of decided requests of each kind. */
async function startDecidedApi(dayOffs: Schemas['DayOffList'], transfers: Schemas['ShiftTransferList']) {
  const fakeApi = await startInboxApi();
  fakeApi.on('get', '/day-offs', ({ query }) => {
    if (query.status === 'pending') return { items: [] };
    return query.cursor ? new Promise(() => undefined) : dayOffs;
  });
  fakeApi.on('get', '/shift-transfers', ({ query }) =>
    query.status === 'pending' ? { items: [] } : transfers,
  );
  return fakeApi;
}

const decidedDayOff = buildDayOff({ status: 'approved', createdAt: '2026-10-14T10:00:00Z' });
const decidedTransfers = [
  buildShiftTransfer({ status: 'rejected', createdAt: '2026-10-15T10:00:00Z' }),
  buildShiftTransfer({
    id: 'transfer-2',
    toUserName: 'Gia Lombardi',
    status: 'approved',
    createdAt: '2026-10-13T10:00:00Z',
  }),
];

async function findDecidedNames() {
  const titles = await screen.findAllByText(/^(Ana Ruiz|Eva Moreau|Gia Lombardi)$/);
  return titles.map((title) => title.props.children);
}

test('lists decided days off and shift changes together, newest first', async () => {
  await openInbox(await startDecidedApi({ items: [decidedDayOff] }, { items: decidedTransfers }));

  expect(await findDecidedNames()).toEqual(['Eva Moreau', 'Ana Ruiz', 'Gia Lombardi']);
});

test('omits shift changes that are older than the loaded pages of days off', async () => {
  await openInbox(
    await startDecidedApi({ items: [decidedDayOff], nextCursor: 'page-2' }, { items: decidedTransfers }),
  );

  expect(await findDecidedNames()).toEqual(['Eva Moreau', 'Ana Ruiz']);
});
