import type { Page } from '@playwright/test';

import { addDays } from '../../app/utils/date';
import { expect, openTab, test, type Organization } from '../support/fixtures';
import { createDrafts, getCell, getCurrentWeek, openBuilder } from '../support/schedule';
import { captureScreen } from '../support/screenshots';

/** Adds two overlapping drafts and three unassigned ones on this week's Friday. */
function createFridayDrafts(organization: Organization) {
  const date = addDays(getCurrentWeek(), 4);
  const unassigned = { date, userId: undefined };
  return createDrafts(organization, [
    { date },
    { date, startTime: '22:00', endTime: '06:00' },
    unassigned,
    unassigned,
    unassigned,
  ]);
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('builder', async ({ openApp, demoOrganization }) => {
  await createFridayDrafts(demoOrganization);
  const page = await openApp(demoOrganization.accounts.owner);
  await openBuilder(page);
  await page.getByRole('checkbox', { name: 'Evening' }).click();
  await captureScreen(page, 'builder-drafts');

  await pressButton(page, /conflicts?$/);
  await captureScreen(page, 'builder-conflicts');

  await page.getByRole('dialog').getByText('Overlaps with').first().click();
  await captureScreen(page, 'builder-shift');

  await pressButton(page, 'Edit or move');
  await captureScreen(page, 'builder-edit');

  await pressButton(page, 'Other date');
  await captureScreen(page, 'builder-other-date');

  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog', { name: 'Other date' })).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, /conflicts?$/);
  await page.getByRole('dialog').getByText('Overlaps with').first().click();
  await pressButton(page, 'Reassign');
  await page.getByRole('dialog').getByText('this week').first().click();
  await captureScreen(page, 'builder-reassign');

  await pressButton(page, 'Close');
  await getCell(page, 'Open shifts', 'Thursday').click();
  await captureScreen(page, 'builder-open-shift-form');

  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Friday' }).click();
  await captureScreen(page, 'builder-day');
});

test('copy and publish', async ({ openApp, organization }) => {
  await createDrafts(organization, [
    {},
    { userId: organization.accounts.newStaff.id },
    { userId: undefined },
  ]);
  const page = await openApp(organization.accounts.manager);
  await openTab(page, 'Schedule');
  await pressButton(page, 'Next');
  await pressButton(page, 'Copy previous week');
  await pressButton(page, 'Schedule options');
  await captureScreen(page, 'builder-menu');

  await pressButton(page, 'Copy previous week');
  await pressButton(page, 'Publish 3');
  await captureScreen(page, 'builder-publish');
});
