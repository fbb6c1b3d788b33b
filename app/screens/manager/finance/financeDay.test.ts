import { createExpenseEdit, getBusinessDate, getPeriodOf } from './financeDay';

const drinks = { category: 'drinks', amountCents: 30000 };
const repairs = { category: 'repairs', amountCents: 15000 };
const changedRepairs = { ...repairs, amountCents: 17000 };

test.each([
  ['2026-10-14T05:59:00+02:00', '2026-10-13'],
  ['2026-10-14T06:00:00+02:00', '2026-10-14'],
  ['2026-10-25T06:00:00+01:00', '2026-10-25'],
])('the business date at %s is %s', (now, expected) => {
  expect(getBusinessDate(now, 'Europe/Berlin')).toBe(expected);
});

test.each([
  ['2026-10-14', { from: '2026-09-15', to: '2026-10-14' }],
  ['2026-09-15', { from: '2026-09-15', to: '2026-10-14' }],
  ['2026-09-14', { from: '2026-08-16', to: '2026-09-14' }],
])('the period of %s contains it', (date, expected) => {
  expect(getPeriodOf(date, '2026-10-14')).toEqual(expected);
});

test('an expense edit finds its line after the lines have moved', () => {
  const edit = createExpenseEdit(repairs, changedRepairs);

  expect(edit({ revenueCents: 0, expenses: [repairs, drinks] }).expenses).toEqual([changedRepairs, drinks]);
});

test('an expense edit adds its line if the original is gone', () => {
  const edit = createExpenseEdit(repairs, changedRepairs);

  expect(edit({ revenueCents: 0, expenses: [drinks] }).expenses).toEqual([drinks, changedRepairs]);
});

test('removing one of two equal lines keeps the other', () => {
  const edit = createExpenseEdit(drinks, undefined);

  expect(edit({ revenueCents: 0, expenses: [drinks, drinks] }).expenses).toEqual([drinks]);
});
