import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { screenAccounts, screensByAccount, visitScreens } from './support/screens';

/** Rules that concern only the preview's web document, and have no counterpart on iOS or Android. */
const WEB_ONLY_RULES = [
  // A phone has neither landmarks such as <main> nor heading levels.
  'landmark-one-main',
  'region',
  'page-has-heading-one',
  // React Navigation keeps inactive tabs in the document. On a phone, react-native-screens detaches them.
  'aria-hidden-focus',
];

const TIMEOUT_PER_SCREEN_MS = 30_000;

async function checkBothThemes(page: Page, screenName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page, `${screenName} in the ${colorScheme} theme`, WEB_ONLY_RULES);
  }
}

test('the sign-in screen passes axe', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await checkBothThemes(page, 'sign-in');
});

for (const accountName of screenAccounts) {
  test(`every ${accountName} screen passes axe`, async ({ openApp, demoOrganization }) => {
    const screens = screensByAccount[accountName];
    test.setTimeout(screens.length * TIMEOUT_PER_SCREEN_MS);
    const page = await openApp(demoOrganization.accounts[accountName]);

    await visitScreens(page, screens, (name) => checkBothThemes(page, name));
  });
}
