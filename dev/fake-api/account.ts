import type { Schemas } from '../../app/api/types';
import type { FakeApi } from './FakeApi';

export const harborBar: Schemas['Venue'] = {
  id: 'venue-1',
  name: 'Harbor Bar',
  latitude: 52.52,
  longitude: 13.405,
  geofenceRadiusM: 150,
  active: true,
};

export const cornerCafe: Schemas['Venue'] = {
  ...harborBar,
  id: 'venue-2',
  name: 'Corner Café',
  latitude: 52.538,
};

export function buildProfile(overrides: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  const venues = overrides.venues ?? [harborBar];
  return {
    id: 'user-1',
    orgId: 'organization-1',
    displayName: 'Ana Ruiz',
    email: 'ana@example.com',
    role: 'staff',
    locale: 'en',
    active: true,
    venues,
    venueIds: venues.map((venue) => venue.id),
    positionIds: ['position-1'],
    pushEnabled: true,
    emailEnabled: true,
    shiftReminderEnabled: true,
    clockOutReminderEnabled: true,
    organization: { id: 'organization-1', name: 'Harbor Group', currency: 'EUR', timezone: 'Europe/Berlin' },
    positions: [
      { id: 'position-1', name: 'Bartender' },
      { id: 'position-2', name: 'Waiter' },
    ],
    shiftTemplates: [
      { id: 'template-1', name: 'morning', start: '07:00', end: '15:00' },
      { id: 'template-2', name: 'afternoon', start: '12:00', end: '18:00' },
      { id: 'template-3', name: 'evening', start: '18:00', end: '02:00' },
      { id: 'template-4', name: 'night', start: '22:00', end: '06:00' },
    ],
    ...overrides,
  };
}

/** Serves sign-in and the profile for one user. Any credentials are accepted. */
export function addAccountRoutes(fakeApi: FakeApi, initialProfile: Schemas['Profile']) {
  let profile = initialProfile;
  const issueTokens = () => ({
    accessToken: fakeApi.accessToken,
    refreshToken: `refresh-${fakeApi.accessToken}`,
    userId: profile.id,
  });

  fakeApi.on('post', '/auth/login', issueTokens);
  fakeApi.on('post', '/auth/refresh', issueTokens);
  fakeApi.on('post', '/auth/logout', () => undefined);
  fakeApi.on('post', '/auth/forgot', () => undefined);
  fakeApi.on('put', '/me/password', () => undefined);
  fakeApi.on('get', '/me', () => profile);
  fakeApi.on('patch', '/me', ({ body }) => (profile = { ...profile, ...body }));
  fakeApi.on('get', '/me/shifts', () => ({ items: [] }));
  fakeApi.on('get', '/me/clock', () => ({ hasPendingCorrection: false }));
}
