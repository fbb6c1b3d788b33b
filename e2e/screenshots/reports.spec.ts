import { openTab, test } from '../support/fixtures';
import { attachPhotos } from '../support/reports';
import { captureScreen } from '../support/screenshots';

test('new report and own reports', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.staff);
  await openTab(page, 'Report');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByLabel('Title').fill('Glass washer won’t drain');
  await page.getByLabel('Description').fill('It stops halfway through the cycle since about 20:00.');
  await attachPhotos(page, [
    [800, 600],
    [600, 800],
  ]);
  await captureScreen(page, 'report-form-filled');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send to managers' }).click();
  await captureScreen(page, 'own-reports-queued');
});

test('reports inbox', async ({ openApp, demoOrganization }) => {
  const page = await openApp(demoOrganization.accounts.manager);
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: /Ice machine is leaking/ }).click();
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await captureScreen(page, 'report-photo');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Resolve', exact: true }).click();
  await captureScreen(page, 'report-resolve');
});
