import type { Page } from '@playwright/test';

import { callApi, expect, openTab, test, type Organization } from './support/fixtures';
import { createDrafts, getCell, openBuilder, readWeek } from './support/schedule';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Adds unassigned drafts on Monday evening. The venue has three bartenders. */
async function createUnassignedDrafts(organization: Organization, draftCount: number) {
  const { positions } = await callApi(organization.accounts.manager, 'GET', '/me');
  const positionId = positions.find(({ name }: { name: string }) => name === 'Bartender').id;
  await createDrafts(organization, Array(draftCount).fill({ userId: undefined, positionId }));
}

async function countUnassigned(organization: Organization) {
  return (await readWeek(organization)).items.filter((shift) => !shift.userId).length;
}

test('an employee’s availability shows in the builder and warns', async ({ openApp, organization }) => {
  const staffPage = await openApp(organization.accounts.staff);
  await openTab(staffPage, 'Requests');
  await staffPage.getByRole('button', { name: 'Availability' }).click();
  await staffPage.getByRole('button', { name: /Monday.*Any time/ }).click();
  await staffPage.getByRole('radio', { name: 'Partly' }).click();
  await getButton(staffPage, 'Save').click();
  await expect(staffPage.getByText('Availability saved')).toBeVisible();
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  const cell = getCell(page, 'Ana Ruiz', 'Monday');
  await expect(cell).toHaveAccessibleName(/Can’t work 08:00 – 16:00/);

  await page.getByRole('checkbox', { name: 'Morning' }).click();
  await cell.click();

  await expect(cell).toHaveAccessibleName(/Not available at this time/);
});

test('a manager sets preferred hours from More', async ({ openApp, organization }) => {
  const { manager } = organization.accounts;
  const page = await openApp(manager);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Availability' }).click();

  await page.getByRole('button', { name: 'Preferred hours' }).click();
  await page.getByLabel('Hours a week').fill('25');
  await getButton(page, 'Save').click();

  await expect(page.getByText('25 h a week')).toBeVisible();
  expect((await callApi(manager, 'GET', '/me/availability')).preferredWeeklyMinutes).toBe(1500);
});

test('one undo reopens all the shifts that auto-fill assigned', async ({ openApp, organization }) => {
  await createUnassignedDrafts(organization, 3);
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  await getButton(page, 'Auto-fill').click();
  await expect(page.getByText('3 shifts filled')).toBeVisible();
  expect(await countUnassigned(organization)).toBe(0);

  await getButton(page, 'Undo').click();

  await expect.poll(() => countUnassigned(organization)).toBe(3);
});

test('auto-fill says why a shift stays open', async ({ openApp, organization }) => {
  await callApi(organization.accounts.staff, 'PUT', '/me/availability', {
    unavailablePeriods: [{ weekday: 1 }],
  });
  await createUnassignedDrafts(organization, 3);
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);

  await getButton(page, 'Auto-fill').click();

  const sheet = page.getByRole('dialog', { name: 'Auto-fill' });
  await expect(sheet).toContainText('1 shift is still open');
  await expect(sheet).toContainText('1 person isn’t available');
  await expect(sheet).toContainText('2 people are already working');
});
