import { expect, openTab, test } from '../support/fixtures';
import { createDrafts, publishCurrentWeek } from '../support/schedule';
import { captureScreen, captureStates, setAccountLocale, SMALL_PHONE } from '../support/screenshots';

test('notifications', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.manager);
  await captureStates(page, 'notifications', '/notifications', () =>
    page.getByRole('button', { name: /^Notifications/ }).click(),
  );
});

test('notifications in Greek on a small phone', async ({ openApp, demoOrganization }) => {
  await setAccountLocale(demoOrganization.accounts.staff, 'el');
  const page = await openApp(demoOrganization.accounts.staff, SMALL_PHONE);
  await page.getByRole('button', { name: /^Ειδοποιήσεις/ }).click();
  await captureScreen(page, 'notifications-el-small');
});

test('empty list, toggles and banner', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  const page = await openApp(organization.accounts.staff);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await captureScreen(page, 'notifications-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notification-settings');

  await openTab(page, 'Home');
  await publishCurrentWeek(organization);
  await expect(page.getByRole('button', { name: /^Schedule published/ })).toBeVisible();
  await captureScreen(page, 'notification-banner');
});
