import {
  getInstantHoursAgo,
  postClockIn,
  pressButton,
  publishShift,
  relaunchWithLocation,
  startFirstClockIn,
} from '../support/clock';
import { API_URL } from '../support/environment';
import { expect, openTab, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('offline clock-in', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await pressButton(page, 'Clock in');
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

test('compact card', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await captureScreen(page, 'clock-compact');

  await page.context().setOffline(true);
  await startFirstClockIn(page);
  await captureScreen(page, 'clock-compact-clocked-in');
});
