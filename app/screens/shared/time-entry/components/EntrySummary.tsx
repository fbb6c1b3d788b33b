import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { Columns } from '../../../../components/Columns';
import { CardHeader } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../theme/theme';
import { countMinutes, getDateOf } from '../../../../utils/date';
import { formatDuration } from '../../../../utils/formatter';
import { joinDetails } from '../../../../utils/text';

const statusTones: Record<Schemas['TimeEntryStatus'], Tone> = {
  open: 'success',
  closed: 'neutral',
  corrected: 'primary',
  voided: 'danger',
};

export function EntrySummary({ entry }: { entry: Schemas['TimeEntry'] }) {
  const t = useTranslation();
  const now = useNow();
  const { formatDate, formatTimeRange } = useFormatter();
  const isVoided = entry.status === 'voided';
  // Time since a missed clock-out, or since the clock-in of a voided open entry, is not work.
  const isRunning = entry.status === 'open' && !entry.flags.includes('missedClockOut');
  const endAt = entry.clockOutAt ?? (isRunning ? now : undefined);

  return (
    <Card>
      <CardHeader
        leading={<Avatar name={entry.userName} />}
        title={entry.userName}
        subtitle={joinDetails(entry.positionName, entry.venueName)}
        trailing={
          <Badge label={t(`timeReview.entryStatus.${entry.status}`)} tone={statusTones[entry.status]} />
        }
      />

      <View>
        <Text
          variant="display"
          color={isVoided ? 'muted' : 'text'}
          tabular
          className={isVoided ? 'line-through' : ''}
        >
          {endAt === undefined
            ? t('timeReview.entry.noClockOut')
            : t('timeReview.hours', {
                duration: formatDuration(Math.max(0, countMinutes(entry.clockInAt, endAt))),
              })}
        </Text>
        <Text color="muted">{formatDate(entry.workDate, 'long')}</Text>
        <Text color="muted">
          {entry.shiftStartAt && entry.shiftEndAt
            ? t('timeReview.entry.shift', { times: formatTimeRange(entry.shiftStartAt, entry.shiftEndAt) })
            : t('timeReview.noShift')}
        </Text>
      </View>
      <View className="h-px bg-border" />
      <Columns>
        <ClockEventSummary
          label={t('timeReview.clockIn')}
          instant={entry.clockInAt}
          distanceM={entry.clockInDistanceM}
          syncedAt={entry.clockInSyncedAt}
        />
        <ClockEventSummary
          label={t('timeReview.clockOut')}
          instant={entry.clockOutAt}
          distanceM={entry.clockOutDistanceM}
          syncedAt={entry.clockOutSyncedAt}
        />
      </Columns>
    </Card>
  );
}

/** A shorter delay between an event and its arrival at the server is not worth showing. */
const NOTABLE_SYNC_DELAY_MINUTES = 5;

interface ClockEventSummaryProps {
  label: string;
  instant: string | undefined;
  distanceM: number | undefined;
  syncedAt: string | undefined;
}

function ClockEventSummary({ label, instant, distanceM, syncedAt }: ClockEventSummaryProps) {
  const t = useTranslation();
  const { formatDate, formatTime, formatNumber, timeZone } = useFormatter();

  function formatSyncTime(eventAt: string, arrivedAt: string) {
    const syncDate = getDateOf(arrivedAt, timeZone);
    return syncDate === getDateOf(eventAt, timeZone) ? formatTime(arrivedAt) : formatDate(syncDate, 'short');
  }

  return (
    <View accessible className="gap-0.5">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <Text variant="title" tabular>
        {instant ? formatTime(instant) : '–'}
      </Text>
      {distanceM !== undefined && (
        <Text variant="caption" color="muted">
          {t('timeReview.entry.distance', { distance: formatNumber(Math.round(distanceM)) })}
        </Text>
      )}
      {instant && syncedAt && countMinutes(instant, syncedAt) >= NOTABLE_SYNC_DELAY_MINUTES ? (
        <Text variant="caption" color="muted">
          {t('timeReview.entry.synced', { time: formatSyncTime(instant, syncedAt) })}
        </Text>
      ) : null}
    </View>
  );
}
