import { screen } from '@testing-library/react-native';

import { cornerCafe, harborBar } from '../../../../dev/fake-api/account';
import type { Schemas } from '../../../api/types';
import {
  findButton,
  pressButton,
  renderWithLocation,
  startClockApi,
} from '../../../../dev/testing/clockScreen';
import { navigateTo } from '../../../../dev/testing/renderApp';
import { getDateOf } from '../../../utils/date';

const HOUR_MS = 3_600_000;

function buildShift(hoursFromNow: number, positionName: string): Schemas['ShiftSummary'] {
  const startTime = Date.now() + hoursFromNow * HOUR_MS;
  return {
    id: positionName,
    venueId: harborBar.id,
    venueName: harborBar.name,
    positionId: 'position-1',
    positionName,
    date: getDateOf(startTime, 'Europe/Berlin'),
    startAt: new Date(startTime).toISOString(),
    endAt: new Date(startTime + 8 * HOUR_MS).toISOString(),
    status: 'published',
    note: '',
  };
}

async function renderHome(shifts: Schemas['ShiftSummary'][]) {
  const fakeApi = await startClockApi({ venues: [cornerCafe, harborBar] });
  fakeApi.on('get', '/me/shifts', () => ({ items: shifts }));
  await renderWithLocation(fakeApi);
}

test('says that there are no shifts this week', async () => {
  await renderHome([]);

  expect(await screen.findByText('No shifts this week')).toBeOnTheScreen();
});

test('shows the running shift on the clock card', async () => {
  await renderHome([buildShift(-1, 'Bartender')]);

  expect(await screen.findByText('Current shift')).toBeOnTheScreen();
  expect(screen.getByText('Bartender · Harbor Bar')).toBeOnTheScreen();
});

test("shows the running shift's note", async () => {
  await renderHome([{ ...buildShift(-1, 'Bartender'), note: 'Private party upstairs' }]);

  expect(await screen.findByText('“Private party upstairs”')).toBeOnTheScreen();
});

test("clocks in at the shift's venue without asking", async () => {
  await renderHome([buildShift(0.5, 'Bartender')]);

  await pressButton('Clock in');

  expect(await screen.findByText(/^Bartender · Harbor Bar · until/)).toBeOnTheScreen();
});

test('preselects the venue of a clock-in for a report', async () => {
  await renderHome([buildShift(0.5, 'Bartender')]);
  await pressButton('Clock in');
  await findButton('Clock out');

  await navigateTo('Tabs', { screen: 'Report' });

  expect(await findButton('Venue: Harbor Bar')).toBeOnTheScreen();
});

test('lists the next three shifts', async () => {
  await renderHome([1, 2, 3, 4].map((dayCount) => buildShift(dayCount * 24 + 2, `Position ${dayCount}`)));

  await screen.findByText('Position 3 · Harbor Bar');
  expect(screen.queryByText('Position 4 · Harbor Bar')).not.toBeOnTheScreen();
});

test('still offers Clock in when the shifts cannot be loaded', async () => {
  const fakeApi = await startClockApi();
  fakeApi.fail('get', '/me/shifts', 500, { code: 'internal', message: 'Server error' });
  await renderWithLocation(fakeApi);

  await screen.findByText('Your shifts didn’t load');

  expect(await findButton('Clock in')).toBeOnTheScreen();
});

test("adds overtime to this week's hours", async () => {
  const fakeApi = await startClockApi();
  fakeApi.on('get', '/me/hours', () => ({
    regularMinutes: 2400,
    overtimeMinutes: 70,
    entries: [],
    pendingRequests: [],
  }));
  await renderWithLocation(fakeApi);

  expect(await screen.findByText('41:10')).toBeOnTheScreen();
});
