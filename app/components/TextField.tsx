import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useTranslation } from '../i18n/useTranslation';
import type { FocusableInputProps } from '../services/types';
import { fonts } from '../theme/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props extends FieldProps, FocusableInputProps {
  icon?: IconName;
}

/** A labelled input. With `secureTextEntry` it has a button that shows the password. */
export function TextField({
  label,
  error,
  hint,
  icon,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const t = useTranslation();
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <Field label={label} error={error} hint={hint}>
      <View
        className="min-h-control flex-row items-center gap-2.5 rounded-xl border bg-surface pl-3.5"
        style={{ borderColor: error ? colors.danger : restingBorderColor }}
      >
        {icon && <Icon name={icon} />}
        <Input
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          // Otherwise the keyboard would correct and learn a revealed password.
          autoCorrect={!secureTextEntry}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyle, { color: colors.text, minHeight: inputProps.multiline ? 96 : 50 }]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(isRevealed ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  paddingVertical: 13,
  paddingLeft: 0,
  paddingRight: 14,
  fontFamily: fonts.regular,
  fontSize: 16,
  // The container's border shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

interface FormProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/**
 * A TextField bound to a react-hook-form field. It does not bind `field.ref`: the form would focus it after
 * a failed validation, and the keyboard would scroll past the errors of the pickers above it.
 */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
