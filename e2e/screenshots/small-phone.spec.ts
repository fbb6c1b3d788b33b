import { test } from '../support/fixtures';
import { screenAccounts, screensByAccount, visitScreens } from '../support/screens';
import { captureImage, setAccountLocale, SMALL_PHONE } from '../support/screenshots';

for (const accountName of screenAccounts) {
  for (const locale of ['de', 'el'] as const) {
    test(`${accountName} on a small phone in ${locale}`, async ({ openApp, demoOrganization }) => {
      const account = demoOrganization.accounts[accountName];
      await setAccountLocale(account, locale);
      const page = await openApp(account, SMALL_PHONE);
      const capture = (name: string) => captureImage(page, `small-${locale}-${name}`);
      await visitScreens(page, screensByAccount[accountName], capture, locale);
    });
  }
}
