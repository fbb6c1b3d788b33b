import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { OptionSheet, type Option } from '../../../../components/OptionSheet';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences';
import { getDateOf, getWeekStart } from '../../../../utils/date';
import { ReassignShiftSheet } from '../../schedule/components/ReassignShiftSheet';

interface Props {
  shift: Schemas['LiveBoardShift'];
  hasEnded: boolean;
  isOpen: boolean;
  onClose: () => void;
}

/** What a manager can do about someone who has not clocked in. */
export function ShiftActionsSheet({ shift, hasEnded, isOpen, onClose }: Props) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useFormatter();
  const profile = useProfile();
  const [reassignedShiftId, setReassignedShiftId] = useState<string>();
  const { userId, venueId } = shift;
  const date = getDateOf(shift.startAt, timeZone);
  const canDecide = profile.role === 'owner' || profile.id !== userId;

  /** The schedule and the absence form show the selected venue, which can differ from the shift's. */
  function selectShiftVenue() {
    void updatePreferences({ selectedVenueId: venueId });
  }

  const actions = {
    reassign: () => setReassignedShiftId(shift.shiftId),
    addEntry: () =>
      navigation.navigate('ManualEntryForm', {
        userId,
        venueId,
        clockInAt: shift.startAt,
        clockOutAt: hasEnded ? shift.endAt : undefined,
      }),
    recordAbsence: () => {
      selectShiftVenue();
      navigation.navigate('RecordAbsence', { userId, date });
    },
    openSchedule: () => {
      selectShiftVenue();
      navigation.navigate('Tabs', { screen: 'Schedule', params: { week: getWeekStart(date) } });
    },
  };
  const options: Option<keyof typeof actions>[] = [];
  if (!hasEnded) {
    options.push({ value: 'reassign', icon: 'swap-horizontal', label: t('timeReview.board.reassign') });
  }
  if (canDecide && (hasEnded || shift.lateMinutes > 0)) {
    options.push({ value: 'addEntry', icon: 'time-outline', label: t('timeReview.manual.title') });
  }
  if (canDecide && !shift.hasDayOff) {
    options.push({
      value: 'recordAbsence',
      icon: 'medkit-outline',
      label: t('timeReview.board.recordAbsence'),
    });
  }
  options.push({
    value: 'openSchedule',
    icon: 'calendar-outline',
    label: t('timeReview.board.openSchedule'),
  });

  return (
    <>
      <OptionSheet
        isOpen={isOpen}
        title={shift.userName}
        options={options}
        onSelect={(action) => actions[action]()}
        onClose={onClose}
      />
      <ReassignShiftSheet shiftId={reassignedShiftId} onClose={() => setReassignedShiftId(undefined)} />
    </>
  );
}
