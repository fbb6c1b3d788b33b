import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { useClaimShift } from '../../../../hooks/useShiftTransfers';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';

interface Props {
  claimable: Schemas['ClaimableShift'];
  /** Called after a success and after a failure. */
  onSettled?: () => void;
}

/** The button that claims a shift, under a line that says what will happen. */
export function ClaimAction({ claimable, onSettled }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const { mutateAsync: claimShift, isPending } = useClaimShift();
  const { offeredByName, causesOvertime } = claimable;

  async function submitClaim() {
    await claimShift(claimable).then(
      ({ status }) =>
        toast.showSuccess(
          t(status === 'approved' ? 'shiftTransfers.claim.assigned' : 'shiftTransfers.claim.sent'),
        ),
      toast.showError,
    );
    onSettled?.();
  }

  return (
    <>
      {causesOvertime ? (
        <Banner tone="warning" message={t('shiftTransfers.claim.overtimeHint')} />
      ) : (
        <Banner
          tone="primary"
          message={t(
            offeredByName ? 'shiftTransfers.claim.approvalHint' : 'shiftTransfers.claim.immediateHint',
          )}
        />
      )}
      <Button
        label={t(
          offeredByName || causesOvertime ? 'shiftTransfers.claim.request' : 'shiftTransfers.claim.take',
        )}
        isLoading={isPending}
        onPress={submitClaim}
      />
    </>
  );
}
