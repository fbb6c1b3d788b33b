import { getAdjacentPeriod, getPeriodKind } from './period';

test.each([
  ['a week across New Year', '2026-12-21', '2026-12-27', '2026-12-28', '2027-01-03'],
  ['a calendar month', '2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['the 26th to the 25th', '2027-01-26', '2027-02-25', '2027-02-26', '2027-03-25'],
  ['two weeks across a DST change', '2026-10-12', '2026-10-25', '2026-10-26', '2026-11-08'],
  ['31 days from the 30th', '2026-12-30', '2027-01-29', '2027-01-30', '2027-03-01'],
])('getAdjacentPeriod moves %s without a gap or an overlap', (_name, from, to, nextFrom, nextTo) => {
  expect(getAdjacentPeriod({ from, to }, 1)).toEqual({ from: nextFrom, to: nextTo });
  expect(getAdjacentPeriod({ from: nextFrom, to: nextTo }, -1)).toEqual({ from, to });
});

test.each([
  ['2026-10-12', '2026-10-18', 'week'],
  ['2026-10-13', '2026-10-19', 'custom'],
  ['2028-02-01', '2028-02-29', 'month'],
  ['2028-02-01', '2028-02-28', 'custom'],
])('getPeriodKind classifies %s to %s as %s', (from, to, expectedKind) => {
  expect(getPeriodKind({ from, to })).toBe(expectedKind);
});
