import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useTheme } from '../../../../context/ThemeContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { DateRange } from '../../../../utils/date';
import type { FinanceDay } from '../financeDay';

const PLOT_HEIGHT = 88;
const PLOT_PADDING = 5;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.68;

interface Props {
  /** Newest first. */
  days: FinanceDay[];
  period: DateRange;
  selectedDate: string;
}

/** One bar per entered day, and a ring for a missing or selected one. The list below it holds the same figures as text. */
export function ProfitChart({ days, period, selectedDate }: Props) {
  const t = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const profits = days.map((day) => day.profitCents);
  const highestCents = Math.max(1, ...profits);
  const pixelsPerCent = PLOT_HEIGHT / (highestCents - Math.min(0, ...profits));
  const baselineY = PLOT_PADDING + highestCents * pixelsPerCent;
  const slotPercent = 100 / days.length;

  function renderDay(day: FinanceDay, index: number) {
    const centerPercent = 100 - (index + 0.5) * slotPercent;
    const isSelected = day.date === selectedDate;
    if (!day.isEntered) {
      if (!day.isMissing && !isSelected) return null;
      const stroke = isSelected ? colors.primary : colors.warning;
      return (
        <Circle
          key={day.id}
          cx={`${centerPercent}%`}
          cy={baselineY}
          r={3}
          fill={colors.surface}
          stroke={stroke}
          strokeWidth={1.5}
        />
      );
    }
    const isLoss = day.profitCents < 0;
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(day.profitCents) * pixelsPerCent);
    return (
      <Rect
        key={day.id}
        x={`${centerPercent - (slotPercent * BAR_WIDTH_RATIO) / 2}%`}
        y={isLoss ? baselineY : baselineY - height}
        width={`${slotPercent * BAR_WIDTH_RATIO}%`}
        height={height}
        rx={2}
        fill={isLoss ? colors.alert : colors.primary}
        opacity={isSelected || isLoss ? 1 : 0.5}
      />
    );
  }

  return (
    <Card>
      <View accessible role="img" aria-label={t('finance.chartLabel')} className="gap-1.5">
        <Svg width="100%" height={PLOT_HEIGHT + 2 * PLOT_PADDING}>
          <Line x1="0%" x2="100%" y1={baselineY} y2={baselineY} stroke={colors.border} />
          {days.map(renderDay)}
        </Svg>
        <View className="flex-row justify-between gap-3">
          {[period.from, period.to].map((date) => (
            <Text key={date} variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
              {formatDate(date)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
