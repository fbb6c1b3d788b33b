import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { DateBlock } from '../../../../components/DateBlock';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatDuration } from '../../../../utils/formatter';
import { joinDetails } from '../../../../utils/text';

/** An entry's clocked times above its scheduled times. It opens the entry's corrections and history. */
export function EntryRow({ hoursEntry }: { hoursEntry: Schemas['HoursEntry'] }) {
  const { entry, regularMinutes, overtimeMinutes } = hoursEntry;
  const t = useTranslation();
  const navigation = useNavigation();
  const { venues } = useProfile();
  const { formatTime, formatTimeRange } = useFormatter();
  const isCounted = entry.status === 'closed' || entry.status === 'corrected';
  const flags = entry.status === 'voided' ? [] : entry.flags;
  const isOnlyVenue = venues.length === 1 && venues[0]?.id === entry.venueId;
  const scheduleText =
    entry.shiftStartAt && entry.shiftEndAt
      ? t('payroll.entry.scheduled', { times: formatTimeRange(entry.shiftStartAt, entry.shiftEndAt) })
      : t('payroll.entry.unscheduled');

  return (
    <ListRow
      leading={<DateBlock date={entry.workDate} />}
      title={
        entry.clockOutAt
          ? formatTimeRange(entry.clockInAt, entry.clockOutAt)
          : t('payroll.entry.since', { time: formatTime(entry.clockInAt) })
      }
      subtitle={scheduleText}
      trailing={
        isCounted && (
          <Text variant="label" tabular>
            {formatDuration(regularMinutes + overtimeMinutes)}
          </Text>
        )
      }
      showsChevron
      onPress={() => navigation.navigate('TimeEntryDetail', { entryId: entry.id })}
    >
      {!isOnlyVenue && (
        <Text variant="caption" color="muted">
          {joinDetails(entry.positionName, entry.venueName)}
        </Text>
      )}
      {overtimeMinutes > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('payroll.overtimeDuration', { duration: formatDuration(overtimeMinutes) })}
        </Text>
      )}
      {(entry.status !== 'closed' || flags.length > 0) && (
        <View className="mt-0.5 flex-row flex-wrap gap-1">
          {entry.status !== 'closed' && (
            <Badge
              label={t(`timeReview.entryStatus.${entry.status}`)}
              tone={entry.status === 'open' ? 'success' : 'neutral'}
            />
          )}
          {flags.map((flag) => (
            <Badge key={flag} label={t(`timeReview.flag.${flag}`)} tone="warning" />
          ))}
        </View>
      )}
    </ListRow>
  );
}
