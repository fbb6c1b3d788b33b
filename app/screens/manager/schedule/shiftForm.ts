import { z } from 'zod';

import type { Schemas } from '../../../api/types';
import type { Translate } from '../../../i18n/translate';
import { getTimeOfDayOf } from '../../../utils/date';
import { createOptionalTextRule } from '../../../utils/formRules';
import { UNASSIGNED_ROW_ID } from './scheduleRows';
import type { Shift } from './scheduleWeek';

const MIN_SHIFT_MINUTES = 60;
const MAX_SHIFT_MINUTES = 16 * 60;
const MINUTES_PER_DAY = 24 * 60;

export const MAX_HEADCOUNT = 20;

export interface ShiftFormValues {
  /** An employee's id, or UNASSIGNED_ROW_ID. */
  userId: string;
  /** The number of unassigned shifts to add on each date. */
  headcount: number;
  dates: string[];
  startTime: string;
  endTime: string;
  positionId: string;
  note: string;
}

type Times = Pick<ShiftFormValues, 'startTime' | 'endTime'>;
type Template = Schemas['ShiftTemplate'];

function toMinutes(timeOfDay: string) {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Returns the wall-clock length. The server checks the elapsed time, which differs across a DST change. */
export function countShiftMinutes({ startTime, endTime }: Times) {
  return (toMinutes(endTime) - toMinutes(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function createShiftFormSchema(t: Translate) {
  const requiredMessage = t('common.validation.required');
  return z
    .object({
      userId: z.string().min(1, requiredMessage),
      headcount: z.number(),
      dates: z.array(z.string()).min(1, t('builder.form.daysRequired')),
      startTime: z.string(),
      endTime: z.string(),
      positionId: z.string().min(1, requiredMessage),
      note: createOptionalTextRule(t),
    })
    .refine(
      (times) =>
        countShiftMinutes(times) >= MIN_SHIFT_MINUTES && countShiftMinutes(times) <= MAX_SHIFT_MINUTES,
      {
        path: ['endTime'],
        message: t('builder.form.invalidLength'),
      },
    );
}

export function toFormValues(shift: Shift, timeZone: string): ShiftFormValues {
  return {
    userId: shift.userId ?? UNASSIGNED_ROW_ID,
    headcount: 1,
    dates: [shift.date],
    startTime: getTimeOfDayOf(shift.startAt, timeZone),
    endTime: getTimeOfDayOf(shift.endAt, timeZone),
    positionId: shift.positionId,
    note: shift.note,
  };
}

export function findTemplate({ startTime, endTime }: Times, templates: Template[]) {
  return templates.find(({ start, end }) => start === startTime && end === endTime);
}

/** Times that equal a template's are sent as that template, which gives the shift its color. */
function toTiming(times: Times, templates: Template[]) {
  const template = findTemplate(times, templates);
  return template ? { templateId: template.id } : { startTime: times.startTime, endTime: times.endTime };
}

export function countNewShifts({
  userId,
  headcount,
  dates,
}: Pick<ShiftFormValues, 'userId' | 'headcount' | 'dates'>) {
  return dates.length * (userId === UNASSIGNED_ROW_ID ? headcount : 1);
}

/** Returns one request per date, or `headcount` of them for unassigned shifts. */
export function toCreateRequests(values: ShiftFormValues, venueId: string, templates: Template[]) {
  const { userId, positionId, note } = values;
  const isUnassigned = userId === UNASSIGNED_ROW_ID;
  return values.dates.flatMap((date) =>
    Array.from({ length: isUnassigned ? values.headcount : 1 }, (): Schemas['CreateShiftRequest'] => ({
      venueId,
      userId: isUnassigned ? undefined : userId,
      positionId,
      date,
      note,
      ...toTiming(values, templates),
    })),
  );
}

/** Returns only the fields that differ, so that saving keeps another manager's change to the others. */
export function toChanges(before: ShiftFormValues, after: ShiftFormValues, templates: Template[]) {
  const changes: Omit<Schemas['UpdateShiftRequest'], 'version'> = {};
  if (after.userId !== before.userId) {
    if (after.userId === UNASSIGNED_ROW_ID) changes.unassign = true;
    else changes.userId = after.userId;
  }
  if (after.dates[0] !== before.dates[0]) changes.date = after.dates[0];
  if (after.positionId !== before.positionId) changes.positionId = after.positionId;
  if (after.note !== before.note) changes.note = after.note;
  const haveTimesChanged = after.startTime !== before.startTime || after.endTime !== before.endTime;
  return haveTimesChanged ? { ...changes, ...toTiming(after, templates) } : changes;
}
