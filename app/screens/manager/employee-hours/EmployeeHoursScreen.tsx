import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useProfile } from '../../../context/ProfileContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useEmployeeHours } from '../../../hooks/usePayroll';
import { useHasLargeText } from '../../../hooks/useScreenLayout';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { addDays } from '../../../utils/date';
import { clampDate } from '../../../utils/period';
import { joinDetails } from '../../../utils/text';
import { EntryList } from '../../shared/hours/components/EntryList';
import { HoursQueryView } from '../../shared/hours/components/HoursQueryView';
import { HoursSkeleton } from '../../shared/hours/components/HoursSkeleton';
import { HoursSummaryCard } from '../../shared/hours/components/HoursSummaryCard';
import { PeriodPicker } from '../../shared/hours/components/PeriodPicker';

export function EmployeeHoursScreen({ route }: ScreenProps<'EmployeeHours'>) {
  const { userId, userName, from, to, venueId } = route.params;
  const t = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const hasLargeText = useHasLargeText();
  const yesterday = addDays(useToday(), -1);
  const [period, setPeriod] = useState({ from, to });
  const query = useEmployeeHours(userId, { ...period, venueId });
  const canAddEntry = profile.role === 'owner' || profile.id !== userId;

  function addEntry() {
    navigation.navigate('ManualEntryForm', {
      userId,
      venueId,
      date: clampDate(yesterday, period.from, period.to),
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={userName}>
          <PeriodPicker period={period} onChange={setPeriod} />
        </ScreenHeader>
      }
      footer={
        canAddEntry && (
          <Button
            compact={hasLargeText}
            variant="tinted"
            icon="add"
            label={t('payroll.addEntry')}
            onPress={addEntry}
          />
        )
      }
    >
      <HoursQueryView query={query} skeleton={<HoursSkeleton />}>
        {({ row, entries, pendingRequests }) => (
          <EntryList
            key={period.from}
            period={period}
            entries={entries}
            pendingRequests={pendingRequests}
            summary={<EmployeeSummary row={row} />}
            empty={
              <EmptyState
                icon="time-outline"
                title={t('payroll.empty.title')}
                message={t('payroll.empty.team')}
              />
            }
          />
        )}
      </HoursQueryView>
    </Screen>
  );
}

function EmployeeSummary({ row }: { row: Schemas['HoursRow'] }) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  const dayOffTexts = (['vacation', 'sick', 'personal'] as const)
    .filter((type) => row.daysOff[type] > 0)
    .map((type) => `${t(`payroll.dayOffType.${type}`)}: ${row.daysOff[type]}`);
  const rateText = row.hourlyRatesCents.map(formatMoney).join(' → ');

  return (
    <>
      <HoursSummaryCard
        regularMinutes={row.regularMinutes}
        overtimeMinutes={row.overtimeMinutes}
        badgeLabel={rateText && t('payroll.perHour', { rate: rateText })}
        extraFigures={[{ label: t('payroll.cost'), value: formatMoney(row.costCents) }]}
      />
      {dayOffTexts.length > 0 && (
        <ListCard>
          <ListRow
            leading={<IconCircle icon="sunny-outline" tone="teal" />}
            title={t('payroll.daysOff')}
            subtitle={joinDetails(...dayOffTexts)}
          />
        </ListCard>
      )}
    </>
  );
}
