import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow, useToday } from '../../../hooks/useNow';
import { useOwnHours } from '../../../hooks/useOwnHours';
import { useTranslation } from '../../../i18n/useTranslation';
import { isEntryRunning } from '../../../utils/clockShift';
import { getWeekOf } from '../../../utils/period';
import { EntryList } from '../../shared/hours/components/EntryList';
import { HoursQueryView } from '../../shared/hours/components/HoursQueryView';
import { HoursSkeleton } from '../../shared/hours/components/HoursSkeleton';
import { HoursSummaryCard } from '../../shared/hours/components/HoursSummaryCard';
import { PeriodPicker } from '../../shared/hours/components/PeriodPicker';

const MISSING_ENTRY = 'missing';

export function MyHoursScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [period, setPeriod] = useState(() => getWeekOf(today));
  const query = useOwnHours(period.from, period.to);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('payroll.myHours')}
          trailing={
            <IconButton
              icon="document-text-outline"
              label={t('timeReview.own.title')}
              onPress={() => navigation.navigate('MyCorrectionRequests')}
            />
          }
        >
          <PeriodPicker period={period} onChange={setPeriod} />
        </ScreenHeader>
      }
      footer={<RequestCorrectionButton entries={query.data?.entries ?? []} />}
    >
      <HoursQueryView query={query} skeleton={<HoursSkeleton />}>
        {(hours) => (
          <EntryList
            key={period.from}
            period={period}
            entries={hours.entries}
            pendingRequests={hours.pendingRequests}
            summary={
              <HoursSummaryCard
                regularMinutes={hours.regularMinutes}
                overtimeMinutes={hours.overtimeMinutes}
              />
            }
            empty={
              <EmptyState
                icon="time-outline"
                title={t('payroll.empty.title')}
                message={t('payroll.empty.own')}
              />
            }
          />
        )}
      </HoursQueryView>
    </Screen>
  );
}

/** Asks which entry is wrong, unless there is none and the request can only be for a missing one. */
function RequestCorrectionButton({ entries }: { entries: Schemas['HoursEntry'][] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatTime } = useFormatter();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const entryOptions = entries
    .filter(({ entry }) => entry.status !== 'voided' && !isEntryRunning(entry, now))
    .map(({ entry }) => ({
      value: entry.id,
      icon: 'create-outline' as const,
      label: formatDateTime(entry.clockInAt) + (entry.clockOutAt ? ` – ${formatTime(entry.clockOutAt)}` : ''),
    }))
    .reverse();

  function openForm(value: string) {
    navigation.navigate('CorrectionRequestForm', value === MISSING_ENTRY ? undefined : { entryId: value });
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="create-outline"
        label={t('payroll.request.action')}
        onPress={() => (entryOptions.length > 0 ? setIsOpen(true) : openForm(MISSING_ENTRY))}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('payroll.request.question')}
        options={[
          { value: MISSING_ENTRY, icon: 'add-circle-outline', label: t('payroll.request.missingEntry') },
          ...entryOptions,
        ]}
        onSelect={openForm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
