import { signIn, test } from '../support/fixtures';
import { openScreen, screenAccounts, screensByAccount, visitScreens } from '../support/screens';
import { captureScreen, captureStates } from '../support/screenshots';

for (const accountName of screenAccounts) {
  const screens = screensByAccount[accountName];

  for (const screen of screens) {
    const { name, apiPath } = screen;
    if (!apiPath) continue;
    test(`states of ${name}`, async ({ openApp, demoOrganization }) => {
      const page = await openApp();
      await captureStates(page, name, apiPath, async () => {
        await signIn(page, demoOrganization.accounts[accountName]);
        await openScreen(page, screen);
      });
    });
  }

  test(`empty states for ${accountName}`, async ({ openApp, organization }) => {
    const page = await openApp(organization.accounts[accountName]);
    const emptyScreens = screens.filter(({ hasEmptyState }) => hasEmptyState);
    await visitScreens(page, emptyScreens, (name) => captureScreen(page, `${name}-empty`));
  });

  test(`forms and sheets for ${accountName}`, async ({ openApp, demoOrganization }) => {
    const page = await openApp(demoOrganization.accounts[accountName]);
    const statelessScreens = screens.filter(({ apiPath }) => !apiPath);
    await visitScreens(page, statelessScreens, (name) => captureScreen(page, name));
  });
}
