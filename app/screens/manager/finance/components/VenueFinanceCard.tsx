import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { FigureLine } from './FigureLine';

interface Props {
  venue: Schemas['VenueFinance'];
  /** The profit or loss that fills the bar. */
  largestProfitCents: number;
  onOpenDays: () => void;
}

export function VenueFinanceCard({
  venue: { venueId, venueName, totals },
  largestProfitCents,
  onOpenDays,
}: Props) {
  const t = useTranslation();
  const isSelectable = useProfile().venues.some((venue) => venue.id === venueId);
  const { missingDayCount } = totals;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {venueName}
        </Text>
        {missingDayCount > 0 && (
          <Badge tone="warning" label={t('finance.comparison.missingDays', { count: missingDayCount })} />
        )}
      </View>
      {totals.enteredDayCount > 0 ? (
        <VenueFigures totals={totals} largestProfitCents={largestProfitCents} />
      ) : (
        <Text color="muted">{t('finance.comparison.emptyTitle')}</Text>
      )}
      {isSelectable && (
        <Button
          compact
          variant="plain"
          label={t('finance.comparison.showDays')}
          accessibilityLabel={joinDetails(t('finance.comparison.showDays'), venueName)}
          onPress={onOpenDays}
          className="-my-2"
        />
      )}
    </Card>
  );
}

function VenueFigures({
  totals,
  largestProfitCents,
}: {
  totals: Schemas['FinanceTotals'];
  largestProfitCents: number;
}) {
  const t = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const { revenueCents, expensesCents, profitCents, laborCostCents } = totals;
  const laborShare = revenueCents > 0 && formatPercent(laborCostCents / revenueCents);

  return (
    <>
      <View className="h-1.5 rounded-full bg-border">
        <View
          className={`h-1.5 rounded-full ${profitCents < 0 ? 'bg-danger' : 'bg-success'}`}
          style={{ width: `${(100 * Math.abs(profitCents)) / largestProfitCents}%` }}
        />
      </View>
      <View className="gap-1.5">
        <FigureLine label={t('finance.revenue')} value={formatMoney(revenueCents)} />
        <FigureLine label={t('finance.expenses')} value={formatMoney(0 - expensesCents)} />
        <FigureLine isStrong label={t('finance.profit')} value={formatMoney(profitCents)} />
        <FigureLine
          label={joinDetails(t('finance.labor'), laborShare)}
          value={formatMoney(0 - laborCostCents)}
        />
        <FigureLine
          isStrong
          label={t('finance.afterLabor')}
          value={formatMoney(profitCents - laborCostCents)}
        />
      </View>
    </>
  );
}
