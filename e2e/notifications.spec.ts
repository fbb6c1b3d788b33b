import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { callApi, expect, openTab, test } from './support/fixtures';
import { openNotifications } from './support/notifications';
import { createDrafts, getCell, openBuilder, publishCurrentWeek, readWeek } from './support/schedule';

function getBell(page: Page, name = 'Notifications') {
  return page.getByRole('button', { name, exact: true });
}

/** Restarts the app, and waits for the fetch of notifications that follows the live connection's ready message. */
async function reloadUntilLive(page: Page) {
  await Promise.all([page.waitForResponse(`${API_URL}/notifications`), page.reload()]);
}

test('the sign-in screen is in the phone’s language', async ({ openApp }) => {
  const page = await openApp(undefined, { locale: 'el-GR' });

  await expect(page.getByRole('button', { name: 'Σύνδεση' })).toBeVisible();
});

test('earlier notifications are shown in the chosen language', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  await publishCurrentWeek(organization);
  await callApi(organization.accounts.staff, 'PATCH', '/me', { locale: 'de' });
  const page = await openApp(organization.accounts.staff);

  await getBell(page, 'Mitteilungen, 1 ungelesen').click();

  await expect(page.getByRole('button', { name: /^Ungelesen: .*Schicht.*Harbor Bar/ })).toBeVisible();
});

test('a publish shows a banner that opens the schedule, without a pull', async ({
  openApp,
  organization,
}) => {
  await createDrafts(organization, [{}]);
  const page = await openApp(organization.accounts.staff);
  await reloadUntilLive(page);

  await publishCurrentWeek(organization);
  await page.getByRole('button', { name: /^Schedule published/ }).click();

  await expect(page.getByRole('button', { name: /18:00 – 02:00/ }).last()).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getBell(page)).toBeVisible();
});

test('an open sheet does not cover the screen that a banner opens', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  const page = await openApp(organization.accounts.staff);
  await reloadUntilLive(page);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Language' }).click();
  const sheet = page.getByRole('dialog', { name: 'Language' });
  await expect(sheet).toBeVisible();

  await publishCurrentWeek(organization);
  await page.getByRole('button', { name: /^Schedule published/ }).click();

  await expect(sheet).toBeHidden();
});

test('a draft added elsewhere appears in the builder without a pull', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.owner);
  await openBuilder(page);

  await createDrafts(organization, [{}]);

  await expect(getCell(page, 'Ana Ruiz', 'Monday')).toHaveAccessibleName(/18:00 – 02:00, Draft/);
});

test('marking all as read clears the badge on another phone', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  await publishCurrentWeek(organization);
  const page = await openApp(organization.accounts.staff);
  const otherPage = await openApp(organization.accounts.staff);
  await expect(getBell(otherPage, 'Notifications, 1 unread')).toBeVisible();

  await getBell(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(getBell(otherPage)).toBeVisible();
});

test('a notification opens its shift after the shift was cancelled', async ({ openApp, organization }) => {
  const { manager, staff } = organization.accounts;
  await createDrafts(organization, [{}]);
  await publishCurrentWeek(organization);
  const [shift] = (await readWeek(organization)).items;
  await callApi(manager, 'POST', `/shifts/${shift?.id}/cancel`, { version: shift?.version });
  const page = await openApp(staff);
  await getBell(page, 'Notifications, 2 unread').click();

  await page.getByRole('button', { name: /Shift cancelled/ }).click();

  await expect(page.getByText('18:00 – 02:00', { exact: true })).toBeVisible();
});

test('the list shows a notification while the socket is down', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  const page = await openApp(organization.accounts.staff);
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.reload();
  await publishCurrentWeek(organization);

  await openNotifications(page);

  await expect(page.getByRole('button', { name: /^Unread: Schedule published/ })).toBeVisible();
});

test('a password change signs out the user’s other open phone', async ({ openApp, organization }) => {
  const { staff } = organization.accounts;
  const page = await openApp(staff);

  await callApi(staff, 'PUT', '/me/password', {
    currentPassword: staff.password,
    newPassword: 'another password',
  });

  await expect(page.getByText('Your session has ended. Please sign in again.')).toBeVisible();
});

test('a notification toggle is saved on the user record', async ({ openApp, organization }) => {
  const { staff } = organization.accounts;
  const page = await openApp(staff);
  await openTab(page, 'Profile');

  await page.getByRole('switch', { name: 'E-mail updates' }).click();

  await expect.poll(async () => (await callApi(staff, 'GET', '/me')).emailEnabled).toBe(false);
});
