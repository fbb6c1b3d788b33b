import { useState } from 'react';

import type { Schemas } from '../../../api/types';
import { ListCard } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useOwnAvailability, useReplaceOwnAvailability } from '../../../hooks/useAvailability';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Tone } from '../../../theme/theme';
import { describeUnavailability, listUnavailablePeriods } from '../../../utils/availability';
import { addDays, getWeekStart, listDates } from '../../../utils/date';
import { getDayStatus, type DayFormValues } from './availabilityForms';
import { DayForm } from './components/DayForm';
import { PreferredHoursForm } from './components/PreferredHoursForm';

const statusAppearances: Record<DayFormValues['status'], { icon: IconName; tone: Tone }> = {
  available: { icon: 'checkmark', tone: 'success' },
  partial: { icon: 'time-outline', tone: 'warning' },
  unavailable: { icon: 'close', tone: 'danger' },
};

export function AvailabilityScreen() {
  const t = useTranslation();
  const query = useOwnAvailability();
  return (
    <Screen header={<ScreenHeader title={t('availability.title')} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={7} />}>
          {(availability) => <AvailabilityEditor availability={availability} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function AvailabilityEditor({ availability }: { availability: Schemas['Availability'] }) {
  const t = useTranslation();
  const toast = useToast();
  const formatter = useFormatter();
  const { mutateAsync: replaceAvailability } = useReplaceOwnAvailability();
  // The dates of the current week stand for their weekdays.
  const monday = getWeekStart(useToday());
  const [selectedDate, setSelectedDate] = useState(monday);
  const [openSheet, setOpenSheet] = useState<'day' | 'preferredHours' | null>(null);
  const { preferredWeeklyMinutes } = availability;

  function formatWeekday(date: string) {
    return formatter.formatDate(date, 'weekday').replace(/^./, (letter) => letter.toUpperCase());
  }

  function openDay(date: string) {
    setSelectedDate(date);
    setOpenSheet('day');
  }

  async function saveAvailability(changed: Schemas['Availability']) {
    await replaceAvailability(changed);
    setOpenSheet(null);
    toast.showSuccess(t('availability.saved'));
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="hourglass-outline" />}
          title={t('availability.preferredHours.title')}
          subtitle={
            preferredWeeklyMinutes
              ? t('availability.preferredHours.value', {
                  hours: formatter.formatNumber(preferredWeeklyMinutes / 60),
                })
              : t('availability.preferredHours.none')
          }
          onPress={() => setOpenSheet('preferredHours')}
        />
      </ListCard>
      <SectionHeader title={t('availability.weekTitle')} />
      <ListCard>
        {listDates(monday, addDays(monday, 6)).map((date) => {
          const periods = listUnavailablePeriods(availability, date);
          return (
            <ListRow
              key={date}
              leading={<IconCircle {...statusAppearances[getDayStatus(periods)]} />}
              title={formatWeekday(date)}
              subtitle={
                describeUnavailability(periods, t, formatter).join('\n') ||
                t('availability.day.status.available')
              }
              onPress={() => openDay(date)}
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="muted" className="px-1">
        {t('availability.explanation')}
      </Text>
      <Sheet
        isOpen={openSheet === 'day'}
        title={formatWeekday(selectedDate)}
        onClose={() => setOpenSheet(null)}
      >
        <DayForm
          key={selectedDate}
          date={selectedDate}
          availability={availability}
          onSave={saveAvailability}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'preferredHours'}
        title={t('availability.preferredHours.title')}
        onClose={() => setOpenSheet(null)}
      >
        <PreferredHoursForm availability={availability} onSave={saveAvailability} />
      </Sheet>
    </>
  );
}
