import type { Schemas } from '../../../../api/types';
import { useUpdateDayOff } from '../../../../hooks/useDayOffs';
import { joinDetails } from '../../../../utils/text';
import { DecisionButtons } from '../../request-parts/DecisionButtons';
import { useRequestText } from '../../request-parts/useRequestText';

interface Props {
  dayOff: Schemas['DayOff'];
  compact?: boolean;
  onDecided?: (dayOff: Schemas['DayOff']) => void;
}

export function DayOffDecisionButtons({ dayOff, compact, onDecided }: Props) {
  const { formatDayOffPeriod } = useRequestText();
  const { mutateAsync: updateDayOff } = useUpdateDayOff(dayOff.id);

  async function decideRequest(isApproved: boolean, comment: string) {
    const decided = await updateDayOff({ status: isApproved ? 'approved' : 'rejected', comment });
    onDecided?.(decided);
  }

  return (
    <DecisionButtons
      compact={compact}
      summary={joinDetails(dayOff.userName, formatDayOffPeriod(dayOff))}
      onDecide={decideRequest}
    />
  );
}
