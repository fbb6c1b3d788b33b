/** @jest-environment <rootDir>/dev/testing/TorontoEnvironment.ts */
import { getTimeOfDayOf } from './date';

test("the phone's timezone has no 02:30 on 8 March 2026", () => {
  expect(new Date(2026, 2, 8, 2, 30).getHours()).toBe(3);
});

test("a time of day in a DST gap of the phone's timezone is not shifted", () => {
  expect(getTimeOfDayOf('2026-03-08T01:30:00Z', 'Europe/Berlin')).toBe('02:30');
});
