import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { listReviewLabels } from '../unreviewedItems';

/** A sheet is not virtualized. Later items move up as earlier ones are reviewed. */
const MAX_VISIBLE_ITEM_COUNT = 50;

interface Props {
  items: Schemas['UnreviewedItem'][];
  /** Closes the surrounding sheet, which would otherwise cover the review screen. */
  onNavigate: () => void;
}

export function UnreviewedList({ items, onNavigate }: Props) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();

  function openReview(item: Schemas['UnreviewedItem']) {
    onNavigate();
    if (item.kind === 'correctionRequest')
      navigation.navigate('CorrectionRequestDetail', { requestId: item.id });
    else navigation.navigate('TimeEntryDetail', { entryId: item.id });
  }

  return (
    <View className="-mx-4">
      <ListCard>
        {items.slice(0, MAX_VISIBLE_ITEM_COUNT).map((item) => (
          <ListRow
            key={item.id}
            leading={<Avatar name={item.userName} />}
            title={item.userName}
            subtitle={joinDetails(formatDateTime(item.clockInAt), item.venueName)}
            onPress={() => openReview(item)}
          >
            <Text variant="captionStrong" color="warning">
              {joinDetails(...listReviewLabels(item, t))}
            </Text>
          </ListRow>
        ))}
      </ListCard>
      {items.length > MAX_VISIBLE_ITEM_COUNT && (
        <Text color="muted" className="px-4 text-center">
          {t('payroll.review.more', { number: items.length - MAX_VISIBLE_ITEM_COUNT })}
        </Text>
      )}
    </View>
  );
}
