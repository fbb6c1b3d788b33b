import { View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { GradientCard } from '../../../../components/GradientCard';
import { Text } from '../../../../components/Text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatDuration } from '../../../../utils/formatter';

interface Figure {
  label: string;
  value: string;
}

interface Props {
  regularMinutes: number;
  overtimeMinutes: number;
  badgeLabel?: string;
  extraFigures?: Figure[];
}

export function HoursSummaryCard({ regularMinutes, overtimeMinutes, badgeLabel, extraFigures = [] }: Props) {
  const t = useTranslation();
  const figures = [
    { label: t('payroll.regular'), value: formatDuration(regularMinutes) },
    { label: t('payroll.overtime'), value: formatDuration(overtimeMinutes) },
    ...extraFigures,
  ];

  return (
    <GradientCard>
      <View accessible>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="onAction">
            {t('payroll.hoursWorked')}
          </Text>
          {badgeLabel ? <Badge label={badgeLabel} tone="onAction" /> : null}
        </View>
        <Text variant="display" color="onAction" tabular>
          {formatDuration(regularMinutes + overtimeMinutes)}
        </Text>
      </View>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {figures.map(({ label, value }) => (
          <View key={label} accessible className="grow rounded-xl bg-onActionTint px-3 py-2">
            <Text variant="caption" color="onAction">
              {label}
            </Text>
            <Text variant="heading" color="onAction" tabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}
