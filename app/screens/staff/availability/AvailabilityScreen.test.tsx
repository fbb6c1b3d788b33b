import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '../../../api/types';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';

const tuesdayMorning = { weekday: 2, startTime: '08:00', endTime: '12:00' };

async function openAvailability(initial: Schemas['Availability'] = { unavailablePeriods: [] }) {
  let availability = initial;
  const fakeApi = await startFakeApi();
  fakeApi.on('get', '/me/availability', () => availability);
  fakeApi.on('put', '/me/availability', ({ body }) => (availability = body));
  await renderApp(fakeApi);
  await navigateTo('Availability');
  const waitForSaved = (expected: Schemas['Availability']) =>
    waitFor(() => expect(availability).toEqual(expected));
  return { fakeApi, waitForSaved };
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('shows each weekday’s times and the preferred hours', async () => {
  await openAvailability({ unavailablePeriods: [tuesdayMorning], preferredWeeklyMinutes: 1200 });

  expect(await screen.findByRole('button', { name: /Tuesday/ })).toHaveTextContent(
    /Can’t work 08:00 – 12:00/,
  );
  expect(screen.getByText('20 h a week')).toBeOnTheScreen();
});

test('saves a whole day and keeps everything else', async () => {
  const { waitForSaved } = await openAvailability({
    unavailablePeriods: [tuesdayMorning],
    preferredWeeklyMinutes: 1200,
  });

  await pressControl('button', /Sunday/);
  await pressControl('radio', 'Not at all');
  await pressControl('button', 'Save');

  await waitForSaved({ unavailablePeriods: [tuesdayMorning, { weekday: 7 }], preferredWeeklyMinutes: 1200 });
});

test('removes a day’s times when it becomes available', async () => {
  const { waitForSaved } = await openAvailability({ unavailablePeriods: [tuesdayMorning] });

  await pressControl('button', /Tuesday/);
  await pressControl('radio', 'Any time');
  await pressControl('button', 'Save');

  await waitForSaved({ unavailablePeriods: [] });
});

test('refuses an end time that equals the start time', async () => {
  await openAvailability({ unavailablePeriods: [tuesdayMorning] });
  await pressControl('button', /Tuesday/);
  await pressControl('button', /Until/);
  fireEvent.changeText(await screen.findByLabelText('HH:mm'), '08:00');
  await pressControl('button', 'Done');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Choose a different end time.')).toBeOnTheScreen();
});

test('refuses preferred hours above the limit', async () => {
  await openAvailability();
  await pressControl('button', /Preferred hours/);

  fireEvent.changeText(await screen.findByLabelText('Hours a week'), '81');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter whole hours from 1 to 80.')).toBeOnTheScreen();
});

test('clears the preference when the field is emptied', async () => {
  const { waitForSaved } = await openAvailability({ unavailablePeriods: [], preferredWeeklyMinutes: 1200 });
  await pressControl('button', /Preferred hours/);

  fireEvent.changeText(await screen.findByLabelText('Hours a week'), '');
  await pressControl('button', 'Save');

  await waitForSaved({ unavailablePeriods: [] });
});

test('keeps the input and says why when saving fails', async () => {
  const { fakeApi } = await openAvailability();
  fakeApi.fail('put', '/me/availability', 500, {
    code: 'internal',
    message: 'Something went wrong on our side.',
  });
  await pressControl('button', /Preferred hours/);

  fireEvent.changeText(await screen.findByLabelText('Hours a week'), '20');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours a week')).toHaveDisplayValue('20');
});
