import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createTranslate } from '../../app/i18n/translate';
import { expect, openTab, test } from '../support/fixtures';
import { captureScreen, captureStates, setAccountLocale, SMALL_PHONE } from '../support/screenshots';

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

test('hours and cost', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.owner);
  await openTab(page, 'Team');
  await page.getByRole('tab', { name: 'Hours & cost' }).click();
  await expect(page.getByText('Add a time entry')).toBeVisible();
  await captureStates(page, 'hours', '/hours', () => pressButton(page, 'Previous'));
  await pressButton(page, 'Export');
  await captureSheet(page, 'hours-export-last-week');
  await pressButton(page, 'Period: Week');
  await page.getByRole('radio', { name: 'Custom dates' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await captureSheet(page, 'hours-custom-dates');
  await pressButton(page, /regular/);
  await expect(page.getByText('Hours worked')).toBeVisible();
  await captureScreen(page, 'employee-hours');
});

test('export and lock', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.owner);
  await openTab(page, 'Team');
  await page.getByRole('tab', { name: 'Hours & cost' }).click();
  await page.getByRole('button', { name: 'Previous' }).click({ clickCount: 3 });
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Payroll sheet (PDF)');
  const html = await readFile(await (await download).path(), 'utf8');
  await captureSheet(page, 'hours-export');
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

test('no hours', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.owner);
  await openTab(page, 'Team');
  await page.getByRole('tab', { name: 'Hours & cost' }).click();
  await expect(page.getByText('No hours in this period')).toBeVisible();
  await captureScreen(page, 'hours-empty');
});

test('my hours', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await pressButton(page, 'This week');
  await expect(page.getByText('Hours worked')).toBeVisible();
  await captureScreen(page, 'my-hours');
  await captureStates(page, 'my-hours-last-week', '/me/hours', () => pressButton(page, 'Previous'));
  await pressButton(page, 'Request a correction');
  await captureSheet(page, 'my-hours-correction');
});

for (const locale of ['de', 'el'] as const) {
  test(`hours and cost on a small phone (${locale})`, async ({ openApp, demoOrganization }) => {
    const t = createTranslate(locale);
    await setAccountLocale(demoOrganization.accounts.owner, locale);
    const page = await openApp(demoOrganization.accounts.owner, SMALL_PHONE);
    await openTab(page, t('common.tab.team'));
    await page.getByRole('tab', { name: t('common.section.hours') }).click();
    await page.getByRole('button', { name: t('common.previous') }).click({ clickCount: 2 });
    await expect(page.getByRole('button', { name: t('payroll.export.action') })).toBeVisible();
    await captureScreen(page, `hours-small-${locale}`);
    await pressButton(page, t('payroll.export.action'));
    await captureSheet(page, `hours-export-small-${locale}`);
    await pressButton(page, 'Ben Keller');
    await expect(page.getByText(t('payroll.hoursWorked'))).toBeVisible();
    await captureScreen(page, `employee-hours-small-${locale}`);
  });
}
