import {
  addDays,
  getDateOf,
  getMonthEnd,
  getMonthStart,
  getTimeOfDayOf,
  getWeekStart,
  selectRangeDate,
} from './date';

test('a Sunday belongs to the week of the preceding Monday', () => {
  expect(getWeekStart('2026-10-11')).toBe('2026-10-05');
});

test('the week after 21 December runs into the next year', () => {
  expect([addDays('2026-12-21', 7), addDays('2026-12-21', 13)]).toEqual(['2026-12-28', '2027-01-03']);
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2026-01-31', 1)).toBe('2026-02-01');
});

test('February ends on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

test("an instant's date is the one in the given timezone", () => {
  expect(getDateOf('2026-10-15T22:30:00Z', 'Europe/Berlin')).toBe('2026-10-16');
});

test.each([
  ['Europe/Berlin', '00:30'],
  ['America/St_Johns', '20:00'],
  ['UTC', '22:30'],
])("an instant's time of day in %s is %s", (timeZone, expected) => {
  expect(getTimeOfDayOf('2026-10-15T22:30:59.123456Z', timeZone)).toBe(expected);
});

test.each([
  ['starts a range', undefined, { from: '2026-10-16', to: '2026-10-16' }],
  [
    'extends a one-day range',
    { from: '2026-10-14', to: '2026-10-14' },
    { from: '2026-10-14', to: '2026-10-16' },
  ],
  [
    'replaces a later day',
    { from: '2026-10-20', to: '2026-10-20' },
    { from: '2026-10-16', to: '2026-10-16' },
  ],
  [
    'replaces a complete range',
    { from: '2026-10-12', to: '2026-10-14' },
    { from: '2026-10-16', to: '2026-10-16' },
  ],
])('a tap on a range calendar %s', (_description, range, expectedRange) => {
  expect(selectRangeDate(range, '2026-10-16')).toEqual(expectedRange);
});
