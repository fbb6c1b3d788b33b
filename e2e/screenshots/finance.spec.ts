import { addDays } from '../../app/utils/date';
import { getBusinessDate } from '../../app/screens/manager/finance/financeDay';
import { ORGANIZATION_TIMEZONE } from '../support/environment';
import { openFinance } from '../support/finance';
import { callApi, expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('finance', async ({ openApp, demoOrganization: { accounts, venueIds } }) => {
  const page = await openApp(accounts.manager);
  await openFinance(page);
  await page.getByRole('button', { name: 'Previous' }).click();
  await page.getByRole('button', { name: /^Drinks/ }).click();
  await captureScreen(page, 'finance-edit-expense');

  const date = addDays(getBusinessDate(Date.now(), ORGANIZATION_TIMEZONE), -1);
  await callApi(accounts.owner, 'PUT', `/finance/${venueIds[0]}_${date}`, {
    version: 1,
    revenueCents: 120000,
    expenses: [],
  });
  await page.getByLabel('Amount (EUR)').fill('300');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save my change' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'finance-conflict');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByText('Missing').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'finance-list');
});

test('invalid amount', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.owner);
  await openFinance(page);
  await page.getByRole('button', { name: /^Revenue/ }).click();
  // Typing before the sheet has opened makes the browser scroll the sheet's container.
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport();
  await page.getByLabel('Amount (EUR)').fill('12.345');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'finance-invalid-amount');
});

test('first finance day', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await openFinance(page);
  await page.getByRole('button', { name: /^Revenue/ }).click();
  await page.getByLabel('Amount (EUR)').fill('1200');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Last 30 days').waitFor();
  await captureScreen(page, 'finance-first-day');

  await page.getByRole('button', { name: /^Revenue/ }).click();
  await captureScreen(page, 'finance-revenue');

  await page.getByRole('button', { name: 'Clear this day' }).click();
  await captureScreen(page, 'finance-clear-day');
});
