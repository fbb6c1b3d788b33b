import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { DateField } from '../../../../components/DateField';
import { Text } from '../../../../components/Text';
import { FormTextField } from '../../../../components/TextField';
import { useProfile } from '../../../../context/ProfileContext';
import { useReopenPayroll } from '../../../../hooks/usePayroll';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { DateRange } from '../../../../utils/date';
import { createRequiredTextRule } from '../../../../utils/formRules';

export function ReopenForm({ period, onClose }: { period: DateRange; onClose: () => void }) {
  const t = useTranslation();
  const toast = useToast();
  const reopenPayroll = useReopenPayroll();
  const lockedThrough = useProfile().organization.payrollLockedThrough;
  const form = useForm({
    resolver: zodResolver(z.object({ from: z.string(), reason: createRequiredTextRule(t) })),
    defaultValues: {
      from: lockedThrough && lockedThrough < period.from ? lockedThrough : period.from,
      reason: '',
    },
  });
  const { field } = useController({ control: form.control, name: 'from' });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await reopenPayroll.mutateAsync(values);
    toast.showSuccess(t('payroll.reopen.done'));
    onClose();
  });

  return (
    <>
      <Text color="muted">{t('payroll.reopen.explanation')}</Text>
      <DateField
        label={t('payroll.reopen.from')}
        value={field.value}
        maxDate={lockedThrough}
        onChange={field.onChange}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('payroll.reopen.reason')}
        onSubmitEditing={submit}
      />
      <Banner message={errorMessage} />
      <Button
        icon="lock-open-outline"
        label={t('payroll.reopen.confirm')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
