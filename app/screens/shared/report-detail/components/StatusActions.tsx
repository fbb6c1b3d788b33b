import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { Sheet } from '../../../../components/Sheet';
import { FormTextField } from '../../../../components/TextField';
import { useUpdateReport } from '../../../../hooks/useReports';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { createOptionalTextRule } from '../../../../utils/formRules';
import { getFirstName } from '../../../../utils/text';

type Status = Schemas['IssueReportStatus'];
type Action = 'start' | 'resolve' | 'reopen' | 'editNote';

const actionsByStatus: Record<Status, Action[]> = {
  open: ['start', 'resolve'],
  inProgress: ['editNote', 'resolve'],
  resolved: ['editNote', 'reopen'],
};

const resultingStatuses: Partial<Record<Action, Status>> = {
  start: 'inProgress',
  resolve: 'resolved',
  reopen: 'open',
};

/** A manager's buttons for a report. Each opens a sheet that takes the note. */
export function StatusActions({ report }: { report: Schemas['IssueReport'] }) {
  const t = useTranslation();
  const toast = useToast();
  const { mutateAsync: updateReport } = useUpdateReport(report.id);
  const [action, setAction] = useState<Action>('resolve');
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(z.object({ resolutionNote: createOptionalTextRule(t) })),
    defaultValues: { resolutionNote: report.resolutionNote },
  });
  const { isDirty } = form.formState;
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await updateReport({ ...values, status: resultingStatuses[action] ?? report.status });
    form.reset(values);
    setIsOpen(false);
    toast.showSuccess(t('reports.detail.updated'));
  });

  function openSheet(selectedAction: Action) {
    if (!isDirty) form.reset({ resolutionNote: report.resolutionNote });
    setAction(selectedAction);
    setIsOpen(true);
  }

  return (
    <>
      <Columns>
        {actionsByStatus[report.status].map((item) => (
          <Button
            key={item}
            label={t(`reports.action.${item}`)}
            variant={item === 'resolve' ? 'primary' : 'secondary'}
            onPress={() => openSheet(item)}
          />
        ))}
      </Columns>
      <Sheet isOpen={isOpen} title={t(`reports.action.${action}`)} onClose={() => setIsOpen(false)}>
        <FormTextField
          control={form.control}
          name="resolutionNote"
          label={t('reports.detail.note')}
          hint={t('reports.detail.noteHint', { name: getFirstName(report.userName) })}
          multiline
        />
        <Banner message={errorMessage} />
        <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
      </Sheet>
    </>
  );
}
