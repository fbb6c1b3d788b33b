import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeApi } from '../../../../dev/fake-api/FakeApi';
import { buildShiftTransfer } from '../../../../dev/fake-api/requests';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import { pressSheetButton, startRequestsApi } from '../../../../dev/testing/requests';

async function openTransfer(fakeApi: FakeApi) {
  await renderApp(fakeApi);
  await navigateTo('ShiftTransferDetail', { transferId: 'transfer-1' });
}

test('accepts a colleague’s offer with the version shown', async () => {
  const fakeApi = await startRequestsApi();
  const offer = buildShiftTransfer({ status: 'offered', toUserId: undefined, toUserName: undefined });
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
