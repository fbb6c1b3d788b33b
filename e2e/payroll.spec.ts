import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addDays, getMonthStart, getWeekStart } from '../app/utils/date';
import { callApi, expect, getToday, test } from './support/fixtures';
import {
  add45HoursLastWeek,
  addEntry,
  buildEntryTimes,
  lastMonday,
  openHours,
  openLastWeek,
} from './support/payroll';
import { publishWaiterShift } from './support/requests';

async function downloadExport(page: Page, optionName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: optionName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('an employee’s row opens their entries', async ({ openApp, organization }) => {
  await add45HoursLastWeek(organization);
  const page = await openApp(organization.accounts.manager);
  await openLastWeek(page);

  await page.getByRole('button', { name: /Noah/ }).click();

  await expect(page.getByRole('button', { name: /09:00 – 18:00/ })).toHaveCount(5);
});

test('a shift worked without a clock-in is found and paid at payroll', async ({ openApp, organization }) => {
  await publishWaiterShift(organization, { date: lastMonday, userId: organization.accounts.newStaff.id });
  const page = await openApp(organization.accounts.manager);
  await openLastWeek(page);

  await page.getByRole('button', { name: '1 missed shift' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /Noah/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add time entry' }).click();
  await page.getByLabel('Reason').fill('Phone was dead');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Noah/ })).toContainText('€100.00');
  await expect(page.getByRole('button', { name: '1 missed shift' })).toBeHidden();
});

test('custom dates cover the 26th to the 25th', async ({ openApp, organization }) => {
  const weekStart = getWeekStart(getToday());
  const from = addDays(getMonthStart(weekStart, -2), 25);
  const to = addDays(getMonthStart(weekStart, -1), 24);
  for (const date of [addDays(from, -1), from, to, addDays(to, 1)]) await addEntry(organization, date);
  const page = await openApp(organization.accounts.manager);
  await openHours(page);
  await page.getByRole('button', { name: /^Custom dates/ }).click();
  const calendar = page.getByRole('dialog', { name: 'Custom dates' });

  await calendar.getByRole('button', { name: 'Previous' }).click({ clickCount: 2 });
  await calendar.getByRole('checkbox', { name: /^26 / }).click();
  await calendar.getByRole('button', { name: 'Next' }).click();
  await calendar.getByRole('checkbox', { name: /^25 / }).click();
  await calendar.getByRole('button', { name: /^Show/ }).click();

  await expect(page.getByLabel('Total: €180.00, 18:00 regular')).toBeVisible();
});

test('the PDF and both CSV files hold the figures', async ({ openApp, organization }) => {
  await add45HoursLastWeek(organization);
  const page = await openApp(organization.accounts.manager);
  await openLastWeek(page);

  await page.getByRole('button', { name: 'Export' }).click();

  expect(await downloadExport(page, 'Payroll sheet (PDF)')).toContain(
    '<td>€10.00</td><td>40.00</td><td>5.00</td>',
  );
  expect(await downloadExport(page, 'Summary (CSV)')).toMatch(
    /^\uFEFFEmployee number,.*,10\.00,40\.00,5\.00,2700,0,0,0,475\.00,EUR\r\n$/s,
  );
  expect((await downloadExport(page, 'Entries (CSV)')).match(/Paper timesheet/g)).toHaveLength(5);
});

test('a pending correction request blocks the export and opens in one tap', async ({
  openApp,
  organization,
}) => {
  const request = {
    venueId: organization.venueIds[0],
    reason: 'My phone was dead',
    ...buildEntryTimes(lastMonday),
  };
  await callApi(organization.accounts.newStaff, 'POST', '/correction-requests', request);
  const page = await openApp(organization.accounts.manager);
  await openLastWeek(page);

  await page.getByRole('button', { name: 'Export' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Correction requested/ })
    .click();

  await expect(page.getByText('My phone was dead').filter({ visible: true })).toBeVisible();
});

test('a lock refuses new entries until the owner reopens payroll', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.owner);
  await openLastWeek(page);

  await page.getByRole('button', { name: 'Lock payroll' }).click();
  await page.getByRole('button', { name: 'Lock', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Reopen payroll' })).toBeVisible();
  await expect(addEntry(organization, lastMonday)).rejects.toThrow('payroll_locked');

  await page.getByRole('button', { name: 'Reopen payroll' }).click();
  await page.getByLabel('Reason').fill('A shift was missing');
  await page.getByRole('button', { name: 'Reopen', exact: true }).click();
  await expect(page.getByText('Payroll reopened')).toBeVisible();
  await expect(addEntry(organization, lastMonday)).resolves.toBeDefined();
});

test('staff see their own hours without money', async ({ openApp, organization }) => {
  await add45HoursLastWeek(organization);
  const page = await openApp(organization.accounts.newStaff);

  await page.getByRole('button', { name: 'This week' }).click();
  await page.getByRole('button', { name: 'Previous' }).click();

  await expect(page.getByText('Hours worked45:00')).toBeVisible();
  await expect(page.getByText('€')).toHaveCount(0);
});
