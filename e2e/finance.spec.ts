import type { Page } from '@playwright/test';

import { getDayPath, openFinance } from './support/finance';
import { callApi, expect, getToday, test } from './support/fixtures';

async function saveAmount(page: Page, rowName: RegExp, amount: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByLabel('Amount (EUR)').fill(amount);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('typed revenue and expenses are saved with either decimal mark', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await openFinance(page);

  await saveAmount(page, /^Revenue/, '1200.50');
  await saveAmount(page, /Add expense/, '150,25');

  expect(await callApi(organization.accounts.owner, 'GET', getDayPath(organization))).toMatchObject({
    revenueCents: 120_050,
    expenses: [{ amountCents: 15_025 }],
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

test('a day entered by mistake can be cleared and entered again', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await openFinance(page);
  await saveAmount(page, /^Revenue/, '1200');

  await page.getByRole('button', { name: /^Revenue/ }).click();
  await page.getByRole('button', { name: 'Clear this day' }).click();
  await page.getByRole('button', { name: 'Clear day' }).click();

  await expect(page.getByRole('button', { name: 'Enter an earlier day' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await saveAmount(page, /^Revenue/, '900');
  await expect(page.getByRole('button', { name: /€900.00 profit/ })).toBeVisible();
});

test('the comparison opens the days of a venue', async ({ openApp, organization }) => {
  const { owner } = organization.accounts;
  const todayPath = `/finance/${organization.venueIds[0]}_${getToday()}`;
  await callApi(owner, 'PUT', todayPath, { version: 0, revenueCents: 120_000, expenses: [] });
  const page = await openApp(owner);
  await openFinance(page);
  await page.getByRole('button', { name: 'Compare venues' }).click();

  await page.getByRole('button', { name: 'Show days · Corner Café' }).click();

  await expect(page.getByRole('button', { name: 'Venue: Corner Café' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter an earlier day' })).toBeVisible();
});
