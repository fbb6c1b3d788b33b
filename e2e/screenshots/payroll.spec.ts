import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addDays } from '../../app/utils/date';
import { expect, openTab, test } from '../support/fixtures';
import { addEntry, lastMonday, openLastWeek } from '../support/payroll';
import { publishWaiterShift } from '../support/requests';
import { captureScreen } from '../support/screenshots';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

async function captureSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name);
  await page.getByRole('dialog').getByRole('button').first().click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('export and lock', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.owner);
  await openTab(page, 'Team');
  await page.getByRole('tab', { name: 'Hours & cost' }).click();
  await page.getByRole('button', { name: 'Previous' }).click({ clickCount: 3 });
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Payroll sheet (PDF)');
  const html = await readFile(await (await download).path(), 'utf8');
  await captureSheet(page, 'hours-exported');
  await pressButton(page, 'Lock payroll');
  await captureScreen(page, 'hours-lock');
  await pressButton(page, /^Lock$/);
  await pressButton(page, 'Reopen payroll');
  await captureSheet(page, 'hours-reopen');
  await captureScreen(page, 'hours-locked');

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: 'screenshots/payroll-sheet.pdf', preferCSSPageSize: true });
});

test('missed shifts', async ({ openApp, organization }) => {
  await publishWaiterShift(organization, { date: lastMonday, userId: organization.accounts.newStaff.id });
  await addEntry(organization, addDays(lastMonday, 1));
  const page = await openApp(organization.accounts.manager);
  await openLastWeek(page);
  await expect(page.getByRole('button', { name: '1 missed shift' })).toBeVisible();
  await captureScreen(page, 'hours-missed');
  await pressButton(page, '1 missed shift');
  await captureSheet(page, 'hours-missed-list');
  await pressButton(page, 'Export');
  await captureSheet(page, 'hours-missed-export');
});

test('my hours', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await pressButton(page, 'This week');
  await pressButton(page, 'Previous');
  await pressButton(page, 'Request a correction');
  await captureSheet(page, 'my-hours-correction');
});
