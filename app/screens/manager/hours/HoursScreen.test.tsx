import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildProfile } from '../../../../dev/fake-api/account';
import type { FakeApi } from '../../../../dev/fake-api/FakeApi';
import { buildHoursReport, buildPayrollSheet, buildUnreviewedItem } from '../../../../dev/fake-api/payroll';
import { missedShift } from '../../../../dev/fake-api/timeReview';
import type { Schemas } from '../../../api/types';
import { navigationRef } from '../../../navigation/NavigationRoot';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp, setConnected } from '../../../../dev/testing/renderApp';
import { getDateOf } from '../../../utils/date';
import { getMonthOf } from '../../../utils/period';

const unreviewedError = {
  code: 'payroll_unreviewed',
  message: '1 item needs a review first.',
  details: [buildUnreviewedItem()],
};
const lockedOrganization = { ...buildProfile().organization, payrollLockedThrough: '2026-01-31' };

async function startHoursApi(profile: Partial<Schemas['Profile']> = {}, report = buildHoursReport()) {
  const fakeApi = await startFakeApi({ role: 'manager', ...profile });
  fakeApi.on('get', '/hours', () => report);
  fakeApi.on('get', '/missed-shifts', () => ({ count: 0, items: [] }));
  fakeApi.on('get', '/payroll/sheet', () => buildPayrollSheet());
  return fakeApi;
}

async function openHours(fakeApi: FakeApi, fontScale = 1) {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
  const documentExporter = { sharePdf: jest.fn(), shareCsv: jest.fn() };
  await renderApp(fakeApi, { documentExporter });
  await navigateTo('Tabs', { screen: 'Team', params: { section: 'hours' } });
  return documentExporter;
}

function isInsideScrollView(element: ReturnType<typeof screen.getByRole> | null): boolean {
  return element !== null && (String(element.type) === 'RCTScrollView' || isInsideScrollView(element.parent));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('shows regular hours, overtime and cost per employee and in total', async () => {
  await openHours(await startHoursApi());

  expect(await screen.findByRole('button', { name: /Ben Keller/ })).toHaveTextContent(
    /€475\.0040:00 regular · 5:00 overtime/,
  );
  expect(screen.getByLabelText('Total: €475.00, 40:00 regular · 5:00 overtime')).toBeOnTheScreen();
});

test.each([
  ['pins', 1, false],
  ['scrolls', 2, true],
])('%s the period and the totals at font scale %d', async (_behavior, fontScale, expected) => {
  await openHours(await startHoursApi(), fontScale);

  expect(isInsideScrollView(await screen.findByRole('button', { name: 'Export' }))).toBe(expected);
  expect(isInsideScrollView(screen.getByRole('tab', { name: 'Month' }))).toBe(expected);
});

test('keeps the period control beside an error at a large font scale', async () => {
  const fakeApi = await startHoursApi();
  fakeApi.fail('get', '/hours', 422, { code: 'period_too_long', message: 'The period is too long.' });

  await openHours(fakeApi, 2);

  await screen.findByText('The period is too long.');
  expect(screen.getByRole('tab', { name: 'Month' })).toBeOnTheScreen();
});

test('shows an empty state without an export for a period without hours', async () => {
  await openHours(await startHoursApi({}, buildHoursReport({ rows: [] })));

  expect(await screen.findByText('No hours in this period')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).not.toBeOnTheScreen();
});

test('requests the current month when Month is chosen', async () => {
  const fakeApi = await startHoursApi();
  await openHours(fakeApi);

  fireEvent.press(await screen.findByRole('tab', { name: 'Month' }));

  const expectedMonth = getMonthOf(getDateOf(Date.now(), 'Europe/Berlin'));
  await waitFor(() =>
    expect(fakeApi.listRequests('get', '/hours').at(-1)?.query).toMatchObject(expectedMonth),
  );
});

test('counts a flagged entry, but not someone at work, as an item to review', async () => {
  const unreviewedItems = [
    buildUnreviewedItem(),
    buildUnreviewedItem({ id: 'entry-2', kind: 'openEntry', flags: [] }),
  ];
  await openHours(await startHoursApi({}, buildHoursReport({ unreviewedItems })));

  expect(await screen.findByRole('button', { name: '1 item to review' })).toBeOnTheScreen();
});

test('keeps the figures but offers no file when the connection is lost', async () => {
  const fakeApi = await startHoursApi();
  await openHours(fakeApi);
  await screen.findByText('Ben Keller');

  await setConnected(fakeApi, false);
  await pressButton('Export');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText('Ben Keller')).toBeOnTheScreen();
});

