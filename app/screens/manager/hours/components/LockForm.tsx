import { useForm, useController } from 'react-hook-form';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { DateField } from '../../../../components/DateField';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { getBlockingItems, useLockPayroll } from '../../../../hooks/usePayroll';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addDays, type DateRange } from '../../../../utils/date';
import { clampDate } from '../../../../utils/period';
import { UnreviewedList } from './UnreviewedList';

export function LockForm({ period, onClose }: { period: DateRange; onClose: () => void }) {
  const t = useTranslation();
  const toast = useToast();
  const { formatDate } = useFormatter();
  const lockPayroll = useLockPayroll();
  const yesterday = addDays(useToday(), -1);
  const lockedThrough = useProfile().organization.payrollLockedThrough;
  const firstOpenDate = lockedThrough && addDays(lockedThrough, 1);
  const form = useForm({ defaultValues: { through: clampDate(period.to, firstOpenDate ?? '', yesterday) } });
  const { field, fieldState } = useController({ control: form.control, name: 'through' });
  const { submit, isSubmitting, error, errorMessage } = useSubmit(form, async (values) => {
    await lockPayroll.mutateAsync(values);
    toast.showSuccess(t('payroll.lockedThrough', { date: formatDate(values.through) }));
    onClose();
  });
  const blockingItems = getBlockingItems(error);

  return (
    <>
      <Text color="muted">{t('payroll.lock.explanation')}</Text>
      <DateField
        label={t('payroll.lock.through')}
        value={field.value}
        minDate={firstOpenDate}
        maxDate={yesterday}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <Button
        icon="lock-closed-outline"
        label={t('payroll.lock.confirm')}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Banner tone={blockingItems ? 'warning' : 'danger'} message={errorMessage} />
      {blockingItems && <UnreviewedList items={blockingItems} onNavigate={onClose} />}
    </>
  );
}
