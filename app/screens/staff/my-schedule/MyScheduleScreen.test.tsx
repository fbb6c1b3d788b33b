import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDayOff,
  buildShiftTransfer,
  buildUpcomingShift,
  UPCOMING_WEEK,
} from '../../../../dev/fake-api/requests';
import type { Schemas } from '../../../api/types';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import { startRequestsApi } from '../../../../dev/testing/requests';

async function startScheduleApi(shifts: Schemas['ShiftSummary'][]) {
  const fakeApi = await startRequestsApi();
  fakeApi.on('get', '/me/shifts', ({ query }) => ({ items: query.from === UPCOMING_WEEK ? shifts : [] }));
  return fakeApi;
}

async function openSchedule(fakeApi: Awaited<ReturnType<typeof startScheduleApi>>) {
  await renderApp(fakeApi);
  await navigateTo('MySchedule', { week: UPCOMING_WEEK });
}

test('shows the shift count and hours of the week', async () => {
  await openSchedule(await startScheduleApi([buildUpcomingShift()]));

  expect(await screen.findByText('1 shift · 8 h')).toBeOnTheScreen();
});

test('shows the note of a tapped shift', async () => {
  await openSchedule(await startScheduleApi([buildUpcomingShift({ note: 'Bring the keys.' })]));

  fireEvent.press(await screen.findByText('18:00 – 02:00'));

  expect(await screen.findByText('Bring the keys.')).toBeOnTheScreen();
});

test('marks each day of an approved request', async () => {
  const fakeApi = await startScheduleApi([buildUpcomingShift()]);
  fakeApi.on('get', '/me/day-offs', ({ query }) => ({
    items: query.from === UPCOMING_WEEK ? [buildDayOff({ status: 'approved' })] : [],
  }));

  await openSchedule(fakeApi);

  expect(await screen.findAllByText('Day off approved')).toHaveLength(3);
});

test('shows the empty state for a next week without shifts', async () => {
  await openSchedule(await startScheduleApi([buildUpcomingShift()]));
  await screen.findByText('18:00 – 02:00');

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByRole('button', { name: 'Back to this week' })).toBeOnTheScreen();
});

test('offers a shift with a message', async () => {
  const fakeApi = await startScheduleApi([buildUpcomingShift()]);
  fakeApi.on('post', '/shift-transfers', () => buildShiftTransfer());
  await openSchedule(fakeApi);
  fireEvent.press(await screen.findByText('18:00 – 02:00'));
  fireEvent.press(await screen.findByRole('button', { name: 'Find cover' }));

  fireEvent.changeText(await screen.findByLabelText('Message to colleagues (optional)'), 'Exam');
  fireEvent.press(screen.getByRole('button', { name: 'Ask colleagues' }));

  await screen.findByText('Your shift is on offer');
  expect(fakeApi.listRequests('post', '/shift-transfers')[0]?.body).toEqual({
    shiftId: 'shift-1',
    note: 'Exam',
  });
});

test('shows the reason when a claim is refused', async () => {
  const fakeApi = await startScheduleApi([]);
  fakeApi.on('get', '/me/claimable-shifts', () => ({
    items: [{ shift: buildUpcomingShift(), shiftVersion: 2, causesOvertime: false }],
  }));
  fakeApi.fail('post', '/shifts/{id}/claim', 409, { code: 'shift_not_claimable', message: 'Already taken.' });
  await openSchedule(fakeApi);
  fireEvent.press(await screen.findByText('Open shift'));

  fireEvent.press(await screen.findByRole('button', { name: 'Take this shift' }));

  await waitFor(() => expect(screen.getByText('Already taken.')).toBeOnTheScreen());
});
