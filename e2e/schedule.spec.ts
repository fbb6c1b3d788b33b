import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '../app/api/types';
import { addDays, getMonthStart, getWeekStart } from '../app/utils/date';
import { callApi, expect, test, type Account } from './support/fixtures';
import {
  createDrafts,
  getCell,
  getCurrentWeek,
  openBuilder,
  publishCurrentWeek,
  readWeek,
} from './support/schedule';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const TEMPLATES = [
  { name: 'Morning', startTime: '07:00', endTime: '15:00' },
  { name: 'Evening', startTime: '18:00', endTime: '02:00' },
  { name: 'Afternoon', startTime: '12:00', endTime: '18:00' },
  { name: 'Night', startTime: '22:00', endTime: '06:00' },
];

/** Returns 60 shifts without conflicts, grouped by template: each of 8 employees daily, and 4 split shifts. */
function buildSixtyShifts(employees: Schemas['ScheduleEmployee'][]) {
  return TEMPLATES.map((template, templateIndex) => {
    const cells = employees
      .slice(2 * templateIndex, 2 * templateIndex + 2)
      .flatMap((employee) => WEEKDAYS.map((_, dayIndex) => ({ employee, dayIndex })));
    const splitShiftCells = employees
      .slice(0, 2)
      .flatMap((employee) => [0, 1].map((dayIndex) => ({ employee, dayIndex })));
    return { template, cells: template.name === 'Evening' ? [...cells, ...splitShiftCells] : cells };
  });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function getDisplayName(account: Account): Promise<string> {
  return (await callApi(account, 'GET', '/me')).displayName;
}

async function listNotificationKinds(account: Account) {
  const { items }: { items: Schemas['Notification'][] } = await callApi(account, 'GET', '/notifications');
  return items.map((notification) => notification.kind);
}

function createTapCounter() {
  const counter = {
    tapCount: 0,
    async tap(target: Locator) {
      counter.tapCount += 1;
      await target.click();
    },
  };
  return counter;
}

test('an empty week gets 60 published shifts in at most 70 taps', async ({ openApp, organization }) => {
  const shiftGroups = buildSixtyShifts((await readWeek(organization)).employees);
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  const counter = createTapCounter();

  await counter.tap(getButton(page, 'Next'));
  for (const { template, cells } of shiftGroups) {
    await counter.tap(page.getByRole('checkbox', { name: template.name }));
    for (const { employee, dayIndex } of cells)
      await counter.tap(getCell(page, employee.displayName, WEEKDAYS[dayIndex] ?? ''));
  }
  await counter.tap(getButton(page, 'Publish 60'));
  await counter.tap(getButton(page, 'Publish now'));

  await expect(page.getByText('60 shifts published')).toBeVisible();
  expect(counter.tapCount).toBeLessThanOrEqual(70);
});

test('the previous week’s 60 shifts are copied and published in at most 4 taps', async ({
  openApp,
  organization,
}) => {
  const shiftGroups = buildSixtyShifts((await readWeek(organization)).employees);
  await createDrafts(
    organization,
    shiftGroups.flatMap(({ template: { startTime, endTime }, cells }) =>
      cells.map(({ employee, dayIndex }) => ({
        userId: employee.id,
        date: addDays(getCurrentWeek(), dayIndex),
        startTime,
        endTime,
      })),
    ),
  );
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  const counter = createTapCounter();

  for (const name of ['Next', 'Copy previous week', 'Publish 60', 'Publish now'])
    await counter.tap(getButton(page, name));

  await expect(page.getByText('60 shifts published')).toBeVisible();
  expect(counter.tapCount).toBeLessThanOrEqual(4);
});

test('all seven days fit a 360 pt phone as 44 pt targets', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager, { viewport: { width: 360, height: 640 } });
  await openBuilder(page);

  const sunday = getCell(page, 'Open shifts', 'Sunday');

  await expect(sunday).toBeInViewport({ ratio: 1 });
  expect((await sunday.boundingBox())?.width).toBeGreaterThanOrEqual(44);
});

