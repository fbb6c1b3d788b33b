import type { Schemas } from '../../../api/types';
import {
  addDays,
  countDays,
  getDateOf,
  getTimeOfDayOf,
  type DateRange,
  type Instant,
} from '../../../utils/date';

export type FinanceDay = Schemas['FinanceDay'];
export type Expense = Schemas['Expense'];
export type DayFigures = Pick<FinanceDay, 'revenueCents' | 'expenses'>;

/** One change to a day. It is a function so that it can be applied again to a newer version after a conflict. */
export type DayEdit = (figures: DayFigures) => DayFigures;

export const MAX_EXPENSE_COUNT = 100;
const PERIOD_DAY_COUNT = 30;
const BUSINESS_DAY_START = '06:00';

/** Returns the date whose figures are entered at `now`: a venue that closes at 02:00 is still on the previous one. */
export function getBusinessDate(now: Instant, timeZone: string) {
  const date = getDateOf(now, timeZone);
  return getTimeOfDayOf(now, timeZone) < BUSINESS_DAY_START ? addDays(date, -1) : date;
}

/** Returns the 30-day period that contains `date`. Periods are counted back from `today`. */
export function getPeriodOf(date: string, today: string): DateRange {
  const periodIndex = Math.floor((countDays(date, today) - 1) / PERIOD_DAY_COUNT);
  const to = addDays(today, -periodIndex * PERIOD_DAY_COUNT);
  return { from: addDays(to, 1 - PERIOD_DAY_COUNT), to };
}

export function calculateProfit({ revenueCents, expenses }: DayFigures) {
  return expenses.reduce((profitCents, expense) => profitCents - expense.amountCents, revenueCents);
}

export function createRevenueEdit(revenueCents: number): DayEdit {
  return ({ expenses }) => ({ revenueCents, expenses });
}

/**
 * Replaces `original` with `replacement`; omit one to add or to remove. Lines have no id, so `original` is
 * found by value. If someone else has changed or removed it, `replacement` is added.
 */
export function createExpenseEdit(original: Expense | undefined, replacement: Expense | undefined): DayEdit {
  return ({ revenueCents, expenses }) => {
    const index = original ? expenses.findIndex((expense) => isSameExpense(expense, original)) : -1;
    const newLines = replacement ? [replacement] : [];
    if (index < 0) return { revenueCents, expenses: [...expenses, ...newLines] };
    return {
      revenueCents,
      expenses: [...expenses.slice(0, index), ...newLines, ...expenses.slice(index + 1)],
    };
  };
}

function isSameExpense(a: Expense, b: Expense) {
  return a.category === b.category && a.amountCents === b.amountCents && (a.note ?? '') === (b.note ?? '');
}
