import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntryDetail } from '../../../../dev/fake-api/timeReview';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';

/** Submits a filled form whose first request fails; the next one succeeds. */
async function failFirstAttempt() {
  const fakeApi = await startFakeApi({ id: 'manager-1', role: 'manager' });
  fakeApi.on('get', '/time-entries/employees', () => ({
    items: [{ id: 'user-1', displayName: 'Ana Ruiz', isFormer: false }],
  }));
  fakeApi.fail('post', '/time-entries/manual', 500, { code: 'internal', message: 'The response was lost' });
  await renderApp(fakeApi);
  await navigateTo('ManualEntryForm', {
    userId: 'user-1',
    clockInAt: '2025-07-01T16:00:00Z',
    clockOutAt: '2025-07-02T00:00:00Z',
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Phone was dead' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('The response was lost');
  fakeApi.on('post', '/time-entries/manual', () => buildEntryDetail().entry);
  return fakeApi;
}

async function saveEntry() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Time entry added');
}

test('retries an unchanged entry under the same clientId', async () => {
  const fakeApi = await failFirstAttempt();

  await saveEntry();

  const [first, second] = fakeApi.listRequests('post', '/time-entries/manual');
  expect(second?.body).toEqual(first?.body);
});

test('sends an entry that was edited after a failure under a new clientId', async () => {
  const fakeApi = await failFirstAttempt();

  fireEvent.press(screen.getByRole('radio', { name: 'No GPS signal' }));
  await saveEntry();

  const [first, second] = fakeApi.listRequests('post', '/time-entries/manual');
  expect(second?.body.clientId).not.toBe(first?.body.clientId);
});
