import type { Page } from '@playwright/test';

import type { Schemas } from '../../app/api/types';
import { addDays, getWeekStart } from '../../app/utils/date';
import { callApi, expect, getToday, openTab, type Organization } from './fixtures';

export function getCurrentWeek(weekOffset = 0) {
  return addDays(getWeekStart(getToday()), 7 * weekOffset);
}

/** Reads a week of the first venue as its manager. */
export function readWeek(
  { accounts, venueIds }: Organization,
  week = getCurrentWeek(),
): Promise<Schemas['ScheduleWeek']> {
  return callApi(accounts.manager, 'GET', `/shifts?venueId=${venueIds[0]}&week=${week}`);
}

/** Adds drafts at the first venue. Each defaults to the `staff` account on this week's Monday, 18:00 to 02:00. */
export async function createDrafts(
  organization: Organization,
  drafts: Partial<Schemas['CreateShiftRequest']>[],
) {
  const { accounts, venueIds } = organization;
  const { positionIds }: Schemas['Profile'] = await callApi(accounts.staff, 'GET', '/me');
  const defaults = {
    venueId: venueIds[0],
    userId: accounts.staff.id,
    positionId: positionIds[0],
    date: getCurrentWeek(),
    startTime: '18:00',
    endTime: '02:00',
  };
  await callApi(accounts.manager, 'POST', '/shifts/batch', {
    items: drafts.map((draft) => ({ ...defaults, ...draft })),
  });
}

export function publishCurrentWeek({ accounts, venueIds }: Organization) {
  return callApi(accounts.manager, 'POST', '/shifts/publish', {
    venueId: venueIds[0],
    week: getCurrentWeek(),
  });
}

export async function openBuilder(page: Page) {
  await openTab(page, 'Schedule');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
}

/** Returns the grid cell of an employee, or of "Open shifts", on an English weekday. */
export function getCell(page: Page, rowName: string, weekday: string) {
  return page.getByRole('button', { name: new RegExp(`^${rowName}, ${weekday}`) });
}
