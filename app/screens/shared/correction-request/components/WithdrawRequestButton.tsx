import { useState } from 'react';

import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useCancelCorrectionRequest } from '../../../../hooks/useCorrectionRequests';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';

export function WithdrawRequestButton({ requestId }: { requestId: string }) {
  const t = useTranslation();
  const toast = useToast();
  const cancelRequest = useCancelCorrectionRequest(requestId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function withdrawRequest() {
    cancelRequest
      .mutateAsync()
      .then(() => toast.showSuccess(t('timeReview.request.withdrawn')), toast.showError)
      .finally(() => setIsSheetOpen(false));
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('timeReview.request.withdraw')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('timeReview.request.withdrawTitle')}
        message={t('timeReview.request.withdrawMessage')}
        confirmLabel={t('timeReview.request.withdrawConfirm')}
        isLoading={cancelRequest.isPending}
        onConfirm={withdrawRequest}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
