import type { Schemas } from '../../../../api/types';
import { useDecideShiftTransfer } from '../../../../hooks/useShiftTransfers';
import { joinDetails } from '../../../../utils/text';
import { DecisionButtons } from '../../request-parts/DecisionButtons';
import { useRequestText } from '../../request-parts/useRequestText';

interface Props {
  transfer: Schemas['ShiftTransfer'];
  compact?: boolean;
}

export function TransferDecisionButtons({ transfer, compact }: Props) {
  const { formatShiftPeriod } = useRequestText();
  const { mutateAsync: decideTransfer } = useDecideShiftTransfer(transfer.id);
  const { toUserId } = transfer;
  if (!toUserId) return null;
  return (
    <DecisionButtons
      compact={compact}
      summary={joinDetails(transfer.toUserName, formatShiftPeriod(transfer.shift))}
      isApprovalDisabled={transfer.impact?.hasConflict}
      onDecide={(isApproved, comment) => decideTransfer({ isApproved, comment, toUserId })}
    />
  );
}
