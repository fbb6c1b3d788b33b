import { addDays, getMonthStart } from '../app/utils/date';
import { callApi, expect, getToday, openTab, test } from './support/fixtures';
import {
  confirmAction,
  getNextWeekDate,
  openNextWeek,
  openRequestsInbox,
  publishWaiterShift,
  requestDayOff,
} from './support/requests';

test('a range requested on a phone in Toronto keeps its dates', async ({ openApp, organization }) => {
  const { manager, staff } = organization.accounts;
  const nextMonthStart = getMonthStart(getToday(), 1);
  const page = await openApp(staff, { timezoneId: 'America/Toronto' });
  await openTab(page, 'Requests');
  await page.getByRole('button', { name: 'Request days off' }).click();

  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await page.getByRole('checkbox', { name: /^16 / }).click();
  await page.getByRole('checkbox', { name: /^18 / }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('button', { name: /16 – 18 .*Pending/ })).toBeVisible();
  const dayOffs = await callApi(manager, 'GET', '/day-offs');
  expect(dayOffs.items).toMatchObject([
    { from: addDays(nextMonthStart, 15), to: addDays(nextMonthStart, 17) },
  ]);
});

test('the requester cancels a pending request', async ({ openApp, organization }) => {
  const { staff } = organization.accounts;
  await requestDayOff(staff, getNextWeekDate(2));
  const page = await openApp(staff);
  await openTab(page, 'Requests');
  await page.getByRole('button', { name: /Pending/ }).click();

  await confirmAction(page, 'Cancel request');

  await expect(page.getByText('Cancelled by Ana Ruiz')).toBeVisible();
});

test('approving a request opens the shift that it affects', async ({ openApp, organization }) => {
  const { manager, staff } = organization.accounts;
  await publishWaiterShift(organization, { date: getNextWeekDate(2), userId: staff.id });
  await requestDayOff(staff, getNextWeekDate(2));
  const page = await openApp(manager);
  await openRequestsInbox(page);
  await expect(page.getByText('1 shift falls on these days.')).toBeVisible();

  await confirmAction(page, 'Approve');

  await expect(page.getByRole('button', { name: /10:00 – 20:00/ })).toBeVisible();
});

test('a sick call records the absence and reassigns the shift', async ({ openApp, organization }) => {
  const { manager, staff, newStaff } = organization.accounts;
  const shift = await publishWaiterShift(organization, { date: getToday(), userId: staff.id });
  const page = await openApp(manager);
  await openRequestsInbox(page);

  await page.getByRole('button', { name: 'Record an absence' }).click();
  await page.getByRole('button', { name: /Ana Ruiz/ }).click();
  await page.getByRole('button', { name: 'Record absence' }).click();
  await page.getByRole('button', { name: /10:00 – 20:00.*Harbor Bar/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Noah Fischer/ })
    .click();
  await page.getByRole('button', { name: 'Assign to Noah' }).click();

  await expect(page.getByText('No shifts are affected.')).toBeVisible();
  expect(await callApi(manager, 'GET', `/shifts/${shift.id}`)).toMatchObject({ userId: newStaff.id });
});

test('My schedule shows a published shift with its note', async ({ openApp, organization }) => {
  const { staff } = organization.accounts;
  await publishWaiterShift(organization, {
    date: getNextWeekDate(2),
    userId: staff.id,
    note: 'Bring the keys.',
  });
  const page = await openApp(staff);
  await openNextWeek(page);

  await page.getByRole('button', { name: /^10:00 – 20:00/ }).click();

  await expect(page.getByRole('dialog').getByText('Bring the keys.')).toBeVisible();
});
