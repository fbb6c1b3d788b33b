import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useFieldArray, useForm, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Chip, ChipGroup } from '../../../../components/Chip';
import { Columns } from '../../../../components/Columns';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { TimeField } from '../../../../components/TimeField';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getIsoWeekday, listUnavailablePeriods } from '../../../../utils/availability';
import {
  createDaySchema,
  DAY_STATUSES,
  DEFAULT_PERIOD,
  MAX_PERIODS_PER_DAY,
  toDayFormValues,
  toUnavailablePeriods,
  type DayFormValues,
} from '../availabilityForms';

interface Props {
  /** Any date on the weekday to edit. */
  date: string;
  availability: Schemas['Availability'];
  onSave: (availability: Schemas['Availability']) => Promise<void>;
}

export function DayForm({ date, availability, onSave }: Props) {
  const t = useTranslation();
  const form = useForm<DayFormValues>({
    resolver: zodResolver(createDaySchema(t)),
    defaultValues: toDayFormValues(listUnavailablePeriods(availability, date)),
  });
  const { field: status } = useController({ control: form.control, name: 'status' });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'periods' });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, (values) => {
    const weekday = getIsoWeekday(date);
    const otherDays = availability.unavailablePeriods.filter((period) => period.weekday !== weekday);
    return onSave({
      ...availability,
      unavailablePeriods: [...otherDays, ...toUnavailablePeriods(values, weekday)],
    });
  });

  return (
    <>
      <ChipGroup>
        {DAY_STATUSES.map((value) => (
          <Chip
            key={value}
            label={t(`availability.day.status.${value}`)}
            isSelected={value === status.value}
            onPress={() => status.onChange(value)}
          />
        ))}
      </ChipGroup>
      <Text variant={status.value === 'partial' ? 'heading' : 'body'} className="mt-1">
        {t(`availability.day.hint.${status.value}`)}
      </Text>
      {status.value === 'partial' && (
        <>
          {fields.map(({ id }, index) => (
            <PeriodFields
              key={id}
              control={form.control}
              index={index}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
          ))}
          {fields.length < MAX_PERIODS_PER_DAY && (
            <Button
              compact
              variant="plain"
              icon="add"
              label={t('availability.day.addPeriod')}
              onPress={() => append(DEFAULT_PERIOD, { shouldFocus: false })}
            />
          )}
        </>
      )}
      <Banner message={errorMessage} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

interface PeriodProps {
  control: Control<DayFormValues>;
  index: number;
  onRemove: (() => void) | undefined;
}

function PeriodFields({ control, index, onRemove }: PeriodProps) {
  const t = useTranslation();
  const { field: start } = useController({ control, name: `periods.${index}.startTime` });
  const { field: end, fieldState } = useController({ control, name: `periods.${index}.endTime` });
  return (
    <View className="flex-row items-start">
      <View className="flex-1">
        <Columns>
          <TimeField label={t('availability.day.from')} value={start.value} onChange={start.onChange} />
          <TimeField
            label={t('availability.day.until')}
            value={end.value}
            onChange={end.onChange}
            error={fieldState.error?.message}
            hint={end.value < start.value ? t('availability.day.nextDay') : undefined}
          />
        </Columns>
      </View>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('availability.day.removePeriod')}
          onPress={onRemove}
          className="-mr-2 mt-7"
        />
      )}
    </View>
  );
}
