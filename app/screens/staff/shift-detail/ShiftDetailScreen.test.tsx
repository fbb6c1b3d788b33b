import { fireEvent, screen } from '@testing-library/react-native';

import { buildUpcomingShift } from '../../../../dev/fake-api/requests';
import { navigateTo, renderApp, setConnected } from '../../../../dev/testing/renderApp';
import { startRequestsApi } from '../../../../dev/testing/requests';

test('says that a shift was cancelled and has no cover action', async () => {
  const fakeApi = await startRequestsApi();
  const shift = buildUpcomingShift({ status: 'cancelled' });
  fakeApi.on('get', '/shifts/{id}', () => ({
    ...shift,
    userId: 'user-1',
    version: 3,
    conflicts: [],
    warnings: [],
  }));
  await renderApp(fakeApi);

  await navigateTo('ShiftDetail', { shiftId: shift.id });

  expect(await screen.findByText(/This shift was cancelled/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Find cover' })).not.toBeOnTheScreen();
});

test('explains a shift that was given to someone else', async () => {
  const fakeApi = await startRequestsApi();
  fakeApi.fail('get', '/shifts/{id}', 404, { code: 'not_found', message: 'Not found.' });
  await renderApp(fakeApi);

  await navigateTo('ShiftDetail', { shiftId: 'shift-1' });

  expect(await screen.findByText('This shift is no longer yours')).toBeOnTheScreen();
});

test('opens a shift from Home offline', async () => {
  const fakeApi = await startRequestsApi();
  fakeApi.on('get', '/me/shifts', () => ({ items: [buildUpcomingShift({ note: 'Private party' })] }));
  await renderApp(fakeApi);
  const row = await screen.findByRole('button', { name: /Bartender · Harbor Bar/ });
  await setConnected(fakeApi, false);

  fireEvent.press(row);

  expect(await screen.findByText('Private party')).toBeOnTheScreen();
});
