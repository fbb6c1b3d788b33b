import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { ListCard } from '../../../../components/Card';
import { DateBlock } from '../../../../components/DateBlock';
import { Icon } from '../../../../components/Icon';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useHasLargeText } from '../../../../hooks/useScreenLayout';
import { useTranslation } from '../../../../i18n/useTranslation';
import { requestStatusTones } from '../../../../theme/requestAppearance';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import { joinDetails } from '../../../../utils/text';

interface Props {
  date: string;
  shifts: Schemas['ShiftSummary'][];
  dayOff: Schemas['DayOff'] | undefined;
  /** The user's active transfers, of any day. */
  transfers: Schemas['ShiftTransfer'][];
  onPressShift: (shiftId: string) => void;
}

export function DayRow({ date, shifts, dayOff, transfers, onPressShift }: Props) {
  const t = useTranslation();
  const today = useToday();
  const { formatTimeRange } = useFormatter();
  const hasLargeText = useHasLargeText();

  function renderShift(shift: Schemas['ShiftSummary']) {
    const transfer = transfers.find((candidate) => candidate.shift.id === shift.id);
    return (
      <ListCard key={shift.id}>
        <ListRow
          leading={!hasLargeText && <IconCircle {...getShiftAppearance(shift.templateName)} />}
          title={formatTimeRange(shift.startAt, shift.endAt)}
          subtitle={joinDetails(shift.positionName, shift.venueName)}
          trailing={
            shift.note !== '' && (
              <View role="img" aria-label={t('mySchedule.note')}>
                <Icon name="document-text-outline" size={18} />
              </View>
            )
          }
          showsChevron
          onPress={() => onPressShift(shift.id)}
        >
          {transfer && (
            <View className="flex-row pt-1">
              <Badge
                icon="swap-horizontal"
                tone={requestStatusTones[transfer.status]}
                label={t(
                  transfer.status === 'offered'
                    ? 'shiftTransfers.lookingForCover'
                    : 'shiftTransfers.awaitingApproval',
                )}
              />
            </View>
          )}
        </ListRow>
      </ListCard>
    );
  }

  return (
    <View className="min-h-12 flex-row items-center gap-2.5">
      <View className="min-w-12">
        <DateBlock date={date} isToday={date === today} />
      </View>
      <View className="flex-1 gap-2">
        {shifts.map(renderShift)}
        {dayOff && (
          <View className="flex-row pl-4">
            {dayOff.status === 'approved' ? (
              <Badge tone="success" icon="checkmark" label={t('mySchedule.dayOffApproved')} />
            ) : (
              <Badge tone="warning" icon="hourglass-outline" label={t('mySchedule.dayOffRequested')} />
            )}
          </View>
        )}
        {shifts.length === 0 && !dayOff && (
          <Text color="muted" className="pl-4">
            {t('mySchedule.noShift')}
          </Text>
        )}
      </View>
    </View>
  );
}
