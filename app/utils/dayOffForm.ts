import { z } from 'zod';

import type { Translate } from '../i18n/translate';
import { countDays } from './date';
import { createOptionalTextRule } from './formRules';

const MAX_DAY_OFF_DAY_COUNT = 30;

export const dayOffTypes = ['vacation', 'personal', 'sick'] as const;

/** `from` and `to` are empty until a date is selected. Range errors belong to `to`, as the server's do. */
export function createDayOffSchema(t: Translate) {
  return z
    .object({
      type: z.enum(dayOffTypes),
      from: z.string(),
      to: z.string().min(1, t('daysOff.form.datesRequired')),
      reason: createOptionalTextRule(t),
    })
    .refine(({ from, to }) => !to || countDays(from, to) <= MAX_DAY_OFF_DAY_COUNT, {
      path: ['to'],
      message: t('daysOff.form.tooLong', { limit: MAX_DAY_OFF_DAY_COUNT }),
    });
}

export type DayOffValues = z.infer<ReturnType<typeof createDayOffSchema>>;
