import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { captureImage, captureScreen, setAccountLocale, SMALL_PHONE } from '../support/screenshots';
import { DESKTOP, signInToWeb, visitOwnerPages } from '../support/webPlatform';

test.describe('desktop', () => {
  test.use(DESKTOP);

  test('web platform', async ({ page, demoOrganization: { accounts } }) => {
    await page.goto(`${API_URL}/admin/sign-in`);
    await captureScreen(page, 'web-sign-in');
    await signInToWeb(page, accounts.owner);
    await visitOwnerPages(page, accounts.staff, (name) => captureScreen(page, `web-${name}`));
  });
});

test.describe('small phone', () => {
  test.use({ ...SMALL_PHONE, locale: 'de-DE' });

  test('web platform in German', async ({ page, demoOrganization: { accounts } }) => {
    await setAccountLocale(accounts.owner, 'de');
    await page.goto(`${API_URL}/admin/set-password`);
    await captureScreen(page, 'web-phone-expired-link');
    await signInToWeb(page, accounts.owner);
    await page.getByRole('button', { name: 'Menü' }).click();
    await captureScreen(page, 'web-phone-menu');
    await visitOwnerPages(page, accounts.staff, (name) => captureScreen(page, `web-phone-${name}`));
  });
});

test.describe('small phone in Greek', () => {
  test.use({ ...SMALL_PHONE, locale: 'el-GR' });

  test('web platform in Greek', async ({ page, demoOrganization: { accounts } }) => {
    await setAccountLocale(accounts.owner, 'el');
    await signInToWeb(page, accounts.owner);
    await visitOwnerPages(page, accounts.staff, (name) => captureImage(page, `web-phone-el-${name}`));
  });
});
