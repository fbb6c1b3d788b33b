import { createFormatter, formatDuration } from './formatter';

function buildFormatter(overrides = {}) {
  return createFormatter({
    languageTag: 'en-GB',
    uses24HourClock: true,
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    ...overrides,
  });
}

test('a duration reads hours:minutes', () => {
  expect(formatDuration(32 * 60 + 5)).toBe('32:05');
});

test("a time is in the organization's timezone", () => {
  expect(buildFormatter().formatTime('2026-10-15T22:30:00Z')).toBe('00:30');
});

test('a time follows a 12-hour clock', () => {
  expect(buildFormatter({ languageTag: 'en-US', uses24HourClock: false }).formatTimeOfDay('18:00')).toMatch(
    /^6:00\sPM$/,
  );
});

test('a date does not move in a timezone west of UTC', () => {
  expect(buildFormatter({ timeZone: 'America/Toronto' }).formatDate('2026-10-16')).toBe('16 October');
});

test.each([
  ['en-GB', '2027-01-11', '2027-01-17', '11 – 17 January'],
  ['en-US', '2027-01-11', '2027-01-17', 'January 11 – 17'],
  ['de-DE', '2027-01-11', '2027-01-17', '11. – 17. Januar'],
  ['en-GB', '2026-12-28', '2027-01-03', '28 December – 3 January'],
])('a date range in %s from %s to %s reads %s', (languageTag, from, to, expectedText) => {
  expect(buildFormatter({ languageTag }).formatDateRange(from, to)).toBe(expectedText);
});

test('money follows the language', () => {
  expect(buildFormatter({ languageTag: 'de-DE' }).formatMoney(120_050)).toMatch(/^1\.200,50\s€$/);
});
