import { z } from 'zod';

import type { Translate } from '../../../i18n/translate';
import { isWholeDay, type UnavailablePeriod } from '../../../utils/availability';

export const MAX_PERIODS_PER_DAY = 4;
export const DAY_STATUSES = ['available', 'partial', 'unavailable'] as const;
export const DEFAULT_PERIOD = { startTime: '08:00', endTime: '16:00' };

const MAX_PREFERRED_HOURS = 80;

export interface DayFormValues {
  status: (typeof DAY_STATUSES)[number];
  /** Used only with the status `partial`. */
  periods: { startTime: string; endTime: string }[];
}

export function getDayStatus(periods: UnavailablePeriod[]): DayFormValues['status'] {
  if (periods.length === 0) return 'available';
  return periods.some(isWholeDay) ? 'unavailable' : 'partial';
}

export function toDayFormValues(periods: UnavailablePeriod[]): DayFormValues {
  const timedPeriods = periods.flatMap(({ startTime, endTime }) =>
    startTime && endTime ? [{ startTime, endTime }] : [],
  );
  return {
    status: getDayStatus(periods),
    periods: timedPeriods.length > 0 ? timedPeriods : [DEFAULT_PERIOD],
  };
}

export function toUnavailablePeriods(
  { status, periods }: DayFormValues,
  weekday: number,
): UnavailablePeriod[] {
  if (status === 'available') return [];
  return status === 'unavailable' ? [{ weekday }] : periods.map((period) => ({ weekday, ...period }));
}

export function createDaySchema(t: Translate) {
  return z
    .object({
      status: z.enum(DAY_STATUSES),
      periods: z.array(z.object({ startTime: z.string(), endTime: z.string() })),
    })
    .superRefine(({ status, periods }, context) => {
      periods.forEach(({ startTime, endTime }, index) => {
        if (status !== 'partial' || startTime !== endTime) return;
        context.addIssue({
          code: 'custom',
          path: ['periods', index, 'endTime'],
          message: t('availability.day.sameTimes'),
        });
      });
    });
}

/** An empty field means no preference. */
export function createPreferredHoursSchema(t: Translate) {
  const isValid = (hours: string) =>
    hours === '' || (/^\d+$/.test(hours) && Number(hours) >= 1 && Number(hours) <= MAX_PREFERRED_HOURS);
  return z.object({
    hours: z
      .string()
      .trim()
      .refine(isValid, t('availability.preferredHours.invalid', { limit: MAX_PREFERRED_HOURS })),
  });
}
