import type { Schemas } from '../api/types';
import type { Translate } from '../i18n/translate';
import { toUtcMidnight } from './date';
import type { Formatter } from './formatter';

export type UnavailablePeriod = Schemas['UnavailablePeriod'];

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: string) {
  return toUtcMidnight(date).getUTCDay() || 7;
}

/** Returns the periods that start on the weekday of `date`. */
export function listUnavailablePeriods(availability: Schemas['Availability'] | undefined, date: string) {
  const weekday = getIsoWeekday(date);
  return availability?.unavailablePeriods.filter((period) => period.weekday === weekday) ?? [];
}

export function isWholeDay(period: UnavailablePeriod) {
  return period.startTime === undefined;
}

/** Returns one text per period of a weekday. */
export function describeUnavailability(periods: UnavailablePeriod[], t: Translate, formatter: Formatter) {
  return periods.map(({ startTime, endTime }) =>
    startTime && endTime
      ? t('availability.unavailableAt', {
          times: `${formatter.formatTimeOfDay(startTime)} – ${formatter.formatTimeOfDay(endTime)}`,
        })
      : t('availability.unavailableAllDay'),
  );
}
