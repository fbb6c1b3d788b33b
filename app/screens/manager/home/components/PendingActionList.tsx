import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { countDays, getDateOf } from '../../../../utils/date';
import { abbreviateName, joinDetails } from '../../../../utils/text';
import { UnpublishedWeekRow } from './UnpublishedWeekRow';

/** For a longer period, a weekday's name would be ambiguous. */
const WEEKDAY_NAME_DAY_COUNT = 7;

interface Props {
  actions: Schemas['PendingActions'];
  missedShifts: Schemas['LiveBoardShift'][];
}

export function PendingActionList({ actions, missedShifts }: Props) {
  const { dayOffs, reports, flaggedEntries, corrections, shiftTransferCount, unpublishedWeeks } = actions;
  const { currentWeekDrafts = [] } = actions;
  const t = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate, timeZone } = useFormatter();
  const totalCount =
    dayOffs.count +
    reports.count +
    flaggedEntries.count +
    corrections.count +
    shiftTransferCount +
    missedShifts.length +
    currentWeekDrafts.length +
    unpublishedWeeks.length;

  function formatOldestRequest(createdAt: string) {
    const date = getDateOf(createdAt, timeZone);
    if (date === today) return t('timeReview.home.sentToday');
    const style = countDays(date, today) <= WEEKDAY_NAME_DAY_COUNT ? 'weekday' : 'dayMonth';
    return t('timeReview.home.oldest', { day: formatDate(date, style) });
  }

  return (
    <ListCard>
      {totalCount === 0 && (
        <ListRow
          leading={<IconCircle icon="checkmark-done" tone="success" />}
          title={t('timeReview.home.nothingPending')}
          subtitle={t('timeReview.home.nothingPendingHint')}
        />
      )}
      {currentWeekDrafts.map((week) => (
        <UnpublishedWeekRow
          key={week.venueId}
          title={t('timeReview.home.currentWeekDrafts')}
          tone="danger"
          week={week}
        />
      ))}
      {dayOffs.count > 0 && (
        <ListRow
          leading={<IconCircle icon="sunny-outline" tone="warning" />}
          title={t('timeReview.home.dayOffs', { count: dayOffs.count })}
          subtitle={dayOffs.oldestCreatedAt && formatOldestRequest(dayOffs.oldestCreatedAt)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox', params: { section: 'requests' } })}
        />
      )}
      {shiftTransferCount > 0 && (
        <ListRow
          leading={<IconCircle icon="swap-horizontal" tone="success" />}
          title={t('timeReview.home.shiftTransfers', { count: shiftTransferCount })}
          subtitle={t('timeReview.home.shiftTransfersHint')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox', params: { section: 'requests' } })}
        />
      )}
      {reports.count > 0 && (
        <ListRow
          leading={<IconCircle icon="cube-outline" tone="danger" />}
          title={t('timeReview.home.reports', { count: reports.count })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox', params: { section: 'reports' } })}
        >
          <Text variant="caption" color="muted" numberOfLines={1}>
            {reports.titles.join(', ')}
          </Text>
        </ListRow>
      )}
      {missedShifts.length > 0 && (
        <ListRow
          leading={<IconCircle icon="person-remove-outline" tone="warning" />}
          title={t('timeReview.home.missedShifts', { count: missedShifts.length })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Team', params: { section: 'liveBoard' } })}
        >
          <Text variant="caption" color="muted" numberOfLines={1}>
            {[...new Set(missedShifts.map((shift) => abbreviateName(shift.userName)))].join(', ')}
          </Text>
        </ListRow>
      )}
      {flaggedEntries.count > 0 && (
        <ListRow
          leading={<IconCircle icon="time-outline" />}
          title={t('timeReview.home.flaggedEntries', { count: flaggedEntries.count })}
          subtitle={joinDetails(...flaggedEntries.flags.map((flag) => t(`timeReview.flag.${flag}`)))}
          onPress={() => navigation.navigate('TimeReview', { section: 'flagged' })}
        />
      )}
      {corrections.count > 0 && (
        <ListRow
          leading={<IconCircle icon="create-outline" tone="teal" />}
          title={t('timeReview.home.corrections', { count: corrections.count })}
          subtitle={corrections.userNames.map(abbreviateName).join(', ')}
          onPress={() => navigation.navigate('TimeReview', { section: 'requests' })}
        />
      )}
      {unpublishedWeeks.map((week) => (
        <UnpublishedWeekRow
          key={week.venueId}
          title={t('timeReview.home.unpublished')}
          tone="violet"
          week={week}
        />
      ))}
    </ListCard>
  );
}
