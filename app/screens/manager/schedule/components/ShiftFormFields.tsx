import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Columns } from '../../../../components/Columns';
import { Field } from '../../../../components/Field';
import { IconButton } from '../../../../components/IconButton';
import { SelectField } from '../../../../components/SelectField';
import { Text } from '../../../../components/Text';
import { FormTextField } from '../../../../components/TextField';
import { TimeField } from '../../../../components/TimeField';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { getDefaultPosition, UNASSIGNED_ROW_ID } from '../scheduleRows';
import type { Employee } from '../scheduleWeek';
import { countShiftMinutes, findTemplate, MAX_HEADCOUNT, type ShiftFormValues } from '../shiftForm';
import { formatHours } from '../shiftText';
import { DayLabel } from './DayLabel';
import { TemplatePicker } from './TemplatePicker';

interface Props {
  form: UseFormReturn<ShiftFormValues>;
  dates: string[];
  employees: Employee[];
  isEditing: boolean;
}

export function ShiftFormFields({ form, dates, employees, isEditing }: Props) {
  const t = useTranslation();
  const { positions, shiftTemplates } = useProfile();
  const { control } = form;
  const values = { ...form.getValues(), ...useWatch({ control }) };
  const { errors, isSubmitted } = useFormState({ control });
  const endsNextDay = values.endTime < values.startTime;
  const employeeOptions = employees
    .filter((employee) => employee.isSchedulable || employee.id === values.userId)
    .map((employee) => ({ value: employee.id, label: employee.displayName }));

  function setValues(changes: Partial<ShiftFormValues>) {
    form.setValues(changes);
    if (isSubmitted) void form.trigger();
  }

  function selectEmployee(userId: string) {
    const employee = employees.find(({ id }) => id === userId);
    // The position of an existing shift is what needs covering, whoever takes it.
    const position = employee && !isEditing ? getDefaultPosition(positions, employee) : undefined;
    setValues({ userId, positionId: position?.id ?? values.positionId });
  }

  return (
    <>
      <Columns>
        <SelectField
          label={t('builder.form.employee')}
          options={[{ value: UNASSIGNED_ROW_ID, label: t('builder.unassignedShift') }, ...employeeOptions]}
          value={values.userId}
          error={errors.userId?.message}
          onChange={selectEmployee}
        />
        <SelectField
          label={t('builder.form.position')}
          options={positions.map(({ id, name }) => ({ value: id, label: name }))}
          value={values.positionId}
          error={errors.positionId?.message}
          onChange={(positionId) => setValues({ positionId })}
        />
      </Columns>
      {!isEditing && values.userId === UNASSIGNED_ROW_ID && (
        <HeadcountStepper value={values.headcount} onChange={(headcount) => setValues({ headcount })} />
      )}
      <Field label={t(isEditing ? 'builder.form.day' : 'builder.form.days')} error={errors.dates?.message}>
        <DayPicker
          dates={dates}
          value={values.dates}
          allowsSeveral={!isEditing}
          onChange={(selectedDates) => setValues({ dates: selectedDates })}
        />
      </Field>
      <TemplatePicker
        role="radio"
        selectedId={findTemplate(values, shiftTemplates)?.id}
        onPress={({ start, end }) => setValues({ startTime: start, endTime: end })}
      />
      <Columns>
        <TimeField
          label={t('builder.form.start')}
          value={values.startTime}
          error={errors.startTime?.message}
          onChange={(startTime) => setValues({ startTime })}
        />
        <TimeField
          label={t('builder.form.end')}
          value={values.endTime}
          hint={joinDetails(
            formatHours(countShiftMinutes(values), t),
            endsNextDay && t('builder.form.nextDay'),
          )}
          error={errors.endTime?.message}
          onChange={(endTime) => setValues({ endTime })}
        />
      </Columns>
      <FormTextField control={control} name="note" label={t('builder.form.note')} />
    </>
  );
}

interface DayPickerProps {
  dates: string[];
  value: string[];
  allowsSeveral: boolean;
  onChange: (dates: string[]) => void;
}

function DayPicker({ dates, value, allowsSeveral, onChange }: DayPickerProps) {
  const { formatDate } = useFormatter();

  function toggleDate(date: string) {
    if (!allowsSeveral) onChange([date]);
    else if (value.includes(date)) onChange(value.filter((other) => other !== date));
    else onChange([...value, date]);
  }

  return (
    <View className="flex-row rounded-xl bg-background p-px">
      {dates.map((date) => (
        <Pressable
          key={date}
          role={allowsSeveral ? 'checkbox' : 'radio'}
          aria-label={formatDate(date, 'long')}
          aria-checked={value.includes(date)}
          onPress={() => toggleDate(date)}
          className="min-h-control flex-1 p-0.5 active:opacity-60"
        >
          <DayLabel date={date} isSelected={value.includes(date)} />
        </Pressable>
      ))}
    </View>
  );
}

function HeadcountStepper({ value, onChange }: { value: number; onChange: (value: number) => void }) {
  const t = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {t('builder.form.headcount')}
      </Text>
      <IconButton
        icon="remove"
        label={t('builder.form.fewer')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
        className="rounded-full bg-neutralTint"
      />
      <Text variant="heading" tabular aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('builder.form.more')}
        disabled={value >= MAX_HEADCOUNT}
        onPress={() => onChange(value + 1)}
        className="rounded-full bg-neutralTint"
      />
    </View>
  );
}
