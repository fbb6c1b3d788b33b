import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { countMinutes } from '../../../../utils/date';
import { formatDuration } from '../../../../utils/formatter';
import { joinDetails } from '../../../../utils/text';
import { formatLateness } from './formatLateness';

interface WorkingRowProps {
  entry: Schemas['LiveBoardEntry'];
  /** The server's time, so that a phone with a wrong clock still shows the right duration. */
  generatedAt: string;
  showsVenue: boolean;
}

export function WorkingRow({ entry, generatedAt, showsVenue }: WorkingRowProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatDateTime } = useFormatter();
  const time = entry.isOverdue ? formatDateTime(entry.clockInAt) : formatTime(entry.clockInAt);

  function renderBadge() {
    const flag = entry.isOverdue ? 'missedClockOut' : entry.flags[0];
    if (flag) return <Badge tone="danger" icon="flag" label={t(`timeReview.flag.${flag}`)} />;
    return !entry.shiftId && <Badge tone="warning" label={t('timeReview.noShift')} />;
  }

  return (
    <ListRow
      leading={<Avatar name={entry.userName} />}
      title={entry.userName}
      subtitle={joinDetails(
        entry.positionName,
        t('timeReview.inAt', { time }),
        showsVenue && entry.venueName,
      )}
      trailing={
        <>
          {renderBadge()}
          {!entry.isOverdue && (
            <Text variant="heading" tabular>
              {formatDuration(Math.max(0, countMinutes(entry.clockInAt, generatedAt)))}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('TimeEntryDetail', { entryId: entry.entryId })}
    />
  );
}

interface ShiftRowProps {
  shift: Schemas['LiveBoardShift'];
  showsVenue: boolean;
  onPress: () => void;
}

export function MissingRow({ shift, showsVenue, onPress }: ShiftRowProps) {
  const t = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <ListRow
      leading={<Avatar name={shift.userName} tone="danger" />}
      title={shift.userName}
      subtitle={joinDetails(
        shift.positionName,
        t('timeReview.board.due', { time: formatTime(shift.startAt) }),
        showsVenue && shift.venueName,
      )}
      trailing={
        shift.hasDayOff ? (
          <Badge tone="warning" label={t('timeReview.board.absent')} />
        ) : (
          <Badge
            tone="danger"
            label={t('timeReview.board.late', { duration: formatLateness(shift.lateMinutes, t) })}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function MissedRow({ shift, showsVenue, onPress }: ShiftRowProps) {
  const t = useTranslation();
  const { formatDateTime, formatTime } = useFormatter();
  return (
    <ListRow
      leading={<Avatar name={shift.userName} tone="warning" />}
      title={shift.userName}
      subtitle={joinDetails(
        `${formatDateTime(shift.startAt)} – ${formatTime(shift.endAt)}`,
        showsVenue && shift.venueName,
      )}
      onPress={onPress}
    >
      <Text variant="captionStrong" color="warning">
        {t('timeReview.board.missedHint')}
      </Text>
    </ListRow>
  );
}

export function UpcomingRow({ shift, showsVenue, onPress }: ShiftRowProps) {
  const t = useTranslation();
  const { formatTimeRange } = useFormatter();
  return (
    <ListRow
      leading={<Avatar name={shift.userName} tone="neutral" />}
      title={shift.userName}
      subtitle={joinDetails(
        shift.positionName,
        formatTimeRange(shift.startAt, shift.endAt),
        showsVenue && shift.venueName,
      )}
      trailing={shift.hasDayOff && <Badge tone="warning" label={t('timeReview.board.absent')} />}
      onPress={onPress}
    />
  );
}
