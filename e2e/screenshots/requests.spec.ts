import type { Page } from '@playwright/test';

import { expect, openTab, test } from '../support/fixtures';
import { openRequestsInbox } from '../support/requests';
import { captureScreen } from '../support/screenshots';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('my schedule', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await openTab(page, 'Schedule');
  await captureScreen(page, 'my-schedule-this-week');

  await clickButton(page, 'Next');
  await clickButton(page, /Cover for/);
  await captureScreen(page, 'claim-shift');

  await clickButton(page, 'Close');
  await clickButton(page, /^12:00 – 18:00/);
  await captureScreen(page, 'shift-sheet');

  await clickButton(page, 'Find cover');
  await captureScreen(page, 'offer-shift');

  await clickButton(page, 'Ask colleagues');
  await clickButton(page, 'View request');
  await captureScreen(page, 'shift-transfer-offered');
});

test('own requests', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await openTab(page, 'Requests');
  await clickButton(page, /Rejected/);
  await captureScreen(page, 'day-off-rejected');

  await clickButton(page, 'Back');
  await clickButton(page, 'Request days off');
  await page.getByRole('checkbox', { name: /^12 / }).click();
  await page.getByRole('checkbox', { name: /^19 / }).click();
  await captureScreen(page, 'day-off-form-filled');
});

test('requests inbox', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.manager);
  await openRequestsInbox(page);
  await clickButton(page, /Ana Ruiz.*Vacation/);
  await clickButton(page, 'Reject');
  await captureScreen(page, 'day-off-reject');
});

test('sick call', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.manager);
  await openRequestsInbox(page);
  await clickButton(page, 'Record an absence');
  await clickButton(page, /Eva Moreau/);
  await captureScreen(page, 'absence-form');

  await clickButton(page, 'Record absence');
  await expect(page.getByText('Approved by Marta Nowak')).toBeVisible();
  await captureScreen(page, 'absence-recorded');
});
