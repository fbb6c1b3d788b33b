import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useTranslation } from '../../../i18n/useTranslation';
import { createOptionalTextRule, createRequiredTextRule, MAX_TITLE_LENGTH } from '../../../utils/formRules';

export const REPORT_TYPES = ['lowStock', 'damage'] as const;
export const MAX_PHOTO_COUNT = 4;

export type ReportFormControl = ReturnType<typeof useReportForm>['control'];

export function useReportForm() {
  const t = useTranslation();
  const schema = z.object({
    type: z.enum(REPORT_TYPES),
    title: createRequiredTextRule(t, MAX_TITLE_LENGTH),
    description: createOptionalTextRule(t),
    photoUris: z.array(z.string()),
  });
  return useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { type: 'lowStock', title: '', description: '', photoUris: [] },
  });
}
