import { fireEvent, screen } from '@testing-library/react-native';

import { addClockRoutes } from '../fake-api/clock';
import type { FakeApi } from '../fake-api/FakeApi';
import { LocationStandIn, type LocationScenario } from '../stand-ins/location';
import type { Schemas } from '../../app/api/types';
import { startFakeApi } from './fakeApi';
import { renderApp } from './renderApp';

export async function startClockApi(profile?: Partial<Schemas['Profile']>, openEntry?: Schemas['TimeEntry']) {
  const fakeApi = await startFakeApi(profile);
  addClockRoutes(fakeApi, openEntry);
  return fakeApi;
}

/** Renders the app on a phone whose user has already answered the location permission dialog. */
export async function renderWithLocation(fakeApi: FakeApi, scenario: LocationScenario = 'atVenue') {
  const location = new LocationStandIn(scenario);
  await location.requestPermission();
  await renderApp(fakeApi, { location });
  return location;
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}
