import { countMinutes } from './date';
import {
  createEmptyEntryTimes,
  listOccurrences,
  toEntryInstants,
  toEntryTimes,
  type EntryTimes,
} from './entryTimes';

const BERLIN = 'Europe/Berlin';

function buildTimes(date: string, clockInTime: string, clockOutTime: string): EntryTimes {
  return { ...createEmptyEntryTimes(date), clockInTime, clockOutTime };
}

function countEntryMinutes(times: EntryTimes) {
  const { clockInAt = '', clockOutAt = '' } = toEntryInstants(times, BERLIN);
  return countMinutes(clockInAt, clockOutAt);
}

test.each([
  [BERLIN, '2026-10-14', '18:00', ['2026-10-14T16:00Z']],
  [BERLIN, '2026-10-25', '02:30', ['2026-10-25T00:30Z', '2026-10-25T01:30Z']],
  [BERLIN, '2026-10-25', '03:00', ['2026-10-25T02:00Z']],
  [BERLIN, '2026-03-29', '02:30', ['2026-03-29T01:30Z']],
  ['America/New_York', '2026-11-01', '01:30', ['2026-11-01T05:30Z', '2026-11-01T06:30Z']],
  ['America/New_York', '2026-03-08', '02:30', ['2026-03-08T07:30Z']],
])('lists the occurrences in %s of %s %s', (timeZone, date, timeOfDay, expected) => {
  expect(listOccurrences(date, timeOfDay, timeZone)).toEqual(expected.map(Date.parse));
});

test.each([
  ['2026-10-11', 480],
  ['2026-10-24', 540],
  ['2026-03-28', 420],
])('counts 20:00 to 04:00 from %s as %i minutes', (date, expectedMinutes) => {
  expect(countEntryMinutes(buildTimes(date, '20:00', '04:00'))).toBe(expectedMinutes);
});

test('adds an hour for the second occurrence of an ambiguous clock-out', () => {
  expect(countEntryMinutes({ ...buildTimes('2026-10-24', '20:00', '02:30'), clockOutIndex: 1 })).toBe(450);
});

test('keeps an earlier clock-out time on the same date if it occurs again', () => {
  expect(countEntryMinutes(buildTimes('2026-10-25', '02:40', '02:10'))).toBe(30);
});

test('returns unchanged instants with their seconds and occurrence', () => {
  const original = { clockInAt: '2026-10-24T18:00:41Z', clockOutAt: '2026-10-25T01:30:12Z' };

  const times = toEntryTimes(original.clockInAt, original.clockOutAt, BERLIN);

  expect(toEntryInstants(times, BERLIN, original)).toEqual(original);
});

test('leaves the clock-out empty for an entry closed at zero minutes', () => {
  expect(toEntryTimes('2026-10-13T16:00:00Z', '2026-10-13T16:00:00Z', BERLIN).clockOutTime).toBe('');
});
