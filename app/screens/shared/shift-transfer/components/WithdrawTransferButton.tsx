import type { Schemas } from '../../../../api/types';
import { ConfirmButton } from '../../../../components/ConfirmButton';
import { useProfile } from '../../../../context/ProfileContext';
import { useWithdrawShiftTransfer } from '../../../../hooks/useShiftTransfers';
import { useTranslation } from '../../../../i18n/useTranslation';

export function WithdrawTransferButton({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  const { mutateAsync: withdrawTransfer } = useWithdrawShiftTransfer(transfer.id);
  const isOfferer = transfer.fromUserId === useProfile().id;
  return (
    <ConfirmButton
      label={t('shiftTransfers.withdraw.action')}
      title={t('shiftTransfers.withdraw.title')}
      message={t(isOfferer ? 'shiftTransfers.withdraw.offerMessage' : 'shiftTransfers.withdraw.claimMessage')}
      cancelLabel={t('daysOff.cancel.keep')}
      successMessage={t('shiftTransfers.withdraw.done')}
      onConfirm={withdrawTransfer}
    />
  );
}
