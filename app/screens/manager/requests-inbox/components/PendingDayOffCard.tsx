import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Card } from '../../../../components/Card';
import { useProfile } from '../../../../context/ProfileContext';
import type { Translate } from '../../../../i18n/translate';
import { useTranslation } from '../../../../i18n/useTranslation';
import { canDecideFor } from '../../../../utils/requestAccess';
import { DayOffDecisionButtons } from '../../../shared/day-off-detail/components/DayOffDecisionButtons';
import { DayOffSummary } from '../../../shared/day-off-detail/components/DayOffSummary';

export function PendingDayOffCard({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const profile = useProfile();
  const navigation = useNavigation();
  const openDetails = () => navigation.navigate('DayOffDetail', { dayOffId: dayOff.id });

  function openRemainingShifts(decided: Schemas['DayOff']) {
    if (decided.impact?.shifts.length) openDetails();
  }

  return (
    <Card>
      <Pressable role="button" onPress={openDetails} className="gap-3 active:opacity-60">
        <DayOffSummary dayOff={dayOff} />
        <Banner tone="warning" message={dayOff.impact && describeImpact(dayOff.impact, t)} />
      </Pressable>
      {canDecideFor(profile, dayOff.userId) ? (
        <DayOffDecisionButtons compact dayOff={dayOff} onDecided={openRemainingShifts} />
      ) : (
        <Banner tone="primary" message={t('daysOff.inbox.ownRequest')} />
      )}
    </Card>
  );
}

/** Returns an empty string if the request affects nothing. */
function describeImpact(
  { shifts, otherVenueShiftCount, absentColleagues }: Schemas['DayOffImpact'],
  t: Translate,
) {
  const shiftCount = shifts.length + otherVenueShiftCount;
  const listNames = (status: Schemas['DayOffStatus']) => {
    const colleagues = absentColleagues.filter((colleague) => colleague.status === status);
    return [...new Set(colleagues.map((colleague) => colleague.userName))].join(', ');
  };
  const [approvedNames, pendingNames] = [listNames('approved'), listNames('pending')];
  const sentences = [
    shiftCount > 0 && t('daysOff.impact.shiftCount', { count: shiftCount }),
    approvedNames && t('daysOff.impact.alsoOff', { names: approvedNames }),
    pendingNames && t('daysOff.impact.alsoRequested', { names: pendingNames }),
  ];
  return sentences.filter(Boolean).join(' ');
}
