import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useFinanceComparison } from '../../../hooks/useFinance';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences';
import { getMonthEnd, getMonthStart } from '../../../utils/date';
import { FinanceSkeleton } from './components/FinanceSkeleton';
import { ProfitCard } from './components/ProfitCard';
import { VenueFinanceCard } from './components/VenueFinanceCard';

export function FinanceComparisonScreen() {
  const t = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const currentMonth = getMonthStart(useToday());
  const [month, setMonth] = useState(currentMonth);
  const query = useFinanceComparison({ from: month, to: getMonthEnd(month) });

  function openFinance() {
    navigation.dispatch(
      StackActions.push('Finance', month < currentMonth ? { date: getMonthEnd(month) } : undefined),
    );
  }

  function openVenueFinance(venueId: string) {
    void updatePreferences({ selectedVenueId: venueId });
    openFinance();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('finance.comparison.title')}>
          <PeriodNavigator
            label={formatDate(month, 'monthYear')}
            onPrevious={() => setMonth(getMonthStart(month, -1))}
            onNext={month < currentMonth ? () => setMonth(getMonthStart(month, 1)) : undefined}
          />
        </ScreenHeader>
      }
    >
      <ScrollContent>
        <QueryView query={query} skeleton={<FinanceSkeleton />}>
          {({ items, totals }) => {
            if (totals.enteredDayCount === 0) {
              return (
                <EmptyState
                  icon="stats-chart-outline"
                  title={t('finance.comparison.emptyTitle')}
                  message={t('finance.comparison.emptyMessage')}
                  action={{ label: t('finance.comparison.enterFigures'), onPress: openFinance }}
                />
              );
            }
            const largestProfitCents = Math.max(1, ...items.map((item) => Math.abs(item.totals.profitCents)));
            return (
              <>
                <ProfitCard isEntered figures={totals} scopeLabel={t('common.allVenues')} />
                {items.map((item) => (
                  <VenueFinanceCard
                    key={item.venueId}
                    venue={item}
                    largestProfitCents={largestProfitCents}
                    onOpenDays={() => openVenueFinance(item.venueId)}
                  />
                ))}
              </>
            );
          }}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
