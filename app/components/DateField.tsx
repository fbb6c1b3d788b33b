import { useState } from 'react';

import { useFormatter } from '../hooks/useFormatter';
import { Calendar } from './Calendar';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface Props extends FieldProps {
  value: string | undefined;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

export function DateField({ value, minDate, maxDate, onChange, ...fieldProps }: Props) {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        text={value ? formatDate(value, 'short') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <Calendar from={value} minDate={minDate} maxDate={maxDate} onSelect={selectDate} />
      </Sheet>
    </>
  );
}
