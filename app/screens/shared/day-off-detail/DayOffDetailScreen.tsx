import { View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useProfile } from '../../../context/ProfileContext';
import { useDayOff } from '../../../hooks/useDayOffs';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { canDecideFor } from '../../../utils/requestAccess';
import { DecisionCard } from '../request-parts/DecisionCard';
import { AbsentColleagues } from './components/AbsentColleagues';
import { AffectedShifts } from './components/AffectedShifts';
import { CancelDayOffButton } from './components/CancelDayOffButton';
import { DayOffDecisionButtons } from './components/DayOffDecisionButtons';
import { DayOffSummary } from './components/DayOffSummary';
import { RevokeDayOffButton } from './components/RevokeDayOffButton';

export function DayOffDetailScreen({ route }: ScreenProps<'DayOffDetail'>) {
  const t = useTranslation();
  const profile = useProfile();
  const query = useDayOff(route.params.dayOffId);

  return (
    <Screen
      header={<ScreenHeader title={t('daysOff.title')} />}
      footer={query.data?.status === 'pending' && <PendingActions dayOff={query.data} />}
    >
      <ScrollContent>
        <QueryView query={query}>
          {(dayOff) => {
            const canDecide = canDecideFor(profile, dayOff.userId);
            const isApproved = dayOff.status === 'approved';
            return (
              <>
                <Card>
                  <DayOffSummary dayOff={dayOff} />
                </Card>
                {dayOff.status === 'pending' && !canDecide && (
                  <Banner tone="primary" message={t('daysOff.pendingHint')} />
                )}
                <DecisionCard
                  status={dayOff.status}
                  decidedByName={dayOff.decidedByName}
                  comment={dayOff.comment}
                />
                {dayOff.impact && (
                  <>
                    <AffectedShifts impact={dayOff.impact} isApproved={isApproved} />
                    <AbsentColleagues colleagues={dayOff.impact.absentColleagues} />
                  </>
                )}
                {isApproved && canDecide && (
                  <View className="grow justify-end pt-3">
                    <RevokeDayOffButton dayOff={dayOff} />
                  </View>
                )}
              </>
            );
          }}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

/** An owner's own request has both: they decide it and can cancel it. */
function PendingActions({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const profile = useProfile();
  return (
    <>
      {canDecideFor(profile, dayOff.userId) && <DayOffDecisionButtons dayOff={dayOff} />}
      {dayOff.userId === profile.id && <CancelDayOffButton dayOff={dayOff} />}
    </>
  );
}
