import type { Schemas } from '../../../api/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import type { Translate } from '../../../i18n/translate';
import { useTranslation } from '../../../i18n/useTranslation';
import type { OpenEntry } from '../../../store/clockQueue/record';
import {
  findEntryShift,
  findTodayShift,
  getShiftProgress,
  isClockOutMissed,
} from '../../../utils/clockShift';
import { getDateOf } from '../../../utils/date';
import { joinDetails } from '../../../utils/text';

type Shift = Schemas['ShiftSummary'];

/** The state of the clock card and its texts, which the full and the compact layout share. */
export type ClockSummary = { label: string; detail: string; shift?: Shift } & (
  | { state: 'clockedOut'; headline: string }
  | { state: 'clockedIn'; entry: OpenEntry; progress?: number }
  | { state: 'clockOutMissed'; headline: string; entry: OpenEntry }
);

function describeShiftStart(shift: Shift, now: number, t: Translate) {
  const minuteCount = Math.ceil((Date.parse(shift.startAt) - now) / 60_000);
  if (minuteCount <= 0) return t('clock.card.currentShift');
  if (minuteCount <= 60) return t('clock.card.shiftInMinutes', { minutes: minuteCount });
  return t('clock.card.shiftInHours', { hours: Math.round(minuteCount / 60) });
}

/** `shifts` is undefined if they could not be loaded. */
export function useClockSummary(entry: OpenEntry | null, shifts: Shift[] | undefined): ClockSummary {
  const t = useTranslation();
  const now = useNow();
  const { formatDateTime, formatTime, formatTimeRange, timeZone } = useFormatter();

  if (entry && !isClockOutMissed(entry.clockInAt, now)) {
    const shift = findEntryShift(shifts ?? [], entry, now);
    const until = shift && t('clock.card.until', { time: formatTime(shift.endAt) });
    return {
      state: 'clockedIn',
      entry,
      shift,
      label: t('clock.card.clockedInAt', { time: formatTime(entry.clockInAt) }),
      detail: joinDetails(shift?.positionName, entry.venueName, until),
      progress: shift && getShiftProgress(shift, now),
    };
  }
  if (entry && !entry.hasPendingCorrection) {
    return {
      state: 'clockOutMissed',
      entry,
      shift: findEntryShift(shifts ?? [], entry, Date.parse(entry.clockInAt)),
      label: entry.venueName,
      headline: t('clock.missed.title'),
      detail: t('clock.missed.clockedIn', { time: formatDateTime(entry.clockInAt) }),
    };
  }
  if (!shifts) {
    return {
      state: 'clockedOut',
      label: t('common.today'),
      headline: t('clock.card.shiftsUnknown'),
      detail: t('clock.card.shiftsUnknownHint'),
    };
  }
  const today = getDateOf(now, timeZone);
  const shift = findTodayShift(shifts, now, today);
  const noShiftKey = shifts.some(({ date }) => date === today)
    ? 'clock.card.noMoreShifts'
    : 'clock.card.noShift';
  return {
    state: 'clockedOut',
    shift,
    label: shift ? describeShiftStart(shift, now, t) : t('common.today'),
    headline: shift ? formatTimeRange(shift.startAt, shift.endAt) : t(noShiftKey),
    detail: shift ? joinDetails(shift.positionName, shift.venueName) : t('clock.card.noShiftHint'),
  };
}
