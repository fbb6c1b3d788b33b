import { fireEvent, screen } from '@testing-library/react-native';

import { buildHoursEntry, buildHoursRow } from '../../../../dev/fake-api/payroll';
import { navigationRef } from '../../../navigation/NavigationRoot';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';

async function openEmployeeHours({ userId = 'user-2', hoursEntry = buildHoursEntry() } = {}) {
  const fakeApi = await startFakeApi({ id: 'manager-1', role: 'manager' });
  fakeApi.on('get', '/hours/{id}', () => ({
    row: buildHoursRow(),
    entries: [hoursEntry],
    pendingRequests: [],
  }));
  await renderApp(fakeApi);
  await navigateTo('EmployeeHours', { userId, userName: 'Ben Keller', from: '2026-10-05', to: '2026-10-11' });
  return screen.findByRole('button', { name: /18:04 – 02:19/ });
}

test('shows clocked times beside scheduled times in the organization’s timezone', async () => {
  expect(await openEmployeeHours()).toHaveTextContent(
    /18:04 – 02:19Scheduled 18:00 – 02:001:00 overtime8:15/,
  );
});

test('shows the rate and the cost', async () => {
  await openEmployeeHours();

  expect(screen.getByText('€10.00 an hour')).toBeOnTheScreen();
  expect(screen.getByText('€475.00')).toBeOnTheScreen();
});

test('opens an entry’s corrections and history', async () => {
  fireEvent.press(await openEmployeeHours());

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TimeEntryDetail',
    params: { entryId: 'entry-1' },
  });
});

test('marks a voided entry and hides its flags', async () => {
  const row = await openEmployeeHours({
    hoursEntry: buildHoursEntry({ status: 'voided', flags: ['offSite'] }),
  });

  expect(row).toHaveTextContent(/Voided/);
  expect(row).not.toHaveTextContent(/off-site/);
});

test('does not offer managers to add an entry for themselves', async () => {
  await openEmployeeHours({ userId: 'manager-1' });

  expect(screen.queryByRole('button', { name: 'Add time entry' })).not.toBeOnTheScreen();
});
