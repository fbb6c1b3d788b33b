import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeApi } from '../../../../dev/fake-api/FakeApi';
import { addFinanceRoutes, buildFinanceDay, emptyFinanceTotals } from '../../../../dev/fake-api/finance';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import { addDays, getDateOf } from '../../../utils/date';

const today = getDateOf(Date.now(), 'Europe/Berlin');
const drinks = { category: 'drinks', amountCents: 30000, note: 'Keg delivery' };
const repairs = { category: 'repairs', amountCents: 15000 };
const enteredDay = buildFinanceDay(today, {
  version: 1,
  revenueCents: 120000,
  expenses: [drinks, repairs],
  laborCostCents: 32400,
});

async function openFinance(days = [enteredDay], role: 'manager' | 'owner' = 'manager') {
  const fakeApi = await startFakeApi({ role });
  addFinanceRoutes(fakeApi, days);
  await renderApp(fakeApi);
  await navigateTo('Finance', { date: today });
  await screen.findByRole('button', { name: /^Revenue/ });
  return fakeApi;
}

async function enterAmount(rowName: RegExp, text: string) {
  fireEvent.press(screen.getByRole('button', { name: rowName }));
  fireEvent.changeText(await screen.findByLabelText('Amount (EUR)'), text);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function confirmClearDay() {
  fireEvent.press(screen.getByRole('button', { name: /^Revenue/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Clear this day' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Clear day' }));
}

function getLastSavedBody(fakeApi: FakeApi) {
  return fakeApi.listRequests('put', '/finance/{id}').at(-1)?.body;
}

test('shows profit with labor cost, its share and the profit after labor', async () => {
  await openFinance();

  for (const text of ['€750.00', 'Labor €324.00 · 27% of revenue', '€426.00 after labor']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('lists no day before the first entered one', async () => {
  await openFinance([
    buildFinanceDay(addDays(today, -1), { isMissing: true }),
    buildFinanceDay(addDays(today, -2), { version: 1 }),
  ]);

  expect(screen.getAllByRole('button', { name: /Not entered/ })).toHaveLength(2);
  expect(screen.getAllByText('Missing')).toHaveLength(1);
});

test('shows an invitation instead of the list on first use', async () => {
  await openFinance([]);

  expect(screen.getByText('See what each day earns')).toBeOnTheScreen();
  expect(screen.queryByText('Last 30 days')).not.toBeOnTheScreen();
});

test('offers the calendar for an earlier day on first use', async () => {
  await openFinance([]);

  pressButton('Enter an earlier day');

  expect(await screen.findByRole('heading', { name: 'Choose a date' })).toBeOnTheScreen();
});

test('shows no labor share while no entry is closed', async () => {
  await openFinance([{ ...enteredDay, laborCostCents: 0 }]);

  expect(screen.queryByText(/of revenue/)).not.toBeOnTheScreen();
});

test('offers no date after today', async () => {
  await openFinance();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('previews the profit while an amount is typed', async () => {
  await openFinance();

  await enterAmount(/^Revenue/, '1 500,50');

  expect(await screen.findByText('€1,050.50')).toBeOnTheScreen();
});

test('adds an expense after the existing lines', async () => {
  const fakeApi = await openFinance();
  await enterAmount(/Add expense/, '49,9');
  fireEvent.press(screen.getByRole('radio', { name: 'Food' }));

  pressButton('Save');

  expect(await screen.findByText('€700.10 profit')).toBeOnTheScreen();
  expect(getLastSavedBody(fakeApi)).toEqual({
    version: 1,
    revenueCents: 120000,
    expenses: [drinks, repairs, { category: 'food', amountCents: 4990, note: '' }],
  });
});

test('deletes an expense after a confirmation', async () => {
  const fakeApi = await openFinance();
  fireEvent.press(screen.getByRole('button', { name: /^Drinks/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete expense' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getLastSavedBody(fakeApi)).toMatchObject({ expenses: [repairs] }));
});

test.each([
  ['12.345', 'Use at most two decimals.'],
  ['-5', 'The amount can’t be negative.'],
])('refuses %s with the reason and keeps the input', async (text, expectedMessage) => {
  await openFinance();
  await enterAmount(/^Revenue/, text);

  pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount (EUR)')).toHaveDisplayValue(text);
});

test('keeps the input when the server cannot be reached', async () => {
  const fakeApi = await openFinance();
  await enterAmount(/^Revenue/, '1300');
  fakeApi.isReachable = false;

  pressButton('Save');

  expect(await screen.findByText(/Can’t reach Tapshift/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount (EUR)')).toHaveDisplayValue('1300');
});

test('after a conflict, applies the change to the newer version', async () => {
  const fakeApi = await openFinance();
  const newerDay = buildFinanceDay(today, {
    version: 2,
    revenueCents: 90000,
    expenses: [repairs],
    updatedByName: 'Olivia Brandt',
  });
  fakeApi.fail('put', '/finance/{id}', 409, { code: 'stale_version', message: '', details: newerDay });
  await enterAmount(/^Revenue/, '1300');
  pressButton('Save');
  await screen.findByText(/Olivia Brandt changed this day/);
  addFinanceRoutes(fakeApi, [newerDay]);

  pressButton('Save my change');

  await waitFor(() =>
    expect(getLastSavedBody(fakeApi)).toEqual({ version: 2, revenueCents: 130000, expenses: [repairs] }),
  );
});

test('after a conflict with a cleared day, says that it was cleared', async () => {
  const fakeApi = await openFinance();
  fakeApi.fail('put', '/finance/{id}', 409, {
    code: 'stale_version',
    message: '',
    details: buildFinanceDay(today),
  });
  await enterAmount(/^Revenue/, '1300');

  pressButton('Save');

  expect(await screen.findByText(/Someone cleared this day/)).toBeOnTheScreen();
});

test('clears the opened version of a day after a confirmation', async () => {
  const fakeApi = await openFinance();

  await confirmClearDay();

  expect(await screen.findByText('Tap to enter the day’s takings')).toBeOnTheScreen();
  expect(fakeApi.listRequests('delete', '/finance/{id}')).toMatchObject([{ query: { version: '1' } }]);
});

test('shows the newer figures when clearing a day is refused as stale', async () => {
  const fakeApi = await openFinance();
  addFinanceRoutes(fakeApi, [buildFinanceDay(today, { version: 2, revenueCents: 90000 })]);
  fakeApi.fail('delete', '/finance/{id}', 409, {
    code: 'stale_version',
    message: 'Someone else changed this.',
  });

  await confirmClearDay();

  expect(await screen.findByText('Someone else changed this.')).toBeOnTheScreen();
  expect(await screen.findByText('€900.00 profit')).toBeOnTheScreen();
});

test('offers a manager no comparison of venues', async () => {
  await openFinance();

  expect(screen.queryByText('Compare venues')).not.toBeOnTheScreen();
});

test('shows an owner each venue with its missing days', async () => {
  const fakeApi = await openFinance([], 'owner');
  const totals = { ...emptyFinanceTotals, enteredDayCount: 9, missingDayCount: 2 };
  fakeApi.on('get', '/finance/comparison', () => ({
    items: [{ venueId: 'venue-2', venueName: 'Corner Café', totals }],
    totals,
  }));

  fireEvent.press(screen.getByRole('button', { name: /Compare venues/ }));

  expect(await screen.findByText('Corner Café')).toBeOnTheScreen();
  expect(screen.getByText('2 days missing')).toBeOnTheScreen();
});

test('shows no amounts for a compared venue without figures', async () => {
  const fakeApi = await openFinance([], 'owner');
  fakeApi.on('get', '/finance/comparison', () => ({
    items: [{ venueId: 'venue-2', venueName: 'Corner Café', totals: emptyFinanceTotals }],
    totals: { ...emptyFinanceTotals, enteredDayCount: 9 },
  }));

  fireEvent.press(screen.getByRole('button', { name: /Compare venues/ }));

  expect(await screen.findByText('No figures this month')).toBeOnTheScreen();
  expect(screen.queryByText('Profit after labor')).not.toBeOnTheScreen();
});