test('undo restores cleared drafts', async ({ openApp, organization }) => {
  await createDrafts(organization, [
    { note: 'Terrace' },
    { userId: undefined, startTime: '09:30', endTime: '13:00' },
  ]);
  const listDrafts = async () =>
    (await readWeek(organization)).items.map(({ userId, startAt, endAt, note }) => ({
      userId,
      startAt,
      endAt,
      note,
    }));
  const expected = await listDrafts();
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  await getButton(page, 'Schedule options').click();
  await getButton(page, 'Clear drafts').click();
  await expect(page.getByText('2 drafts deleted')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect.poll(listDrafts).toEqual(expected);
});

test('undo moves an edited draft back', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  const staffName = await getDisplayName(organization.accounts.staff);
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  await getCell(page, staffName, 'Monday').click();
  await getButton(page, 'Edit or move').click();
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  await getButton(page, 'Save').click();
  await expect(getCell(page, staffName, 'Wednesday')).toHaveAccessibleName(/07:00 – 15:00/);

  await getButton(page, 'Undo').click();

  await expect(getCell(page, staffName, 'Monday')).toHaveAccessibleName(/18:00 – 02:00/);
});

/** Moves Monday's only shift of `rowName` to the 15th of the next month, and returns that date. */
async function moveToNextMonth(page: Page, rowName: string) {
  await getCell(page, rowName, 'Monday').click();
  await getButton(page, 'Edit or move').click();
  await getButton(page, 'Other date').click();
  const calendar = page.getByRole('dialog', { name: 'Other date' });
  await calendar.getByRole('button', { name: 'Next' }).click();
  await calendar.getByRole('checkbox', { name: /^15 / }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Shift moved to')).toBeVisible();
  return addDays(getMonthStart(getCurrentWeek(), 1), 14);
}

test('a published shift moves to another month', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  await publishCurrentWeek(organization);
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);

  const date = await moveToNextMonth(page, await getDisplayName(organization.accounts.staff));

  expect((await readWeek(organization, getWeekStart(date))).items).toMatchObject([
    { date, status: 'published' },
  ]);
});

test('undo brings a draft back from another week', async ({ openApp, organization }) => {
  await createDrafts(organization, [{}]);
  const staffName = await getDisplayName(organization.accounts.staff);
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  await moveToNextMonth(page, staffName);
  await expect(getCell(page, staffName, 'Monday')).not.toHaveAccessibleName(/18:00 – 02:00/);

  await getButton(page, 'Undo').click();

  await expect(getCell(page, staffName, 'Monday')).toHaveAccessibleName(/18:00 – 02:00/);
});

test('one sheet adds three open shifts on each of two evenings', async ({ openApp, organization }) => {
  const page = await openApp(organization.accounts.manager);
  await openBuilder(page);
  await getCell(page, 'Open shifts', 'Friday').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await getButton(page, 'One more').click({ clickCount: 2 });

  await getButton(page, 'Add 6 shifts').click();

  for (const weekday of ['Friday', 'Saturday'])
    await expect(getCell(page, 'Open shifts', weekday)).toContainText('×3');
});

test('reassigning a published shift notifies both employees', async ({ openApp, organization }) => {
  const { manager, staff, newStaff } = organization.accounts;
  await createDrafts(organization, [{}]);
  await publishCurrentWeek(organization);
  const page = await openApp(manager);
  await openBuilder(page);
  await getCell(page, await getDisplayName(staff), 'Monday').click();
  await getButton(page, 'Reassign').click();
  await getButton(page, /^Show all/).click();

  await page
    .getByRole('dialog', { name: 'Who is free' })
    .getByText(await getDisplayName(newStaff))
    .click();
  await getButton(page, /^Assign to/).click();

  await expect.poll(() => listNotificationKinds(newStaff)).toEqual(['shiftAssigned']);
  expect(await listNotificationKinds(staff)).toContain('shiftRemoved');
});

test('cancelling a published shift takes a confirmation and notifies its employee', async ({
  openApp,
  organization,
}) => {
  const { manager, staff } = organization.accounts;
  await createDrafts(organization, [{}]);
  await publishCurrentWeek(organization);
  const page = await openApp(manager);
  await openBuilder(page);
  await getCell(page, await getDisplayName(staff), 'Monday').click();

  await getButton(page, 'Cancel shift').click();
  await expect(page.getByText('will be notified')).toBeVisible();
  await getButton(page, 'Cancel shift').click();

  await expect.poll(() => listNotificationKinds(staff)).toContain('shiftCancelled');
});
