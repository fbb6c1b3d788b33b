import { Chip, ChipGroup } from '../../../../components/Chip';
import { Columns } from '../../../../components/Columns';
import { DateField } from '../../../../components/DateField';
import { Field } from '../../../../components/Field';
import { TimeField } from '../../../../components/TimeField';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { countMinutes, getDateOf } from '../../../../utils/date';
import { resolveOccurrences, type EntryTimes } from '../../../../utils/entryTimes';
import { formatDuration } from '../../../../utils/formatter';
import { joinDetails } from '../../../../utils/text';
import { DurationSummary } from './DurationSummary';

interface Props {
  value: EntryTimes;
  errors?: Partial<Record<keyof EntryTimes, { message?: string }>>;
  clockOutHint?: string;
  onChange: (value: EntryTimes) => void;
}

/** The date and both times of an entry, with the duration that they give. */
export function EntryTimesFields({ value, errors, clockOutHint, onChange }: Props) {
  const t = useTranslation();
  const today = useToday();
  const { timeZone, formatDate } = useFormatter();
  const { clockIn, clockInOccurrences, clockOut, clockOutOccurrences } = resolveOccurrences(value, timeZone);
  const clockOutDate = clockOut === undefined ? value.date : getDateOf(clockOut, timeZone);
  const nextDayHint =
    clockOutDate === value.date
      ? undefined
      : t('timeReview.form.nextDay', { date: formatDate(clockOutDate, 'short') });

  return (
    <>
      <DateField
        label={t('timeReview.form.date')}
        value={value.date}
        maxDate={today}
        onChange={(date) => onChange({ ...value, date })}
      />
      <Columns>
        <TimeField
          label={t('timeReview.clockIn')}
          value={value.clockInTime}
          error={errors?.clockInTime?.message}
          onChange={(clockInTime) => onChange({ ...value, clockInTime })}
        />
        <TimeField
          label={t('timeReview.clockOut')}
          value={value.clockOutTime}
          error={errors?.clockOutTime?.message}
          hint={value.clockOutTime ? nextDayHint : clockOutHint}
          onChange={(clockOutTime) => onChange({ ...value, clockOutTime })}
        />
      </Columns>
      <OccurrenceField
        label={t('timeReview.clockIn')}
        occurrences={clockInOccurrences}
        selected={clockIn}
        onSelect={(clockInIndex) => onChange({ ...value, clockInIndex })}
      />
      <OccurrenceField
        label={t('timeReview.clockOut')}
        occurrences={clockOutOccurrences}
        selected={clockOut}
        onSelect={(clockOutIndex) => onChange({ ...value, clockOutIndex })}
      />
      {clockIn !== undefined && clockOut !== undefined && (
        <DurationSummary
          label={t('timeReview.hoursWorked')}
          value={formatDuration(countMinutes(clockIn, clockOut))}
        />
      )}
    </>
  );
}

interface OccurrenceFieldProps {
  label: string;
  occurrences: number[];
  selected: number | undefined;
  onSelect: (index: number) => void;
}

/** Renders only for a time that a DST change repeats. */
function OccurrenceField({ label, occurrences, selected, onSelect }: OccurrenceFieldProps) {
  const t = useTranslation();
  const { formatTime } = useFormatter();
  if (occurrences.length < 2) return null;
  return (
    <Field label={joinDetails(label, t('timeReview.form.ambiguous'))}>
      <ChipGroup>
        {occurrences.map((instant, index) => (
          <Chip
            key={instant}
            label={t(index === 0 ? 'timeReview.form.firstOccurrence' : 'timeReview.form.secondOccurrence', {
              time: formatTime(instant),
            })}
            isSelected={instant === selected}
            onPress={() => onSelect(index)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
