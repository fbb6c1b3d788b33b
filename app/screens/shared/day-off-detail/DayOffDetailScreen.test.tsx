import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../dev/fake-api/account';
import { buildDayOff } from '../../../../dev/fake-api/requests';
import type { Schemas } from '../../../api/types';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import { pressSheetButton, startRequestsApi } from '../../../../dev/testing/requests';

async function openDayOff(
  role: Schemas['Role'],
  overrides: Partial<Schemas['DayOff']>,
  payrollLockedThrough?: string,
) {
  const organization = { ...buildProfile().organization, payrollLockedThrough };
  const fakeApi = await startRequestsApi({ role, organization });
  let dayOff = buildDayOff(overrides);
  fakeApi.on('get', '/day-offs/{id}', () => dayOff);
  fakeApi.on('patch', '/day-offs/{id}', ({ body }) => (dayOff = { ...dayOff, ...body }));
  await renderApp(fakeApi);
  await navigateTo('DayOffDetail', { dayOffId: dayOff.id });
  await screen.findByText(/ · 3 days/);
}

test('shows who rejected a request and their comment', async () => {
  await openDayOff('staff', { status: 'rejected', decidedByName: 'Marta Nowak', comment: 'Fully booked.' });

  expect(screen.getByText('Rejected by Marta Nowak')).toBeOnTheScreen();
  expect(screen.getByText('“Fully booked.”')).toBeOnTheScreen();
});

test('cancels a pending request after a confirmation', async () => {
  await openDayOff('staff', {});
  fireEvent.press(screen.getByRole('button', { name: 'Cancel request' }));

  await pressSheetButton('Cancel this request?', 'Cancel request');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('has no cancel button for an approved request', async () => {
  await openDayOff('staff', { status: 'approved' });

  expect(screen.queryByRole('button', { name: 'Cancel request' })).not.toBeOnTheScreen();
});

test('has no approve button for a manager’s own request', async () => {
  await openDayOff('manager', {});

  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('lets a manager revoke approved days off', async () => {
  await openDayOff('manager', { userId: 'user-2', status: 'approved' });
  fireEvent.press(screen.getByRole('button', { name: 'Revoke days off' }));

  await pressSheetButton('Revoke these days off?', 'Revoke days off');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('says which days a revocation removes when they span the payroll lock', async () => {
  await openDayOff('manager', { userId: 'user-2', status: 'approved' }, '2099-01-13');

  fireEvent.press(screen.getByRole('button', { name: 'Revoke days off' }));

  expect(
    await screen.findByText(/ · 2 days\s+Payroll is locked through .*13.*stay approved/),
  ).toBeOnTheScreen();
});

test('words an absence that a manager entered as recorded', async () => {
  await openDayOff('staff', { status: 'approved', isRecorded: true });

  expect(screen.getByText(/^Vacation · recorded/)).toBeOnTheScreen();
});
