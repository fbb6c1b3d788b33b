import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { fromZonedTime } from 'date-fns-tz';

import { getDateOf, getTimeOfDayOf, getWeekStart } from '../../app/utils/date';
import { ORGANIZATION_TIMEZONE } from './environment';
import { callApi, expect, type Account, type Organization } from './fixtures';

export function toInstant(date: string, timeOfDay: string) {
  return fromZonedTime(`${date}T${timeOfDay}`, ORGANIZATION_TIMEZONE).toISOString();
}

export function getMinutesAgo(minutes: number) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

/** Sends a clock-in at the account's first venue and, with `offSiteClockOutAt`, a clock-out about 1 km from it. */
export async function recordEntry(account: Account, clockInAt: string, offSiteClockOutAt?: string) {
  const [venue] = (await callApi(account, 'GET', '/me')).venues;
  const fix = { latitude: venue.latitude + 0.0002, longitude: venue.longitude, accuracyM: 20 };
  const buildEvent = (deviceTime: string) => ({ clientId: randomUUID(), deviceTime, sentAt: new Date() });
  const entry = await callApi(account, 'POST', '/time-entries', {
    ...buildEvent(clockInAt),
    venueId: venue.id,
    fix,
  });
  if (!offSiteClockOutAt) return entry;
  return callApi(account, 'POST', '/time-entries/clock-out', {
    ...buildEvent(offSiteClockOutAt),
    entryClientId: entry.clientId,
    fix: { ...fix, latitude: venue.latitude + 0.01 },
  });
}

export async function chooseTime(page: Page, label: string, timeOfDay: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByLabel('HH:mm').fill(timeOfDay);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByLabel('HH:mm')).toBeHidden();
}

/** Publishes a shift of the account `newStaff` at the first venue. */
export async function publishShiftBetween(
  { accounts, venueIds }: Organization,
  startAt: string,
  endAt: string,
) {
  const date = getDateOf(startAt, ORGANIZATION_TIMEZONE);
  const { positionIds } = await callApi(accounts.newStaff, 'GET', '/me');
  await callApi(accounts.manager, 'POST', '/shifts', {
    venueId: venueIds[0],
    userId: accounts.newStaff.id,
    positionId: positionIds[0],
    date,
    startTime: getTimeOfDayOf(startAt, ORGANIZATION_TIMEZONE),
    endTime: getTimeOfDayOf(endAt, ORGANIZATION_TIMEZONE),
  });
  await callApi(accounts.manager, 'POST', '/shifts/publish', {
    venueId: venueIds[0],
    week: getWeekStart(date),
  });
}
