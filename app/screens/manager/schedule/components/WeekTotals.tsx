import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { formatHours } from '../shiftText';

interface Props {
  totals: Schemas['ScheduleTotals'];
  conflictCount: number;
  onPressConflicts: () => void;
}

export function WeekTotals({ totals, conflictCount, onPressConflicts }: Props) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-4">
      <View accessible className="flex-1 py-1">
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          <Text variant="captionStrong" tabular maxFontSizeMultiplier={1.4}>
            {joinDetails(formatHours(totals.plannedMinutes, t), formatMoney(totals.costCents))}
          </Text>{' '}
          {t('builder.planned')}
        </Text>
        {totals.overtimeMinutes > 0 && (
          <Text variant="caption" color="warning" maxFontSizeMultiplier={1.4}>
            {t('builder.warning.overtime', { duration: formatHours(totals.overtimeMinutes, t) })}
          </Text>
        )}
      </View>
      {conflictCount > 0 && (
        <Pressable
          role="button"
          onPress={onPressConflicts}
          className="min-h-11 max-w-[50%] justify-center active:opacity-60"
        >
          <Badge tone="danger" icon="warning" label={t('builder.conflictCount', { count: conflictCount })} />
        </Pressable>
      )}
    </View>
  );
}
