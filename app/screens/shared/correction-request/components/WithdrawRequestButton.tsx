import { ConfirmButton } from '../../../../components/ConfirmButton';
import { useCancelCorrectionRequest } from '../../../../hooks/useCorrectionRequests';
import { useTranslation } from '../../../../i18n/useTranslation';

export function WithdrawRequestButton({ requestId }: { requestId: string }) {
  const t = useTranslation();
  const { mutateAsync: cancelRequest } = useCancelCorrectionRequest(requestId);
  return (
    <ConfirmButton
      label={t('timeReview.request.withdraw')}
      title={t('timeReview.request.withdrawTitle')}
      message={t('timeReview.request.withdrawMessage')}
      confirmLabel={t('timeReview.request.withdrawConfirm')}
      successMessage={t('timeReview.request.withdrawn')}
      onConfirm={cancelRequest}
    />
  );
}
