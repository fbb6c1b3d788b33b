import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { expect, type Account } from './fixtures';

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

/** Signs in to the web platform in any language. */
export async function signInToWeb(
  page: Page,
  account: Pick<Account, 'email' | 'password'>,
  serverUrl = API_URL,
) {
  await page.goto(`${serverUrl}/admin/`);
  await page.locator('#email').fill(account.email);
  await page.locator('#password').fill(account.password);
  await page.keyboard.press('Enter');
  await expect(page.locator('body.signed-in')).toBeVisible();
}

export async function setPassword(page: Page, link: string, password: string) {
  await page.goto(link);
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();
}

export async function addPerson(page: Page, person: { name: string; email: string; role: string }) {
  await page.getByRole('link', { name: 'Add person' }).click();
  await page.getByLabel('Name').fill(person.name);
  await page.getByLabel('E-mail').fill(person.email);
  await page.getByRole('radio', { name: person.role }).check();
  await page.getByRole('checkbox', { name: 'Harbor Bar' }).check();
  await page.getByLabel('Hourly rate').fill('14,50');
  await page.getByRole('button', { name: 'Add and invite' }).click();
  await expect(page.getByRole('heading', { name: 'Invitation pending' })).toBeVisible();
}

/** Returns a new link for the invited person whose page is open. */
export async function issueInvitationLink(page: Page) {
  await page.locator('form[action$=invitation-link] button').click();
  const { pathname, search } = new URL(await page.locator('#invitationLink').inputValue());
  return API_URL + pathname + search;
}

export async function uploadPeople(page: Page, csv: string) {
  await page.goto(`${API_URL}/admin/people/import`);
  await page
    .locator('#file')
    .setInputFiles({ name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.locator('main form button').click();
  await expect(page.locator('.figures')).toBeVisible();
}

/** Changes the person in a second tab, and then saves the form that `page` loaded before that. */
export async function submitStalePersonForm(page: Page, userId: string) {
  const otherTab = await page.context().newPage();
  for (const tab of [page, otherTab]) await tab.goto(`${API_URL}/admin/people/${userId}`);
  await otherTab.locator('#displayName').fill('Ana Ruiz Ortega');
  await otherTab.locator('[type=checkbox][name=venueIds]').last().uncheck();
  await otherTab.locator('#displayName').press('Enter');
  await expect(otherTab.getByRole('status')).toBeVisible();
  await otherTab.close();
  await page.locator('#employeeNumber').fill('E-77');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
}

/** Opens each page that an owner can reach, and calls `visit` on it with a name for the page. */
export async function visitOwnerPages(page: Page, staff: Account, visit: (name: string) => Promise<void>) {
  const pathsByName = {
    people: 'people',
    'people-empty': 'people?search=nobody',
    'person-new': 'people/new',
    person: `people/${staff.id}`,
    deactivate: `people/${staff.id}/deactivate`,
    import: 'people/import',
    venues: 'venues',
    venue: 'venues/new',
    positions: 'positions',
    'shift-templates': 'shift-templates',
    organization: 'organization',
    payroll: 'payroll',
    start: 'start',
    account: 'account',
    'not-found': 'unknown',
    'forgot-password': 'forgot-password',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${API_URL}/admin/${path}`);
    await visit(name);
  }

  for (const name of ['venue', 'position', 'shift-template']) {
    await page.goto(`${API_URL}/admin/${name}s`);
    await page.locator('.row-link').first().click();
    await expect(page.locator('[name=original]')).toBeAttached();
    await visit(`${name}-edit`);
  }

  await submitStalePersonForm(page, staff.id);
  await visit('person-stale');

  await page.goto(`${API_URL}/admin/people/new`);
  await page.locator('#displayName').press('Enter');
  await expect(page.locator('#displayName')).toHaveAttribute('aria-invalid');
  await visit('person-new-invalid');

  await page.locator('#displayName').fill('Gia Lombardi');
  await page.locator('#email').fill(`gia+${randomUUID().slice(0, 8)}@example.com`);
  await page.locator('[type=checkbox][name=venueIds]').first().check();
  await page.locator('#rateCents').fill('12,50');
  await page.keyboard.press('Enter');
  const invitationLink = await issueInvitationLink(page);
  await visit('person-invited');

  await page.goto(invitationLink);
  await visit('set-password');

  await page.locator('#newPassword').fill(randomUUID());
  await page.keyboard.press('Enter');
  await expect(page.locator('.alert.success')).toBeVisible();
  await visit('password-saved');

  await page.goto(`${API_URL}/admin/audit-log`);
  await visit('audit-log');

  await uploadPeople(
    page,
    [
      'Name;E-mail;Hourly rate;Venue;Position;Phone',
      'Elena Petrou;elena.import@example.com;13,50 €;Harbor Bar;Bartender;',
      'Jonas Weber;jonas.example.com;1.200;Rooftop;Waiter;',
    ].join('\n'),
  );
  await visit('import-preview');
}
