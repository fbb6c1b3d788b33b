import { randomUUID } from 'node:crypto';

import {
  getInstantHoursAgo,
  listEntries,
  listStatuses,
  pressButton,
  publishShift,
  startFirstClockIn,
} from './support/clock';
import { getDayPath, openFinance } from './support/finance';
import { callApi, expect, openTab, signIn, test } from './support/fixtures';
import { openNotifications } from './support/notifications';
import { add45HoursLastWeek, openLastWeek } from './support/payroll';
import { attachPhotos, fillReport, REPORT_TITLE } from './support/reports';
import { confirmAction, getNextWeekDate, openRequestsInbox, requestDayOff } from './support/requests';
import { createDrafts, getCell, openBuilder, readWeek } from './support/schedule';
import { addPerson, DESKTOP, issueInvitationLink, setPassword, signInToWeb } from './support/webPlatform';

const DANGER_COLOR = 'rgb(185, 28, 28)';
const SIGN_UP_TEXT = /sign.?up|register|create (an )?account/i;

test('a staff account created by a manager signs in to an empty week, with no sign-up anywhere', async ({
  page: webPage,
  openApp,
  organization,
}) => {
  const staff = {
    name: 'Gia Lombardi',
    email: `${randomUUID()}@example.com`,
    role: 'Staff',
    password: randomUUID(),
  };
  await webPage.setViewportSize(DESKTOP.viewport);
  await signInToWeb(webPage, organization.accounts.manager);
  await addPerson(webPage, staff);
  await setPassword(webPage, await issueInvitationLink(webPage), staff.password);
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText(SIGN_UP_TEXT)).toHaveCount(0);

  await signIn(page, staff);

  await expect(page.getByText('No shifts this week')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByText(SIGN_UP_TEXT)).toHaveCount(0);
});

test('a published Monday evening shift notifies its employee, who sees it', async ({
  openApp,
  organization,
}) => {
  const managerPage = await openApp(organization.accounts.manager);
  await openBuilder(managerPage);
  const cell = getCell(managerPage, 'Ana Ruiz', 'Monday');

  await managerPage.getByRole('checkbox', { name: 'Evening' }).click();
  await cell.click();
  await pressButton(managerPage, 'Publish 1');
  await pressButton(managerPage, 'Publish now');

  await expect(cell).toHaveAccessibleName(/18:00 – 02:00, Published/);
  const staffPage = await openApp(organization.accounts.staff);
  await openNotifications(staffPage);
  await staffPage.getByRole('button', { name: /^Unread: Schedule published/ }).click();
  await expect(staffPage.getByRole('button', { name: /18:00 – 02:00/ }).last()).toBeVisible();
});

test('two overlapping drafts block publishing and are both flagged red', async ({
  openApp,
  organization,
}) => {
  await createDrafts(organization, [
    { startTime: '18:00', endTime: '02:00' },
    { startTime: '22:00', endTime: '06:00' },
  ]);
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);

  await pressButton(page, 'Publish 2');

  const conflicts = page.getByRole('dialog', { name: 'Conflicts' });
  for (const times of ['18:00 – 02:00', '22:00 – 06:00']) {
    await expect(conflicts.getByText(`Overlaps with ${times}`)).toHaveCSS('color', DANGER_COLOR);
  }
  expect((await readWeek(organization)).items.map((shift) => shift.status)).toEqual(['draft', 'draft']);
});

test('a clock-in 80 m from the venue opens an entry that the live board lists', async ({
  openApp,
  organization,
}) => {
  const { manager, staff } = organization.accounts;
  await publishShift(organization, getInstantHoursAgo(1));
  const staffPage = await openApp(staff, { query: { location: 'atVenue' } });

  await startFirstClockIn(staffPage);

  await expect(staffPage.getByText('Clocked in', { exact: true })).toBeVisible();
  expect(await listEntries(staff)).toMatchObject([
    { status: 'open', clockInDistanceM: expect.closeTo(80, 0), clockInAccuracyM: 20 },
  ]);
  const managerPage = await openApp(manager);
  await openTab(managerPage, 'Team');
  await expect(managerPage.getByRole('button', { name: /Ana Ruiz.*In at/ })).toBeVisible();
});

test('a clock-in 900 m away shows the distance and creates no entry', async ({ openApp, organization }) => {
  await publishShift(organization, getInstantHoursAgo(1));
  const page = await openApp(organization.accounts.staff, { query: { location: 'far' } });

  await startFirstClockIn(page);

  await expect(page.getByText('You’re 900 m from Harbor Bar')).toBeVisible();
  expect(await listEntries(organization.accounts.staff)).toEqual([]);
});

