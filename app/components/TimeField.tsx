import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useFormatter } from '../hooks/useFormatter';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props extends FieldProps {
  /** HH:mm. */
  value: string | undefined;
  onChange: (value: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: Props) {
  const { TimePicker } = useServices();
  const { formatTimeOfDay } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        text={value ? formatTimeOfDay(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <TimePicker
        isOpen={isOpen}
        title={fieldProps.label}
        value={value || '12:00'}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
