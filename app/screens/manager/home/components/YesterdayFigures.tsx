import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../../../components/Card';
import { Columns } from '../../../../components/Columns';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Skeleton } from '../../../../components/Skeleton';
import { StatTile } from '../../../../components/StatTile';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useDayTotals } from '../../../../hooks/useOverview';
import { useVenueFilter } from '../../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addDays } from '../../../../utils/date';

const MISSING_VALUE = '–';

export function YesterdayFigures() {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatPercent } = useFormatter();
  const date = addDays(useToday(), -1);
  const { data: totals, isPending } = useDayTotals(date, useVenueFilter());
  const day = formatDate(date, 'weekdayShort');
  const openFinance = () => navigation.navigate('Finance', { date });

  if (isPending) {
    return (
      <Columns>
        <Skeleton className="h-16 rounded-2xl" />
        <Skeleton className="h-16 rounded-2xl" />
      </Columns>
    );
  }
  if (totals?.enteredVenueCount === 0) {
    // Yesterday is neither entered nor missing at a venue that has not started recording figures.
    const isMissing = totals.missingVenueCount > 0;
    return (
      <ListCard>
        <ListRow
          leading={<IconCircle icon="trending-up" tone="success" />}
          title={t(isMissing ? 'timeReview.home.notEntered' : 'finance.firstUseTitle')}
          subtitle={t('timeReview.home.notEnteredHint')}
          onPress={isMissing ? openFinance : () => navigation.navigate('Finance')}
        />
      </ListCard>
    );
  }

  // No labor cost yet usually means that last night's entries are still open, so 0% would mislead.
  const laborRatio = totals?.revenueCents ? totals.laborCostCents / totals.revenueCents : 0;
  const isLoss = totals !== undefined && totals.profitCents < 0;
  return (
    <>
      <Columns>
        <StatTile
          icon={isLoss ? 'trending-down' : 'trending-up'}
          tone={isLoss ? 'danger' : 'success'}
          value={totals ? formatMoney(totals.profitCents) : MISSING_VALUE}
          label={t('timeReview.home.profit', { day })}
          onPress={openFinance}
        />
        <StatTile
          icon="people-outline"
          tone="violet"
          value={laborRatio ? formatPercent(laborRatio) : MISSING_VALUE}
          label={t('timeReview.home.labor', { day })}
          onPress={openFinance}
        />
      </Columns>
      {totals && totals.missingVenueCount > 0 && (
        <Text variant="caption" color="muted">
          {t('timeReview.home.venuesNotEntered', { count: totals.missingVenueCount })}
        </Text>
      )}
    </>
  );
}
