import { fireEvent, screen } from '@testing-library/react-native';

import { buildHoursEntry, buildUnreviewedItem } from '../../../../dev/fake-api/payroll';
import type { Schemas } from '../../../api/types';
import { navigationRef } from '../../../navigation/NavigationRoot';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';

async function openMyHours(overrides: Partial<Schemas['OwnHours']> = {}) {
  const fakeApi = await startFakeApi();
  const hours = {
    regularMinutes: 2400,
    overtimeMinutes: 300,
    entries: [buildHoursEntry()],
    pendingRequests: [],
    ...overrides,
  };
  fakeApi.on('get', '/me/hours', () => hours);
  await renderApp(fakeApi);
  await navigateTo('MyHours');
  await screen.findByText('Hours worked');
}

test('shows the totals and entries without money', async () => {
  await openMyHours();

  for (const text of ['45:00', '40:00', '5:00', '18:04 – 02:19'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(/€|Cost/)).not.toBeOnTheScreen();
});

test('requests a correction for the chosen entry', async () => {
  await openMyHours();

  fireEvent.press(screen.getByRole('button', { name: 'Request a correction' }));
  fireEvent.press(await screen.findByRole('button', { name: /9 Oct, 18:04 – 02:19/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'CorrectionRequestForm',
    params: { entryId: 'entry-1' },
  });
});

test('requests a missing entry directly if the period has none', async () => {
  await openMyHours({ entries: [] });

  fireEvent.press(screen.getByRole('button', { name: 'Request a correction' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'CorrectionRequestForm', params: undefined });
});

test('opens a pending correction request', async () => {
  await openMyHours({
    pendingRequests: [buildUnreviewedItem({ kind: 'correctionRequest', id: 'request-1' })],
  });

  fireEvent.press(screen.getByRole('button', { name: /Pending/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'CorrectionRequestDetail',
    params: { requestId: 'request-1' },
  });
});

test('loads the hours after a retry', async () => {
  const fakeApi = await startFakeApi();
  fakeApi.fail('get', '/me/hours', 500, { code: 'internal', message: 'Something went wrong on our side.' });
  await renderApp(fakeApi);
  await navigateTo('MyHours');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeApi.on('get', '/me/hours', () => ({
    regularMinutes: 0,
    overtimeMinutes: 0,
    entries: [],
    pendingRequests: [],
  }));

  fireEvent.press(retryButton);

  expect(await screen.findByText('No hours in this period')).toBeOnTheScreen();
});
