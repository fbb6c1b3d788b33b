import type { Page } from '@playwright/test';

import { callApi, expect, openTab, test } from './support/fixtures';
import {
  confirmAction,
  getNextWeekDate,
  openNextWeek,
  openRequestsInbox,
  publishWaiterShift,
} from './support/requests';

async function openClaimableShift(page: Page, name: RegExp) {
  await openTab(page, 'Requests');
  await page.getByRole('tab', { name: /^Shifts/ }).click();
  await page.getByRole('button', { name }).click();
}

test('a claimed open shift joins the schedule at once', async ({ openApp, organization }) => {
  await publishWaiterShift(organization, { date: getNextWeekDate(4) });
  const page = await openApp(organization.accounts.newStaff);
  await openNextWeek(page);

  await page.getByRole('button', { name: /Open shift/ }).click();
  await page.getByRole('button', { name: 'Take this shift' }).click();

  await expect(page.getByText('1 shift · 10 h')).toBeVisible();
});

test('a claim that causes overtime is assigned after a manager approves', async ({
  openApp,
  organization,
}) => {
  const { manager, newStaff } = organization.accounts;
  for (const dayIndex of [0, 1, 2, 3]) {
    await publishWaiterShift(organization, { date: getNextWeekDate(dayIndex), userId: newStaff.id });
  }
  const shift = await publishWaiterShift(organization, { date: getNextWeekDate(4) });
  const staffPage = await openApp(newStaff);
  await openClaimableShift(staffPage, /Open shift/);
  await staffPage.getByRole('button', { name: 'Ask for this shift' }).click();
  await expect(staffPage.getByRole('button', { name: /Pending/ })).toBeVisible();
  const managerPage = await openApp(manager);
  await openRequestsInbox(managerPage);
  await expect(managerPage.getByText('Adds 10:00 h of overtime.')).toBeVisible();

  await confirmAction(managerPage, 'Approve');

  await expect(managerPage.getByText('Nothing to decide')).toBeVisible();
  expect(await callApi(manager, 'GET', `/shifts/${shift.id}`)).toMatchObject({ userId: newStaff.id });
});

test('an offered shift moves to the colleague only after a manager approves', async ({
  openApp,
  organization,
}) => {
  const { manager, staff, newStaff } = organization.accounts;
  const shift = await publishWaiterShift(organization, { date: getNextWeekDate(4), userId: staff.id });
  const offererPage = await openApp(staff);
  await openNextWeek(offererPage);
  await offererPage.getByRole('button', { name: /^10:00 – 20:00/ }).click();
  await offererPage.getByRole('button', { name: 'Find cover' }).click();
  await offererPage.getByRole('button', { name: 'Ask colleagues' }).click();
  await expect(offererPage.getByText('Looking for cover')).toBeVisible();

  const claimantPage = await openApp(newStaff);
  await openClaimableShift(claimantPage, /Cover for Ana R\./);
  await claimantPage.getByRole('button', { name: 'Ask for this shift' }).click();
  await expect(claimantPage.getByRole('button', { name: /Pending/ })).toBeVisible();
  expect(await callApi(manager, 'GET', `/shifts/${shift.id}`)).toMatchObject({ userId: staff.id });

  const managerPage = await openApp(manager);
  await openRequestsInbox(managerPage);
  await confirmAction(managerPage, 'Approve');

  await expect(managerPage.getByText('Nothing to decide')).toBeVisible();
  expect(await callApi(manager, 'GET', `/shifts/${shift.id}`)).toMatchObject({ userId: newStaff.id });
});

test('a rejected claim opens from the decided requests', async ({ openApp, organization }) => {
  const { manager, staff, newStaff } = organization.accounts;
  const shift = await publishWaiterShift(organization, { date: getNextWeekDate(4), userId: staff.id });
  await callApi(staff, 'POST', '/shift-transfers', { shiftId: shift.id });
  await callApi(newStaff, 'POST', `/shifts/${shift.id}/claim`, { version: shift.version });
  const page = await openApp(manager);
  await openRequestsInbox(page);
  await confirmAction(page, 'Reject');

  await page.getByRole('button', { name: /Cover for Ana R\..*Rejected/ }).click();

  await expect(page.getByText('Rejected by Marta Nowak')).toBeVisible();
});

test('an offer expires when its shift is cancelled', async ({ openApp, organization }) => {
  const { manager, staff } = organization.accounts;
  const shift = await publishWaiterShift(organization, { date: getNextWeekDate(4), userId: staff.id });
  await callApi(staff, 'POST', '/shift-transfers', { shiftId: shift.id });

  await callApi(manager, 'POST', `/shifts/${shift.id}/cancel`, { version: shift.version });

  const page = await openApp(staff);
  await openTab(page, 'Requests');
  await page.getByRole('tab', { name: /^Shifts/ }).click();
  await expect(page.getByRole('button', { name: /Expired/ })).toBeVisible();
});
