import type { Schemas } from '../api/types';
import type { Translate } from '../i18n/translate';
import type { Reminder } from '../services/notificationTypes';
import type { Formatter } from './formatter';

const MINUTE_MS = 60_000;
const SHIFT_LEAD_TIME_MS = 60 * MINUTE_MS;
const CLOCK_OUT_DELAY_MS = 15 * MINUTE_MS;
/** When to remind after a clock-in that has no shift. */
const UNSCHEDULED_ENTRY_DURATION_MS = 9 * 60 * MINUTE_MS;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

interface OpenEntry {
  venueId: string;
  venueName: string;
  clockInAt: string;
}

export interface ReminderInput {
  preferences: Pick<Schemas['Profile'], 'shiftReminderEnabled' | 'clockOutReminderEnabled'>;
  /** The user's published shifts in time order. */
  shifts: Schemas['ShiftSummary'][];
  openEntry: OpenEntry | null;
  now: number;
  t: Translate;
  formatter: Formatter;
}

/** Returns the reminders that are still ahead, the earliest first. */
export function buildReminders(input: ReminderInput) {
  const { preferences, shifts, openEntry, now } = input;
  const reminders = preferences.shiftReminderEnabled
    ? shifts.map((shift) => buildShiftReminder(shift, input))
    : [];
  if (preferences.clockOutReminderEnabled && openEntry)
    reminders.push(buildClockOutReminder(openEntry, input));
  return reminders
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((a, b) => a.triggerAt - b.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}

function buildShiftReminder(shift: Schemas['ShiftSummary'], { t, formatter }: ReminderInput): Reminder {
  return {
    id: `shift-${shift.id}`,
    triggerAt: Date.parse(shift.startAt) - SHIFT_LEAD_TIME_MS,
    title: t('notifications.reminder.shiftTitle', { time: formatter.formatTime(shift.startAt) }),
    body: `${shift.positionName} · ${shift.venueName}`,
  };
}

function buildClockOutReminder(entry: OpenEntry, { shifts, t }: ReminderInput): Reminder {
  const scheduledEnd = findScheduledEnd(entry, shifts);
  return {
    id: 'clock-out',
    triggerAt: scheduledEnd
      ? scheduledEnd + CLOCK_OUT_DELAY_MS
      : Date.parse(entry.clockInAt) + UNSCHEDULED_ENTRY_DURATION_MS,
    title: t('notifications.reminder.clockOutTitle'),
    body: t('notifications.reminder.clockOutBody', { venue: entry.venueName }),
  };
}

/** Returns the end of the shift that `entry` began with, extended by those that follow it without a gap. */
function findScheduledEnd(entry: OpenEntry, shifts: Schemas['ShiftSummary'][]) {
  const clockInAt = Date.parse(entry.clockInAt);
  let scheduledEnd: number | undefined;
  for (const shift of shifts) {
    const latestStart = scheduledEnd ?? clockInAt + SHIFT_LEAD_TIME_MS;
    const isWorked = Date.parse(shift.startAt) <= latestStart && Date.parse(shift.endAt) > clockInAt;
    if (isWorked && shift.venueId === entry.venueId) scheduledEnd = Date.parse(shift.endAt);
  }
  return scheduledEnd;
}
