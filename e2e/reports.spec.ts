import { API_URL } from './support/environment';
import { callApi, expect, openTab, test } from './support/fixtures';
import { attachPhotos, fillReport, REPORT_TITLE } from './support/reports';

test('a draft is sent with its photo after a restart', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.staff);
  await fillReport(page);
  await attachPhotos(page, [[800, 600]]);

  await page.reload();
  await openTab(page, 'Report');
  await page.getByRole('button', { name: 'Send to managers' }).click();

  await expect(page.getByText('Report sent')).toBeVisible();
  expect((await callApi(organization.accounts.manager, 'GET', '/reports')).items).toMatchObject([
    { type: 'damage', title: REPORT_TITLE, photoPaths: [expect.any(String)] },
  ]);
});

test('a report whose response is lost is stored once after a restart', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.staff);
  await fillReport(page);
  await page.route(`${API_URL}/reports`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  const failedUpload = page.waitForEvent(
    'requestfailed',
    (request) => request.url() === `${API_URL}/reports`,
  );
  await page.getByRole('button', { name: 'Send to managers' }).click();
  await failedUpload;

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();

  await expect(page.getByText('Report sent')).toBeVisible();
  expect((await callApi(organization.accounts.manager, 'GET', '/reports')).items).toHaveLength(1);
});

test('a report resolved from the inbox shows its note to the reporter', async ({
  openApp,
  demoOrganization,
}) => {
  const managerPage = await openApp(demoOrganization.accounts.manager);
  await openTab(managerPage, 'Inbox');
  await managerPage.getByRole('button', { name: /Ice machine is leaking/ }).click();
  await managerPage.getByRole('button', { name: 'Resolve', exact: true }).click();
  await managerPage.getByLabel('Note (optional)').fill('Hose replaced.');
  await managerPage.getByRole('button', { name: 'Save' }).click();
  await expect(managerPage.getByRole('button', { name: 'Reopen' })).toBeVisible();

  const staffPage = await openApp(demoOrganization.accounts.staff);
  await openTab(staffPage, 'Report');
  await staffPage.getByRole('tab', { name: 'My reports' }).click();

  await expect(
    staffPage.getByRole('button', { name: /Ice machine is leaking.*Hose replaced.*Resolved/ }),
  ).toBeVisible();
});
