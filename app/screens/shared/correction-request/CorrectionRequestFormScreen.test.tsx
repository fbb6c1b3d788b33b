import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeError } from '../../../../dev/fake-api/FakeApi';
import { buildCorrectionRequest } from '../../../../dev/fake-api/timeReview';
import type { MainParamList } from '../../../navigation/types';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp, setConnected } from '../../../../dev/testing/renderApp';

const summerTimes = { clockInAt: '2025-07-01T16:00:00Z', clockOutAt: '2025-07-02T00:00:00Z' };

async function openForm(params?: MainParamList['CorrectionRequestForm']) {
  const fakeApi = await startFakeApi();
  fakeApi.on('post', '/correction-requests', () => buildCorrectionRequest());
  await renderApp(fakeApi);
  await navigateTo('CorrectionRequestForm', params);
  return fakeApi;
}

function sendWithPresetReason() {
  fireEvent.press(screen.getByRole('radio', { name: 'Phone was dead' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

test('requires both times and a reason', async () => {
  await openForm();

  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

test.each([
  ['I left at two', 'No GPS signal · I left at two'],
  ['Phone was dead until two', 'No GPS signal until two'],
])('keeps the typed part of "%s" when a preset reason is chosen', async (text, expected) => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Reason'), text);

  fireEvent.press(screen.getByRole('radio', { name: 'No GPS signal' }));

  await waitFor(() => expect(screen.getByLabelText('Reason')).toHaveDisplayValue(expected));
});

test('refuses a clock-out in the future', async () => {
  const formatOffset = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
  await openForm({ clockInAt: formatOffset(-2), clockOutAt: formatOffset(2) });

  sendWithPresetReason();

  expect(await screen.findByText('This is in the future.')).toBeOnTheScreen();
});

test('sends the chosen occurrence of an ambiguous time', async () => {
  const fakeApi = await openForm({ clockInAt: '2025-10-25T18:00:00Z', clockOutAt: '2025-10-26T00:30:00Z' });

  fireEvent.press(screen.getByRole('radio', { name: '02:30, after the change' }));
  sendWithPresetReason();

  await screen.findByText('Request sent');
  expect(fakeApi.listRequests('post', '/correction-requests')[0]?.body).toMatchObject({
    clockOutAt: '2025-10-26T01:30:00.000Z',
  });
});

test('keeps the input when the request cannot be sent', async () => {
  const fakeApi = await openForm(summerTimes);
  await setConnected(fakeApi, false);

  sendWithPresetReason();

  await screen.findByText(/Can’t reach Tapshift/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Phone was dead');
});

test('sends a request that was edited after a failure under a new clientId', async () => {
  const fakeApi = await openForm(summerTimes);
  fakeApi.on('post', '/correction-requests', () => {
    throw new FakeError(500, { code: 'internal', message: 'The response was lost' });
  });
  sendWithPresetReason();
  await screen.findByText('The response was lost');
  fakeApi.on('post', '/correction-requests', () => buildCorrectionRequest());

  fireEvent.press(screen.getByRole('radio', { name: 'No GPS signal' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  await screen.findByText('Request sent');
  const [first, second] = fakeApi.listRequests('post', '/correction-requests');
  expect(second?.body.clientId).not.toBe(first?.body.clientId);
});
