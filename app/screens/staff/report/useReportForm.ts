import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useProfile } from '../../../context/ProfileContext';
import { useTranslation } from '../../../i18n/useTranslation';
import { updateReportDraft, type ReportDraft } from '../../../store/reportDraft';
import { REPORT_TYPES } from '../../../store/reportQueue';
import { createOptionalTextRule, createRequiredTextRule, MAX_TITLE_LENGTH } from '../../../utils/formRules';

export type ReportFormControl = ReturnType<typeof useReportForm>['control'];

/** Returns the form's values for `draft`. The photos need no validation, so they stay outside the form. */
export function toFormValues({ type, title, description }: ReportDraft) {
  return { type, title, description };
}

/** Starts from `initialDraft`, and writes every edit to the user's stored draft. */
export function useReportForm(initialDraft: ReportDraft) {
  const t = useTranslation();
  const userId = useProfile().id;
  const schema = z.object({
    type: z.enum(REPORT_TYPES),
    title: createRequiredTextRule(t, MAX_TITLE_LENGTH),
    description: createOptionalTextRule(t),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: toFormValues(initialDraft) });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void updateReportDraft(userId, values),
      }),
    [subscribe, userId],
  );

  return form;
}
