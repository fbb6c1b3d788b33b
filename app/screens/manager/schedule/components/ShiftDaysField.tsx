import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Calendar } from '../../../../components/Calendar';
import { Field } from '../../../../components/Field';
import { Icon } from '../../../../components/Icon';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getWeekStart } from '../../../../utils/date';
import { listWeekDates } from '../scheduleWeek';
import { DayLabel } from './DayLabel';

interface DaysProps {
  week: string;
  value: string[];
  error: string | undefined;
  onChange: (dates: string[]) => void;
}

/** Selects the days of `week` on which to add shifts. */
export function ShiftDaysField({ week, value, error, onChange }: DaysProps) {
  const t = useTranslation();
  const toggleDate = (date: string) =>
    onChange(value.includes(date) ? value.filter((other) => other !== date) : [...value, date]);
  return (
    <Field label={t('builder.form.days')} error={error}>
      <DayPicker role="checkbox" week={week} selectedDates={value} onPress={toggleDate} />
    </Field>
  );
}

/** Selects one shift's date: in its week with one tap, or any other from a calendar. */
export function ShiftDateField({ value, onChange }: { value: string; onChange: (date: string) => void }) {
  const t = useTranslation();
  const { formatDate } = useFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectCalendarDate(date: string) {
    setIsCalendarOpen(false);
    onChange(date);
  }

  return (
    <View>
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="captionStrong" color="muted" aria-live="polite">
          {formatDate(value, 'long')}
        </Text>
        <Pressable
          role="button"
          onPress={() => setIsCalendarOpen(true)}
          className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
        >
          <Icon name="calendar-outline" size={16} color="primary" />
          <Text variant="captionStrong" color="primary">
            {t('builder.form.otherDate')}
          </Text>
        </Pressable>
      </View>
      <DayPicker role="radio" week={getWeekStart(value)} selectedDates={[value]} onPress={onChange} />
      <Sheet
        isOpen={isCalendarOpen}
        title={t('builder.form.otherDate')}
        onClose={() => setIsCalendarOpen(false)}
      >
        <Calendar from={value} onSelect={selectCalendarDate} />
      </Sheet>
    </View>
  );
}

interface DayPickerProps {
  role: 'checkbox' | 'radio';
  week: string;
  selectedDates: string[];
  onPress: (date: string) => void;
}

function DayPicker({ role, week, selectedDates, onPress }: DayPickerProps) {
  const { formatDate } = useFormatter();
  return (
    <View className="flex-row rounded-xl bg-background p-px">
      {listWeekDates(week).map((date) => (
        <Pressable
          key={date}
          role={role}
          aria-label={formatDate(date, 'long')}
          aria-checked={selectedDates.includes(date)}
          onPress={() => onPress(date)}
          className="min-h-control flex-1 p-0.5 active:opacity-60"
        >
          <DayLabel date={date} isSelected={selectedDates.includes(date)} />
        </Pressable>
      ))}
    </View>
  );
}