test('shares the PDF with the figures at the time of the tap', async () => {
  const fakeApi = await startHoursApi();
  const { sharePdf } = await openHours(fakeApi);
  await pressButton('Export');
  await screen.findByText('Payroll sheet (PDF)');
  fakeApi.on('get', '/payroll/sheet', () =>
    buildPayrollSheet({ totals: { regularMinutes: 60, overtimeMinutes: 0, costCents: 1234 } }),
  );

  await pressButton(/Payroll sheet/);

  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith(
      'payroll_2026-10-05_2026-10-11.pdf',
      expect.stringContaining('€12.34'),
    ),
  );
});

test('shares the chosen CSV unchanged', async () => {
  const fakeApi = await startHoursApi();
  fakeApi.on('get', '/payroll/csv', ({ query }) => ({
    fileName: `${query.layout}.csv`,
    content: '\uFEFFName',
  }));
  const { shareCsv } = await openHours(fakeApi);

  await pressButton('Export');
  await pressButton(/Entries \(CSV\)/);

  await waitFor(() => expect(shareCsv).toHaveBeenCalledWith('entries.csv', '\uFEFFName'));
});

test('reports a file that could not be created', async () => {
  const { sharePdf } = await openHours(await startHoursApi());
  sharePdf.mockRejectedValue(new Error('disk is full'));

  await pressButton('Export');
  await pressButton(/Payroll sheet/);

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('says that an unfinished period is exported through an earlier date', async () => {
  const fakeApi = await startHoursApi();
  fakeApi.on('get', '/payroll/sheet', () => buildPayrollSheet({ isPartial: true }));
  await openHours(fakeApi);

  await pressButton('Export');

  expect(
    await screen.findByText('This period hasn’t ended. The export runs through 11 October.'),
  ).toBeOnTheScreen();
});

test('opens the review of an item that blocks the export', async () => {
  const fakeApi = await startHoursApi();
  fakeApi.fail('get', '/payroll/sheet', 409, unreviewedError);
  await openHours(fakeApi);

  await pressButton('Export');
  await pressButton(/off-site/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TimeEntryDetail',
    params: { entryId: 'entry-1' },
  });
});

test('offers a manager neither lock nor reopen', async () => {
  await openHours(await startHoursApi({ organization: lockedOrganization }));

  await screen.findByText('Add time entry');
  expect(screen.queryByText(/Lock payroll|Reopen payroll/)).not.toBeOnTheScreen();
});

test('lists the items for which a lock is refused', async () => {
  const fakeApi = await startHoursApi({ role: 'owner' });
  fakeApi.fail('post', '/payroll/lock', 409, unreviewedError);
  await openHours(fakeApi);

  await pressButton(/Lock payroll/);
  await pressButton('Lock');

  expect(await screen.findByRole('button', { name: /off-site/ })).toBeOnTheScreen();
});

test('requires a reason to reopen payroll', async () => {
  const fakeApi = await startHoursApi({ role: 'owner', organization: lockedOrganization });
  await openHours(fakeApi);

  await pressButton(/Reopen payroll/);
  await pressButton('Reopen');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(fakeApi.listRequests('post', '/payroll/reopen')).toHaveLength(0);
});

describe('a published shift without hours', () => {
  async function openHoursWithMissedShift() {
    const fakeApi = await startHoursApi();
    fakeApi.on('get', '/missed-shifts', () => ({ count: 1, items: [missedShift] }));
    await openHours(fakeApi);
  }

  test('leads to a time entry with the times of the shift', async () => {
    await openHoursWithMissedShift();

    await pressButton('1 missed shift');
    await pressButton(new RegExp(missedShift.userName));
    await pressButton('Add time entry');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ManualEntryForm',
      params: { userId: missedShift.userId, clockInAt: missedShift.startAt, clockOutAt: missedShift.endAt },
    });
  });

  test('is named before an export', async () => {
    await openHoursWithMissedShift();

    await pressButton('Export');

    expect(await screen.findByText(/1 missed shift has no hours in this export/)).toBeOnTheScreen();
  });
});
