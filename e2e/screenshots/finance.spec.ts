import { addDays } from '../../app/utils/date';
import { getBusinessDate } from '../../app/screens/manager/finance/financeDay';
import { ORGANIZATION_TIMEZONE } from '../support/environment';
import { callApi, openTab, test } from '../support/fixtures';
import { captureScreen, captureStates, setAccountLocale, SMALL_PHONE } from '../support/screenshots';

test('finance', async ({ openApp, demoOrganization: { accounts, venueIds } }) => {
  const page = await openApp(accounts.manager);
  await openTab(page, 'More');
  await captureStates(page, 'finance-opened', '/finance', () =>
    page.getByRole('button', { name: /^Finance/ }).click(),
  );

  await page.getByRole('button', { name: 'Previous' }).click();
  await captureScreen(page, 'finance');

  await page.getByRole('button', { name: /^Drinks/ }).click();
  await captureScreen(page, 'finance-expense');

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

test('finance without figures', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.owner);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Finance/ }).click();
  await page.getByRole('button', { name: /^Revenue/ }).waitFor();
  await captureScreen(page, 'finance-empty');

  await page.getByRole('button', { name: /^Revenue/ }).click();
  await page.getByLabel('Amount (EUR)').fill('12.345');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'finance-invalid-amount');
});

test('finance in German on a small phone', async ({ openApp, demoOrganization: { accounts } }) => {
  await setAccountLocale(accounts.owner, 'de');
  const page = await openApp(accounts.owner, SMALL_PHONE);
  await openTab(page, 'Mehr');
  await page.getByRole('button', { name: /^Finanzen/ }).click();
  await page
    .getByRole('button', { name: /€ Gewinn/ })
    .nth(1)
    .click();
  await captureScreen(page, 'finance-de');

  await page.getByRole('button', { name: /Betriebe vergleichen/ }).click();
  await captureScreen(page, 'finance-comparison-de');
});
