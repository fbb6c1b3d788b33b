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
  fakeApi.on('get', '/shift-transfers', () => ({ items: [buildShiftTransfer({ impact: transferImpact })] }));

  await openInbox(fakeApi);

  expect(
    await screen.findByText('Eva would work 44:00 h that week. Adds 4:00 h of overtime.'),
  ).toBeOnTheScreen();
});

test('disables approval of a transfer whose claimant has a conflict', async () => {
  const fakeApi = await startInboxApi();
  const transfer = buildShiftTransfer({ impact: { ...transferImpact, hasConflict: true } });
  fakeApi.on('get', '/shift-transfers', () => ({ items: [transfer] }));

  await openInbox(fakeApi);

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('shows an error instead of an empty inbox if one list fails', async () => {
  const fakeApi = await startInboxApi();
  fakeApi.fail('get', '/correction-requests', 400, { code: 'invalid_cursor', message: 'List failure.' });

  await openInbox(fakeApi);

  expect(await screen.findByText('List failure.')).toBeOnTheScreen();
});
