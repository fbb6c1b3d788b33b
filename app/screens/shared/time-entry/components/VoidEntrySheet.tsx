import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { FormTextField } from '../../../../components/TextField';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useVoidEntry } from '../../../../hooks/useTimeEntries';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { createRequiredTextRule } from '../../../../utils/formRules';

interface Props {
  entry: Schemas['TimeEntry'];
  isOpen: boolean;
  onClose: () => void;
}

export function VoidEntrySheet({ entry, isOpen, onClose }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const voidEntry = useVoidEntry(entry.id);
  const form = useForm({
    resolver: zodResolver(z.object({ reason: createRequiredTextRule(t) })),
    defaultValues: { reason: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ reason }) => {
    await voidEntry.mutateAsync({ reason, version: entry.version });
    onClose();
    toast.showSuccess(t('timeReview.void.done'));
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('timeReview.void.title')}
      message={t('timeReview.void.message', { name: entry.userName })}
      confirmLabel={t('timeReview.void.confirm')}
      isLoading={isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="reason" label={t('timeReview.reason')} />
      <Banner message={errorMessage} />
    </ConfirmSheet>
  );
}
