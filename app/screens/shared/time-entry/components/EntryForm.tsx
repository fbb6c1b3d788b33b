import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { Screen } from '../../../../components/Screen';
import { FormContent } from '../../../../components/ScrollContent';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { EntryInstants } from '../../../../utils/entryTimes';
import { joinDetails } from '../../../../utils/text';
import {
  createEntryFormSchema,
  toEntryFormResult,
  type EntryFormResult,
  type EntryFormValues,
} from './entryFormSchema';
import { EntryTimesFields } from './EntryTimesFields';
import { ReasonFields } from './ReasonFields';

export type EntryFormApi = UseFormReturn<EntryFormValues>;

interface Props {
  header: ReactNode;
  submitLabel: string;
  /** Says who is told about the change. */
  reasonHint: string;
  defaults: Omit<EntryFormValues, 'reason'>;
  /** The recorded instants, whose seconds an unchanged time keeps. */
  original?: EntryInstants;
  isClockOutOptional?: boolean;
  /** Renders what precedes the times. */
  renderLeadingFields: (form: EntryFormApi) => ReactNode;
  onSave: (result: EntryFormResult) => Promise<void>;
}

/** The screen shared by a correction request, a manual entry and a manager's correction. */
export function EntryForm(props: Props) {
  const { header, submitLabel, reasonHint, defaults, original, isClockOutOptional, onSave } = props;
  const t = useTranslation();
  const { timeZone } = useFormatter();
  const form = useForm<EntryFormValues>({
    resolver: zodResolver(createEntryFormSchema(t, { timeZone, original, isClockOutOptional })),
    defaultValues: { ...defaults, reason: '' },
  });
  const { field: timesField } = useController({ control: form.control, name: 'times' });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, (values) =>
    onSave(toEntryFormResult(values, { timeZone, original })),
  );
  const { errors, isDirty } = form.formState;
  // On a small phone the reason can be out of view, and the button would seem to do nothing.
  const reasonError =
    errors.reason && !errors.times ? joinDetails(t('timeReview.reason'), errors.reason.message) : undefined;

  return (
    <Screen
      header={header}
      footer={
        <>
          <Banner message={errorMessage ?? reasonError} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormContent>
        {props.renderLeadingFields(form)}
        <EntryTimesFields
          value={timesField.value}
          errors={errors.times}
          clockOutHint={isClockOutOptional ? t('timeReview.form.staysOpen') : undefined}
          onChange={timesField.onChange}
        />
        <ReasonFields control={form.control} hint={reasonHint} />
      </FormContent>
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />
    </Screen>
  );
}
