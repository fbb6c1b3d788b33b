import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { HoursFilter } from '../../../../hooks/usePayroll';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatDuration } from '../../../../utils/formatter';
import { joinDetails } from '../../../../utils/text';
import { ExportSheet } from './ExportSheet';

export function HoursTotals({ totals, filter }: { totals: Schemas['HoursTotals']; filter: HoursFilter }) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  const hasLargeText = useHasLargeText();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const cost = formatMoney(totals.costCents);
  const hours = joinDetails(
    t('payroll.regularDuration', { duration: formatDuration(totals.regularMinutes) }),
    t('payroll.overtimeDuration', { duration: formatDuration(totals.overtimeMinutes) }),
  );

  return (
    <View className={hasLargeText ? 'gap-2' : 'flex-row items-center gap-3'}>
      <View
        accessible
        aria-label={`${t('payroll.total')}: ${cost}, ${hours}`}
        className={hasLargeText ? '' : 'flex-1'}
      >
        <Text variant="caption" color="muted">
          {hours}
        </Text>
        <Text variant="title" tabular numberOfLines={1} adjustsFontSizeToFit>
          {cost}
        </Text>
      </View>
      <Button
        compact
        icon="share-outline"
        label={t('payroll.export.action')}
        onPress={() => setIsExportOpen(true)}
      />
      <ExportSheet isOpen={isExportOpen} filter={filter} onClose={() => setIsExportOpen(false)} />
    </View>
  );
}
