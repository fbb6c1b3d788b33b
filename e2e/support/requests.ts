import type { Page } from '@playwright/test';

import type { Schemas } from '../../app/api/types';
import { addDays, getWeekStart } from '../../app/utils/date';
import { callApi, getToday, openTab, type Account, type Organization } from './fixtures';

/** Returns a date of next week, which has not started at any hour. `dayIndex` 0 is Monday. */
export function getNextWeekDate(dayIndex: number) {
  return addDays(getWeekStart(getToday()), 7 + dayIndex);
}

/** Publishes a waiter's shift at Harbor Bar, from 10:00 to 20:00. Without `userId` it is unassigned. */
export async function publishWaiterShift(
  { accounts, venueIds: [venueId] }: Organization,
  shift: { date: string; userId?: string; note?: string },
): Promise<Schemas['Shift']> {
  const { positions }: Schemas['Profile'] = await callApi(accounts.manager, 'GET', '/me');
  const positionId = positions.find(({ name }) => name === 'Waiter')?.id;
  const body = { venueId, positionId, startTime: '10:00', endTime: '20:00', ...shift };
  const { id } = await callApi(accounts.manager, 'POST', '/shifts', body);
  await callApi(accounts.manager, 'POST', '/shifts/publish', { venueId, week: getWeekStart(shift.date) });
  return callApi(accounts.manager, 'GET', `/shifts/${id}`);
}

export async function openRequestsInbox(page: Page) {
  await openTab(page, 'Inbox');
  await page.getByRole('tab', { name: /^Requests/ }).click();
}

export async function openNextWeek(page: Page) {
  await openTab(page, 'Schedule');
  await page.getByRole('button', { name: 'Next', exact: true }).click();
}

/** Taps a button and then the button of the same name in the sheet that it opens. */
export async function confirmAction(page: Page, name: string, comment?: string) {
  await page.getByRole('button', { name, exact: true }).click();
  const sheet = page.getByRole('dialog');
  if (comment) await sheet.getByLabel('Comment (optional)').fill(comment);
  await sheet.getByRole('button', { name, exact: true }).click();
}

export function requestDayOff(account: Account, date: string) {
  return callApi(account, 'POST', '/day-offs', { from: date, to: date, type: 'personal' });
}
