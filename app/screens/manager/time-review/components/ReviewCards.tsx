import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { Quote } from '../../../../components/Quote';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useVenueFilter } from '../../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { useEntryTimeText } from '../../../shared/time-entry/components/useEntryTimeText';

interface ReviewCardProps extends PropsWithChildren {
  record: Schemas['TimeEntry'] | Schemas['CorrectionRequest'];
  onPress: () => void;
}

function ReviewCard({ record, onPress, children }: ReviewCardProps) {
  const { formatDate } = useFormatter();
  const formatEntryTimes = useEntryTimeText();
  const showsVenue = useVenueFilter() === undefined;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={record.userName} />}
        title={joinDetails(record.userName, showsVenue && record.venueName)}
        subtitle={joinDetails(formatDate(record.workDate, 'short'), formatEntryTimes(record))}
        onPress={onPress}
      >
        {children}
      </ListRow>
    </ListCard>
  );
}

export function FlaggedEntryCard({ entry }: { entry: Schemas['TimeEntry'] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ReviewCard record={entry} onPress={() => navigation.navigate('TimeEntryDetail', { entryId: entry.id })}>
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        {entry.flags.map((flag) => (
          <Badge key={flag} tone="warning" icon="flag" label={t(`timeReview.flag.${flag}`)} />
        ))}
      </View>
    </ReviewCard>
  );
}

export function PendingRequestCard({ request }: { request: Schemas['CorrectionRequest'] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ReviewCard
      record={request}
      onPress={() => navigation.navigate('CorrectionRequestDetail', { requestId: request.id })}
    >
      <Quote text={request.reason} numberOfLines={2} />
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <Badge
          tone="primary"
          label={t(request.entryId ? 'timeReview.review.wrongTimes' : 'timeReview.review.missingEntry')}
        />
        {request.isPayrollLocked && (
          <Badge tone="warning" icon="lock-closed" label={t('timeReview.review.locked')} />
        )}
      </View>
    </ReviewCard>
  );
}
