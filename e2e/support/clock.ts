import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '../../app/api/types';
import { addDays, getDateOf, getTimeOfDayOf, getWeekStart } from '../../app/utils/date';
import type { LocationScenario } from '../../dev/stand-ins/location';
import { ORGANIZATION_TIMEZONE } from './environment';
import { callApi, expect, getToday, type Account, type Organization } from './fixtures';

const HOUR_MS = 3_600_000;

export function getInstantHoursAgo(hourCount: number) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

/** Publishes an eight-hour shift at Harbor Bar for the account `staff`. */
export async function publishShift({ accounts, venueIds }: Organization, startAt: string) {
  const { positionIds }: Schemas['Profile'] = await callApi(accounts.staff, 'GET', '/me');
  const date = getDateOf(startAt, ORGANIZATION_TIMEZONE);
  await callApi(accounts.owner, 'POST', '/shifts', {
    venueId: venueIds[0],
    userId: accounts.staff.id,
    positionId: positionIds[0],
    date,
    startTime: getTimeOfDayOf(startAt, ORGANIZATION_TIMEZONE),
    endTime: getTimeOfDayOf(Date.parse(startAt) + 8 * HOUR_MS, ORGANIZATION_TIMEZONE),
  });
  await callApi(accounts.owner, 'POST', '/shifts/publish', {
    venueId: venueIds[0],
    week: getWeekStart(date),
  });
}

/** Clocks `account` in at Harbor Bar from another phone. */
export function postClockIn({ venueIds }: Organization, account: Account, deviceTime: string) {
  return callApi(account, 'POST', '/time-entries', {
    clientId: randomUUID(),
    venueId: venueIds[0],
    deviceTime,
    sentAt: new Date().toISOString(),
    fix: { latitude: 52.52, longitude: 13.405, accuracyM: 20 },
  });
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Taps Clock in and continues past the explanation that precedes the first permission request. */
export async function startFirstClockIn(page: Page) {
  await pressButton(page, 'Clock in');
  await pressButton(page, 'Continue');
}

/** Restarts the app with another location scenario. */
export function relaunchWithLocation(page: Page, scenario: LocationScenario) {
  const url = new URL(page.url());
  url.searchParams.set('location', scenario);
  return page.goto(url.href);
}

/** Waits until the throttled write of the query cache contains `text`. */
export function waitForCachedText(page: Page, text: string) {
  return expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

export async function listEntries(account: Account) {
  const path = `/me/hours?from=${addDays(getToday(), -2)}&to=${addDays(getToday(), 1)}`;
  const hours: Schemas['OwnHours'] = await callApi(account, 'GET', path);
  return hours.entries.map(({ entry }) => entry);
}

export async function listStatuses(account: Account) {
  return (await listEntries(account)).map((entry) => entry.status);
}
