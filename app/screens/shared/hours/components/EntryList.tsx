import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { ListCard } from '../../../../components/Card';
import { DateBlock } from '../../../../components/DateBlock';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { DateRange } from '../../../../utils/date';
import { formatDuration } from '../../../../utils/formatter';
import { clampDate, getWeekOf } from '../../../../utils/period';
import { EntryRow } from './EntryRow';
import { LockNotice } from './LockNotice';
import { RefreshableList } from './RefreshableList';

interface Week extends DateRange {
  entries: Schemas['HoursEntry'][];
}

/** Groups entries, which arrive in time order, by week with the newest first. Each week is clipped to `period`. */
function groupByWeek(entries: Schemas['HoursEntry'][], period: DateRange) {
  const weeksByMonday = new Map<string, Week>();
  const clampToPeriod = (date: string) => clampDate(date, period.from, period.to);
  for (const hoursEntry of [...entries].reverse()) {
    const { from, to } = getWeekOf(hoursEntry.entry.workDate);
    const week = weeksByMonday.get(from) ?? { from: clampToPeriod(from), to: clampToPeriod(to), entries: [] };
    week.entries.push(hoursEntry);
    weeksByMonday.set(from, week);
  }
  return [...weeksByMonday.values()];
}

interface Props {
  period: DateRange;
  entries: Schemas['HoursEntry'][];
  pendingRequests: Schemas['UnreviewedItem'][];
  summary: ReactNode;
  empty: ReactElement;
}

/** One person's period: the summary, pending correction requests, and entries by week. */
export function EntryList({ period, entries, pendingRequests, summary, empty }: Props) {
  return (
    <RefreshableList
      data={groupByWeek(entries, period)}
      keyExtractor={(week) => week.from}
      renderItem={({ item }) => <WeekSection week={item} />}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <View className="gap-3">
          {summary}
          <LockNotice period={period} />
          {pendingRequests.length > 0 && <PendingRequests requests={pendingRequests} />}
        </View>
      }
    />
  );
}

function WeekSection({ week }: { week: Week }) {
  const { formatDateRange } = useFormatter();
  const workedMinutes = week.entries.reduce(
    (sum, entry) => sum + entry.regularMinutes + entry.overtimeMinutes,
    0,
  );

  return (
    <View className="gap-3 pt-3">
      <SectionHeader
        title={formatDateRange(week.from, week.to)}
        trailing={
          <Text variant="label" color="muted" tabular>
            {formatDuration(workedMinutes)}
          </Text>
        }
      />
      <ListCard>
        {week.entries.map((hoursEntry) => (
          <EntryRow key={hoursEntry.entry.id} hoursEntry={hoursEntry} />
        ))}
      </ListCard>
    </View>
  );
}

function PendingRequests({ requests }: { requests: Schemas['UnreviewedItem'][] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatter();

  return (
    <>
      <SectionHeader title={t('payroll.request.section')} />
      <ListCard>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            leading={<DateBlock date={request.workDate} />}
            title={formatTimeRange(request.clockInAt, request.clockOutAt ?? request.clockInAt)}
            subtitle={request.venueName}
            trailing={<Badge label={t('payroll.request.pending')} tone="warning" />}
            showsChevron
            onPress={() => navigation.navigate('CorrectionRequestDetail', { requestId: request.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
