import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Icon, type IconName } from '../../../../components/Icon';
import { IconCircle } from '../../../../components/IconCircle';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import { countMinutes, getDateOf } from '../../../../utils/date';
import { joinDetails } from '../../../../utils/text';

/** A shift's times, position, venue and note, for a card or a sheet. */
export function ShiftDetails({ shift }: { shift: Schemas['ShiftSummary'] }) {
  const t = useTranslation();
  const { formatDate, formatNumber, formatTimeRange, timeZone } = useFormatter();
  const endDate = getDateOf(shift.endAt, timeZone);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle {...getShiftAppearance(shift.templateName)} size={48} />
        <View className="flex-1">
          <Text variant="title" tabular className={shift.status === 'cancelled' ? 'line-through' : ''}>
            {formatTimeRange(shift.startAt, shift.endAt)}
          </Text>
          <Text color="muted">
            {joinDetails(
              t('mySchedule.hours', {
                duration: formatNumber(countMinutes(shift.startAt, shift.endAt) / 60),
              }),
              endDate !== shift.date && t('mySchedule.endsOn', { day: formatDate(endDate, 'weekday') }),
            )}
          </Text>
        </View>
      </View>
      <DetailLine icon="briefcase-outline" text={shift.positionName} />
      <DetailLine icon="location-outline" text={shift.venueName} />
      {shift.note ? (
        <View className="gap-1 rounded-xl bg-background px-3.5 py-3">
          <Text variant="captionStrong" color="muted">
            {t('mySchedule.note')}
          </Text>
          <Text selectable>{shift.note}</Text>
        </View>
      ) : null}
    </View>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="w-12 items-center">
        <Icon name={icon} />
      </View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
