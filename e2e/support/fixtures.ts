import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { getDateOf } from '../../app/utils/date';
import { API_URL, ORGANIZATION_TIMEZONE } from './environment';

export { expect };

export interface Account {
  id: string;
  email: string;
  password: string;
}

export interface Organization {
  accounts: Record<'owner' | 'manager' | 'staff' | 'newStaff', Account>;
  /** Harbor Bar and Corner Café. */
  venueIds: [string, string];
}

interface OpenOptions extends BrowserContextOptions {
  /** Query parameters of the preview page, which configure its stand-ins. */
  query?: Record<string, string>;
}

interface Fixtures {
  /** A new organization with venues and people, and no shifts or other records. */
  organization: Organization;
  /** A new organization with the full demo data. */
  demoOrganization: Organization;
  /** Opens the app on a new phone, and signs in if an account is given. */
  openApp: (account?: Account, options?: OpenOptions) => Promise<Page>;
}

async function sendJson(method: string, path: string, body?: unknown, accessToken = '') {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

/** Calls the real API as `account`, to arrange a test or to check what the server stored. */
export async function callApi({ email, password }: Account, method: string, path: string, body?: unknown) {
  const { accessToken } = await sendJson('POST', '/auth/login', { email, password });
  return sendJson(method, path, body, accessToken);
}

export function getToday() {
  return getDateOf(Date.now(), ORGANIZATION_TIMEZONE);
}

/** Fills the sign-in form in any language, and waits for the tabs. */
export async function signIn(page: Page, account: Pick<Account, 'email' | 'password'>) {
  await page.locator('input[autocomplete=username]').fill(account.email);
  await page.locator('input[type=password]').fill(account.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tablist').last()).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tablist').last().getByRole('tab', { name, exact: true }).click();
}

export const test = baseTest.extend<Fixtures>({
  organization: async ({ baseURL: _ }, use) =>
    use(await sendJson('POST', '/dev/organizations', { demoData: false })),
  demoOrganization: async ({ baseURL: _ }, use) =>
    use(await sendJson('POST', '/dev/organizations', { demoData: true })),
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (account, { query, ...contextOptions } = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(`/?${new URLSearchParams({ apiUrl: API_URL, ...query })}`);
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
