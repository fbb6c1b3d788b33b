import { fireEvent, screen } from '@testing-library/react-native';

import { buildLiveBoard, lateShift, missedShift, workingEntry } from '../../../../dev/fake-api/timeReview';
import type { Schemas } from '../../../api/types';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp, setConnected } from '../../../../dev/testing/renderApp';

async function openBoard(board: Partial<Schemas['LiveBoard']>) {
  const fakeApi = await startFakeApi({ id: 'manager-1', role: 'manager' });
  fakeApi.on('get', '/live-board', () => buildLiveBoard(board));
  fakeApi.on('get', '/time-entries/employees', () => ({
    items: [{ id: lateShift.userId, displayName: lateShift.userName, isFormer: false }],
  }));
  await renderApp(fakeApi);
  await navigateTo('Tabs', { screen: 'Team' });
  await screen.findByText(/^Updated/);
  return fakeApi;
}

test('shows the clock-in time and the time worked', async () => {
  await openBoard({ working: [workingEntry] });

  expect(screen.getByRole('button', { name: /Ana Ruiz/ })).toHaveTextContent(/In at 17:56.*0:18/);
});

test('shows how late a missing clock-in is', async () => {
  await openBoard({ missing: [lateShift] });

  expect(screen.getByRole('button', { name: /Filip Sikora/ })).toHaveTextContent(/Due 18:00.*14 min late/);
});

test('marks an entry without a shift', async () => {
  await openBoard({ working: [{ ...workingEntry, shiftId: undefined }] });

  expect(screen.getByText('No shift')).toBeOnTheScreen();
});

test('keeps the last board and its time while offline', async () => {
  const fakeApi = await openBoard({ working: [workingEntry] });

  await setConnected(fakeApi, false);

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated .*18:14$/)).toBeOnTheScreen();
});

test('opens a manual entry for the person who is missing', async () => {
  await openBoard({ missing: [lateShift] });

  fireEvent.press(screen.getByRole('button', { name: /Filip Sikora/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add time entry' }));

  expect(await screen.findByRole('button', { name: 'Employee: Filip Sikora' })).toBeOnTheScreen();
});

test('offers no replacement for a missed shift', async () => {
  await openBoard({ missed: [missedShift] });

  fireEvent.press(screen.getByRole('button', { name: /Filip Sikora/ }));

  expect(await screen.findByRole('button', { name: 'Record an absence' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Find a replacement' })).not.toBeOnTheScreen();
});

test('fills a manual entry with the times of a missed shift', async () => {
  await openBoard({ missed: [missedShift] });

  fireEvent.press(screen.getByRole('button', { name: /Filip Sikora/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add time entry' }));

  expect(await screen.findByRole('button', { name: 'Clock-in: 18:00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock-out: 02:00' })).toBeOnTheScreen();
});
