import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/TextField';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { createPreferredHoursSchema } from '../availabilityForms';

interface Props {
  availability: Schemas['Availability'];
  onSave: (availability: Schemas['Availability']) => Promise<void>;
}

export function PreferredHoursForm({ availability, onSave }: Props) {
  const t = useTranslation();
  const minutes = availability.preferredWeeklyMinutes;
  const form = useForm({
    resolver: zodResolver(createPreferredHoursSchema(t)),
    defaultValues: { hours: minutes ? String(Math.round(minutes / 60)) : '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, ({ hours }) =>
    onSave({ ...availability, preferredWeeklyMinutes: hours ? Number(hours) * 60 : undefined }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="hours"
        label={t('availability.preferredHours.label')}
        hint={t('availability.preferredHours.hint')}
        keyboardType="number-pad"
        onSubmitEditing={submit}
      />
      <Banner message={errorMessage} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
