import { buildProfile } from '../../../../dev/fake-api/account';
import { buildScheduleShift } from '../../../../dev/fake-api/schedule';
import { createTranslate } from '../../../i18n/translate';
import { UNASSIGNED_ROW_ID } from './scheduleRows';
import { createShiftFormSchema, toChanges, toFormValues } from './shiftForm';

const { shiftTemplates } = buildProfile();
const evening = toFormValues(buildScheduleShift(), 'Europe/Berlin');

test.each([
  { endTime: '18:00', expected: false },
  { endTime: '18:59', expected: false },
  { endTime: '19:00', expected: true },
  { endTime: '10:00', expected: true },
  { endTime: '10:01', expected: false },
])('validity of a shift from 18:00 to $endTime is $expected', ({ endTime, expected }) => {
  expect(createShiftFormSchema(createTranslate('en')).safeParse({ ...evening, endTime }).success).toBe(
    expected,
  );
});

test.each([
  { edit: {}, expected: {} },
  { edit: { dates: ['2027-01-19'] }, expected: { date: '2027-01-19' } },
  { edit: { userId: UNASSIGNED_ROW_ID }, expected: { unassign: true } },
  { edit: { endTime: '23:00' }, expected: { startTime: '18:00', endTime: '23:00' } },
  { edit: { startTime: '07:00', endTime: '15:00' }, expected: { templateId: 'template-1' } },
])('the edit $edit sends $expected', ({ edit, expected }) => {
  expect(toChanges(evening, { ...evening, ...edit }, shiftTemplates)).toEqual(expected);
});
