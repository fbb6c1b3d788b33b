import { Pressable, View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  onPrevious: () => void;
  /** Omit it to disable the arrow. */
  onNext?: () => void;
  onPressLabel?: () => void;
  /** Names the picker that `onPressLabel` opens, and marks the label with a caret. */
  pickerName?: string;
}

export function PeriodNavigator({ label, onPrevious, onNext, onPressLabel, pickerName }: Props) {
  const t = useTranslation();
  const labelText = (
    <Text variant="label" className="shrink text-center" aria-live="polite" maxFontSizeMultiplier={1.4}>
      {label}
    </Text>
  );
  return (
    <View className="-mx-2.5 -my-1.5 flex-row items-center">
      <IconButton icon="chevron-back" label={t('common.previous')} onPress={onPrevious} />
      {onPressLabel ? (
        <Pressable
          role="button"
          onPress={() => onPressLabel()}
          aria-label={pickerName && `${pickerName}: ${label}`}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
        >
          {labelText}
          {pickerName ? <Icon name="caret-down" size={12} /> : null}
        </Pressable>
      ) : (
        <View className="flex-1">{labelText}</View>
      )}
      <IconButton
        icon="chevron-forward"
        label={t('common.next')}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
