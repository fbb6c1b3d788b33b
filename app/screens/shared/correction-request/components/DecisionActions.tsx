import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { FormTextField } from '../../../../components/TextField';
import { useDecideCorrectionRequest } from '../../../../hooks/useCorrectionRequests';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { createOptionalTextRule } from '../../../../utils/formRules';

export function DecisionActions({
  detail: { request, hasOverlap },
}: {
  detail: Schemas['CorrectionRequestDetail'];
}) {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const decideRequest = useDecideCorrectionRequest(request.id);
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(z.object({ comment: createOptionalTextRule(t) })),
    defaultValues: { comment: '' },
  });
  const rejection = useSubmit(form, async ({ comment }) => {
    await decideRequest.mutateAsync({ status: 'rejected', comment });
    setIsRejectSheetOpen(false);
    finishDecision(t('timeReview.request.rejected'));
  });

  function finishDecision(message: string) {
    toast.showSuccess(message);
    navigation.goBack();
  }

  function approveRequest() {
    decideRequest
      .mutateAsync({ status: 'approved' })
      .then(() => finishDecision(t('timeReview.request.approved')), toast.showError);
  }

  return (
    <>
      <Columns>
        <Button
          variant="danger"
          label={t('timeReview.request.reject')}
          onPress={() => setIsRejectSheetOpen(true)}
        />
        <Button
          label={t('timeReview.request.approve')}
          disabled={hasOverlap || request.isPayrollLocked}
          isLoading={decideRequest.isPending && !rejection.isSubmitting}
          onPress={approveRequest}
        />
      </Columns>
      <ConfirmSheet
        isOpen={isRejectSheetOpen}
        isDestructive
        title={t('timeReview.request.rejectTitle')}
        confirmLabel={t('timeReview.request.rejectConfirm')}
        isLoading={rejection.isSubmitting}
        onConfirm={rejection.submit}
        onClose={() => setIsRejectSheetOpen(false)}
      >
        <FormTextField control={form.control} name="comment" label={t('timeReview.request.comment')} />
        <Banner message={rejection.errorMessage} />
      </ConfirmSheet>
    </>
  );
}
