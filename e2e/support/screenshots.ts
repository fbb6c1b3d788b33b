import type { Page, Route } from '@playwright/test';

import { API_URL } from './environment';
import { callApi, expect, type Account } from './fixtures';
import { waitForData } from './screens';

export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

const UUID_PATTERN = /[0-9a-f-]{36}/;

/** Lets sheets and navigation settle. Screenshots assert nothing about time. */
const SETTLE_DELAY_MS = 400;

/** Writes screenshots/<name>.png. */
export async function captureImage(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

/** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await captureImage(page, `${name}-${colorScheme}`);
  }
}

/**
 * Captures a screen while loading, after an error, with its data and offline. `openScreen` must trigger
 * the first request to `apiPath`, in which {id} matches any UUID. The page ends online, showing the data.
 */
export async function captureStates(
  page: Page,
  name: string,
  apiPath: string,
  openScreen: () => Promise<unknown>,
) {
  const matchesRequest = (url: URL) =>
    url.origin === API_URL && url.pathname.replace(UUID_PATTERN, '{id}') === apiPath;
  const failure = { code: 'internal', message: 'Something went wrong on our side. Please try again.' };
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(matchesRequest, async (route: Route) => {
    await released;
    await route.fulfill({ status: 500, json: failure, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  releaseRequests();
  const retryButton = page.getByRole('button', { name: 'Try again' }).first();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await page.unroute(matchesRequest);
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await waitForData(page);
  await captureScreen(page, name);

  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

/** Sets the language in which the app opens for `account`. */
export function setAccountLocale(account: Account, locale: string) {
  return callApi(account, 'PATCH', '/me', { locale });
}
