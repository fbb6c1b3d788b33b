import { expect, openTab, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('E-mail').fill('ana@example.com');
  await page.getByLabel('Password', { exact: true }).fill('a wrong password');
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Incorrect e-mail or password')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(page, 'forgot-password');
});

test('profile', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.owner);
  await openTab(page, 'More');
  await captureScreen(page, 'more');

  await page.getByRole('button', { name: 'Profile' }).click();
  await captureScreen(page, 'profile');

  await page.getByRole('button', { name: 'Language' }).click();
  await captureScreen(page, 'profile-language');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScreen(page, 'change-password');
});
