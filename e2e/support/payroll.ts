import type { Page } from '@playwright/test';
import { fromZonedTime } from 'date-fns-tz';

import { addDays, getWeekStart } from '../../app/utils/date';
import { ORGANIZATION_TIMEZONE } from './environment';
import { callApi, getToday, openTab, type Organization } from './fixtures';

export const lastMonday = addDays(getWeekStart(getToday()), -7);

export function buildEntryTimes(date: string) {
  return {
    clockInAt: fromZonedTime(`${date}T09:00`, ORGANIZATION_TIMEZONE),
    clockOutAt: fromZonedTime(`${date}T18:00`, ORGANIZATION_TIMEZONE),
  };
}

/** Adds nine hours for the account `newStaff`, who earns 10.00. */
export function addEntry({ accounts, venueIds }: Organization, date: string) {
  const entry = {
    userId: accounts.newStaff.id,
    venueId: venueIds[0],
    reason: 'Paper timesheet',
    ...buildEntryTimes(date),
  };
  return callApi(accounts.owner, 'POST', '/time-entries/manual', entry);
}

export async function add45HoursLastWeek(organization: Organization) {
  for (const dayIndex of [0, 1, 2, 3, 4]) await addEntry(organization, addDays(lastMonday, dayIndex));
}

export async function openHours(page: Page) {
  await openTab(page, 'Team');
  await page.getByRole('tab', { name: 'Hours & cost' }).click();
}

export async function openLastWeek(page: Page) {
  await openHours(page);
  await page.getByRole('button', { name: 'Previous' }).click();
}
