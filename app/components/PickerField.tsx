import { Keyboard, Pressable } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends FieldProps {
  /** The formatted value, if there is one. */
  text: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function PickerField({ text, icon, onPress, ...fieldProps }: Props) {
  const t = useTranslation();
  const shownText = text ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${shownText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`min-h-control flex-row items-center gap-2 rounded-xl border bg-surface px-3.5 py-2 active:opacity-70 ${fieldProps.error ? 'border-danger' : 'border-border'}`}
      >
        <Text color={text ? 'text' : 'muted'} className="flex-1">
          {shownText}
        </Text>
        <Icon name={icon} size={18} />
      </Pressable>
    </Field>
  );
}
