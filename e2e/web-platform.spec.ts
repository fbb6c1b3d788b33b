import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { API_URL } from './support/environment';
import { callApi, expect, signIn } from './support/fixtures';
import { APP_STORE_URL, test } from './support/productionServer';
import {
  addPerson,
  DESKTOP,
  setPassword,
  signInToWeb,
  submitStalePersonForm,
  uploadPeople,
  visitOwnerPages,
} from './support/webPlatform';

const SMALL_PHONE_WIDTH = 360;

test.use(DESKTOP);

/** The release binary sends no CORS headers, which a phone does not need and the browser preview does. */
async function allowPreviewOrigin(preview: Page, serverUrl: string) {
  await preview.route(`${serverUrl}/**`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), 'access-control-allow-origin': '*' } });
  });
}

test('an empty database leads to a staff member signed in to the app', async ({
  page,
  openApp,
  productionServer,
  mailbox,
}) => {
  const password = randomUUID();
  const manager = { name: 'Marta Nowak', email: 'marta@example.com', role: 'Manager', password };
  const staff = { name: 'Ana Ruiz', email: 'ana@example.com', role: 'Staff', password };

  await test.step('the operator creates the organization', async () => {
    const link = await productionServer.runTapshift(
      'create-organization',
      '-name=Harbor Group',
      '-currency=EUR',
      '-timezone=Europe/Berlin',
      '-owner-name=Olivia Hart',
      '-owner-email=olivia@example.com',
    );
    await setPassword(page, link, password);
  });

  await test.step('the owner adds a venue and a manager from the checklist', async () => {
    await signInToWeb(page, { email: 'olivia@example.com', password }, productionServer.url);
    await page.getByRole('link', { name: 'Add venue' }).click();
    await page.getByLabel('Name').fill('Harbor Bar');
    await page.getByLabel('Coordinates').fill('52.52, 13.405');
    await page.getByRole('button', { name: 'Save' }).click();
    await addPerson(page, manager);
    await page.getByRole('button', { name: 'Sign out' }).click();
  });

  await test.step('the manager accepts the invitation and adds a staff member', async () => {
    await setPassword(page, await mailbox.waitForLink(manager.email), password);
    await signInToWeb(page, manager, productionServer.url);
    await addPerson(page, staff);
  });

  await test.step('the staff member accepts the invitation and opens the app', async () => {
    await setPassword(page, await mailbox.waitForLink(staff.email), password);
    await expect(page.getByRole('link', { name: 'App Store' })).toHaveAttribute('href', APP_STORE_URL);
    const app = await openApp(undefined, {
      viewport: { width: 390, height: 844 },
      query: { apiUrl: productionServer.url },
    });
    await allowPreviewOrigin(app, productionServer.url);
    await signIn(app, staff);
    await expect(app.getByText('No shifts this week')).toBeVisible();
    await app.unrouteAll({ behavior: 'ignoreErrors' });
  });
});

test('"Use my location" fills in the coordinates', async ({ page, context, organization }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 38.7139, longitude: -9.1394, accuracy: 12 });
  await signInToWeb(page, organization.accounts.owner);
  await page.goto(`${API_URL}/admin/venues/new`);

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByLabel('Coordinates')).toHaveValue('38.713900, -9.139400');
  await expect(page.getByRole('status')).toHaveText('Accurate to about 12 m.');
});

test('a confirmed import invites the people in the file', async ({ page, organization }) => {
  await signInToWeb(page, organization.accounts.manager);
  await uploadPeople(page, `Name;E-mail;Hourly rate\nŁucja Żak;${randomUUID()}@example.com;13,50 €`);

  await page.getByRole('button', { name: 'Import and invite 1 person' }).click();

  await expect(page.getByRole('row', { name: 'Łucja Żak' })).toContainText('Invited');
});

test('a refused stale save can be repeated, and keeps both edits', async ({ page, demoOrganization }) => {
  await signInToWeb(page, demoOrganization.accounts.owner);
  await submitStalePersonForm(page, demoOrganization.accounts.staff.id);

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('link', { name: 'Ana Ruiz Ortega' }).click();
  await expect(page.getByLabel('Employee number')).toHaveValue('E-77');
  await expect(page.getByRole('checkbox', { name: 'Corner Café' })).not.toBeChecked();
});

test('an invalid form moves the focus to its first error', async ({ page, organization }) => {
  await signInToWeb(page, organization.accounts.manager);
  await page.getByRole('link', { name: 'Add person' }).click();

  await page.getByLabel('Name').fill('Gia Lombardi');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('E-mail')).toBeFocused();
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription('Enter a valid e-mail address.');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every page passes axe in the ${colorScheme} theme`, async ({ page, demoOrganization }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.goto(`${API_URL}/admin/sign-in`);
    await expectNoAxeViolations(page, 'sign-in');
    await signInToWeb(page, demoOrganization.accounts.owner);

    await visitOwnerPages(page, demoOrganization.accounts.staff, (name) => expectNoAxeViolations(page, name));
  });
}

test.describe('on a phone', () => {
  test.use({ viewport: { width: SMALL_PHONE_WIDTH, height: 640 } });

  test('the menu leads to another section', async ({ page, organization }) => {
    await signInToWeb(page, organization.accounts.manager);

    await page.getByRole('button', { name: 'Menu' }).click();
    await page.getByRole('link', { name: 'Payroll' }).click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Payroll');
  });

  for (const locale of ['de', 'el']) {
    test(`no page scrolls sideways in ${locale}`, async ({ page, demoOrganization }) => {
      await callApi(demoOrganization.accounts.owner, 'PATCH', '/me', { locale });
      await signInToWeb(page, demoOrganization.accounts.owner);

      await visitOwnerPages(page, demoOrganization.accounts.staff, async (name) => {
        expect
          .soft(await page.evaluate('document.documentElement.scrollWidth'), name)
          .toBe(SMALL_PHONE_WIDTH);
      });
    });
  }
});
