import { View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { Text } from './Text';

interface Props {
  text: string | undefined;
  /** Omit it where the surrounding card already names the author. */
  authorName?: string;
  numberOfLines?: number;
}

/** A person's own words. Nothing renders for empty text. */
export function Quote({ text, authorName, numberOfLines }: Props) {
  const t = useTranslation();
  if (!text) return null;
  return (
    <View className="gap-0.5">
      {authorName ? (
        <Text variant="captionStrong" color="muted">
          {authorName}
        </Text>
      ) : null}
      <Text color="muted" numberOfLines={numberOfLines}>
        {t('common.quote', { text })}
      </Text>
    </View>
  );
}
