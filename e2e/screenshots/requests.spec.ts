import type { Page } from '@playwright/test';

import { callApi, expect, openTab, test } from '../support/fixtures';
import { getNextWeekDate, openRequestsInbox, publishWaiterShift } from '../support/requests';
import { captureScreen, captureStates, setAccountLocale, SMALL_PHONE } from '../support/screenshots';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('my schedule', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await openTab(page, 'Schedule');
  await captureScreen(page, 'my-schedule');

  await captureStates(page, 'my-schedule-next', '/me/shifts', () => clickButton(page, 'Next'));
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

  await clickButton(page, 'Back');
  await clickButton(page, 'Next');
  await expect(page.getByRole('button', { name: 'Back to this week' })).toBeVisible();
  await captureScreen(page, 'my-schedule-empty');
});

test('own requests', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await captureStates(page, 'requests', '/me/day-offs', () => openTab(page, 'Requests'));

  await clickButton(page, /Rejected/);
  await captureScreen(page, 'day-off-rejected');

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: /^Shifts/ }).click();
  await captureScreen(page, 'requests-shifts');

  await page.getByRole('tab', { name: 'Days off' }).click();
  await clickButton(page, 'Request days off');
  await page.getByRole('checkbox', { name: /^12 / }).click();
  await page.getByRole('checkbox', { name: /^19 / }).click();
  await captureScreen(page, 'day-off-form');
});

test('requests inbox', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.manager);
  await captureStates(page, 'requests-inbox', '/day-offs', () => openRequestsInbox(page));

  await clickButton(page, /Ana Ruiz.*Vacation/);
  await captureScreen(page, 'day-off-pending');

  await clickButton(page, 'Reject');
  await captureScreen(page, 'day-off-reject');
});

test('sick call', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.manager);
  await openRequestsInbox(page);
  await clickButton(page, 'Record an absence');
  await captureScreen(page, 'absence-employee');

  await clickButton(page, /Eva Moreau/);
  await captureScreen(page, 'absence-form');

  await clickButton(page, 'Record absence');
  await expect(page.getByText('Approved by Marta Nowak')).toBeVisible();
  await captureScreen(page, 'absence-recorded');
});

test('shift change in the inbox', async ({ openApp, organization }) => {
  const { manager, staff, newStaff } = organization.accounts;
  const shift = await publishWaiterShift(organization, { date: getNextWeekDate(4), userId: staff.id });
  await callApi(staff, 'POST', '/shift-transfers', { shiftId: shift.id, note: 'I have an exam that day.' });
  await callApi(newStaff, 'POST', `/shifts/${shift.id}/claim`, { version: shift.version });
  const page = await openApp(manager);
  await openRequestsInbox(page);
  await captureScreen(page, 'requests-inbox-transfer');

  await clickButton(page, /Noah Fischer/);
  await captureScreen(page, 'shift-transfer-pending');
});

test('German on a small phone', async ({ openApp, demoOrganization }) => {
  const { owner, staff } = demoOrganization.accounts;
  await Promise.all([setAccountLocale(owner, 'de'), setAccountLocale(staff, 'de')]);
  const staffPage = await openApp(staff, SMALL_PHONE);
  await openTab(staffPage, 'Dienstplan');
  await captureScreen(staffPage, 'my-schedule-de');

  await openTab(staffPage, 'Anträge');
  await captureScreen(staffPage, 'requests-de');

  await clickButton(staffPage, 'Freie Tage beantragen');
  await captureScreen(staffPage, 'day-off-form-de');

  const ownerPage = await openApp(owner, SMALL_PHONE);
  await ownerPage.getByRole('tablist').last().getByRole('tab').nth(3).click();
  await ownerPage.getByRole('tab', { name: /^Anträge/ }).click();
  await captureScreen(ownerPage, 'requests-inbox-de');
});
