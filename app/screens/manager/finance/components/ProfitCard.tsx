import { View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { GradientCard } from '../../../../components/GradientCard';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import type { FinanceDay } from '../financeDay';

interface Props {
  /** A day, or the totals of a period. */
  figures: Pick<FinanceDay, 'revenueCents' | 'profitCents' | 'laborCostCents'>;
  isEntered: boolean;
  badge?: string;
  /** Names what the figures cover, if the header does not. */
  scopeLabel?: string;
}

export function ProfitCard({
  figures: { revenueCents, profitCents, laborCostCents },
  isEntered,
  badge,
  scopeLabel,
}: Props) {
  const t = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const isLoss = profitCents < 0;
  const enteredGradient = isLoss ? 'red' : 'green';
  const amount = formatMoney(laborCostCents);

  return (
    <GradientCard gradient={isEntered ? enteredGradient : 'blue'}>
      <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" color="onAction">
          {joinDetails(t(isLoss ? 'finance.loss' : 'finance.profit'), scopeLabel)}
        </Text>
        {badge ? <Badge tone="onAction" icon="checkmark" label={badge} /> : null}
      </View>
      <Text variant="display" color="onAction" tabular numberOfLines={1} adjustsFontSizeToFit>
        {isEntered ? formatMoney(profitCents) : t('finance.notEntered')}
      </Text>
      {/* Labor is zero until an entry is closed, and 0% of revenue would mislead. */}
      {laborCostCents > 0 && (
        <View className="gap-0.5">
          <Text variant="caption" color="onAction">
            {revenueCents > 0
              ? t('finance.laborWithShare', { amount, percent: formatPercent(laborCostCents / revenueCents) })
              : t('finance.laborAmount', { amount })}
          </Text>
          {isEntered && (
            <Text variant="captionStrong" color="onAction">
              {t('finance.afterLaborAmount', { amount: formatMoney(profitCents - laborCostCents) })}
            </Text>
          )}
        </View>
      )}
    </GradientCard>
  );
}
