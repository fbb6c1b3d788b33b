import {
  getInstantHoursAgo,
  postClockIn,
  pressButton,
  publishShift,
  relaunchWithLocation,
  startFirstClockIn,
} from '../support/clock';
import { API_URL } from '../support/environment';
import { expect, openTab, signIn, test } from '../support/fixtures';
import { captureScreen, captureStates, setAccountLocale, SMALL_PHONE } from '../support/screenshots';

test('home', async ({ openApp, demoOrganization }) => {
  const page = await openApp();
  await captureStates(page, 'home', '/me/shifts', () => signIn(page, demoOrganization.accounts.staff));

  await pressButton(page, 'Clock in');
  await captureScreen(page, 'clock-explanation');

  await page.context().setOffline(true);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'clock-waiting-to-sync');

  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'clock-sign-out-warning');
});

test('location failures', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff, { query: { location: 'far' } });
  await startFirstClockIn(page);
  await captureScreen(page, 'clock-far');

  for (const scenario of ['weak', 'denied', 'servicesOff', 'approximate', 'timeout'] as const) {
    await relaunchWithLocation(page, scenario);
    await pressButton(page, 'Clock in');
    await captureScreen(page, `clock-${scenario}`);
  }
});

test('no shift and a refused time', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.staff);
  await captureScreen(page, 'home-empty');

  await pressButton(page, 'Clock in');
  await captureScreen(page, 'clock-venue-choice');

  const refusal = { code: 'time_already_recorded', message: 'Hours are already recorded for this time.' };
  await page.route(`${API_URL}/time-entries`, (route) =>
    route.fulfill({ status: 409, json: refusal, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await pressButton(page, 'Harbor Bar');
  await pressButton(page, 'Continue');
  await expect(page.getByText(refusal.message)).toBeVisible();
  await page.reload();
  await captureScreen(page, 'clock-refused');
});

test('missed clock-out', async ({ openApp, organization }) => {
  await publishShift(organization, getInstantHoursAgo(20));
  await postClockIn(organization, organization.accounts.staff, getInstantHoursAgo(20));
  const page = await openApp(organization.accounts.staff);
  await captureScreen(page, 'clock-missed');

  await pressButton(page, 'When did you leave?');
  await captureScreen(page, 'clock-missed-question');
});

for (const [locale, clockInLabel] of [
  ['de', 'Einstempeln'],
  ['el', 'Δήλωση άφιξης'],
] as const) {
  test(`small phone in ${locale}`, async ({ openApp, demoOrganization }) => {
    const { staff } = demoOrganization.accounts;
    await setAccountLocale(staff, locale);
    const page = await openApp(staff, SMALL_PHONE);
    await pressButton(page, clockInLabel);
    await captureScreen(page, `clock-explanation-${locale}`);

    await postClockIn(demoOrganization, staff, getInstantHoursAgo(1));
    await page.reload();
    await expect(page.getByRole('timer')).toBeVisible();
    await captureScreen(page, `home-clocked-in-${locale}`);
  });
}

test('compact card', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await captureScreen(page, 'clock-compact');

  await page.context().setOffline(true);
  await startFirstClockIn(page);
  await captureScreen(page, 'clock-compact-clocked-in');
});
