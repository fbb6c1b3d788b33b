import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildOpenEntry } from '../../../../dev/fake-api/clock';
import { readRecord, writeRecord } from '../../../store/clockQueue/record';
import { buildClockIn, buildClockOut, clockOwner } from '../../../../dev/testing/clockEvents';
import {
  findButton,
  pressButton,
  renderWithLocation,
  startClockApi,
} from '../../../../dev/testing/clockScreen';
import { launchApp, navigateTo, setConnected } from '../../../../dev/testing/renderApp';

const UNSENT_TIME = /14 Oct, 17:56 – 02:03 · Harbor Bar/;
const inactiveError = { code: 'inactive', message: 'Your account is inactive, contact your manager' };

function storeUnsentShift(refusal?: string) {
  const clockIn = buildClockIn('in-1');
  const events = [clockIn, buildClockOut('out-1', clockIn.entry)].map((event) => ({ ...event, refusal }));
  return writeRecord('user-1', { version: 1, owner: clockOwner, events, confirmedEntry: null });
}

describe('offline', () => {
  async function clockInOffline() {
    const fakeApi = await startClockApi();
    await renderWithLocation(fakeApi);
    await findButton('Clock in');
    await setConnected(fakeApi, false);
    await pressButton('Clock in');
    await screen.findByText('Waiting to sync');
    return fakeApi;
  }

  test('shows a clock-in at once', async () => {
    await clockInOffline();

    expect(await findButton('Clock out')).toBeOnTheScreen();
    expect(await screen.findByText('Offline. Your clock-in is saved on this phone.')).toBeOnTheScreen();
  });

  test('sends the clock-in on reconnect', async () => {
    const fakeApi = await clockInOffline();

    await setConnected(fakeApi, true);

    expect(await screen.findByText('Clocked in')).toBeOnTheScreen();
    expect(fakeApi.listRequests('post', '/time-entries')).toHaveLength(1);
  });

  test('warns before sign-out', async () => {
    await clockInOffline();

    await navigateTo('Profile');
    await pressButton('Sign out');

    expect(await screen.findByText(/1 clock time hasn’t reached your manager/)).toBeOnTheScreen();
  });
});

describe('a refused time', () => {
  test("appears with the server's reason", async () => {
    const fakeApi = await startClockApi();
    fakeApi.fail('post', '/time-entries', 409, {
      code: 'time_already_recorded',
      message: 'Already recorded.',
    });
    await renderWithLocation(fakeApi);

    await pressButton('Clock in');

    expect(await screen.findByText('Already recorded.')).toBeOnTheScreen();
    expect(await findButton('Clock in')).toBeOnTheScreen();
  });

  test('is replaced by a correction request', async () => {
    await storeUnsentShift('Too far');
    const fakeApi = await startClockApi();
    await renderWithLocation(fakeApi);

    await pressButton('Request correction');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'No GPS in the basement');
    await pressButton('Send request');

    await waitFor(async () => expect((await readRecord('user-1')).events).toEqual([]));
    expect(fakeApi.listRequests('post', '/correction-requests')[0]?.body).toMatchObject({
      entryClientId: 'in-1',
      clockInAt: '2024-10-14T15:56:00Z',
      clockOutAt: '2024-10-15T00:03:00Z',
    });
  });

  test('is discarded after a confirmation', async () => {
    await storeUnsentShift('Too far');
    await renderWithLocation(await startClockApi());
    await screen.findByText(UNSENT_TIME);

    await pressButton('Discard');
    await pressButton('Discard time');

    await waitFor(() => expect(screen.queryByText(UNSENT_TIME)).not.toBeOnTheScreen());
  });
});

describe('a missed clock-out', () => {
  async function renderOverdueEntry(clockInAt = '2024-10-14T15:56:00Z') {
    const fakeApi = await startClockApi({}, buildOpenEntry('overdue', clockInAt));
    await renderWithLocation(fakeApi);
    await findButton('When did you leave?');
    return fakeApi;
  }

  async function chooseClockOutTime(timeOfDay: string) {
    await pressButton('When did you leave?');
    await pressButton(/^Left at/);
    fireEvent.changeText(await screen.findByLabelText('HH:mm'), timeOfDay);
    await pressButton('Done');
  }

  async function submitAnswer(timeOfDay: string) {
    await chooseClockOutTime(timeOfDay);
    await pressButton('Send to manager');
  }

  test('becomes a correction request for the next morning', async () => {
    const fakeApi = await renderOverdueEntry();

    await submitAnswer('02:00');

    await waitFor(() =>
      expect(fakeApi.listRequests('post', '/correction-requests')[0]?.body).toMatchObject({
        entryClientId: 'overdue',
        clockInAt: '2024-10-14T15:56:00Z',
        clockOutAt: '2024-10-15T00:00:00.000Z',
      }),
    );
  });

  test('offers Clock in after an answer given offline', async () => {
    await setConnected(await renderOverdueEntry(), false);

    await submitAnswer('02:00');

    expect(await findButton('Clock in')).toBeOnTheScreen();
  });

  test('offers both occurrences of a time that a DST change repeats', async () => {
    await renderOverdueEntry('2024-10-26T18:00:00Z');

    await chooseClockOutTime('02:30');

    expect(await screen.findByRole('radio', { name: /6:30 worked/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /7:30 worked/ })).not.toBeChecked();
  });

  test('requires a time', async () => {
    await renderOverdueEntry();

    await pressButton('When did you leave?');
    await pressButton('Send to manager');

    expect(await screen.findByText('Choose the time you left.')).toBeOnTheScreen();
  });

  test('can be skipped to clock in', async () => {
    await renderOverdueEntry();

    await pressButton('When did you leave?');
    await pressButton('Skip and clock in');

    expect(await findButton('Clock out')).toBeOnTheScreen();
  });
});

describe("a deactivated user's unsent times", () => {
  test('appear when the session ends', async () => {
    await storeUnsentShift();
    const fakeApi = await startClockApi();
    fakeApi.fail('post', '/time-entries', 503, { code: 'unavailable', message: 'Unavailable' });
    await renderWithLocation(fakeApi);
    await setConnected(fakeApi, false);

    fakeApi.accessToken = 'revoked';
    fakeApi.fail('post', '/auth/refresh', 403, inactiveError);
    await setConnected(fakeApi, true);

    expect(await screen.findByText(UNSENT_TIME)).toBeOnTheScreen();
  });

  test('appear after a refused sign-in', async () => {
    await storeUnsentShift();
    const fakeApi = await startClockApi();
    fakeApi.fail('post', '/auth/login', 403, inactiveError);
    await launchApp(fakeApi);

    fireEvent.changeText(screen.getByLabelText('E-mail'), 'Ana@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'a typed password');
    await pressButton('Sign in');

    expect(await screen.findByText(UNSENT_TIME)).toBeOnTheScreen();
  });
});