test('a denied permission is explained with a button to open Settings', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.newStaff, { query: { location: 'denied' } });

  await startFirstClockIn(page);

  await expect(page.getByText('Tapshift needs your location')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a clock-in in airplane mode shows at once and syncs on reconnect', async ({
  openApp,
  organization,
}) => {
  const { newStaff } = organization.accounts;
  const page = await openApp(newStaff);
  await page.context().setOffline(true);

  await startFirstClockIn(page);
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
  expect(await listEntries(newStaff)).toEqual([]);
  await page.context().setOffline(false);

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  expect(await listStatuses(newStaff)).toEqual(['open']);
});

test('45 hours at 10.00 show as 40 regular, 5 overtime and 475.00', async ({ openApp, organization }) => {
  await add45HoursLastWeek(organization);
  const page = await openApp(organization.accounts.manager);

  await openLastWeek(page);

  await expect(page.getByRole('button', { name: /Noah/ })).toContainText(
    '€475.0040:00 regular · 5:00 overtime',
  );
  await expect(page.getByLabel('Total: €475.00, 40:00 regular · 5:00 overtime')).toBeVisible();
});

test('revenue of 1200 with expenses of 300 and 150 shows a profit of 750.00', async ({
  openApp,
  organization,
}) => {
  await callApi(organization.accounts.manager, 'PUT', getDayPath(organization), {
    version: 0,
    revenueCents: 120_000,
    expenses: [
      { category: 'drinks', amountCents: 30_000 },
      { category: 'food', amountCents: 15_000 },
    ],
  });
  const page = await openApp(organization.accounts.manager);

  await openFinance(page);

  await expect(page.getByRole('button', { name: /€750.00 profit/ })).toBeVisible();
});

test('a damage report is open with its two photos, and the manager is notified', async ({
  openApp,
  organization,
}) => {
  const staffPage = await openApp(organization.accounts.staff);
  await fillReport(staffPage);
  await attachPhotos(staffPage, [
    [2000, 1000],
    [600, 800],
  ]);

  await pressButton(staffPage, 'Send to managers');

  await staffPage.getByRole('button', { name: new RegExp(`${REPORT_TITLE}.*Open`) }).click();
  const getPhoto = (name: string) => staffPage.getByRole('button', { name }).locator('img');
  await expect(getPhoto('Photo 1 of 2')).toHaveJSProperty('naturalWidth', 1600);
  await expect(getPhoto('Photo 2 of 2')).toHaveJSProperty('naturalWidth', 600);
  const managerPage = await openApp(organization.accounts.manager);
  await openNotifications(managerPage);
  await expect(managerPage.getByRole('button', { name: /^Unread: Damage at Harbor Bar/ })).toContainText(
    REPORT_TITLE,
  );
});

test('a rejected day-off request reaches the requester with its comment and a notification', async ({
  openApp,
  organization,
}) => {
  const { manager, staff } = organization.accounts;
  const comment = 'We are fully booked.';
  await requestDayOff(staff, getNextWeekDate(2));
  const managerPage = await openApp(manager);
  await openRequestsInbox(managerPage);

  await confirmAction(managerPage, 'Reject', comment);

  await expect(managerPage.getByText('Nothing to decide')).toBeVisible();
  const staffPage = await openApp(staff);
  await openTab(staffPage, 'Requests');
  await expect(staffPage.getByText('Rejected', { exact: true })).toBeVisible();
  await expect(staffPage.getByText(`“${comment}”`, { exact: true })).toBeVisible();
  await openTab(staffPage, 'Home');
  await openNotifications(staffPage);
  await expect(staffPage.getByRole('button', { name: /^Unread: / })).toContainText(comment);
});

test('a language change applies at once and survives a restart', async ({ openApp, organization }) => {
  const { staff } = organization.accounts;
  const page = await openApp(staff);
  await openTab(page, 'Profile');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('button', { name: 'Abmelden' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Dienstplan' })).toBeVisible();
  // Home stays mounted behind Profile, so this also covers a screen that was rendered before the change.
  await expect(page.getByText(/Sign out|Clock in|No shifts this week/)).toHaveCount(0);
  await expect.poll(async () => (await callApi(staff, 'GET', '/me')).locale).toBe('de');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Dienstplan' })).toBeVisible();
});
