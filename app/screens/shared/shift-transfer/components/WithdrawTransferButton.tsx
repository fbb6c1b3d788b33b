import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useProfile } from '../../../../context/ProfileContext';
import { useWithdrawShiftTransfer } from '../../../../hooks/useShiftTransfers';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';

export function WithdrawTransferButton({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  const toast = useToast();
  const profile = useProfile();
  const { mutateAsync: withdrawTransfer, isPending } = useWithdrawShiftTransfer(transfer.id);
  const [isOpen, setIsOpen] = useState(false);
  const isOfferer = transfer.fromUserId === profile.id;

  async function submitWithdrawal() {
    await withdrawTransfer().then(
      () => toast.showSuccess(t('shiftTransfers.withdraw.done')),
      toast.showError,
    );
    setIsOpen(false);
  }

  return (
    <>
      <Button variant="danger" label={t('shiftTransfers.withdraw.action')} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        isDestructive
        isLoading={isPending}
        title={t('shiftTransfers.withdraw.title')}
        message={t(
          isOfferer ? 'shiftTransfers.withdraw.offerMessage' : 'shiftTransfers.withdraw.claimMessage',
        )}
        confirmLabel={t('shiftTransfers.withdraw.action')}
        cancelLabel={t('daysOff.cancel.keep')}
        onConfirm={submitWithdrawal}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
