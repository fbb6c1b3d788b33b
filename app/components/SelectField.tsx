import { useState } from 'react';

import type { FieldProps } from './Field';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField } from './PickerField';

interface Props<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({ options, value, onChange, ...fieldProps }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        text={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
