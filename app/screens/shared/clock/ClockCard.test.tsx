import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cornerCafe, harborBar } from '../../../../dev/fake-api/account';
import { buildOpenEntry } from '../../../../dev/fake-api/clock';
import type { FakeApi } from '../../../../dev/fake-api/FakeApi';
import {
  findButton,
  pressButton,
  renderWithLocation,
  startClockApi,
} from '../../../../dev/testing/clockScreen';
import { renderApp } from '../../../../dev/testing/renderApp';

async function waitForRequest(fakeApi: FakeApi, route: '/time-entries' | '/time-entries/clock-out') {
  await waitFor(() => expect(fakeApi.listRequests('post', route)).toHaveLength(1));
  return fakeApi.listRequests('post', route)[0]?.body;
}

test('explains the permission before the first clock-in', async () => {
  await renderApp(await startClockApi());

  await pressButton('Clock in');
  await screen.findByText('Confirm you’re at the venue');
  await pressButton('Continue');

  expect(await findButton('Clock out')).toBeOnTheScreen();
});

test('clocks in with one tap once the permission is granted', async () => {
  const fakeApi = await startClockApi();
  await renderWithLocation(fakeApi);

  await pressButton('Clock in');

  expect(await waitForRequest(fakeApi, '/time-entries')).toMatchObject({
    venueId: harborBar.id,
    fix: { accuracyM: 20 },
  });
});

test('takes one fix for a double tap', async () => {
  const location = await renderWithLocation(await startClockApi());
  const getFreshFix = jest.spyOn(location, 'getFreshFix');
  const button = await findButton('Clock in');

  fireEvent.press(button);
  fireEvent.press(button);

  await findButton('Clock out');
  expect(getFreshFix).toHaveBeenCalledTimes(1);
});

test('asks for the venue without a current shift', async () => {
  const fakeApi = await startClockApi({ venues: [cornerCafe, harborBar] });
  await renderWithLocation(fakeApi);

  await pressButton('Clock in');
  await pressButton('Harbor Bar');

  expect(await waitForRequest(fakeApi, '/time-entries')).toMatchObject({ venueId: harborBar.id });
});

test('says so if the user has no venue', async () => {
  await renderWithLocation(await startClockApi({ venues: [] }));

  await pressButton('Clock in');

  expect(await screen.findByText('No venue yet')).toBeOnTheScreen();
});

test.each([
  ['far', 'You’re 900 m from Harbor Bar'],
  ['weak', 'Your location is too imprecise'],
  ['timeout', 'Couldn’t find your location'],
  ['denied', 'Location access is off'],
  ['approximate', 'Precise location is needed'],
  ['servicesOff', 'Turn on location'],
] as const)('rejects a clock-in in the scenario %s', async (scenario, expectedTitle) => {
  const fakeApi = await startClockApi();
  await renderWithLocation(fakeApi, scenario);

  await pressButton('Clock in');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(fakeApi.listRequests('post', '/time-entries')).toEqual([]);
});

test.each([
  ['denied', 'app'],
  ['approximate', 'app'],
  ['servicesOff', 'location'],
] as const)('in the scenario %s opens the %s settings', async (scenario, expectedPage) => {
  const location = await renderWithLocation(await startClockApi(), scenario);

  await pressButton('Clock in');
  await pressButton('Open Settings');

  expect(location.openedSettings).toEqual([expectedPage]);
});

test('opens My hours for a correction if there is no fix', async () => {
  await renderWithLocation(await startClockApi(), 'timeout');
  await pressButton('Clock in');

  await pressButton('My hours');

  expect(await screen.findByRole('heading', { name: 'My hours' })).toBeOnTheScreen();
});

test('clocks in on a retry from the venue', async () => {
  const location = await renderWithLocation(await startClockApi(), 'far');
  await pressButton('Clock in');
  await screen.findByText('Distance 900 m');

  location.scenario = 'atVenue';
  await pressButton('Try again');

  expect(await findButton('Clock out')).toBeOnTheScreen();
});

test('says so if the phone cannot store the event', async () => {
  const location = await renderWithLocation(await startClockApi());
  const fix = await location.getFreshFix();
  jest.spyOn(location, 'getFreshFix').mockImplementation(async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    return fix;
  });

  await pressButton('Clock in');

  expect(await screen.findByText('Your time wasn’t saved')).toBeOnTheScreen();
});

test.each(['atVenue', 'far', 'weak', 'approximate'] as const)(
  'clocks out of an entry from another phone in the scenario %s',
  async (scenario) => {
    const fakeApi = await startClockApi({}, buildOpenEntry('other-phone', new Date().toISOString()));
    await renderWithLocation(fakeApi, scenario);

    await pressButton('Clock out');

    expect(await waitForRequest(fakeApi, '/time-entries/clock-out')).toMatchObject({
      entryClientId: 'other-phone',
    });
  },
);
