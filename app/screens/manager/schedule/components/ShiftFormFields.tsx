import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { Columns } from '../../../../components/Columns';
import { IconButton } from '../../../../components/IconButton';
import { SelectField } from '../../../../components/SelectField';
import { Text } from '../../../../components/Text';
import { FormTextField } from '../../../../components/TextField';
import { TimeField } from '../../../../components/TimeField';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { getEmployeePosition } from '../defaultPosition';
import { buildCells, UNASSIGNED_ROW_ID } from '../scheduleRows';
import type { Employee } from '../scheduleWeek';
import { countShiftMinutes, findTemplate, MAX_HEADCOUNT, type ShiftFormValues } from '../shiftForm';
import { describeAbsences, formatHours } from '../shiftText';
import { ShiftDateField, ShiftDaysField } from './ShiftDaysField';
import { TemplatePicker } from './TemplatePicker';

interface Props {
  form: UseFormReturn<ShiftFormValues>;
  week: string;
  employees: Employee[];
  positionFilterId: string | undefined;
  isEditing: boolean;
}

export function ShiftFormFields({ form, week, employees, positionFilterId, isEditing }: Props) {
  const t = useTranslation();
  const formatter = useFormatter();
  const { positions, shiftTemplates } = useProfile();
  const { control } = form;
  const values = { ...form.getValues(), ...useWatch({ control }) };
  const { errors, isSubmitted } = useFormState({ control });
  const endsNextDay = values.endTime < values.startTime;
  const employeeOptions = employees
    .filter((employee) => employee.isSchedulable || employee.id === values.userId)
    .map((employee) => ({ value: employee.id, label: employee.displayName }));
  const selectedEmployee = employees.find(({ id }) => id === values.userId);
  const absenceLines = buildCells([...values.dates].sort(), [], selectedEmployee).flatMap((cell) =>
    describeAbsences(cell, t, formatter).map((text) =>
      joinDetails(formatter.formatDate(cell.date, 'short'), text),
    ),
  );

  function setValues(changes: Partial<ShiftFormValues>) {
    form.setValues(changes);
    if (isSubmitted) void form.trigger();
  }

  function selectEmployee(userId: string) {
    const employee = employees.find(({ id }) => id === userId);
    // The position of an existing shift is what needs covering, whoever takes it.
    const position =
      employee && !isEditing ? getEmployeePosition(positions, employee, positionFilterId) : undefined;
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
      {isEditing ? (
        <ShiftDateField value={values.dates[0] ?? week} onChange={(date) => setValues({ dates: [date] })} />
      ) : (
        <ShiftDaysField
          week={week}
          value={values.dates}
          error={errors.dates?.message}
          onChange={(dates) => setValues({ dates })}
        />
      )}
      <Banner tone="warning" message={absenceLines.join('\n')} />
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
