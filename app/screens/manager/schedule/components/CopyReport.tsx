import { View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Says what a copy skipped. It is inline, so that it needs no tap before publishing. */
export function CopyReport({ message, onDismiss }: { message: string | undefined; onDismiss: () => void }) {
  const t = useTranslation();
  if (!message) return null;
  return (
    <View className="flex-row items-center bg-primaryTint pl-4 pr-1.5">
      <Text
        variant="caption"
        color="primary"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        className="flex-1 py-2"
      >
        {message}
      </Text>
      <IconButton icon="close" color="primary" label={t('common.close')} onPress={onDismiss} />
    </View>
  );
}
