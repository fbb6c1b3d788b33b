import type { Schemas } from '../../../api/types';
import type { Translate } from '../../../i18n/translate';
import { describeUnavailability } from '../../../utils/availability';
import { formatDuration, type Formatter } from '../../../utils/formatter';
import type { ScheduleCell } from './scheduleRows';
import { isDraft, type Employee, type Shift } from './scheduleWeek';

/** Formats minutes as "32 h" or "32:15 h". */
export function formatHours(minutes: number, t: Translate) {
  return t('builder.hours', { hours: minutes % 60 === 0 ? minutes / 60 : formatDuration(minutes) });
}

/** Fits a grid cell: "18:00", or "6pm" and "6:30pm" on a 12-hour clock. */
export function formatCompactTime(instant: string, formatter: Formatter) {
  const time = formatter.formatTime(instant);
  return formatter.uses24HourClock ? time : time.replace(/:00|[\s.]/g, '').toLowerCase();
}

export function describeConflict(conflict: Schemas['ShiftConflict'], t: Translate, formatter: Formatter) {
  const { type, startAt, endAt } = conflict;
  return t(`builder.conflict.${type}`, {
    times: startAt && endAt ? formatter.formatTimeRange(startAt, endAt) : '',
  });
}

export function describeWarning({ type, durationMinutes = 0 }: Schemas['ShiftWarning'], t: Translate) {
  return t(`builder.warning.${type}`, { duration: formatHours(durationMinutes, t) });
}

/** Returns the reasons why the cell's employee may not be available. */
export function describeAbsences(cell: ScheduleCell, t: Translate, formatter: Formatter) {
  const { dayOff, busyPeriods, unavailablePeriods } = cell;
  const busyTexts = busyPeriods.map(({ startAt, endAt }) =>
    t('builder.conflict.busy', { times: formatter.formatTimeRange(startAt, endAt) }),
  );
  const dayOffText =
    dayOff && t(dayOff.isApproved ? 'builder.conflict.dayOff' : 'builder.warning.pendingDayOff');
  const texts = [dayOffText, ...busyTexts, ...describeUnavailability(unavailablePeriods, t, formatter)];
  return texts.filter((text) => text !== undefined);
}

export function describePreferredHours({ availability }: Employee, t: Translate, formatter: Formatter) {
  const minutes = availability?.preferredWeeklyMinutes;
  return minutes
    ? t('availability.preferredHours.summary', { hours: formatter.formatNumber(minutes / 60) })
    : undefined;
}

function describeShift(shift: Shift, t: Translate, formatter: Formatter) {
  return [
    formatter.formatTimeRange(shift.startAt, shift.endAt),
    t(isDraft(shift) ? 'builder.draft' : 'builder.published'),
    ...shift.conflicts.map((conflict) => describeConflict(conflict, t, formatter)),
    ...shift.warnings.map((warning) => describeWarning(warning, t)),
  ];
}

/** Returns a cell's accessible name: everything that its colors and icons show. */
export function describeCell(rowName: string, cell: ScheduleCell, t: Translate, formatter: Formatter) {
  const details = [
    ...cell.shifts.flatMap((shift) => describeShift(shift, t, formatter)),
    ...describeAbsences(cell, t, formatter),
  ];
  return [rowName, formatter.formatDate(cell.date, 'long'), ...new Set(details)].join(', ');
}

/** Returns what a copy changed or skipped, or undefined if it copied everything as it was. */
export function describeCopyExceptions(result: Schemas['CopyWeekResult'], t: Translate) {
  const { unassignedCount, formerEmployeeNames, cancelledCount, alreadyPresentCount, invalidLengthCount } =
    result;
  const sentences = [
    unassignedCount > 0 &&
      t('builder.copy.unassigned', { total: unassignedCount, names: formerEmployeeNames.join(', ') }),
    alreadyPresentCount > 0 && t('builder.copy.alreadyPresent', { total: alreadyPresentCount }),
    cancelledCount > 0 && t('builder.copy.cancelled', { total: cancelledCount }),
    invalidLengthCount > 0 && t('builder.copy.invalidLength', { total: invalidLengthCount }),
  ];
  return sentences.filter(Boolean).join('\n') || undefined;
}
