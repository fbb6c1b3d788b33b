import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { DateBlock } from '../../../../components/DateBlock';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { DateRange } from '../../../../utils/date';
import type { FinanceDay } from '../financeDay';
import { ProfitChart } from './ProfitChart';

interface Props {
  list: Schemas['FinanceDayList'];
  period: DateRange;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onOpenCalendar: () => void;
}

/** The 30 days as a total, a chart and a list. Dates before the venue's first entered day are not listed. */
export function PeriodSection({
  list: { items, totals },
  period,
  today,
  selectedDate,
  onSelectDate,
  onOpenCalendar,
}: Props) {
  const t = useTranslation();
  const { formatDateRange, formatMoney } = useFormatter();
  const hasFigures = totals.enteredDayCount > 0;
  const oldestDate = items.filter((day) => day.isEntered || day.isMissing).at(-1)?.date;

  if (!oldestDate) {
    return (
      <ListCard>
        <EmptyState
          icon="bar-chart-outline"
          tone="success"
          title={t('finance.firstUseTitle')}
          message={t('finance.emptyPeriod')}
          action={{ label: t('finance.enterEarlierDay'), onPress: onOpenCalendar }}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionHeader
        title={period.to === today ? t('finance.last30Days') : formatDateRange(period.from, period.to)}
        trailing={
          hasFigures && (
            <Text variant="label" color={totals.profitCents < 0 ? 'danger' : 'primary'} tabular>
              {formatMoney(totals.profitCents)}
            </Text>
          )
        }
      />
      {hasFigures ? (
        <ProfitChart days={items} period={period} selectedDate={selectedDate} />
      ) : (
        <Text color="muted">{t('finance.emptyPeriod')}</Text>
      )}
      <ListCard>
        {items
          .filter((day) => day.date >= oldestDate)
          .map((day) => (
            <View key={day.id} className={day.date === selectedDate ? 'bg-primaryTint' : 'bg-surface'}>
              <DayRow day={day} isToday={day.date === today} onPress={() => onSelectDate(day.date)} />
            </View>
          ))}
        {oldestDate > period.from && (
          <Button
            compact
            variant="plain"
            icon="calendar-outline"
            label={t('finance.enterEarlierDay')}
            onPress={onOpenCalendar}
          />
        )}
      </ListCard>
    </>
  );
}

function DayRow({ day, isToday, onPress }: { day: FinanceDay; isToday: boolean; onPress: () => void }) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  const leading = <DateBlock date={day.date} isToday={isToday} />;
  if (!day.isEntered) {
    const badge = day.isMissing && <Badge tone="warning" label={t('finance.missing')} />;
    return (
      <ListRow
        showsChevron
        leading={leading}
        title={t('finance.notEntered')}
        trailing={badge}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={leading}
      title={t(day.profitCents < 0 ? 'finance.lossAmount' : 'finance.profitAmount', {
        amount: formatMoney(day.profitCents),
      })}
      subtitle={t('finance.inAndOut', {
        revenue: formatMoney(day.revenueCents),
        expenses: formatMoney(day.expensesCents),
      })}
      onPress={onPress}
    />
  );
}
