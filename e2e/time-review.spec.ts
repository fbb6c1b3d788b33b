import type { Page } from '@playwright/test';

import { addDays, getMonthStart, getTimeOfDayOf, getWeekStart } from '../app/utils/date';
import { ORGANIZATION_TIMEZONE } from './support/environment';
import { callApi, expect, getToday, openTab, test, type Account } from './support/fixtures';
import {
  chooseTime,
  getMinutesAgo,
  publishShiftBetween,
  recordEntry,
  toInstant,
} from './support/timeEntries';

const workDate = addDays(getToday(), -2);

function recordOffSiteEntry(account: Account) {
  return recordEntry(account, toInstant(workDate, '10:00'), toInstant(workDate, '18:00'));
}

async function getStoredEntry(account: Account, entryId: string) {
  return (await callApi(account, 'GET', `/time-entries/${entryId}`)).entry;
}

async function openFlaggedEntry(page: Page) {
  await page.getByRole('button', { name: '1 time entry to review' }).click();
  await page.getByRole('button', { name: /^Noah.*off-site/ }).click();
}

test('the live board moves a late person to "Working now" when they clock in', async ({
  openApp,
  organization,
}) => {
  await publishShiftBetween(organization, getMinutesAgo(180), getMinutesAgo(-180));
  const page = await openApp(organization.accounts.manager);
  await page.getByRole('button', { name: '0 of 1 clocked in' }).click();
  await expect(page.getByText('Missing clock-in · 1')).toBeVisible();

  await recordEntry(organization.accounts.newStaff, getMinutesAgo(0));

  await expect(page.getByText('Working now · 1')).toBeVisible({ timeout: 45_000 });
  await expect(page.getByText('Missing clock-in · 1')).toBeHidden();
});

test('a missed shift leaves the live board when its time is added', async ({ openApp, organization }) => {
  const yesterday = addDays(getToday(), -1);
  await publishShiftBetween(organization, toInstant(yesterday, '10:00'), toInstant(yesterday, '18:00'));
  const page = await openApp(organization.accounts.manager);
  await page.getByRole('button', { name: '1 missed shift' }).click();

  await page.getByRole('button', { name: /^Noah/ }).click();
  await page.getByRole('button', { name: 'Add time entry' }).click();
  await page.getByRole('radio', { name: 'Forgot to clock in' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('People appear here as soon as they clock in')).toBeVisible();
});

test('an absence recorded from a missed shift is for the date of the shift', async ({
  openApp,
  organization,
}) => {
  const { manager, newStaff } = organization.accounts;
  const yesterday = addDays(getToday(), -1);
  await publishShiftBetween(organization, toInstant(yesterday, '10:00'), toInstant(yesterday, '18:00'));
  const page = await openApp(manager);
  await page.getByRole('button', { name: '1 missed shift' }).click();

  await page.getByRole('button', { name: /^Noah/ }).click();
  await page.getByRole('button', { name: 'Record an absence', exact: true }).click();
  await page.getByRole('button', { name: 'Record absence', exact: true }).click();

  await expect
    .poll(async () => (await callApi(newStaff, 'GET', '/me/day-offs')).items)
    .toMatchObject([{ from: yesterday, to: yesterday }]);
});

test('a manager accepts an off-site clock-out from Home', async ({ openApp, organization }) => {
  await recordOffSiteEntry(organization.accounts.newStaff);
  const page = await openApp(organization.accounts.manager);
  await openFlaggedEntry(page);

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('Reviewed and accepted')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a manager corrects a clock-out, and the history keeps the earlier time', async ({
  openApp,
  organization,
}) => {
  await recordOffSiteEntry(organization.accounts.newStaff);
  const page = await openApp(organization.accounts.manager);
  await openFlaggedEntry(page);

  await page.getByRole('button', { name: 'Correct', exact: true }).click();
  await chooseTime(page, 'Clock-out', '17:30');
  await page.getByRole('radio', { name: 'Forgot to clock out' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Before: 10:00 – 18:00 · 8:00 h')).toBeVisible();
  await expect(page.getByText('7:30 h', { exact: true })).toBeVisible();
});

test('a manager voids an entry with a reason', async ({ openApp, organization }) => {
  const entry = await recordOffSiteEntry(organization.accounts.newStaff);
  const page = await openApp(organization.accounts.manager);
  await openFlaggedEntry(page);

  await page.getByRole('button', { name: 'Void this entry' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Clocked in by mistake');
  await page.getByRole('button', { name: 'Void entry' }).click();

  await expect(page.getByText('Voided', { exact: true })).toBeVisible();
  expect((await getStoredEntry(organization.accounts.newStaff, entry.id)).status).toBe('voided');
});

test('a manager adds an entry that ends after midnight', async ({ openApp, organization }) => {
  const { manager, newStaff } = organization.accounts;
  const date = addDays(getMonthStart(getToday(), -1), 9);
  const page = await openApp(manager);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Time review' }).click();

  await page.getByRole('button', { name: 'Add time entry' }).click();
  await page.getByRole('button', { name: 'Employee:' }).click();
  await page.getByRole('radio', { name: /^Noah/ }).click();
  await page.getByRole('button', { name: 'Date of clock-in:' }).click();
  await page.getByRole('button', { name: 'Previous' }).click();
  await page.getByRole('checkbox', { name: /^10 / }).click();
  await chooseTime(page, 'Clock-in', '20:00');
  await chooseTime(page, 'Clock-out', '04:00');
  await page.getByRole('radio', { name: 'Phone was dead' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Time entry added').first()).toBeVisible();
  const hours = await callApi(newStaff, 'GET', `/me/hours?from=${date}&to=${date}`);
  expect(hours.regularMinutes).toBe(480);
});

test('staff ask for a correction, and approval changes the entry', async ({ openApp, organization }) => {
  const { manager, newStaff } = organization.accounts;
  const entry = await recordOffSiteEntry(newStaff);
  const staffPage = await openApp(newStaff);
  await staffPage.getByRole('button', { name: 'This week' }).click();
  if (workDate < getWeekStart(getToday())) await staffPage.getByRole('button', { name: 'Previous' }).click();
  await staffPage.getByRole('button', { name: /10:00 – 18:00/ }).click();
  await staffPage.getByRole('button', { name: 'Request a correction' }).click();
  await chooseTime(staffPage, 'Clock-in', '09:15');
  await staffPage.getByRole('radio', { name: 'No GPS signal' }).click();
  await staffPage.getByRole('button', { name: 'Send request' }).click();
  await expect(staffPage.getByRole('button', { name: 'Withdraw request' })).toBeVisible();

  const managerPage = await openApp(manager);
  await managerPage.getByRole('button', { name: '1 correction request' }).click();
  await managerPage.getByRole('button', { name: 'No GPS signal' }).click();
  await managerPage.getByRole('button', { name: 'Approve' }).click();

  await expect(managerPage.getByText('No pending requests')).toBeVisible();
  const { clockInAt } = await getStoredEntry(newStaff, entry.id);
  expect(getTimeOfDayOf(clockInAt, ORGANIZATION_TIMEZONE)).toBe('09:15');
});
