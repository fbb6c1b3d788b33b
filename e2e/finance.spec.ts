import type { Page } from '@playwright/test';

import { getBusinessDate } from '../app/screens/manager/finance/financeDay';
import { ORGANIZATION_TIMEZONE } from './support/environment';
import { callApi, expect, openTab, test, type Organization } from './support/fixtures';

async function openFinance(page: Page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Finance/ }).click();
}

async function saveAmount(page: Page, rowName: RegExp, amount: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByLabel('Amount (EUR)').fill(amount);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

function getDayPath({ venueIds }: Organization) {
  return `/finance/${venueIds[0]}_${getBusinessDate(Date.now(), ORGANIZATION_TIMEZONE)}`;
}

test('revenue of 1200 with expenses of 300 and 150 shows a profit of 750.00', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.accounts.manager);
  await openFinance(page);

  await saveAmount(page, /^Revenue/, '1200');
  await saveAmount(page, /Add expense/, '300');
  await saveAmount(page, /Add expense/, '150,00');

  await expect(page.getByRole('button', { name: /€750.00 profit/ })).toBeVisible();
  expect(await callApi(organization.accounts.owner, 'GET', getDayPath(organization))).toMatchObject({
    profitCents: 75000,
  });
});

test('a change made meanwhile by another user is shown and kept', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await openFinance(page);
  await page.getByRole('button', { name: /^Revenue/ }).click();
  await page.getByLabel('Amount (EUR)').fill('1200');
  await callApi(organization.accounts.owner, 'PUT', getDayPath(organization), {
    version: 0,
    revenueCents: 0,
    expenses: [{ category: 'rent', amountCents: 50000 }],
  });

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Olivia Brandt changed this day')).toBeVisible();
  await page.getByRole('button', { name: 'Save my change' }).click();

  await expect(page.getByRole('button', { name: /€700.00 profit/ })).toBeVisible();
});
