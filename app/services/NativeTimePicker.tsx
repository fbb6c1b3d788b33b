import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../context/ThemeContext';
import { useFormatter } from '../hooks/useFormatter';
import { useTranslation } from '../i18n/useTranslation';
import type { TimePickerProps } from './types';

// The picker works on instants. Pinning it to UTC keeps the phone's own timezone out of the result.
const TIME_ZONE = 'UTC';

function toPickerDate(timeOfDay: string) {
  return new Date(`2000-01-01T${timeOfDay}:00Z`);
}

function toTimeOfDay(date: Date) {
  return date.toISOString().slice(11, 16);
}

export function NativeTimePicker(props: TimePickerProps) {
  if (Platform.OS === 'ios') return <SpinnerSheet {...props} />;
  return props.isOpen ? <ClockDialog {...props} /> : null;
}

function SpinnerSheet({ isOpen, title, value, onChange, onClose }: TimePickerProps) {
  const t = useTranslation();
  const { scheme } = useTheme();
  const { languageTag } = useFormatter();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          locale={languageTag}
          themeVariant={scheme}
          timeZoneName={TIME_ZONE}
          value={toPickerDate(value)}
          onValueChange={(_event, date) => onChange(toTimeOfDay(date))}
        />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

/** The library reopens Android's dialog whenever its value or a listener changes, so all of them stay stable. */
function ClockDialog(props: TimePickerProps) {
  const { uses24HourClock } = useFormatter();
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const date = useMemo(() => toPickerDate(props.value), [props.value]);
  const closeDialog = useCallback(() => latestProps.current.onClose(), []);
  const confirmTime = useCallback((_event: unknown, selectedDate: Date) => {
    latestProps.current.onClose();
    latestProps.current.onChange(toTimeOfDay(selectedDate));
  }, []);
  return (
    <DateTimePicker
      mode="time"
      is24Hour={uses24HourClock}
      timeZoneName={TIME_ZONE}
      value={date}
      onValueChange={confirmTime}
      onDismiss={closeDialog}
    />
  );
}
