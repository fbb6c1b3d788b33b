import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/Sheet';
import { FormTextField } from '../../../../components/TextField';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useLocale, useTranslation } from '../../../../i18n/useTranslation';
import { formatAmountInput } from '../../../../utils/money';
import { createRevenueEdit, type FinanceDay } from '../financeDay';
import { useAmountRule } from '../useAmountRule';
import { useDayEditor } from '../useDayEditor';
import { ClearDaySheet } from './ClearDaySheet';
import { ConflictBanner, EditSummary } from './EditSummary';

interface Props {
  day: FinanceDay;
  isOpen: boolean;
  onClose: () => void;
}

export function RevenueSheet({ day, isOpen, onClose }: Props) {
  const t = useTranslation();
  const locale = useLocale();
  const { currency, formatDate } = useFormatter();
  const editor = useDayEditor(day, onClose);
  const [isClearOpen, setIsClearOpen] = useState(false);
  const schema = z.object({ amount: useAmountRule() }).transform(({ amount }) => createRevenueEdit(amount));
  const form = useForm({
    resolver: zodResolver(schema, {}, { raw: true }),
    defaultValues: { amount: day.isEntered ? formatAmountInput(day.revenueCents, locale) : '' },
  });
  const pendingEdit = schema.safeParse(useWatch({ control: form.control })).data;
  const { submit, isSubmitting, errorMessage } = useSubmit(form, (values) =>
    editor.saveEdit(schema.parse(values)),
  );

  return (
    <>
      <Sheet isOpen={isOpen} title={t('finance.revenue')} onClose={onClose}>
        <FormTextField
          control={form.control}
          name="amount"
          label={t('finance.amount', { currency })}
          hint={formatDate(day.date, 'long')}
          keyboardType="decimal-pad"
          selectTextOnFocus
          onSubmitEditing={submit}
        />
        <EditSummary editor={editor} edit={pendingEdit} />
        <ConflictBanner editor={editor} />
        <Banner message={errorMessage} />
        <Button
          label={t(editor.hasConflict ? 'finance.conflict.save' : 'common.save')}
          isLoading={isSubmitting}
          onPress={submit}
        />
        {editor.day.isEntered && (
          <Button
            compact
            variant="danger"
            label={t('finance.clear.action')}
            onPress={() => setIsClearOpen(true)}
          />
        )}
      </Sheet>
      <ClearDaySheet
        day={editor.day}
        isOpen={isClearOpen}
        onClose={() => setIsClearOpen(false)}
        onDayChanged={onClose}
      />
    </>
  );
}
