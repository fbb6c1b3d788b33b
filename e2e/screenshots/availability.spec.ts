import { callApi, expect, openTab, test, type Organization } from '../support/fixtures';
import { createDrafts, getCurrentWeek, openBuilder } from '../support/schedule';
import { captureScreen } from '../support/screenshots';

const availability = {
  preferredWeeklyMinutes: 1440,
  unavailablePeriods: [
    { weekday: 1 },
    { weekday: 3, startTime: '08:00', endTime: '14:00' },
    { weekday: 3, startTime: '22:00', endTime: '06:00' },
    { weekday: 4, startTime: '08:00', endTime: '17:00' },
  ],
};

async function arrangeUnassignedDrafts(organization: Organization) {
  await callApi(organization.accounts.staff, 'PUT', '/me/availability', availability);
  const { positions } = await callApi(organization.accounts.manager, 'GET', '/me');
  const positionId = positions.find(({ name }: { name: string }) => name === 'Bartender').id;
  await createDrafts(organization, Array(4).fill({ userId: undefined, positionId, date: getCurrentWeek() }));
}

test('availability', async ({ openApp, organization }) => {
  await callApi(organization.accounts.staff, 'PUT', '/me/availability', availability);
  const page = await openApp(organization.accounts.staff);
  await openTab(page, 'Requests');
  await page.getByRole('button', { name: 'Availability' }).click();

  await page.getByRole('button', { name: 'Wednesday' }).click();
  await captureScreen(page, 'availability-periods');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Preferred hours' }).click();
  await captureScreen(page, 'availability-preferred-hours');
});

test('auto-fill', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  await page.getByRole('button', { name: 'Auto-fill' }).click();
  await captureScreen(page, 'auto-fill-introduction');

  await page.getByRole('button', { name: 'Close' }).click();
  await arrangeUnassignedDrafts(organization);
  await expect(page.getByRole('button', { name: 'Publish 4' })).toBeVisible();
  await captureScreen(page, 'auto-fill-before');

  await page.getByRole('button', { name: 'Auto-fill' }).click();
  await expect(page.getByText('2 shifts are still open')).toBeVisible();
  await captureScreen(page, 'auto-fill-result');
});
