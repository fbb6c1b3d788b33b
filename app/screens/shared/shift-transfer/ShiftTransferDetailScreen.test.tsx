import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeApi } from '../../../../dev/fake-api/FakeApi';
import { buildShiftTransfer } from '../../../../dev/fake-api/requests';
import { buildScheduleShift } from '../../../../dev/fake-api/schedule';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import { pressSheetButton, startRequestsApi } from '../../../../dev/testing/requests';

const offer = buildShiftTransfer({ status: 'offered', toUserId: undefined, toUserName: undefined });

async function openTransfer(fakeApi: FakeApi) {
  await renderApp(fakeApi);
  await navigateTo('ShiftTransferDetail', { transferId: 'transfer-1' });
}

test('accepts a colleague’s offer with the version shown', async () => {
  const fakeApi = await startRequestsApi();
  fakeApi.on('get', '/shift-transfers/{id}', () => offer);
  fakeApi.on('get', '/me/claimable-shifts', () => ({
    items: [{ shift: offer.shift, shiftVersion: 2, offeredByName: 'Ben Keller', causesOvertime: false }],
  }));
  fakeApi.on('post', '/shifts/{id}/claim', () => buildShiftTransfer());
  await openTransfer(fakeApi);

  fireEvent.press(await screen.findByRole('button', { name: 'Ask for this shift' }));

  await screen.findByText('Sent to your manager');
  expect(fakeApi.listRequests('post', '/shifts/{id}/claim')[0]?.body).toEqual({ version: 2 });
});

test('withdraws the user’s offer after a confirmation', async () => {
  const fakeApi = await startRequestsApi();
  fakeApi.on('get', '/shift-transfers/{id}', () => buildShiftTransfer({ fromUserId: 'user-1' }));
  fakeApi.on('post', '/shift-transfers/{id}/withdraw', () => undefined);
  await openTransfer(fakeApi);
  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw request' }));

  await pressSheetButton('Withdraw this request?', 'Withdraw request');

  expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
});

test('explains an offer that someone else accepted', async () => {
  const fakeApi = await startRequestsApi();
  fakeApi.fail('get', '/shift-transfers/{id}', 404, { code: 'not_found', message: 'Not found.' });

  await openTransfer(fakeApi);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('lets a manager reassign an offered shift', async () => {
  const fakeApi = await startRequestsApi({ role: 'manager' });
  const shift = buildScheduleShift({ id: offer.shift.id, status: 'published' });
  fakeApi.on('get', '/shift-transfers/{id}', () => offer);
  fakeApi.on('get', '/shifts/{id}', () => shift);
  fakeApi.on('get', '/shifts/{id}/candidates', () => ({
    items: [
      { userId: 'user-3', displayName: 'Eva Moreau', plannedMinutes: 0, holdsPosition: false, warnings: [] },
    ],
  }));
  fakeApi.on('patch', '/shifts/{id}', () => ({ ...shift, userId: 'user-3', userName: 'Eva Moreau' }));
  await openTransfer(fakeApi);
  fireEvent.press(await screen.findByRole('button', { name: 'Reassign' }));
  fireEvent.press(await screen.findByText('Eva Moreau'));

  await pressSheetButton('Who is free', 'Assign to Eva');

  expect(await screen.findByText('Assigned to Eva Moreau')).toBeOnTheScreen();
});

test('shows staff no button to reassign an offered shift', async () => {
  const fakeApi = await startRequestsApi();
  fakeApi.on('get', '/shift-transfers/{id}', () => offer);

  await openTransfer(fakeApi);

  await screen.findByText('Ben Keller');
  expect(screen.queryByRole('button', { name: 'Reassign' })).not.toBeOnTheScreen();
});
