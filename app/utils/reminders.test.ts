import type { Schemas } from '../api/types';
import { createTranslate } from '../i18n/translate';
import { addDays } from './date';
import { createFormatter } from './formatter';
import { buildReminders, type ReminderInput } from './reminders';

const toInstant = (localTime: string) => Date.parse(`${localTime}:00+02:00`);

function buildShift(start: string, end: string, venueId = 'venue-1'): Schemas['ShiftSummary'] {
  return {
    id: start,
    venueId,
    venueName: 'Harbor Bar',
    positionId: 'position-1',
    positionName: 'Bartender',
    date: start.slice(0, 10),
    startAt: new Date(toInstant(start)).toISOString(),
    endAt: new Date(toInstant(end)).toISOString(),
    status: 'published',
    note: '',
  };
}

const eveningShift = buildShift('2026-10-14T18:00', '2026-10-15T02:00');
const openEntry = { venueId: 'venue-1', venueName: 'Harbor Bar', clockInAt: '2026-10-14T17:55:00+02:00' };

function listReminders(overrides: Partial<ReminderInput>) {
  return buildReminders({
    preferences: { shiftReminderEnabled: true, clockOutReminderEnabled: true },
    shifts: [eveningShift],
    openEntry: null,
    now: toInstant('2026-10-14T12:00'),
    t: createTranslate('en'),
    formatter: createFormatter({
      languageTag: 'en-GB',
      uses24HourClock: true,
      timeZone: 'Europe/Berlin',
      currency: 'EUR',
    }),
    ...overrides,
  });
}

function findClockOutTrigger(shifts: Schemas['ShiftSummary'][]) {
  return listReminders({ shifts, openEntry }).find(({ id }) => id === 'clock-out')?.triggerAt;
}

test('reminds an hour before a shift, with its time in the organization’s timezone', () => {
  expect(listReminders({})).toMatchObject([
    {
      triggerAt: toInstant('2026-10-14T17:00'),
      title: 'Your shift starts at 18:00',
      body: 'Bartender · Harbor Bar',
    },
  ]);
});

test('omits a reminder whose time has passed', () => {
  expect(listReminders({ now: toInstant('2026-10-14T17:00') })).toEqual([]);
});

test.each([
  [{ shiftReminderEnabled: false, clockOutReminderEnabled: true }, 'clock-out'],
  [{ shiftReminderEnabled: true, clockOutReminderEnabled: false }, `shift-${eveningShift.id}`],
])('with %j keeps only %s', (preferences, expectedId) => {
  expect(listReminders({ preferences, openEntry })).toMatchObject([{ id: expectedId }]);
});

test('reminds to clock out 15 minutes after the shift', () => {
  expect(findClockOutTrigger([eveningShift])).toBe(toInstant('2026-10-15T02:15'));
});

test('reminds to clock out after the last of back-to-back shifts', () => {
  const shifts = [eveningShift, buildShift('2026-10-15T02:00', '2026-10-15T04:00')];

  expect(findClockOutTrigger(shifts)).toBe(toInstant('2026-10-15T04:15'));
});

test('reminds to clock out before the gap of a split shift', () => {
  const shifts = [eveningShift, buildShift('2026-10-15T02:30', '2026-10-15T04:00')];

  expect(findClockOutTrigger(shifts)).toBe(toInstant('2026-10-15T02:15'));
});

test('reminds to clock out after 9 hours without a shift at that venue', () => {
  expect(findClockOutTrigger([{ ...eveningShift, venueId: 'venue-2' }])).toBe(toInstant('2026-10-15T02:55'));
});

test('keeps the 60 earliest reminders', () => {
  const dates = Array.from({ length: 70 }, (_, index) => addDays('2026-10-15', index));
  const shifts = dates.map((date) => buildShift(`${date}T12:00`, `${date}T18:00`));

  const reminders = listReminders({ shifts, openEntry });

  expect(reminders).toHaveLength(60);
  expect(reminders[0]?.id).toBe('clock-out');
});
