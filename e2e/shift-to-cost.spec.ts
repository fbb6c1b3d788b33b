import { formatInTimeZone } from 'date-fns-tz';

import { listStatuses, pressButton, startFirstClockIn } from './support/clock';
import { ORGANIZATION_TIMEZONE } from './support/environment';
import { expect, test } from './support/fixtures';
import { openHours } from './support/payroll';
import { getCell, openBuilder } from './support/schedule';

/** Short enough that the phone's advanced clock stays within the server's tolerance. */
const WORK_DURATION_MS = 3 * 60_000;

test('a published shift is worked and its cost reaches the manager', async ({ openApp, organization }) => {
  const { manager, newStaff } = organization.accounts;
  const managerPage = await openApp(manager);

  await test.step('the manager adds today’s evening shift and publishes it', async () => {
    await openBuilder(managerPage);
    await managerPage.getByRole('checkbox', { name: 'Evening' }).click();
    await getCell(
      managerPage,
      'Noah Fischer',
      formatInTimeZone(Date.now(), ORGANIZATION_TIMEZONE, 'EEEE'),
    ).click();
    await pressButton(managerPage, 'Publish 1');
    await pressButton(managerPage, 'Publish now');
    await expect(managerPage.getByText('1 shift published')).toBeVisible();
  });

  await test.step('the employee sees the shift, clocks in 80 m from the venue and clocks out', async () => {
    const staffPage = await openApp(newStaff);
    await expect(staffPage.getByText('18:00 – 02:00')).toBeVisible();
    const clockInTime = Date.now();
    await staffPage.clock.setFixedTime(clockInTime);
    await startFirstClockIn(staffPage);
    await expect(staffPage.getByText('Clocked in', { exact: true })).toBeVisible();
    await staffPage.clock.setFixedTime(clockInTime + WORK_DURATION_MS);
    await pressButton(staffPage, 'Clock out');
    await expect.poll(() => listStatuses(newStaff)).toEqual(['closed']);
  });

  await test.step('the manager sees three minutes at 10.00 an hour', async () => {
    await openHours(managerPage);
    await expect(managerPage.getByRole('button', { name: /Noah/ })).toContainText('€0.500:03 regular');
  });
});
