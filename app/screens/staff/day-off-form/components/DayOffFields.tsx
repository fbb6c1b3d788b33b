import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { Calendar } from '../../../../components/Calendar';
import { Chip, ChipGroup } from '../../../../components/Chip';
import { Field } from '../../../../components/Field';
import { Text } from '../../../../components/Text';
import { FormTextField } from '../../../../components/TextField';
import { useTranslation } from '../../../../i18n/useTranslation';
import { dayOffAppearances } from '../../../../theme/requestAppearance';
import { selectRangeDate } from '../../../../utils/date';
import { dayOffTypes, type DayOffValues } from '../../../../utils/dayOffForm';
import { useRequestText } from '../../../shared/request-parts/useRequestText';

interface Props {
  form: UseFormReturn<DayOffValues>;
  /** The dates on which the person has a shift. */
  shiftDates: readonly string[];
}

/**
 * The type, range calendar and reason of a request or a recorded absence. The screen shows the error of
 * `to` in its footer, because the calendar's end is below the fold on a small phone.
 */
export function DayOffFields({ form, shiftDates }: Props) {
  const t = useTranslation();
  const { formatDayOffPeriod } = useRequestText();
  const { control, setValue } = form;
  const [type, from, to] = useWatch({ control, name: ['type', 'from', 'to'] });
  const range = to ? { from, to } : undefined;
  const affectedShiftCount = shiftDates.filter((date) => date >= from && date <= to).length;

  function selectDate(date: string) {
    const selected = selectRangeDate(range, date);
    setValue('from', selected.from, { shouldDirty: true });
    setValue('to', selected.to, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Field label={t('daysOff.form.type')}>
        <ChipGroup>
          {dayOffTypes.map((option) => (
            <Chip
              key={option}
              label={t(`daysOff.type.${option}`)}
              icon={dayOffAppearances[option].icon}
              isSelected={option === type}
              onPress={() => setValue('type', option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('daysOff.form.dates')} hint={t('daysOff.form.datesHint')}>
        <View className="gap-2 rounded-2xl bg-surface p-3">
          <Calendar from={range?.from} to={range?.to} markedDates={shiftDates} onSelect={selectDate} />
          {range && (
            <Text variant="label" color="primary" aria-live="polite" className="text-center">
              {formatDayOffPeriod(range)}
            </Text>
          )}
        </View>
      </Field>
      {affectedShiftCount > 0 && (
        <Banner tone="warning" message={t('daysOff.impact.shiftCount', { count: affectedShiftCount })} />
      )}
      <FormTextField control={control} name="reason" label={t('daysOff.form.reason')} multiline />
    </>
  );
}
