import { expect, test } from '../support/fixtures';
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
