import type { Schemas } from '../../app/api/types';
import { listDates } from '../../app/utils/date';
import { harborBar } from './account';
import type { FakeApi } from './FakeApi';

type FinanceDay = Schemas['FinanceDay'];

export const emptyFinanceTotals: Schemas['FinanceTotals'] = {
  enteredDayCount: 0,
  missingDayCount: 0,
  revenueCents: 0,
  expensesCents: 0,
  profitCents: 0,
  laborCostCents: 0,
};

/** Returns a day of Harbor Bar that is not entered, unless `overrides` has a version. */
export function buildFinanceDay(date: string, overrides: Partial<FinanceDay> = {}): FinanceDay {
  const { version = 0, revenueCents = 0, expenses = [] } = overrides;
  const expensesCents = expenses.reduce((sum, expense) => sum + expense.amountCents, 0);
  return {
    id: `${harborBar.id}_${date}`,
    venueId: harborBar.id,
    date,
    laborCostCents: 0,
    isMissing: false,
    ...overrides,
    isEntered: version > 0,
    version,
    revenueCents,
    expenses,
    expensesCents,
    profitCents: revenueCents - expensesCents,
  };
}

function getDateOfId(id: string | undefined) {
  return id?.split('_')[1] ?? '';
}

export function addFinanceRoutes(fakeApi: FakeApi, initialDays: FinanceDay[] = []) {
  const daysByDate = new Map(initialDays.map((day) => [day.date, day]));

  fakeApi.on('get', '/finance', ({ query: { from = '', to = '' } }) => ({
    items: listDates(from, to)
      .reverse()
      .map((date) => daysByDate.get(date) ?? buildFinanceDay(date)),
    totals: { ...emptyFinanceTotals, enteredDayCount: daysByDate.size },
  }));
  fakeApi.on('put', '/finance/{id}', ({ params, body }) => {
    const date = getDateOfId(params.id);
    const day = buildFinanceDay(date, { ...body, version: body.version + 1 });
    daysByDate.set(date, day);
    return day;
  });
  fakeApi.on('delete', '/finance/{id}', ({ params }) => {
    const date = getDateOfId(params.id);
    daysByDate.delete(date);
    return buildFinanceDay(date);
  });
}
