import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDayOff } from '../../../../dev/fake-api/requests';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import { startRequestsApi } from '../../../../dev/testing/requests';
import { addDays, getDateOf, getMonthStart } from '../../../utils/date';

const nextMonthStart = getMonthStart(getDateOf(Date.now(), 'Europe/Berlin'), 1);

async function openForm() {
  const fakeApi = await startRequestsApi();
  fakeApi.on('post', '/day-offs', () => buildDayOff());
  await renderApp(fakeApi);
  await navigateTo('DayOffForm');
  return fakeApi;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function selectDay(dayOfMonth: number) {
  fireEvent.press(screen.getByText(String(dayOfMonth)));
}

test('sends the selected range, type and reason', async () => {
  const fakeApi = await openForm();
  pressButton('Next');
  selectDay(10);
  selectDay(12);
  fireEvent.press(screen.getByRole('radio', { name: 'Personal' }));
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Moving house');

  pressButton('Send request');

  await screen.findByText('Request sent');
  expect(fakeApi.listRequests('post', '/day-offs')[0]?.body).toMatchObject({
    from: addDays(nextMonthStart, 9),
    to: addDays(nextMonthStart, 11),
    type: 'personal',
    reason: 'Moving house',
  });
});

test('requires a day', async () => {
  await openForm();

  pressButton('Send request');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

test('refuses a range of more than 30 days', async () => {
  await openForm();
  selectDay(1);
  pressButton('Next');

  selectDay(10);

  expect(await screen.findByText('Choose at most 30 days.')).toBeOnTheScreen();
});

test('retries a failed request with the same clientId', async () => {
  const fakeApi = await openForm();
  fakeApi.fail('post', '/day-offs', 500, { code: 'internal', message: 'Server failure.' });
  selectDay(10);
  pressButton('Send request');
  await screen.findByText('Server failure.');

  pressButton('Send request');

  await waitFor(() => expect(fakeApi.listRequests('post', '/day-offs')).toHaveLength(2));
  const [firstAttempt, secondAttempt] = fakeApi.listRequests('post', '/day-offs');
  expect(secondAttempt?.body).toEqual(firstAttempt?.body);
});
