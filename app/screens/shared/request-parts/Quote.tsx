import { Text } from '../../../components/Text';
import { useTranslation } from '../../../i18n/useTranslation';

/** A person's own words. Nothing renders for empty text. */
export function Quote({ text, numberOfLines }: { text: string | undefined; numberOfLines?: number }) {
  const t = useTranslation();
  if (!text) return null;
  return (
    <Text color="muted" numberOfLines={numberOfLines}>
      {t('daysOff.quote', { text })}
    </Text>
  );
}
