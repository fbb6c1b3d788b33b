import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { CommentSheet } from '../../../../components/CommentSheet';
import { useDecideCorrectionRequest } from '../../../../hooks/useCorrectionRequests';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';

export function DecisionActions({
  detail: { request, hasOverlap },
}: {
  detail: Schemas['CorrectionRequestDetail'];
}) {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useFormatter();
  const decideRequest = useDecideCorrectionRequest(request.id);
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);

  function finishDecision(message: string) {
    toast.showSuccess(message);
    navigation.goBack();
  }

  function approveRequest() {
    decideRequest
      .mutateAsync({ status: 'approved' })
      .then(() => finishDecision(t('timeReview.request.approved')), toast.showError);
  }

  async function rejectRequest(comment: string) {
    await decideRequest.mutateAsync({ status: 'rejected', comment });
    finishDecision(t('timeReview.request.rejected'));
  }

  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          label={t('timeReview.request.reject')}
          onPress={() => setIsRejectSheetOpen(true)}
        />
        <Button
          label={t('timeReview.request.approve')}
          disabled={hasOverlap || request.isPayrollLocked}
          isLoading={decideRequest.isPending && !isRejectSheetOpen}
          onPress={approveRequest}
        />
      </Columns>
      <CommentSheet
        isOpen={isRejectSheetOpen}
        isDestructive
        title={t('timeReview.request.rejectTitle')}
        message={joinDetails(
          request.userName,
          formatDate(request.workDate, 'short'),
          formatTimeRange(request.clockInAt, request.clockOutAt),
        )}
        fieldLabel={t('timeReview.request.comment')}
        confirmLabel={t('timeReview.request.rejectConfirm')}
        onSubmit={rejectRequest}
        onClose={() => setIsRejectSheetOpen(false)}
      />
    </>
  );
}
