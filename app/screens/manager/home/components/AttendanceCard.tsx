import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { GradientCard } from '../../../../components/GradientCard';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useVenueFilter } from '../../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../../i18n/useTranslation';
import { abbreviateName } from '../../../../utils/text';
import { formatLateness } from '../../live-board/components/formatLateness';
import { useUpdateTimeText } from '../../live-board/components/useUpdateTimeText';

interface Props {
  board: Schemas['LiveBoard'];
  /** False if the last refetch failed, so that `board` is an older snapshot. */
  isCurrent: boolean;
}

export function AttendanceCard({ board, isCurrent }: Props) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const formatUpdateTime = useUpdateTimeText();
  const venueId = useVenueFilter();
  const venueName = useProfile().venues.find((venue) => venue.id === venueId)?.name ?? t('common.allVenues');
  const presentCount = board.working.filter((entry) => !entry.isOverdue).length;
  const lateShifts = board.missing.filter((shift) => !shift.hasDayOff);
  const expectedCount = presentCount + lateShifts.length;

  function formatDetail() {
    const [lateShift] = lateShifts;
    const nextShift = board.upcoming.find((shift) => !shift.hasDayOff);
    if (lateShifts.length > 1) return t('timeReview.home.manyLate', { count: lateShifts.length });
    if (lateShift) {
      return t('timeReview.home.oneLate', {
        name: abbreviateName(lateShift.userName),
        duration: formatLateness(lateShift.lateMinutes, t),
      });
    }
    if (nextShift)
      return t('timeReview.home.next', {
        name: abbreviateName(nextShift.userName),
        time: formatTime(nextShift.startAt),
      });
    return t(presentCount > 0 ? 'timeReview.home.everyoneHere' : 'timeReview.home.noMoreShifts');
  }

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Tabs', { screen: 'Team', params: { section: 'liveBoard' } })}
      className="active:opacity-80"
    >
      <GradientCard>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" color="onAction" className="flex-1">
            {isCurrent ? t('timeReview.home.rightNow', { venue: venueName }) : venueName}
          </Text>
          <Badge
            tone="onAction"
            icon={isCurrent ? 'radio-outline' : 'time-outline'}
            label={isCurrent ? t('timeReview.home.live') : formatUpdateTime(board.generatedAt)}
          />
        </View>
        <Text variant="display" color="onAction">
          {expectedCount > 0
            ? t('timeReview.home.clockedIn', { present: presentCount, expected: expectedCount })
            : t('timeReview.board.nobody')}
        </Text>
        <Text color="onAction">{formatDetail()}</Text>
      </GradientCard>
    </Pressable>
  );
}
