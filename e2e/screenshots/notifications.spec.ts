import { expect, openTab, test } from '../support/fixtures';
import { createDrafts, publishCurrentWeek } from '../support/schedule';
import { captureScreen } from '../support/screenshots';

test('toggles and banner', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  const page = await openApp(organization.accounts.staff);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notification-settings');

  await openTab(page, 'Home');
  await publishCurrentWeek(organization);
  await expect(page.getByRole('button', { name: /^Schedule published/ })).toBeVisible();
  await captureScreen(page, 'notification-banner');
});
