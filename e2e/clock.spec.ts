import type { Page } from '@playwright/test';

import type { Schemas } from '../app/api/types';
import {
  getInstantHoursAgo,
  listEntries,
  listStatuses,
  postClockIn,
  pressButton,
  publishShift,
  startFirstClockIn,
  waitForCachedText,
} from './support/clock';
import { API_URL } from './support/environment';
import { callApi, expect, openTab, signIn, test, type Organization } from './support/fixtures';

const API_PATTERN = `${API_URL}/**`;

/** Drops every request while the phone believes that it is connected. */
function blockApi(page: Page) {
  return page.route(API_PATTERN, (route) => route.abort());
}

function expireAccessToken(page: Page) {
  return page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('session') ?? '');
    session.tokens.accessToken = 'expired';
    localStorage.setItem('session', JSON.stringify(session));
  });
}

/** Adds the time that covers the last hour, as a manager would for a phone that is offline. */
function addRecentTime({ accounts, venueIds }: Organization) {
  return callApi(accounts.owner, 'POST', '/time-entries/manual', {
    userId: accounts.newStaff.id,
    venueId: venueIds[0],
    clockInAt: getInstantHoursAgo(1),
    clockOutAt: new Date().toISOString(),
    reason: 'Phone had no signal',
  });
}

test('a cold start without network and with an expired token clocks in and out', async ({
  openApp,
  organization,
}) => {
  await publishShift(organization, getInstantHoursAgo(1));
  const page = await openApp(organization.accounts.staff);
  await waitForCachedText(page, 'positionName');
  await blockApi(page);
  await expireAccessToken(page);

  await page.reload();
  await expect(page.getByText('Current shift')).toBeVisible();
  await startFirstClockIn(page);
  await pressButton(page, 'Clock out');
  await expect(page.getByText('Offline. Your clock-out is saved on this phone.')).toBeVisible();
  await page.unroute(API_PATTERN);

  await expect.poll(() => listStatuses(organization.accounts.staff), { timeout: 90_000 }).toEqual(['closed']);
});

test('a cold start without network shows a schedule that was never opened', async ({
  openApp,
  organization,
}) => {
  await publishShift(organization, new Date().toISOString());
  const page = await openApp(organization.accounts.staff);
  await waitForCachedText(page, 'positionName');
  await blockApi(page);

  await page.reload();
  await openTab(page, 'Schedule');

  await expect(page.getByText('1 shift · 8 h')).toBeVisible();
});

test('a clock-in whose response is lost is stored once', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.newStaff);
  await page.route(`${API_URL}/time-entries`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await startFirstClockIn(page);

  await expect(page.getByText('Clocked in', { exact: true })).toBeVisible();
  expect(await listStatuses(organization.accounts.newStaff)).toEqual(['open']);
});

test('an unsent clock-in survives sign-out and is sent only for its own user', async ({
  openApp,
  organization,
}) => {
  const { newStaff, staff } = organization.accounts;
  const page = await openApp(newStaff);
  const signOut = async () => {
    await openTab(page, 'Profile');
    await pressButton(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  };
  await blockApi(page);
  await startFirstClockIn(page);
  await signOut();
  await page.unroute(API_PATTERN);

  await signIn(page, staff);
  await expect(page.getByText('Not clocked in')).toBeVisible();
  await signOut();
  await signIn(page, newStaff);

  await expect.poll(() => listStatuses(newStaff)).toEqual(['open']);
  expect(await listEntries(staff)).toEqual([]);
});

test('a late clock-in for time that a manager added is shown as refused', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.accounts.newStaff);
  await page.context().setOffline(true);
  await startFirstClockIn(page);
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await addRecentTime(organization);

  await page.context().setOffline(false);

  await expect(page.getByText('Hours are already recorded for this time.')).toBeVisible();
  expect(await listEntries(organization.accounts.newStaff)).toHaveLength(1);
});

test('a missed clock-out is answered offline and followed by a clock-in', async ({
  openApp,
  organization,
}) => {
  const { staff, manager } = organization.accounts;
  await publishShift(organization, getInstantHoursAgo(20));
  await postClockIn(organization, staff, getInstantHoursAgo(20));
  const page = await openApp(staff);
  await pressButton(page, 'When did you leave?');
  await page.context().setOffline(true);

  await pressButton(page, 'Send to manager');
  await pressButton(page, 'Clock in');
  await pressButton(page, 'Harbor Bar');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(async () => (await listStatuses(staff)).sort()).toEqual(['closed', 'open']);
  const requests: Schemas['CorrectionRequestList'] = await callApi(manager, 'GET', '/correction-requests');
  expect(requests.items).toMatchObject([{ reason: 'Forgot to clock out', entryId: expect.any(String) }]);
});
