import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Calendar } from '../../../components/Calendar';
import { ListCard } from '../../../components/Card';
import { NoVenueState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Sheet } from '../../../components/Sheet';
import { VenuePicker } from '../../../components/VenuePicker';
import { useProfile } from '../../../context/ProfileContext';
import { useFinanceDays } from '../../../hooks/useFinance';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useSelectedVenue } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { addDays } from '../../../utils/date';
import { DayLines } from './components/DayLines';
import { FinanceSkeleton } from './components/FinanceSkeleton';
import { PeriodSection } from './components/PeriodSection';
import { ProfitCard } from './components/ProfitCard';
import { getBusinessDate, getPeriodOf } from './financeDay';

export function FinanceScreen({ route }: ScreenProps<'Finance'>) {
  const t = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const venue = useSelectedVenue();
  const today = useToday();
  const [date, setDate] = useState(() => route.params?.date ?? getBusinessDate(Date.now(), timeZone));
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);

  function selectDate(selectedDate: string) {
    setIsCalendarOpen(false);
    setDate(selectedDate);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('finance.title')} trailing={<VenuePicker />}>
          <PeriodNavigator
            label={formatDate(date, isCurrentYear ? 'long' : 'withYear')}
            onPrevious={() => setDate(addDays(date, -1))}
            onNext={date < today ? () => setDate(addDays(date, 1)) : undefined}
            onPressLabel={() => setIsCalendarOpen(true)}
            pickerName={t('finance.chooseDate')}
          />
        </ScreenHeader>
      }
    >
      {venue ? (
        // The key scrolls back to the top when a day is chosen from the list.
        <DayContent
          key={`${venue.id} ${date}`}
          venueId={venue.id}
          date={date}
          today={today}
          onSelectDate={setDate}
          onOpenCalendar={() => setIsCalendarOpen(true)}
        />
      ) : (
        <NoVenueState />
      )}
      <Sheet isOpen={isCalendarOpen} title={t('finance.chooseDate')} onClose={() => setIsCalendarOpen(false)}>
        <Calendar from={date} maxDate={today} onSelect={selectDate} />
      </Sheet>
    </Screen>
  );
}

interface DayContentProps {
  venueId: string;
  date: string;
  today: string;
  onSelectDate: (date: string) => void;
  onOpenCalendar: () => void;
}

function DayContent({ venueId, date, today, onSelectDate, onOpenCalendar }: DayContentProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  const period = getPeriodOf(date, today);
  const query = useFinanceDays(venueId, period);
  const day = query.data?.items.find((item) => item.date === date);

  return (
    <ScrollContent>
      <QueryView query={query} skeleton={<FinanceSkeleton />}>
        {(list) => (
          <>
            {day && (
              <ProfitCard
                figures={day}
                isEntered={day.isEntered}
                badge={day.isEntered ? t('finance.saved') : undefined}
              />
            )}
            {day && <DayLines day={day} />}
            {role === 'owner' && (
              <ListCard>
                <ListRow
                  leading={<IconCircle icon="stats-chart-outline" tone="violet" />}
                  title={t('finance.comparison.title')}
                  subtitle={t('finance.comparison.hint')}
                  onPress={() => navigation.navigate('FinanceComparison')}
                />
              </ListCard>
            )}
            <PeriodSection
              list={list}
              period={period}
              today={today}
              selectedDate={date}
              onSelectDate={onSelectDate}
              onOpenCalendar={onOpenCalendar}
            />
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}
