import AsyncStorage from '@react-native-async-storage/async-storage';

import { readRecord } from './clockQueue/record';
import { restorePreferences, usePreferences } from './preferences';
import { getReportDraft, restoreReportDraft } from './reportDraft';
import { restoreReportQueue, useReportQueue } from './reportQueue';
import { restoreSession, useSession } from './session';

// These values are what released versions have written to phones. Never edit one: add the next version beside it.

test('opens version 1 of the clock queue', async () => {
  const entry = {
    clientId: 'in-1',
    venueId: 'venue-1',
    venueName: 'Harbor Bar',
    clockInAt: '2026-10-14T16:00:00.000Z',
  };
  const fix = { latitude: 52.52, longitude: 13.405, accuracyM: 20, mocked: false };
  const clockOutAt = '2026-10-15T00:00:00.000Z';
  const stored = {
    version: 1,
    owner: { email: 'ana@example.com', timeZone: 'Europe/Berlin' },
    events: [
      { type: 'clockIn', clientId: 'in-1', entry, fix, refusal: 'Too far' },
      { type: 'clockOut', clientId: 'out-1', entry, fix, clockOutAt },
      { type: 'correctionRequest', clientId: 'request-1', entry, clockOutAt, reason: 'Forgot' },
    ],
    confirmedEntry: { ...entry, hasPendingCorrection: false },
  };
  await AsyncStorage.setItem('clock-queue:user-1', JSON.stringify(stored));

  expect(await readRecord('user-1')).toEqual(stored);
});

test('opens version 1 of the report queue', async () => {
  const report = {
    clientId: 'report-1',
    userId: 'user-1',
    venueId: 'venue-1',
    type: 'damage',
    title: 'Ice machine',
    description: '',
    photoKeys: ['photo-1.jpg'],
  };
  await AsyncStorage.setItem('reportQueue', JSON.stringify({ version: 1, reports: [report] }));

  await restoreReportQueue();

  expect(useReportQueue.getState().reports).toEqual([report]);
});

test('opens version 1 of the report draft', async () => {
  const draft = { type: 'damage', title: 'Ice machine', description: 'Leaks', photoKeys: ['photo-1.jpg'] };
  await AsyncStorage.setItem('report-draft:user-1', JSON.stringify({ version: 1, draft }));

  await restoreReportDraft('user-1');

  expect(getReportDraft('user-1')).toEqual(draft);
});

test('opens version 1 of the session', async () => {
  const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1', userId: 'user-1' };
  await AsyncStorage.setItem('session', JSON.stringify({ version: 1, tokens }));

  await restoreSession(AsyncStorage);

  expect(useSession.getState().tokens).toEqual(tokens);
});

test('opens version 1 of the preferences', async () => {
  const stored = {
    version: 1,
    theme: 'dark',
    locale: 'el',
    isLocaleUnsaved: true,
    selectedVenueId: 'venue-1',
    showsAllVenues: false,
  };
  await AsyncStorage.setItem('preferences', JSON.stringify(stored));

  await restorePreferences();

  expect(usePreferences.getState()).toEqual(stored);
});
