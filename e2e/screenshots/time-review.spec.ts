import type { Page } from '@playwright/test';

import { addDays } from '../../app/utils/date';
import { callApi, getToday, openTab, test, type Organization } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import {
  chooseTime,
  getMinutesAgo,
  publishShiftBetween,
  recordEntry,
  toInstant,
} from '../support/timeEntries';

/** Gives the account `newStaff` a flagged entry with a pending correction request, and an open entry. */
async function arrangeReview({ accounts, venueIds }: Organization) {
  const date = addDays(getToday(), -2);
  const clockInAt = toInstant(date, '18:04');
  const entry = await recordEntry(accounts.newStaff, clockInAt, toInstant(addDays(date, 1), '02:41'));
  await callApi(accounts.newStaff, 'POST', '/correction-requests', {
    venueId: venueIds[0],
    entryId: entry.id,
    clockInAt,
    clockOutAt: toInstant(addDays(date, 1), '02:15'),
    reason: 'I only remembered to clock out on the bus.',
  });
  await recordEntry(accounts.newStaff, getMinutesAgo(104));
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('live board actions', async ({ openApp, demoOrganization }) => {
  await arrangeReview(demoOrganization);
  const page = await openApp(demoOrganization.accounts.manager);
  await openTab(page, 'Team');
  await clickButton(page, /Due |\d – \d/);
  await captureScreen(page, 'live-board-actions');
});

test('missed shift', async ({ openApp, demoOrganization }) => {
  const yesterday = addDays(getToday(), -1);
  await publishShiftBetween(demoOrganization, toInstant(yesterday, '10:00'), toInstant(yesterday, '18:00'));
  const page = await openApp(demoOrganization.accounts.manager);
  await captureScreen(page, 'manager-home-missed');

  await clickButton(page, /missed shift/);
  await captureScreen(page, 'live-board-missed');

  await clickButton(page, /^Noah/);
  await captureScreen(page, 'live-board-missed-actions');
});

test('invalid manual entry', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.owner);
  await openTab(page, 'More');
  await clickButton(page, 'Time review');
  await clickButton(page, 'Add time entry');
  await clickButton(page, 'Save');
  await captureScreen(page, 'manual-entry-invalid');
});

test('review', async ({ openApp, demoOrganization }) => {
  await arrangeReview(demoOrganization);
  const page = await openApp(demoOrganization.accounts.manager);
  await clickButton(page, /to review/);
  await clickButton(page, /^Noah/);
  await captureScreen(page, 'time-entry-flagged');

  await clickButton(page, /^Correct$/);
  await chooseTime(page, 'Clock-out', '02:20');
  await page.getByRole('radio', { name: 'Forgot to clock out' }).click();
  await captureScreen(page, 'entry-correction-filled');

  await clickButton(page, 'Save');
  await captureScreen(page, 'time-entry-corrected');

  await clickButton(page, 'Void this entry');
  await captureScreen(page, 'time-entry-void');
});

test('own correction request', async ({ openApp, organization }) => {
  await arrangeReview(organization);
  const page = await openApp(organization.accounts.newStaff);
  await clickButton(page, 'This week');
  await clickButton(page, 'My corrections');
  await captureScreen(page, 'my-corrections-pending');

  await clickButton(page, 'Pending');
  await captureScreen(page, 'own-correction');
});
