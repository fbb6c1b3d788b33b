import { z } from 'zod';

import type { Translate, TranslationKey } from '../../../../i18n/translate';
import { countMinutes } from '../../../../utils/date';
import { toEntryInstants, type EntryInstants, type EntryTimes } from '../../../../utils/entryTimes';
import { createRequiredTextRule } from '../../../../utils/formRules';

/** The server allows the same margin for a phone whose clock is slightly ahead. */
const FUTURE_TOLERANCE_MS = 5 * 60_000;

export interface EntryFormValues {
  venueId: string;
  userId: string;
  times: EntryTimes;
  reason: string;
}

export interface EntryFormResult extends Omit<EntryFormValues, 'times'> {
  times: { clockInAt: string; clockOutAt?: string };
}

interface Options {
  timeZone: string;
  /** The instants that the form started from. */
  original?: EntryInstants;
  isClockOutOptional?: boolean;
}

function isInFuture(instant: string) {
  return Date.parse(instant) > Date.now() + FUTURE_TOLERANCE_MS;
}

export function createEntryFormSchema(t: Translate, { timeZone, original, isClockOutOptional }: Options) {
  const timesRule = z.custom<EntryTimes>().superRefine((times, context) => {
    const { clockInAt, clockOutAt } = toEntryInstants(times, timeZone, original);
    const addIssue = (field: keyof EntryTimes, key: TranslationKey) =>
      context.addIssue({ code: 'custom', path: [field], message: t(key) });

    if (!times.clockOutTime && !isClockOutOptional) addIssue('clockOutTime', 'common.validation.required');
    if (!clockInAt) addIssue('clockInTime', 'common.validation.required');
    else if (isInFuture(clockInAt)) addIssue('clockInTime', 'timeReview.form.inFuture');
    else if (clockOutAt && isInFuture(clockOutAt)) addIssue('clockOutTime', 'timeReview.form.inFuture');
    else if (clockOutAt && countMinutes(clockInAt, clockOutAt) < 1)
      addIssue('clockOutTime', 'timeReview.form.order');
  });

  return z.object({
    venueId: z.string().min(1, t('common.validation.required')),
    userId: z.string().min(1, t('common.validation.required')),
    times: timesRule,
    reason: createRequiredTextRule(t),
  });
}

/** Converts values that have passed the schema. */
export function toEntryFormResult(values: EntryFormValues, { timeZone, original }: Options): EntryFormResult {
  const { clockInAt, clockOutAt } = toEntryInstants(values.times, timeZone, original);
  if (!clockInAt) throw new Error('times.clockInTime is required');
  return { ...values, times: { clockInAt, clockOutAt } };
}

/** Narrows the result of a form that was validated without `isClockOutOptional`. */
export function requireClosedTimes({ clockInAt, clockOutAt }: EntryFormResult['times']) {
  if (!clockOutAt) throw new Error('times.clockOutAt is required');
  return { clockInAt, clockOutAt };
}
