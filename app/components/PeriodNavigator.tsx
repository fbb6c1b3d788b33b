import { Pressable, View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  onPrevious: () => void;
  /** Omit it to disable the arrow. */
  onNext?: () => void;
  onPressLabel?: () => void;
}

export function PeriodNavigator({ label, onPrevious, onNext, onPressLabel }: Props) {
  const t = useTranslation();
  const labelText = (
    <Text variant="label" className="text-center" aria-live="polite">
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
          className="min-h-11 flex-1 justify-center active:opacity-60"
        >
          {labelText}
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
